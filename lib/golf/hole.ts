import { z } from 'zod';

export const PARS = [3, 4, 5] as const;
export const TEE_SHOTS = ['left', 'fairway', 'right'] as const;
export const APPROACH_RESULTS = ['left', 'short', 'green', 'long', 'right'] as const;
export const EMOTIONS = ['locked_in', 'calm', 'neutral', 'frustrated'] as const;
export const EXPECTATIONS = ['below', 'met', 'exceeded'] as const;

export type IntegerRange = { min: number; max: number };
export const SCORE_RANGE: IntegerRange = { min: 1, max: 15 };
export const PUTTS_RANGE: IntegerRange = { min: 0, max: 6 };
export const PENALTIES_RANGE: IntegerRange = { min: 0, max: 5 };
export const FULL_COMMITMENT = 5;

export const parSchema = z.int().min(3).max(5);
export const holeNumberSchema = z.int().min(1).max(18);

const holeFieldsSchema = z.object({
  holeNumber: holeNumberSchema,
  par: parSchema,
  score: z.int().min(SCORE_RANGE.min).max(SCORE_RANGE.max),
  putts: z.int().min(PUTTS_RANGE.min).max(PUTTS_RANGE.max),
  teeShot: z.enum(TEE_SHOTS).nullable(),
  approachMiss: z.enum(APPROACH_RESULTS).nullable(),
  penalties: z.int().min(PENALTIES_RANGE.min).max(PENALTIES_RANGE.max),
  commitment: z.int().min(1).max(FULL_COMMITMENT),
  routineDone: z.boolean(),
  emotion: z.enum(EMOTIONS),
  expectation: z.enum(EXPECTATIONS),
  resetUsed: z.boolean(),
});

export type StrokeError = { field: 'putts' | 'penalties'; message: string };

/** `score` includes putts and penalties, and at least one stroke is played from the tee. */
export function findStrokeError(hole: Record<'score' | 'putts' | 'penalties', number>): StrokeError | null {
  if (hole.putts >= hole.score) return { field: 'putts', message: 'Putts exceed strokes' };
  if (hole.putts + hole.penalties >= hole.score) {
    return { field: 'penalties', message: 'Putts and penalties exceed strokes' };
  }
  return null;
}

/** A complete and valid hole. Only entries count in statistics. */
export const holeEntrySchema = holeFieldsSchema.superRefine((hole, context) => {
  const error = findStrokeError(hole);
  if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
});

/** The values of the logger's form, which may be incomplete or violate the stroke rule. */
export const holeDraftSchema = holeFieldsSchema.extend({
  commitment: holeFieldsSchema.shape.commitment.nullable(),
  emotion: holeFieldsSchema.shape.emotion.nullable(),
  expectation: holeFieldsSchema.shape.expectation.nullable(),
  /** False while `putts` is the default that follows `score`. */
  isPuttsSet: z.boolean(),
});

export type HoleEntry = z.infer<typeof holeEntrySchema>;
export type HoleDraft = z.infer<typeof holeDraftSchema>;
export type Emotion = HoleEntry['emotion'];

export const MOOD_VALUES: Record<Emotion, number> = { locked_in: 3, calm: 2, neutral: 1, frustrated: 0 };

export const getToPar = (hole: Pick<HoleEntry, 'score' | 'par'>): number => hole.score - hole.par;

export const isGreenInRegulation = (hole: HoleEntry): boolean => hole.score - hole.putts <= hole.par - 2;

export const isCleanHole = (hole: HoleEntry): boolean =>
  getToPar(hole) <= 0 && hole.penalties === 0 && hole.putts < 3;

export const isBadHole = (hole: HoleEntry): boolean => getToPar(hole) >= 1;

/** A blank `teeShot` is unknown, not a miss. */
export const isFairwayAttempt = (hole: HoleEntry): boolean => hole.par > 3 && hole.teeShot !== null;

export const isFullyCommitted = (hole: HoleEntry): boolean => hole.commitment === FULL_COMMITMENT;

export const isComposed = (hole: HoleEntry): boolean =>
  hole.emotion === 'locked_in' || hole.emotion === 'calm';

export const isFrustrated = (hole: Pick<HoleDraft, 'emotion'>): boolean => hole.emotion === 'frustrated';
