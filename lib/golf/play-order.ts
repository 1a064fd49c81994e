import { findHole, type RoundDetail, type RoundSetup } from './round';

type RoundExtent = Pick<RoundSetup, 'holeCount' | 'startHole'>;
type NumberedHole = { holeNumber: number };

const getPlayIndex = (holeNumber: number, startHole: number): number => (holeNumber - startHole + 18) % 18;

/** Returns `holeCount` hole numbers from `startHole` on, wrapping from 18 to 1. */
export function getPlayOrder({ holeCount, startHole }: RoundExtent): number[] {
  return Array.from({ length: holeCount }, (_, index) => ((startHole - 1 + index) % 18) + 1);
}

/** Returns the hole `offset` positions from `holeNumber` in play order, or null outside the round. */
export function getAdjacentHole(round: RoundExtent, holeNumber: number, offset: 1 | -1): number | null {
  return getPlayOrder(round)[getPlayIndex(holeNumber, round.startHole) + offset] ?? null;
}

export function sortByPlayOrder<T extends NumberedHole>(holes: T[], startHole: number): T[] {
  return [...holes].sort(
    (first, second) => getPlayIndex(first.holeNumber, startHole) - getPlayIndex(second.holeNumber, startHole),
  );
}

/** True when no hole lies between `first` and `second`, which must be in play order. */
export const areConsecutive = (first: NumberedHole, second: NumberedHole): boolean =>
  second.holeNumber === (first.holeNumber % 18) + 1;

export function getUnloggedHoles(round: RoundDetail): number[] {
  return getPlayOrder(round).filter((holeNumber) => !findHole(round.entries, holeNumber));
}

export type RoundProgress = RoundExtent & Pick<RoundDetail, 'id' | 'entries' | 'drafts'>;

/** Returns the hole at which Resume opens, or null when it opens the summary. */
export function getResumeHole(round: RoundProgress): number | null {
  const lastDraft = round.drafts.at(-1);
  if (lastDraft) return lastDraft.holeNumber;
  const lastEntry = round.entries.at(-1);
  return lastEntry ? getAdjacentHole(round, lastEntry.holeNumber, 1) : round.startHole;
}

/** Returns the holes with an entry or a draft that a round of `holeCount` holes would exclude. */
export function getExcludedHoles(round: RoundDetail, holeCount: RoundSetup['holeCount']): number[] {
  return getPlayOrder(round)
    .slice(holeCount)
    .filter((holeNumber) => findHole([...round.entries, ...round.drafts], holeNumber));
}
