import type { Repository } from '@/lib/data/repository';
import type { RoundDetail } from '@/lib/golf/round';

export const readRound = (repository: Repository, roundId: string): Promise<RoundDetail | null> =>
  repository.getRound(roundId);
