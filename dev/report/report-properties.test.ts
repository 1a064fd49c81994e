import * as fc from 'fast-check';

import { findStrokeError } from '@/lib/golf/hole';
import { getPlayOrder } from '@/lib/golf/play-order';
import { dateArbitrary, holeFieldsArbitrary } from '@/test/support/arbitraries';
import { buildCourse, buildRound } from '@/test/support/builders';

import { createReport } from './create-report';

const PARAMETERS = { seed: 1, numRuns: 60 };
const courses = [buildCourse(), buildCourse({ id: 'birch' })];

const validHoleArbitrary = holeFieldsArbitrary.filter((hole) => findStrokeError(hole) === null);

/** Full rounds, rounds with gaps, and rounds of one repeated hole, whose figures have no variance. */
const holesArbitrary = fc.oneof(
  fc.array(validHoleArbitrary, { minLength: 18, maxLength: 18 }),
  fc
    .tuple(validHoleArbitrary, fc.array(fc.option(validHoleArbitrary), { maxLength: 17 }))
    .map(([first, rest]) => [first, ...rest]),
  validHoleArbitrary.map((hole) => Array(18).fill(hole)),
);

const roundArbitrary = fc
  .record({
    courseId: fc.constantFrom('alder', 'birch'),
    date: dateArbitrary,
    holeCount: fc.constantFrom(18, 18, 9),
    startHole: fc.constantFrom(1, 10),
    holes: holesArbitrary,
  })
  .map(({ holes, ...round }) => ({
    ...round,
    entries: getPlayOrder(round).flatMap((holeNumber, index) =>
      holes[index] ? { ...holes[index], holeNumber } : [],
    ),
  }));

const roundsArbitrary = fc
  .array(roundArbitrary, { maxLength: 28, size: 'max' })
  .map((rounds) => rounds.map((round, index) => buildRound({ ...round, id: `round-${index}` })));

/** Returns each number in `value` with its dotted path. */
function listNumbers(value, path = '') {
  if (typeof value === 'number') return [{ path, value }];
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => listNumbers(child, `${path}.${key}`));
}

const assertNoFigure = (isWrong) =>
  fc.assert(
    fc.asyncProperty(roundsArbitrary, async (rounds) => {
      expect(listNumbers(await createReport({ courses, rounds })).filter(isWrong)).toEqual([]);
    }),
    PARAMETERS,
  );

test('no figure is NaN or infinite', () => assertNoFigure(({ value }) => !Number.isFinite(value)));

test('percentages stay within 0-100', () =>
  assertNoFigure(
    ({ path, value }) =>
      /(\.percent|\.mentalScore)$|(Percent|mentalScore)\.points/.test(path) && (value < 0 || value > 100),
  ));

test('r stays within -1 and 1', () =>
  assertNoFigure(({ path, value }) => path.endsWith('pearsonR') && Math.abs(value) > 1));

test('the order of input rows changes nothing', async () => {
  const shuffle = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const pairArbitrary = roundsArbitrary.chain((rounds) =>
    fc.tuple(
      fc.constant(rounds),
      fc
        .tuple(...rounds.map((round) => shuffle(round.entries).map((entries) => ({ ...round, entries }))))
        .chain(shuffle),
    ),
  );
  await fc.assert(
    fc.asyncProperty(pairArbitrary, async ([rounds, shuffledRounds]) => {
      expect(await createReport({ courses, rounds: shuffledRounds })).toEqual(
        await createReport({ courses, rounds }),
      );
    }),
    PARAMETERS,
  );
});
