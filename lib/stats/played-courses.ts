import { group } from 'd3-array';

import { isCompleted, type Round } from '@/lib/golf/round';

export type PlayedCourse = { id: string; name: string; roundCount: number };

/** Returns the courses with a completed round, the most played first, then by name. */
export function listPlayedCourses(rounds: Round[]): PlayedCourse[] {
  return [...group(rounds.filter(isCompleted), (round) => round.courseId)]
    .map(([id, courseRounds]) => ({ id, name: courseRounds[0].courseName, roundCount: courseRounds.length }))
    .sort((first, second) => second.roundCount - first.roundCount || first.name.localeCompare(second.name));
}
