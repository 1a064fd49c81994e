import { z } from 'zod';

import type { Course } from './course';
import { roundSetupSchema, type RoundSetup } from './round';

/** Validates the round form against `course`, which may have been edited since the form opened. */
export function createRoundFormSchema(course: Course): z.ZodType<RoundSetup, RoundSetup> {
  const teeBoxIds = course.teeBoxes.map((teeBox) => teeBox.id);
  return roundSetupSchema
    .extend({ teeBoxId: z.string().refine((id) => teeBoxIds.includes(id), 'Choose a tee box') })
    .transform((setup): RoundSetup =>
      course.holeCount === 9 ? { ...setup, holeCount: 9, startHole: 1 } : setup,
    );
}
