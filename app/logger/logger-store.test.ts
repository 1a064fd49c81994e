import * as fc from 'fast-check';

import { storeHistory } from '@/dev/history';
import { openNodeDatabase } from '@/dev/node-database';
import { openSqliteRepository } from '@/lib/data/sqlite/open-repository';
import { applyHoleChange, convertDraftToEntry, createHoleDraft } from '@/lib/golf/hole-draft';
import { findHole } from '@/lib/golf/round';
import { buildCourse, buildRound, getTestNow } from '@/test/support/builders';

import { LoggerStore } from './logger-store';

const REQUIRED_FIELDS = { commitment: 5, emotion: 'calm', expectation: 'met' };

const waitTurns = async (turnCount) => {
  for (let turn = 0; turn < turnCount; turn++) await new Promise(setImmediate);
};

/** `beforeStatement` runs before each INSERT, UPDATE or DELETE of the logger, and may delay or reject it. */
async function createStore(beforeStatement = async () => undefined) {
  const database = openNodeDatabase();
  const repository = await openSqliteRepository(database, getTestNow);
  await storeHistory(repository, {
    courses: [buildCourse()],
    rounds: [buildRound({ status: 'in_progress', loggedHoleCount: 0 })],
  });
  const { runAsync } = database;
  database.runAsync = (...args) => beforeStatement().then(() => runAsync(...args));
  const readRound = () => repository.getRound('round-1');
  const store = new LoggerStore({
    repository,
    round: await readRound(),
    holeNumber: 1,
    onWriteError: jest.fn(),
    onAllSaved: jest.fn(),
  });
  return { store, readRound };
}

const tapArbitrary = fc.record({
  holeNumber: fc.integer({ min: 1, max: 3 }),
  // Each tap sets putts, so that the expected value does not depend on when a default stops following.
  change: fc.record(
    {
      putts: fc.integer({ min: 0, max: 6 }),
      score: fc.integer({ min: 1, max: 8 }),
      routineDone: fc.boolean(),
    },
    { requiredKeys: ['putts'] },
  ),
  isComplete: fc.boolean(),
  pauseTurns: fc.nat(3),
});

test('rapid taps over slow and failing writes end with the last tap stored on the right hole', async () => {
  const faultArbitrary = fc.record({
    delayTurns: fc.nat(4),
    shouldFail: fc.nat(5).map((value) => value === 0),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(tapArbitrary, { minLength: 1, maxLength: 25 }),
      fc.array(faultArbitrary, { maxLength: 50, size: 'max' }),
      async (taps, faultList) => {
        const faults = [...faultList];
        const { store, readRound } = await createStore(async () => {
          const fault = faults.shift();
          await waitTurns(fault?.delayTurns ?? 0);
          if (fault?.shouldFail) throw new Error('injected failure');
        });

        const expectedByHole = new Map();
        const writes = [];
        for (const { holeNumber, change, isComplete, pauseTurns } of taps) {
          const fullChange = isComplete ? { ...change, ...REQUIRED_FIELDS } : change;
          expectedByHole.set(
            holeNumber,
            applyHoleChange(expectedByHole.get(holeNumber) ?? createHoleDraft(holeNumber, 4), fullChange),
          );
          store.openHole(holeNumber);
          writes.push(store.updateForm(fullChange));
          await waitTurns(pauseTurns);
        }
        await Promise.all(writes);
        faults.length = 0;
        await store.flushWrites();

        const { entries, drafts } = await readRound();
        for (const [holeNumber, expected] of expectedByHole) {
          expect(findHole(drafts, holeNumber) ?? findHole(entries, holeNumber)).toEqual(
            convertDraftToEntry(expected) ?? expected,
          );
        }
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('two taps before a render both count', async () => {
  const { store, readRound } = await createStore();
  const increaseScore = (form) => ({ score: form.score + 1 });
  await Promise.all([store.updateForm(increaseScore), store.updateForm(increaseScore)]);
  expect((await readRound()).drafts).toMatchObject([{ score: 6 }]);
});

test('default putts follow the score of a new hole after it is saved', async () => {
  const { store, readRound } = await createStore();
  await store.updateForm(REQUIRED_FIELDS);
  await store.updateForm({ score: 3 });
  expect((await readRound()).entries).toMatchObject([{ score: 3, putts: 1 }]);
});

test('the putts of a hole logged on arrival do not follow the score', async () => {
  const { store, readRound } = await createStore();
  await store.updateForm(REQUIRED_FIELDS);
  store.openHole(1);
  await store.updateForm({ score: 3 });
  expect((await readRound()).entries).toMatchObject([{ score: 3, putts: 2 }]);
});

test('discarding an invalid edit keeps a reset used during it', async () => {
  const { store, readRound } = await createStore();
  await store.updateForm(REQUIRED_FIELDS);
  await store.updateForm({ putts: 5 });
  await store.setResetUsed(1, true);
  await store.discardEdit();
  expect(await readRound()).toMatchObject({ entries: [{ putts: 2, resetUsed: true }], drafts: [] });
});
