import {
  FULL_COMMITMENT,
  isComposed,
  isFairwayAttempt,
  isGreenInRegulation,
  type HoleEntry,
} from '@/lib/golf/hole';

export type Totals = {
  loggedHoleCount: number;
  score: number;
  toPar: number;
  putts: number;
  penalties: number;
  fairwayHitCount: number;
  fairwayAttemptCount: number;
  girCount: number;
  commitmentSum: number;
  routineCount: number;
  composedCount: number;
  /** Null when no hole is logged. */
  mentalScore: number | null;
};

type MentalSums = Pick<Totals, 'loggedHoleCount' | 'commitmentSum' | 'routineCount' | 'composedCount'>;

/**
 * The mean of commitment / 5, routine share and composed share, times 100. It divides once, so that
 * equal fractions compare equal. `loggedHoleCount` must be positive.
 */
export function computeMentalScore(sums: MentalSums): number {
  const points = sums.commitmentSum + FULL_COMMITMENT * (sums.routineCount + sums.composedCount);
  return (100 * points) / (3 * FULL_COMMITMENT * sums.loggedHoleCount);
}

export function computeTotals(entries: HoleEntry[]): Totals {
  let score = 0;
  let par = 0;
  let putts = 0;
  let penalties = 0;
  let fairwayHitCount = 0;
  let fairwayAttemptCount = 0;
  let girCount = 0;
  let commitmentSum = 0;
  let routineCount = 0;
  let composedCount = 0;
  for (const hole of entries) {
    score += hole.score;
    par += hole.par;
    putts += hole.putts;
    penalties += hole.penalties;
    commitmentSum += hole.commitment;
    if (hole.routineDone) routineCount++;
    if (isComposed(hole)) composedCount++;
    if (isGreenInRegulation(hole)) girCount++;
    if (isFairwayAttempt(hole)) {
      fairwayAttemptCount++;
      if (hole.teeShot === 'fairway') fairwayHitCount++;
    }
  }
  const loggedHoleCount = entries.length;
  const mentalSums = { loggedHoleCount, commitmentSum, routineCount, composedCount };
  return {
    loggedHoleCount,
    score,
    toPar: score - par,
    putts,
    penalties,
    fairwayHitCount,
    fairwayAttemptCount,
    girCount,
    commitmentSum,
    routineCount,
    composedCount,
    mentalScore: loggedHoleCount > 0 ? computeMentalScore(mentalSums) : null,
  };
}
