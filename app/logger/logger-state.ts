import { findStrokeError, isFrustrated, type HoleDraft } from '@/lib/golf/hole';
import { convertEntryToDraft, createHoleDraft } from '@/lib/golf/hole-draft';
import { getAdjacentHole } from '@/lib/golf/play-order';
import { findHole, type RoundDetail } from '@/lib/golf/round';

/** A hole's latest values, which the database does not hold yet. */
export type UnsavedHole = { draft: HoleDraft; hasFailed: boolean };

export type LoggerState = {
  /** The round as last read from the repository. */
  round: RoundDetail;
  unsavedHoles: Readonly<Record<number, UnsavedHole>>;
  /** The values of the open hole. */
  form: HoleDraft;
  wasLoggedOnArrival: boolean;
};

export type HoleStatus = 'untouched' | 'writing' | 'failed' | 'invalid' | 'draft' | 'saved';

type StoredState = Pick<LoggerState, 'round' | 'unsavedHoles'>;

export function getHoleStatus({ round, unsavedHoles }: StoredState, holeNumber: number): HoleStatus {
  const unsavedHole = unsavedHoles[holeNumber];
  if (unsavedHole) return unsavedHole.hasFailed ? 'failed' : 'writing';
  const draft = findHole(round.drafts, holeNumber);
  if (draft) return findStrokeError(draft) ? 'invalid' : 'draft';
  return findHole(round.entries, holeNumber) ? 'saved' : 'untouched';
}

/** Returns the newest values of a hole: unsaved, else its draft, else its entry, else the defaults. */
export function getHoleValues({ round, unsavedHoles }: StoredState, holeNumber: number): HoleDraft {
  const draft = unsavedHoles[holeNumber]?.draft ?? findHole(round.drafts, holeNumber);
  if (draft) return draft;
  const entry = findHole(round.entries, holeNumber);
  return entry
    ? convertEntryToDraft(entry)
    : createHoleDraft(holeNumber, round.course.holes[holeNumber - 1].par);
}

export function getFailedHoles({ unsavedHoles }: StoredState): HoleDraft[] {
  return Object.values(unsavedHoles)
    .filter((hole) => hole.hasFailed)
    .map((hole) => hole.draft);
}

/** Auto-advance usually moves on before the golfer acts, so an untouched hole may defer to the previous one. */
function findDeferredHole(state: LoggerState): HoleDraft | null {
  const { holeNumber } = state.form;
  const previousHole = getAdjacentHole(state.round, holeNumber, -1);
  if (previousHole === null || getHoleStatus(state, holeNumber) !== 'untouched') return null;
  const previousValues = getHoleValues(state, previousHole);
  return isFrustrated(previousValues) ? previousValues : null;
}

/** Returns the hole that a breathing reset is recorded on. */
export function getResetTarget(state: LoggerState): HoleDraft {
  const deferredHole = findDeferredHole(state);
  return deferredHole && !deferredHole.resetUsed ? deferredHole : state.form;
}

/** Returns the number of the hole whose reset the menu can remove, or null. */
export function findRemovableReset(state: LoggerState): number | null {
  const hole = findDeferredHole(state) ?? state.form;
  return hole.resetUsed ? hole.holeNumber : null;
}

/**
 * Returns where the next button leads. A correction returns to the scorecard, except that it continues
 * through consecutive unlogged holes, such as a nine added to the round.
 */
export function getNextStep(state: LoggerState, isCorrection: boolean): number | 'summary' | 'scorecard' {
  const nextHole = getAdjacentHole(state.round, state.form.holeNumber, 1);
  if (!isCorrection) return nextHole ?? 'summary';
  if (nextHole === null || state.wasLoggedOnArrival || findHole(state.round.entries, nextHole))
    return 'scorecard';
  return nextHole;
}
