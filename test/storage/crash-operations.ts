import { buildCourse, buildDraft, buildEntry, buildRound } from '@/test/support/builders';

/** A start, a draft and an entry for each of 18 holes, and a finish. */
const OPERATIONS_PER_ROUND = 38;

/** Applies one write of an endless, deterministic sequence of rounds. */
export function applyOperation(repository, operationIndex) {
  if (operationIndex === 0) return repository.saveCourse(buildCourse());
  const roundId = `round-${Math.floor((operationIndex - 1) / OPERATIONS_PER_ROUND)}`;
  const step = (operationIndex - 1) % OPERATIONS_PER_ROUND;
  if (step === 0) return repository.startRound(buildRound({ id: roundId }));
  if (step === OPERATIONS_PER_ROUND - 1) return repository.finishRound(roundId);
  const hole = { holeNumber: Math.ceil(step / 2), score: 3 + (operationIndex % 7) };
  return step % 2 === 1
    ? repository.saveDraft(roundId, buildDraft(hole))
    : repository.saveEntry(roundId, buildEntry(hole));
}
