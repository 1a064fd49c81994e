import { getToPar, type Emotion, type HoleEntry } from '@/lib/golf/hole';
import { getRoundTeeBox, type Round, type RoundDetail } from '@/lib/golf/round';

import { formatCount, formatToPar } from './numbers';

export const EMOTION_LABELS: Record<Emotion, string> = {
  locked_in: 'Locked In',
  calm: 'Calm',
  neutral: 'Neutral',
  frustrated: 'Frustrated',
};

const SCORE_NAMES: Record<number, string> = {
  [-3]: 'Albatross',
  [-2]: 'Eagle',
  [-1]: 'Birdie',
  0: 'Par',
  1: 'Bogey',
  2: 'Double bogey',
  3: 'Triple bogey',
};

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the non-empty `parts` with middle dots. */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Formats as "a", "a and b" or "a, b and c". */
export function formatList(items: string[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Formats as "hole 4" or "holes 2, 3 and 7–18": three or more consecutive numbers become a range. */
export function formatHoleList(holeNumbers: number[]): string {
  const runs: number[][] = [];
  for (const holeNumber of holeNumbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === holeNumber - 1) run.push(holeNumber);
    else runs.push([holeNumber]);
  }
  const items = runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String)));
  return `${holeNumbers.length === 1 ? 'hole' : 'holes'} ${formatList(items)}`;
}

export function getScoreName(hole: Pick<HoleEntry, 'score' | 'par'>): string {
  if (hole.score === 1) return 'Hole in one';
  return SCORE_NAMES[getToPar(hole)] ?? `${getToPar(hole)} over`;
}

export const formatRoutine = (entry: HoleEntry): string =>
  entry.routineDone ? 'routine done' : 'no routine';

/** Formats as "Score 82, +10", for screen readers. */
export const formatSpokenScore = ({ score, toPar }: { score: number; toPar: number }): string =>
  `Score ${score}, ${formatToPar(toPar)}`;

/** States the values that have a default, as in "Hole 6: par, 2 putts, no routine". */
export function formatHoleRecap(entry: HoleEntry): string {
  const facts = [getScoreName(entry).toLowerCase(), formatCount(entry.putts, 'putt')];
  if (entry.penalties > 0) facts.push(formatCount(entry.penalties, 'penalty', 'penalties'));
  facts.push(formatRoutine(entry));
  return `Hole ${entry.holeNumber}: ${facts.join(', ')}`;
}

/** Formats as "18 holes", or "12 of 18" for a partial round. */
export function formatRoundLength({ entries, holeCount }: Round): string {
  return entries.length < holeCount ? `${entries.length} of ${holeCount}` : `${holeCount} holes`;
}

/** Formats as "White tees", without repeating the word when the tee's name ends with it. */
export function formatRoundTees(round: RoundDetail): string {
  const name = getRoundTeeBox(round)?.name ?? '';
  return /\btees?$/i.test(name) ? name : `${name} tees`;
}
