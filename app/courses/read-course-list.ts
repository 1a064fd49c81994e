import type { CourseListing, Repository } from '@/lib/data/repository';
import { MAX_CATALOG_RESULT_COUNT, MIN_QUERY_LENGTH } from '@/lib/golf/course-search';

const RECENT_COURSE_COUNT = 5;

export type CourseListRequest = { query: string; addedCourseId?: string; isCatalogLoading: boolean };

export type CourseList = {
  /** The query that produced `sections`, or an empty string before it reaches MIN_QUERY_LENGTH. */
  query: string;
  sections: { title: string; courses: CourseListing[] }[];
  /** `pending`: the catalog was still loading. `truncated`: more courses match than are listed. */
  completeness: 'complete' | 'pending' | 'truncated';
};

async function readStoredSections(
  repository: Repository,
  addedCourseId?: string,
): Promise<CourseList['sections']> {
  const courses = await repository.listCourses();
  const added = courses.filter((course) => course.id === addedCourseId && course.lastPlayedDate === null);
  const recent = courses.filter((course) => course.lastPlayedDate !== null).slice(0, RECENT_COURSE_COUNT);
  const remaining = courses
    .filter((course) => !added.includes(course) && !recent.includes(course))
    .sort((first, second) => first.name.localeCompare(second.name));
  return [
    { title: 'Just added', courses: added },
    { title: 'Recently played', courses: recent },
    { title: 'Your courses', courses: remaining },
  ];
}

export async function readCourseList(
  repository: Repository,
  request: CourseListRequest,
): Promise<CourseList> {
  const query = request.query.trim();
  if (query.length < MIN_QUERY_LENGTH) {
    return {
      query: '',
      sections: await readStoredSections(repository, request.addedCourseId),
      completeness: 'complete',
    };
  }
  const { stored, catalog } = await repository.searchCourses(query);
  const sections = [
    { title: 'Your courses', courses: stored },
    { title: 'Catalog', courses: catalog },
  ];
  if (request.isCatalogLoading) return { query, sections, completeness: 'pending' };
  return {
    query,
    sections,
    completeness: catalog.length < MAX_CATALOG_RESULT_COUNT ? 'complete' : 'truncated',
  };
}
