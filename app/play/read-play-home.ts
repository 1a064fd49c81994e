import type { Repository } from '@/lib/data/repository';
import { loadRoundInProgress, type RoundPointer } from '@/lib/data/round-pointer';
import type { Round, RoundDetail } from '@/lib/golf/round';
import {
  computeHabitRecommendation,
  RECENT_ROUND_COUNT,
  type StrokeImpact,
} from '@/lib/stats/habit-recommendation';
import { MIN_TREND_ROUND_COUNT } from '@/lib/stats/trends';

export type PlayHome = {
  roundInProgress: RoundDetail | null;
  /** At most RECENT_ROUND_COUNT completed rounds, so the cost does not grow with the history. */
  recentRounds: Round[];
  focus: StrokeImpact | null;
};

export async function readPlayHome(repository: Repository, pointer: RoundPointer): Promise<PlayHome> {
  const [roundInProgress, recentRounds] = await Promise.all([
    loadRoundInProgress(repository, pointer),
    repository.listRecentRounds(RECENT_ROUND_COUNT),
  ]);
  if (recentRounds.length < MIN_TREND_ROUND_COUNT) return { roundInProgress, recentRounds, focus: null };
  const { strokeImpacts, habit } = computeHabitRecommendation(recentRounds);
  return {
    roundInProgress,
    recentRounds,
    focus: strokeImpacts.find((impact) => impact.habit === habit) ?? null,
  };
}
