import { storeHistory } from '@/dev/history';
import { buildCatalogCourse, buildCourse, buildDraft, buildEntry, buildRound } from '@/test/support/builders';
import { openTestRepository, readAllData } from '@/test/support/sqlite';

const catalogRound = buildRound({
  id: 'round-2',
  courseId: 'catalog:pine-valley',
  teeBoxId: 'catalog:pine-valley:Back',
});

const WRITES = {
  saveCourse: [buildCourse({ name: 'Renamed', pars: Array(18).fill(5) })],
  deleteCourse: ['birch'],
  clearCatalog: [],
  addCatalogCourses: [[buildCatalogCourse({ catalogId: 'pine-ridge' })]],
  setCatalogVersion: ['2'],
  startRound: [catalogRound],
  updateRound: ['round-1', buildRound({ teeBoxId: 'blue' })],
  finishRound: ['round-1'],
  deleteRound: ['round-1'],
  saveEntry: ['round-1', buildEntry({ score: 6 })],
  saveDraft: ['round-1', buildDraft({ score: 9 })],
  clearHole: ['round-1', 1],
  correctPar: ['round-1', 1, 5],
  saveSettings: [{ autoAdvance: false, haptics: true }],
  deleteAllData: [],
};

async function createPopulatedRepository() {
  const { database, repository } = await openTestRepository();
  await storeHistory(repository, {
    courses: [buildCourse(), buildCourse({ id: 'birch' })],
    rounds: [buildRound()],
  });
  await repository.saveDraft('round-1', buildDraft());
  await repository.addCatalogCourses([buildCatalogCourse()]);
  await repository.setCatalogVersion('1');
  return { database, repository };
}

/** Rejects after the statement at `failingIndex` has run, so that its rows must be rolled back too. */
function injectFailure(database, failingIndex) {
  let statementIndex = 0;
  for (const methodName of ['runAsync', 'execAsync']) {
    const runStatement = database[methodName];
    database[methodName] = async (...args) => {
      await runStatement(...args);
      if (statementIndex++ === failingIndex) throw new Error('injected failure');
    };
  }
}

const readSnapshot = async (repository) => [
  await readAllData(repository),
  await repository.searchCourses('pine'),
];

test.each(Object.entries(WRITES))(
  '%s leaves no partial rows, whichever statement fails',
  async (methodName, args) => {
    for (let failingIndex = 0; ; failingIndex++) {
      const { database, repository } = await createPopulatedRepository();
      const snapshot = await readSnapshot(repository);
      injectFailure(database, failingIndex);
      const error = await repository[methodName](...args).catch((reason) => reason);
      if (error === undefined) {
        expect(failingIndex).toBeGreaterThan(0);
        expect(await readSnapshot(repository)).not.toEqual(snapshot);
        return;
      }
      expect(error.message).toBe('injected failure');
      expect(await readSnapshot(repository)).toEqual(snapshot);
    }
  },
);
