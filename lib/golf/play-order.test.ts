import { buildDraft, buildEntry, buildRound } from '@/test/support/builders';

import { getAdjacentHole, getPlayOrder, getResumeHole } from './play-order';

test.each([
  [18, 10, '10 11 12 13 14 15 16 17 18 1 2 3 4 5 6 7 8 9'],
  [9, 10, '10 11 12 13 14 15 16 17 18'],
  [9, 1, '1 2 3 4 5 6 7 8 9'],
])('%i holes from hole %i are played as %s', (holeCount, startHole, expectedOrder) => {
  expect(getPlayOrder({ holeCount, startHole }).join(' ')).toBe(expectedOrder);
});

test('a nine from the 10th tee ends at hole 18', () => {
  expect(getAdjacentHole({ holeCount: 9, startHole: 10 }, 18, 1)).toBeNull();
});

test.each([
  ['the starting hole of a new round', { startHole: 10, loggedHoleCount: 0 }, 10],
  [
    'the hole after the last logged one, past a gap',
    { entries: [buildEntry(), buildEntry({ holeNumber: 5 })] },
    6,
  ],
  [
    'the most recently edited draft',
    { drafts: [buildDraft({ holeNumber: 9 }), buildDraft({ holeNumber: 2 })] },
    2,
  ],
  ['the summary after the final hole', {}, null],
])('Resume opens %s', (_name, overrides, expectedHole) => {
  expect(getResumeHole(buildRound({ drafts: [], ...overrides }))).toBe(expectedHole);
});
