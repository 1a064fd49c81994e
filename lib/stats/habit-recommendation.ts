import { greatest, sum, variance } from 'd3-array';

import { getToPar, isFrustrated, isFullyCommitted, type HoleEntry } from '@/lib/golf/hole';
import type { Round } from '@/lib/golf/round';

import { findHolePairs, splitFollowingHoles, splitHoles, sumToPar, type HoleSplit } from './samples';

export const RECENT_ROUND_COUNT = 20;
export const MIN_HABIT_GROUP_SIZE = 20;

/** Keeps the probability of naming any of three habits on pure noise under 5%. */
const SIGNIFICANCE_THRESHOLD = 2.2;

/** The least common multiple of 1 to 18. Residuals times this are integers, so equal impacts tie exactly. */
const RESIDUAL_SCALE = 12_252_240;

const HABITS = ['commitment', 'routine', 'recovery'] as const;

export type Habit = (typeof HABITS)[number];
export type StrokeImpact = { habit: Habit; strokesPerRound: number; isSignificant: boolean };

/** The impacts overlap and must not be added. `habit` is the largest significant one. */
export type HabitRecommendation = { strokeImpacts: StrokeImpact[]; habit: Habit | null };

const HABIT_SPLITTERS: Record<Habit, (entries: HoleEntry[]) => HoleSplit> = {
  commitment: (entries) => splitHoles(entries, isFullyCommitted),
  routine: (entries) => splitHoles(entries, (hole) => hole.routineDone),
  // A bad score causes frustration on its own hole, so recovery is measured on the following hole.
  recovery: (entries) =>
    splitFollowingHoles(
      findHolePairs(entries, () => true),
      (first) => !isFrustrated(first),
    ),
};

/** A residual is toPar minus the round's mean toPar, so a bad day or a hard course is not taken for a habit. */
function collectResiduals(rounds: Round[], habit: Habit): Record<keyof HoleSplit, number[]> {
  const withHabit: number[] = [];
  const withoutHabit: number[] = [];
  for (const { entries } of rounds) {
    const scaledMean = (sumToPar(entries) * RESIDUAL_SCALE) / entries.length;
    const getResidual = (hole: HoleEntry): number => getToPar(hole) * RESIDUAL_SCALE - scaledMean;
    const split = HABIT_SPLITTERS[habit](entries);
    withHabit.push(...split.withHabit.map(getResidual));
    withoutHabit.push(...split.withoutHabit.map(getResidual));
  }
  return { withHabit, withoutHabit };
}

const computeMeanVariance = (values: number[]): number => (variance(values) ?? 0) / values.length;

function computeStrokeImpact(rounds: Round[], habit: Habit): StrokeImpact | null {
  const { withHabit, withoutHabit } = collectResiduals(rounds, habit);
  const withCount = withHabit.length;
  const withoutCount = withoutHabit.length;
  if (Math.min(withCount, withoutCount) < MIN_HABIT_GROUP_SIZE) return null;

  const numerator = sum(withoutHabit) * withCount - sum(withHabit) * withoutCount;
  const difference = numerator / (withCount * withoutCount);
  const standardError = Math.sqrt(computeMeanVariance(withHabit) + computeMeanVariance(withoutHabit));
  return {
    habit,
    // difference × 18 × the share of holes without the habit, reduced to one division.
    strokesPerRound: (18 * numerator) / (withCount * (withCount + withoutCount) * RESIDUAL_SCALE),
    isSignificant: difference > 0 && difference >= SIGNIFICANCE_THRESHOLD * standardError,
  };
}

/** `completedRounds` must be in round order; only the last RECENT_ROUND_COUNT are used. */
export function computeHabitRecommendation(completedRounds: Round[]): HabitRecommendation {
  const recentRounds = completedRounds.slice(-RECENT_ROUND_COUNT);
  const strokeImpacts = HABITS.flatMap((habit) => computeStrokeImpact(recentRounds, habit) ?? []);
  const significantImpacts = strokeImpacts.filter((impact) => impact.isSignificant);
  const largestImpact = greatest(significantImpacts, (impact) => impact.strokesPerRound);
  return { strokeImpacts, habit: largestImpact?.habit ?? null };
}
