import * as fc from 'fast-check';

import { getCatalogCourseId } from '@/lib/golf/catalog-course';
import { dateArbitrary, holeFieldsArbitrary } from '@/test/support/arbitraries';
import { buildCatalogCourse, buildCourse, buildDraft, buildRound, getTestNow } from '@/test/support/builders';
import { createInMemoryRepository } from '@/test/support/in-memory-repository';
import { openTestRepository, readAllData, setUpTemporaryDirectory } from '@/test/support/sqlite';

const CATALOG_COURSE_ID = getCatalogCourseId('pine-valley');

const resolvePath = setUpTemporaryDirectory();

const roundId = fc.constantFrom('round-1', 'round-2');
const holeNumber = fc.constantFrom(1, 2, 9, 10, 18);
const holeCount = fc.constantFrom(9, 18);
const teeBoxId = fc.constantFrom('white', 'blue');
const hole = fc
  .tuple(holeFieldsArbitrary, holeNumber)
  .map(([fields, number]) => ({ ...fields, holeNumber: number }));

const newRound = fc
  .tuple(
    fc.record({ id: roundId, date: dateArbitrary, holeCount, startHole: fc.constantFrom(1, 10) }),
    fc.oneof(
      fc.record({ courseId: fc.constantFrom('alder', 'birch'), teeBoxId }),
      fc.constant({ courseId: CATALOG_COURSE_ID, teeBoxId: `${CATALOG_COURSE_ID}:Back` }),
    ),
  )
  .map(([round, course]) => buildRound({ ...round, ...course, loggedHoleCount: 0 }));

const course = fc
  .tuple(
    fc.constantFrom('alder', 'birch'),
    fc.constantFrom('Alder', 'Éclair "9"', ' '),
    holeCount,
    fc.constantFrom(3, 4, 5),
    fc.nat(2),
  )
  .map(([id, name, count, par, removedTeeIndex]) => {
    const built = buildCourse({ id, name, pars: Array(count).fill(par) });
    return { ...built, teeBoxes: built.teeBoxes.filter((_, index) => index !== removedTeeIndex) };
  });

/** Calls a method on both repositories, which must both succeed or both reject. */
function createCommand(methodName, args) {
  return {
    check: () => true,
    toString: () => `${methodName}(${JSON.stringify(args)})`,
    async run(model, real) {
      const [expected, actual] = await Promise.allSettled(
        [model, real].map(({ repository }) => repository[methodName](...args)),
      );
      expect(actual.status).toBe(expected.status);
      expect(await readAllData(real.repository)).toEqual(await readAllData(model.repository));
      if (actual.status === 'fulfilled') model.succeededMethods.add(methodName);
    },
  };
}

const createCall = (methodName, ...args) =>
  fc.tuple(...args).map((values) => createCommand(methodName, values));

const reopenCommand = {
  check: () => true,
  toString: () => 'reopen',
  async run(model, real) {
    real.database.close();
    Object.assign(real, await openTestRepository(real.filePath));
    expect(await readAllData(real.repository)).toEqual(await readAllData(model.repository));
  },
};

const COMMANDS = [
  ...Array(3).fill(createCall('startRound', newRound)),
  ...Array(4).fill(createCall('saveEntry', roundId, hole)),
  ...Array(2).fill(createCall('finishRound', roundId)),
  createCall('saveDraft', roundId, hole.map(buildDraft)),
  createCall('clearHole', roundId, holeNumber),
  createCall('correctPar', roundId, holeNumber, fc.integer({ min: 3, max: 6 })),
  createCall('updateRound', roundId, fc.record({ date: dateArbitrary, holeCount, teeBoxId })),
  createCall('deleteRound', roundId),
  createCall('saveCourse', course),
  createCall('deleteCourse', fc.constantFrom('birch', CATALOG_COURSE_ID)),
  fc.constant(reopenCommand),
];

test('both repositories agree after every step of random sequences', async () => {
  const succeededMethods = new Set();
  let runCount = 0;
  await fc.assert(
    fc.asyncProperty(fc.commands(COMMANDS, { maxCommands: 60, size: 'max' }), async (commands) => {
      const filePath = resolvePath(`${runCount++}.db`);
      const real = { filePath, ...(await openTestRepository(filePath)) };
      const model = { repository: createInMemoryRepository(getTestNow), succeededMethods };
      for (const { repository } of [model, real]) {
        await repository.saveCourse(buildCourse());
        await repository.addCatalogCourses([buildCatalogCourse()]);
      }
      await fc.asyncModelRun(() => ({ model, real }), commands).finally(() => real.database.close());
    }),
    { seed: 1, numRuns: 80 },
  );
  // Guards against sequences in which a method is only ever rejected.
  expect(succeededMethods.size).toBe(10);
});
