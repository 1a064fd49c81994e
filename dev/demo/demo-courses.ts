import { createHistoryCourse, HISTORY_TEE_BOX_ID } from '@/dev/history';
import type { Course } from '@/lib/golf/course';

const BASE_YARDAGES: Record<number, number> = { 3: 140, 4: 345, 5: 480 };
const TEE_BOXES = [
  { id: 'blue', name: 'Blue', lengthFactor: 1.07 },
  { id: HISTORY_TEE_BOX_ID, name: 'White', lengthFactor: 1 },
  { id: 'red', name: 'Red', lengthFactor: 0.85 },
];

/** `parDigits` has one digit per hole. */
function createDemoCourse(id: string, name: string, city: string, parDigits: string): Course {
  const pars = Array.from(parDigits, Number);
  const yardages = pars.map((par, index) => BASE_YARDAGES[par] + ((index * 37) % 55));
  return {
    ...createHistoryCourse({ id, name, city, pars }),
    teeBoxes: TEE_BOXES.map(({ lengthFactor, ...teeBox }) => ({
      ...teeBox,
      yardages: yardages.map((yardage) => Math.round(yardage * lengthFactor)),
    })),
  };
}

/** Fictional courses. The first is the home course. */
export const DEMO_COURSES: Course[] = [
  createDemoCourse('alder', 'Alder Creek', 'Millbrook', '454344354443544345'),
  createDemoCourse('birch', 'Birch Hollow', 'Easton', '443454434434543445'),
  createDemoCourse('cedar', 'Cedar Nine', 'Millbrook', '434454344'),
];

export function createLongNamedCourses(courseCount: number): Course[] {
  return Array.from({ length: courseCount }, (_, index) =>
    createDemoCourse(
      `long-${index}`,
      `The Royal and Ancient Golf and Country Club of Upper Saint Bartholomew, No. ${index + 1}`,
      'Upper Saint Bartholomew on the Water',
      '454344354443544345',
    ),
  );
}
