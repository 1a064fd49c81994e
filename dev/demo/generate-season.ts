import { randomLcg } from 'd3-random';
import moment from 'moment';

import { HISTORY_TEE_BOX_ID, type History, type HistoryRound } from '@/dev/history';
import type { Course } from '@/lib/golf/course';
import type { HoleEntry } from '@/lib/golf/hole';
import { getPlayOrder } from '@/lib/golf/play-order';

import { DEMO_COURSES } from './demo-courses';
import { generateHole, type GolferModel } from './generate-hole';

const WALK_OFF_HOLE_COUNT = 12;

/** Indexes into the course list, repeated: half of the rounds are on the home course. */
const COURSE_ROTATION = [0, 1, 0, 2, 0, 1, 0];

export type SeasonOptions = {
  roundCount: number;
  /** The last round is on the day before this `YYYY-MM-DD`. */
  today: string;
  seed?: number;
  courses?: Course[];
  golfer?: Partial<GolferModel>;
  /** Leaves the last round in progress, dated today, with this many holes logged. */
  inProgressHoleCount?: number;
};

function getCourse(courses: Course[], roundIndex: number): Course {
  const isDemoList = courses.length === DEMO_COURSES.length;
  return courses[
    isDemoList ? COURSE_ROTATION[roundIndex % COURSE_ROTATION.length] : roundIndex % courses.length
  ];
}

/** Generates the same history for the same options, with nines, 10th-tee starts and a walk-off every 24 rounds. */
export function generateSeason(options: SeasonOptions): History {
  const { roundCount, today, seed = 41, courses = DEMO_COURSES, inProgressHoleCount } = options;
  const golfer = { skill: 0, commitmentEffect: 0.24, ...options.golfer };
  const random = randomLcg(seed);
  const dayInterval = roundCount > 100 ? 3 : 8;

  const rounds = Array.from({ length: roundCount }, (_, roundIndex): HistoryRound => {
    const course = getCourse(courses, roundIndex);
    const roundsAfter = roundCount - 1 - roundIndex;
    const isInProgress = roundsAfter === 0 && inProgressHoleCount !== undefined;
    const day = moment.utc(today).subtract(isInProgress ? 0 : 1 + roundsAfter * dayInterval, 'days');
    const extent = {
      holeCount: course.holeCount,
      startHole: course.holeCount === 18 && roundIndex % 6 === 5 ? 10 : 1,
    } as const;
    const playedHoleCount = roundIndex % 24 === 13 ? WALK_OFF_HOLE_COUNT : course.holeCount;

    const entries: HoleEntry[] = [];
    const progress = (roundIndex + 0.5) / roundCount;
    for (const holeNumber of getPlayOrder(extent).slice(
      0,
      isInProgress ? inProgressHoleCount : playedHoleCount,
    )) {
      const { par } = course.holes[holeNumber - 1];
      entries.push(generateHole(random, { holeNumber, par, previous: entries.at(-1), progress, golfer }));
    }
    return {
      ...extent,
      id: `round-${String(roundIndex + 1).padStart(5, '0')}`,
      courseId: course.id,
      teeBoxId: HISTORY_TEE_BOX_ID,
      date: day.format('YYYY-MM-DD'),
      createdAt: day.toISOString(),
      status: isInProgress ? 'in_progress' : 'completed',
      entries,
    };
  });
  return {
    courses: courses.filter((course) => rounds.some((round) => round.courseId === course.id)),
    rounds,
  };
}
