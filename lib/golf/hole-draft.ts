import { getToPar, holeEntrySchema, type HoleDraft, type HoleEntry } from './hole';

const REQUIRED_FIELDS = ['commitment', 'emotion', 'expectation'] as const;

export type HoleChange = Partial<Omit<HoleDraft, 'holeNumber' | 'isPuttsSet'>>;

function getDefaultPutts(hole: Pick<HoleDraft, 'score' | 'par'>): number {
  if (hole.score === 1) return 0;
  return getToPar(hole) < 0 ? 1 : 2;
}

export function createHoleDraft(holeNumber: number, par: number): HoleDraft {
  return {
    holeNumber,
    par,
    score: par,
    putts: getDefaultPutts({ score: par, par }),
    isPuttsSet: false,
    teeShot: null,
    approachMiss: null,
    penalties: 0,
    commitment: null,
    routineDone: false,
    emotion: null,
    expectation: null,
    resetUsed: false,
  };
}

/** Applies `change`. Until a change sets `putts`, it follows `score`. */
export function applyHoleChange(draft: HoleDraft, change: HoleChange): HoleDraft {
  const changed = { ...draft, ...change, isPuttsSet: draft.isPuttsSet || change.putts !== undefined };
  const shouldFollowScore = !changed.isPuttsSet && changed.score !== draft.score;
  return shouldFollowScore ? { ...changed, putts: getDefaultPutts(changed) } : changed;
}

export function convertEntryToDraft(entry: HoleEntry): HoleDraft {
  return { ...entry, isPuttsSet: true };
}

/** Returns null when `draft` is incomplete or invalid. */
export function convertDraftToEntry(draft: HoleDraft): HoleEntry | null {
  return holeEntrySchema.safeParse(draft).data ?? null;
}

export function getMissingFields(draft: HoleDraft): (typeof REQUIRED_FIELDS)[number][] {
  return REQUIRED_FIELDS.filter((field) => draft[field] === null);
}

export function hasOnlyDefaults(draft: HoleDraft): boolean {
  const defaults = new Map(Object.entries(createHoleDraft(draft.holeNumber, draft.par)));
  return Object.entries(draft).every(([field, value]) => defaults.get(field) === value);
}
