import type { Repository } from '@/lib/data/repository';
import type { Course, CourseUsage } from '@/lib/golf/course';

export type CourseWithUsage = { course: Course; usage: CourseUsage };

/** Returns null when `courseId` is undefined or names no course. */
export async function readCourse(repository: Repository, courseId?: string): Promise<CourseWithUsage | null> {
  const course = courseId === undefined ? null : await repository.getCourse(courseId);
  return course && { course, usage: await repository.getCourseUsage(course.id) };
}
