import type { RoundDetail } from '@/lib/golf/round';

import type { RoundRepository } from './repository';

/** Holds the id of the round in progress outside the database. It is a hint and may be stale. */
export type RoundPointer = {
  read(): Promise<string | null>;
  write(roundId: string | null): Promise<void>;
};

/** Never rejects: the database is authoritative, and loadRoundInProgress repairs the pointer. */
export function updateRoundPointer(pointer: RoundPointer, roundId: string | null): Promise<void> {
  return pointer.write(roundId).catch(console.warn);
}

/** Returns the round in progress, and repairs `pointer` when it disagrees with `repository`. */
export async function loadRoundInProgress(
  repository: RoundRepository,
  pointer: RoundPointer,
): Promise<RoundDetail | null> {
  const pointedId = await pointer.read().catch(() => null);
  const pointedRound = pointedId === null ? null : await repository.getRound(pointedId);
  if (pointedRound?.status === 'in_progress') return pointedRound;

  const roundId = await repository.getRoundInProgressId();
  if (roundId !== pointedId) await updateRoundPointer(pointer, roundId);
  return roundId === null ? null : repository.getRound(roundId);
}
