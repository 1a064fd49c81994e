import { createHistoryCourse, HISTORY_TEE_BOX_ID } from '@/dev/history';
import { getPlayOrder } from '@/lib/golf/play-order';

export const getTestNow = () => new Date('2026-06-15T12:00:00.000Z');

/** A course of par 4s, unless `pars` is given, with the tee boxes White and Blue. */
export function buildCourse({
  id = 'alder',
  name = 'Alder Creek',
  city = 'Millbrook',
  pars = Array(18).fill(4),
  ...rest
} = {}) {
  const course = createHistoryCourse({ id, name, city, pars });
  const blueTeeBox = { id: 'blue', name: 'Blue', yardages: pars.map(() => 400) };
  return { ...course, teeBoxes: [...course.teeBoxes, blueTeeBox], ...rest };
}

/** A two-putt par. */
export function buildEntry(overrides = {}) {
  return {
    holeNumber: 1,
    par: 4,
    score: 4,
    putts: 2,
    teeShot: null,
    approachMiss: null,
    penalties: 0,
    commitment: 4,
    routineDone: false,
    emotion: 'calm',
    expectation: 'met',
    resetUsed: false,
    ...overrides,
  };
}

export function buildDraft(overrides = {}) {
  return { ...buildEntry(), emotion: null, expectation: null, isPuttsSet: false, ...overrides };
}

/**
 * A completed round on the default course. The first `loggedHoleCount` holes in play order are logged,
 * each with the overrides that `getOverrides(holeNumber)` returns.
 */
export function buildRound({ loggedHoleCount = 18, getOverrides = () => ({}), ...overrides } = {}) {
  const round = {
    id: 'round-1',
    courseId: 'alder',
    teeBoxId: HISTORY_TEE_BOX_ID,
    date: '2026-06-01',
    holeCount: 18,
    startHole: 1,
    status: 'completed',
    createdAt: '2026-06-01T09:00:00.000Z',
    ...overrides,
  };
  const entries = getPlayOrder(round)
    .slice(0, loggedHoleCount)
    .map((holeNumber) => buildEntry({ holeNumber, ...getOverrides(holeNumber) }));
  return { entries, ...round };
}

/** Rounds on consecutive days of May 2026, one per element of `overridesList`. */
export function buildRounds(overridesList) {
  return overridesList.map((overrides, index) =>
    buildRound({
      id: `round-${index + 1}`,
      date: `2026-05-${String(index + 1).padStart(2, '0')}`,
      ...overrides,
    }),
  );
}

export function buildCatalogCourse(overrides = {}) {
  return {
    catalogId: 'pine-valley',
    name: 'Pine Valley',
    city: 'Camden',
    region: 'NJ',
    pars: Array(18).fill(4),
    handicapIndexes: null,
    teeBoxes: [],
    ...overrides,
  };
}
