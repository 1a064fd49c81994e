import type { Repository } from '@/lib/data/repository';
import { isCompleted, type Round } from '@/lib/golf/round';
import { computeTrends, type Trends } from '@/lib/stats/trends';

export type TrendsData = {
  trends: Trends | null;
  /** The completed rounds. */
  roundsById: ReadonlyMap<string, Round>;
};

export async function readTrends(repository: Repository): Promise<TrendsData> {
  const rounds = (await repository.listRounds()).filter(isCompleted);
  return { trends: computeTrends(rounds), roundsById: new Map(rounds.map((round) => [round.id, round])) };
}
