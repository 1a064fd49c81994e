import type { Course } from './course';
import { getExcludedHoles, getPlayOrder } from './play-order';
import { usesBackNine, type NewRound, type Round, type RoundChange, type RoundDetail } from './round';

/** Returns `round`, the result of looking up `roundId`, or throws when there is none. */
export function requireRound<T extends Round>(round: T | null | undefined, roundId: string): T {
  if (!round) throw new Error(`roundId ${roundId} does not exist`);
  return round;
}

export function assertRoundFitsCourse(round: NewRound, course: Course): void {
  if (!course.teeBoxes.some((teeBox) => teeBox.id === round.teeBoxId)) {
    throw new Error(`teeBoxId ${round.teeBoxId} is not a tee box of course ${course.id}`);
  }
  if (course.holeCount === 9 && usesBackNine(round)) {
    throw new Error(
      `holeCount ${round.holeCount} from startHole ${round.startHole} exceeds the 9 holes of course ${course.id}`,
    );
  }
}

export function assertRoundAcceptsChange(round: RoundDetail, change: RoundChange): void {
  assertRoundFitsCourse({ ...round, ...change }, round.course);
  const [excludedHole] = getExcludedHoles(round, change.holeCount);
  if (excludedHole) {
    throw new Error(`holeCount ${change.holeCount} excludes holeNumber ${excludedHole} of round ${round.id}`);
  }
}

export function assertHoleInRound(
  round: Pick<Round, 'id' | 'holeCount' | 'startHole'>,
  holeNumber: number,
): void {
  if (!getPlayOrder(round).includes(holeNumber)) {
    throw new Error(`holeNumber ${holeNumber} is not in the play order of round ${round.id}`);
  }
}

/** A completed round always keeps at least one logged hole. */
export function canClearHole(round: Pick<Round, 'status' | 'entries'>, holeNumber: number): boolean {
  return round.status === 'in_progress' || round.entries.some((entry) => entry.holeNumber !== holeNumber);
}

export function assertHoleIsClearable(round: Round, holeNumber: number): void {
  if (!canClearHole(round, holeNumber)) {
    throw new Error(`holeNumber ${holeNumber} is the only entry of completed round ${round.id}`);
  }
}

export function assertRoundIsFinishable(round: Round): void {
  if (round.entries.length === 0) throw new Error(`round ${round.id} has no entries and cannot be completed`);
}
