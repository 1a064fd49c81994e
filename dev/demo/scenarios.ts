import { createLongNamedCourses, DEMO_COURSES } from './demo-courses';
import type { SeasonOptions } from './generate-season';

/** The values of the preview's `scenario` parameter. */
export const SCENARIOS: Record<string, Omit<SeasonOptions, 'today'>> = {
  empty: { roundCount: 0 },
  'in-progress': { roundCount: 26, inProgressHoleCount: 5 },
  'two-rounds': { roundCount: 2 },
  season: { roundCount: 24 },
  'thousand-rounds': { roundCount: 1000 },
  'last-hole': { roundCount: 1, inProgressHoleCount: 17 },
  'one-round': { roundCount: 1 },
  'three-rounds': { roundCount: 3 },
  'nine-rounds': { roundCount: 9 },
  'nines-only': { roundCount: 3, courses: DEMO_COURSES.filter((course) => course.holeCount === 9) },
  'long-names': { roundCount: 81, courses: createLongNamedCourses(40), inProgressHoleCount: 5 },
  'commitment-worse': { roundCount: 12, golfer: { commitmentEffect: -0.3 } },
  'under-par': { roundCount: 12, golfer: { skill: 0.62 } },
};
