import { insertHistory, storeHistory } from '@/dev/history';
import { computeTotals } from '@/lib/stats/totals';
import { openTestRepository } from '@/test/support/sqlite';

import { generateSeason } from './generate-season';

const today = '2026-06-15';

test('a seed determines the season', () => {
  expect(generateSeason({ roundCount: 5, today, seed: 7 })).toEqual(
    generateSeason({ roundCount: 5, today, seed: 7 }),
  );
});

test('the default golfer plays like a 10-handicap', () => {
  const { rounds } = generateSeason({ roundCount: 1000, today });
  const parSeventyTwoRounds = rounds.filter(
    (round) => round.courseId === 'alder' && round.entries.length === 18,
  );
  const totals = computeTotals(parSeventyTwoRounds.flatMap((round) => round.entries));
  expect(Math.round(totals.score / parSeventyTwoRounds.length)).toBe(85);
  expect(Math.round(totals.putts / parSeventyTwoRounds.length)).toBe(31);
  expect(totals.girCount / totals.loggedHoleCount).toBeCloseTo(0.35, 1);
  expect(totals.fairwayHitCount / totals.fairwayAttemptCount).toBeCloseTo(0.5, 1);
});

test.each([
  ['a nine', (round) => round.holeCount === 9],
  ['a 10th-tee start', (round) => round.startHole === 10],
  ['a walk-off', (round) => round.entries.length < round.holeCount],
])('a season includes %s', (_name, isMatch) => {
  expect(generateSeason({ roundCount: 24, today }).rounds.some(isMatch)).toBe(true);
});

test('insertHistory stores what the repository would', async () => {
  const history = generateSeason({ roundCount: 24, today, inProgressHoleCount: 4 });
  const [stored, inserted] = [await openTestRepository(), await openTestRepository()];
  await storeHistory(stored.repository, history);
  await insertHistory(inserted.database, history);
  const readRounds = async ({ repository }) =>
    (await repository.listRounds()).map((round) => ({ ...round, completedAt: null }));
  expect(await readRounds(inserted)).toEqual(await readRounds(stored));
});
