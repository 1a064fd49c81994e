import { storeHistory } from '@/dev/history';
import { buildCourse, buildRounds, getTestNow } from '@/test/support/builders';
import { createInMemoryRepository } from '@/test/support/in-memory-repository';

import { loadRoundInProgress } from './round-pointer';

async function loadWithPointer(pointedId, rounds) {
  const repository = createInMemoryRepository(getTestNow);
  await storeHistory(repository, { courses: [buildCourse()], rounds: buildRounds(rounds) });
  const pointer = { read: async () => pointedId, write: async (roundId) => void (pointedId = roundId) };
  const round = await loadRoundInProgress(repository, pointer);
  return { loadedId: round?.id ?? null, pointedId };
}

test.each([
  ['missing', null],
  ['on a completed round', 'round-1'],
  ['on a deleted round', 'deleted'],
  ['correct', 'round-2'],
])('a pointer that is %s ends on the round in progress', async (_name, pointedId) => {
  expect(await loadWithPointer(pointedId, [{}, { status: 'in_progress' }])).toEqual({
    loadedId: 'round-2',
    pointedId: 'round-2',
  });
});

test('a stale pointer is cleared when no round is in progress', async () => {
  expect(await loadWithPointer('round-1', [{}])).toEqual({ loadedId: null, pointedId: null });
});
