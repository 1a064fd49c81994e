import { greatest, sum } from 'd3-array';

import {
  isBadHole,
  isCleanHole,
  isFairwayAttempt,
  isFrustrated,
  isFullyCommitted,
  MOOD_VALUES,
  type HoleEntry,
} from '@/lib/golf/hole';
import { areConsecutive } from '@/lib/golf/play-order';

import {
  compareGroups,
  computeRate,
  findHolePairs,
  getSplitSizes,
  MIN_SAMPLE_SIZE,
  splitHoles,
  type Comparison,
  type HoleSplit,
  type Rate,
  type SplitSizes,
} from './samples';

export const MISS_DIRECTIONS = ['left', 'right', 'long', 'short'] as const;

export type MissDirection = (typeof MISS_DIRECTIONS)[number];
export type MissPattern = {
  counts: Record<MissDirection, number>;
  topDirections: MissDirection[];
  /** The share of one of `topDirections`. */
  percent: number;
};
export type Streak = { startHole: number; length: number };
export type FrustrationStreaks = { streaks: Streak[]; longest: Streak | null };
export type MoodPoint = { holeNumber: number; value: number; movingAverage: number };
export type RoutineFairway = { withHabit: Rate; withoutHabit: Rate };

export type Insights = {
  commitmentComparison: Comparison | null;
  routineFairway: RoutineFairway | null;
  bounceBack: Rate | null;
  frustrationStreaks: FrustrationStreaks;
  missPattern: MissPattern | null;
  cleanHoles: Rate | null;
  postExceedLetdown: Rate | null;
  moodMap: MoodPoint[] | null;
  /** Lets a card whose result is null state how much data is missing. */
  sampleSizes: {
    commitment: SplitSizes;
    fairwayAttempts: SplitSizes;
    badHolePairCount: number;
    exceededPairCount: number;
    missCount: number;
  };
};

function computeRoutineFairway(attempts: HoleSplit): RoutineFairway | null {
  const isHit = (hole: HoleEntry): boolean => hole.teeShot === 'fairway';
  const withHabit = computeRate(attempts.withHabit, isHit);
  const withoutHabit = computeRate(attempts.withoutHabit, isHit);
  return withHabit && withoutHabit && { withHabit, withoutHabit };
}

function findFrustrationStreaks(entries: HoleEntry[]): FrustrationStreaks {
  const streaks: Streak[] = [];
  entries.filter(isFrustrated).forEach((hole, index, frustratedHoles) => {
    if (index > 0 && areConsecutive(frustratedHoles[index - 1], hole)) streaks[streaks.length - 1].length++;
    else streaks.push({ startHole: hole.holeNumber, length: 1 });
  });
  return { streaks, longest: greatest(streaks, (streak) => streak.length) ?? null };
}

function listMisses(hole: HoleEntry): MissDirection[] {
  const results = [isFairwayAttempt(hole) ? hole.teeShot : null, hole.approachMiss];
  return results.filter((result) => result !== null && result !== 'fairway' && result !== 'green');
}

function computeMissPattern(misses: MissDirection[]): MissPattern | null {
  if (misses.length < MIN_SAMPLE_SIZE) return null;
  const counts = { left: 0, right: 0, long: 0, short: 0 };
  for (const direction of misses) counts[direction]++;
  const topCount = Math.max(...Object.values(counts));
  return {
    counts,
    topDirections: MISS_DIRECTIONS.filter((direction) => counts[direction] === topCount),
    percent: (100 * topCount) / misses.length,
  };
}

function computeMoodMap(entries: HoleEntry[]): MoodPoint[] | null {
  if (entries.length < MIN_SAMPLE_SIZE) return null;
  return entries.map((hole, index) => {
    const window = [hole];
    if (index > 0 && areConsecutive(entries[index - 1], hole)) window.push(entries[index - 1]);
    if (index + 1 < entries.length && areConsecutive(hole, entries[index + 1]))
      window.push(entries[index + 1]);
    return {
      holeNumber: hole.holeNumber,
      value: MOOD_VALUES[hole.emotion],
      movingAverage: sum(window, ({ emotion }) => MOOD_VALUES[emotion]) / window.length,
    };
  });
}

/** `entries` must be the logged holes of one round in play order. */
export function computeInsights(entries: HoleEntry[]): Insights {
  const commitmentSplit = splitHoles(entries, isFullyCommitted);
  const attemptSplit = splitHoles(entries.filter(isFairwayAttempt), (hole) => hole.routineDone);
  const badHolePairs = findHolePairs(entries, isBadHole);
  const exceededPairs = findHolePairs(entries, (hole) => hole.expectation === 'exceeded');
  const misses = entries.flatMap(listMisses);
  return {
    commitmentComparison: compareGroups(commitmentSplit),
    routineFairway: computeRoutineFairway(attemptSplit),
    bounceBack: computeRate(badHolePairs, ({ second }) => !isBadHole(second)),
    frustrationStreaks: findFrustrationStreaks(entries),
    missPattern: computeMissPattern(misses),
    cleanHoles: computeRate(entries, isCleanHole),
    postExceedLetdown: computeRate(exceededPairs, ({ second }) => second.expectation === 'below'),
    moodMap: computeMoodMap(entries),
    sampleSizes: {
      commitment: getSplitSizes(commitmentSplit),
      fairwayAttempts: getSplitSizes(attemptSplit),
      badHolePairCount: badHolePairs.length,
      exceededPairCount: exceededPairs.length,
      missCount: misses.length,
    },
  };
}
