import { z } from 'zod';

import { holeNumberSchema, parSchema } from './hole';

export const MAX_NAME_LENGTH = 80;
const LENGTH_MESSAGE = `Use ${MAX_NAME_LENGTH} characters or fewer`;
const YARDAGE_MESSAGE = 'Enter a whole number from 20 to 999';

export const idSchema = z.string().min(1);
export const holeCountSchema = z.literal([9, 18]);
export const nameSchema = z.string().trim().min(1, 'Enter a name').max(MAX_NAME_LENGTH, LENGTH_MESSAGE);
export const citySchema = z.string().trim().max(MAX_NAME_LENGTH, LENGTH_MESSAGE);
export const yardageSchema = z
  .int(YARDAGE_MESSAGE)
  .min(20, YARDAGE_MESSAGE)
  .max(999, YARDAGE_MESSAGE)
  .nullable();

const teeBoxSchema = z.object({ id: idSchema, name: nameSchema, yardages: z.array(yardageSchema) });

/** Reports each tee box whose name repeats an earlier one, ignoring case. */
export function checkUniqueTeeNames(teeBoxes: { name: string }[], context: z.RefinementCtx): void {
  const names = teeBoxes.map((teeBox) => teeBox.name.trim().toLowerCase());
  names.forEach((name, index) => {
    if (name !== '' && names.indexOf(name) < index) {
      context.addIssue({ code: 'custom', path: [index, 'name'], message: 'Another tee has this name' });
    }
  });
}

export const courseSchema = z
  .object({
    id: idSchema,
    source: z.enum(['catalog', 'user']),
    catalogId: idSchema.nullable(),
    name: nameSchema,
    city: citySchema,
    holeCount: holeCountSchema,
    createdAt: z.iso.datetime(),
    holes: z.array(
      z.object({ number: holeNumberSchema, par: parSchema, handicapIndex: holeNumberSchema.nullable() }),
    ),
    teeBoxes: z.array(teeBoxSchema).min(1).superRefine(checkUniqueTeeNames),
  })
  .refine(
    ({ holes, holeCount }) =>
      holes.length === holeCount && holes.every((hole, index) => hole.number === index + 1),
    { path: ['holes'], message: 'holes must be numbered from 1 to holeCount' },
  )
  .refine(({ teeBoxes, holeCount }) => teeBoxes.every(({ yardages }) => yardages.length === holeCount), {
    path: ['teeBoxes'],
    message: 'yardages must have holeCount elements',
  });

export type HoleCount = z.infer<typeof holeCountSchema>;
export type TeeBox = z.infer<typeof teeBoxSchema>;
export type Course = z.infer<typeof courseSchema>;

/** How stored rounds depend on a course. */
export type CourseUsage = {
  /** False for a catalog course that has not been copied into the course tables. */
  isStored: boolean;
  roundCount: number;
  /** Distinct ids, the most recently played first. */
  playedTeeBoxIds: string[];
  isBackNinePlayed: boolean;
};

export function getCoursePar(course: Course): number {
  return course.holes.reduce((total, hole) => total + hole.par, 0);
}

/** Returns null unless every hole has a yardage, since a partial sum would misstate the length. */
export function getTotalYardage(teeBox: TeeBox): number | null {
  const knownYardages = teeBox.yardages.filter((yardage) => yardage !== null);
  if (knownYardages.length < teeBox.yardages.length) return null;
  return knownYardages.reduce((total, yardage) => total + yardage, 0);
}

/** Throws when `course` lacks a tee box or a nine that a stored round uses. */
export function assertCourseCoversRounds(course: Course, usage: CourseUsage): void {
  const removedId = usage.playedTeeBoxIds.find((id) => !course.teeBoxes.some((teeBox) => teeBox.id === id));
  if (removedId) throw new Error(`teeBoxId ${removedId} of course ${course.id} is used by a round`);
  if (course.holeCount === 9 && usage.isBackNinePlayed) {
    throw new Error(`holes 10-18 of course ${course.id} are used by a round`);
  }
}
