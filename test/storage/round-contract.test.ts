import { storeHistory } from '@/dev/history';
import { buildCourse, buildDraft, buildEntry, buildRound, buildRounds } from '@/test/support/builders';
import { REPOSITORY_FACTORIES } from '@/test/support/repository-contract';

describe.each(REPOSITORY_FACTORIES)('%s repository', (_name, createRepository) => {
  let repository;
  beforeEach(async () => {
    repository = await createRepository();
    await repository.saveCourse(buildCourse());
  });

  const storeRounds = (rounds) => storeHistory(repository, { courses: [], rounds });
  const startRound = (overrides) =>
    storeRounds([buildRound({ status: 'in_progress', loggedHoleCount: 0, ...overrides })]);
  const readRound = () => repository.getRound('round-1');
  const getIds = (rounds) => rounds.map((round) => round.id);

  describe('rounds', () => {
    test('a back-dated round takes its position by date', async () => {
      await storeRounds(buildRounds([{}, {}, { date: '2026-04-01' }]));
      expect(getIds(await repository.listRounds())).toEqual(['round-3', 'round-1', 'round-2']);
    });

    test('recent rounds are the last completed ones', async () => {
      await storeRounds(buildRounds([{}, {}, {}, { status: 'in_progress' }]));
      expect(getIds(await repository.listRecentRounds(2))).toEqual(['round-2', 'round-3']);
    });

    test('only one round is in progress', async () => {
      await startRound();
      await expect(startRound({ id: 'round-2' })).rejects.toThrow('status');
    });

    test.each([
      ['teeBoxId', { teeBoxId: 'gold' }],
      ['courseId', { courseId: 'unknown' }],
      ['date', { date: '2026-13-01' }],
      ['startHole', { courseId: 'nine', holeCount: 9, startHole: 10 }],
    ])('a round with an invalid %s is rejected', async (field, overrides) => {
      await repository.saveCourse(buildCourse({ id: 'nine', pars: Array(9).fill(4) }));
      await expect(startRound(overrides)).rejects.toThrow(field);
    });

    test('finishing discards the drafts and records the time', async () => {
      await startRound({ loggedHoleCount: 1 });
      await repository.saveDraft('round-1', buildDraft({ holeNumber: 2 }));
      await repository.finishRound('round-1');
      expect(await readRound()).toMatchObject({
        status: 'completed',
        completedAt: '2026-06-15T12:00:00.000Z',
        drafts: [],
      });
    });

    test('a round with no entries cannot be finished', async () => {
      await startRound();
      await expect(repository.finishRound('round-1')).rejects.toThrow('no entries');
    });

    test('a round cannot be shortened over a draft', async () => {
      await startRound();
      await repository.saveDraft('round-1', buildDraft({ holeNumber: 12 }));
      await expect(repository.updateRound('round-1', buildRound({ holeCount: 9 }))).rejects.toThrow(
        'holeNumber 12',
      );
    });

    test('deleting a round removes its entries and drafts', async () => {
      await startRound({ loggedHoleCount: 2 });
      await repository.saveDraft('round-1', buildDraft({ holeNumber: 3 }));
      await repository.deleteRound('round-1');
      await startRound();
      expect(await readRound()).toMatchObject({ entries: [], drafts: [] });
    });
  });

  describe('holes', () => {
    test('an entry is read back with every field', async () => {
      const entry = buildEntry({
        score: 7,
        putts: 3,
        teeShot: 'left',
        approachMiss: 'long',
        penalties: 1,
        routineDone: true,
        resetUsed: true,
      });
      await startRound({ entries: [entry] });
      expect((await readRound()).entries).toEqual([entry]);
    });

    test('entries are read in play order', async () => {
      await startRound({
        startHole: 10,
        entries: [1, 18, 10].map((holeNumber) => buildEntry({ holeNumber })),
      });
      expect((await readRound()).entries.map((entry) => entry.holeNumber)).toEqual([10, 18, 1]);
    });

    test('drafts are read in edit order', async () => {
      await startRound();
      for (const holeNumber of [2, 5, 2]) await repository.saveDraft('round-1', buildDraft({ holeNumber }));
      expect((await readRound()).drafts.map((draft) => draft.holeNumber)).toEqual([5, 2]);
    });

    test('a reset in a draft over an entry survives finishing', async () => {
      await startRound({ loggedHoleCount: 1 });
      await repository.saveDraft('round-1', buildDraft({ putts: 4, resetUsed: true }));
      await repository.finishRound('round-1');
      expect((await readRound()).entries).toMatchObject([{ putts: 2, resetUsed: true }]);
    });

    test('saving an entry removes its draft', async () => {
      await startRound();
      await repository.saveDraft('round-1', buildDraft());
      await repository.saveEntry('round-1', buildEntry());
      expect((await readRound()).drafts).toEqual([]);
    });

    test.each([
      [{ putts: 4 }, 'Putts exceed strokes'],
      [{ score: 16 }, 'score'],
      [{ holeNumber: 10 }, 'holeNumber 10 is not in the play order of round round-1'],
    ])('the entry %j is rejected', async (overrides, expectedMessage) => {
      await startRound({ holeCount: 9 });
      await expect(repository.saveEntry('round-1', buildEntry(overrides))).rejects.toThrow(expectedMessage);
    });

    test('the only entry of a completed round cannot be cleared', async () => {
      await storeRounds([buildRound({ loggedHoleCount: 1 })]);
      await expect(repository.clearHole('round-1', 1)).rejects.toThrow('only entry');
    });

    test('overlapping writes apply in call order', async () => {
      await startRound();
      await Promise.all([5, 6, 7].map((score) => repository.saveEntry('round-1', buildEntry({ score }))));
      expect((await readRound()).entries).toMatchObject([{ score: 7 }]);
    });

    test('a rejected write does not affect an overlapping one', async () => {
      await startRound();
      await Promise.allSettled([
        repository.finishRound('round-1'),
        repository.saveEntry('round-1', buildEntry()),
      ]);
      expect(await readRound()).toMatchObject({ status: 'in_progress', entries: [{ holeNumber: 1 }] });
    });
  });
});
