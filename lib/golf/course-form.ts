import { z } from 'zod';

import {
  checkUniqueTeeNames,
  citySchema,
  holeCountSchema,
  idSchema,
  nameSchema,
  yardageSchema,
  type Course,
} from './course';
import { parSchema } from './hole';

const DEFAULT_PAR = 4;
const SUGGESTED_TEE_NAMES = ['White', 'Blue', 'Red', 'Gold', 'Black', 'Green', 'Silver'];

/** Blank text is no yardage. Text that is not all digits becomes NaN, which yardageSchema rejects. */
export function parseYardage(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  return /^\d+$/.test(trimmed) ? Number(trimmed) : NaN;
}

const teeBoxFormSchema = z.object({
  id: idSchema,
  name: nameSchema,
  yardages: z.array(z.string().transform(parseYardage).pipe(yardageSchema)),
});

const courseFieldsSchema = z.object({
  name: nameSchema,
  city: citySchema,
  holeCount: holeCountSchema,
  pars: z.array(parSchema),
  // `when` reports duplicate names together with the errors of other fields.
  teeBoxes: z
    .array(teeBoxFormSchema)
    .min(1)
    .superRefine(checkUniqueTeeNames, { when: () => true }),
});

/** The form always holds 18 holes, so that switching to 9 and back loses nothing. */
export type CourseFormValues = z.input<typeof courseFieldsSchema>;
export type CourseFields = z.output<typeof courseFieldsSchema>;

function dropHiddenHoles(values: CourseFormValues): CourseFormValues {
  const { holeCount, pars, teeBoxes } = values;
  return {
    ...values,
    pars: pars.slice(0, holeCount),
    teeBoxes: teeBoxes.map((teeBox) => ({ ...teeBox, yardages: teeBox.yardages.slice(0, holeCount) })),
  };
}

export const courseFormSchema = z
  .custom<CourseFormValues>()
  .transform(dropHiddenHoles)
  .pipe(courseFieldsSchema);

const mapHoles = <T>(getValue: (index: number) => T): T[] =>
  Array.from({ length: 18 }, (_, index) => getValue(index));

/** Returns a tee box with no yardages and the first suggested name that is not among `usedNames`. */
export function createTeeBoxValues(id: string, usedNames: string[]): CourseFormValues['teeBoxes'][number] {
  const usedKeys = usedNames.map((name) => name.trim().toLowerCase());
  const name = SUGGESTED_TEE_NAMES.find((suggestion) => !usedKeys.includes(suggestion.toLowerCase())) ?? '';
  return { id, name, yardages: mapHoles(() => '') };
}

export function createNewCourseValues(name: string, teeBoxId: string): CourseFormValues {
  return {
    name,
    city: '',
    holeCount: 18,
    pars: mapHoles(() => DEFAULT_PAR),
    teeBoxes: [createTeeBoxValues(teeBoxId, [])],
  };
}

export function convertCourseToValues({ name, city, holeCount, holes, teeBoxes }: Course): CourseFormValues {
  return {
    name,
    city,
    holeCount,
    pars: mapHoles((index) => holes.at(index)?.par ?? DEFAULT_PAR),
    teeBoxes: teeBoxes.map((teeBox) => ({
      ...teeBox,
      yardages: mapHoles((index) => String(teeBox.yardages[index] ?? '')),
    })),
  };
}

/** The properties of a course that the form does not edit. */
export type CourseIdentity = Pick<Course, 'id' | 'source' | 'catalogId' | 'createdAt' | 'holes'>;

export function applyCourseFields(identity: CourseIdentity, { pars, ...fields }: CourseFields): Course {
  const holes = pars.map((par, index) => ({
    number: index + 1,
    par,
    handicapIndex: identity.holes.at(index)?.handicapIndex ?? null,
  }));
  return { ...identity, ...fields, holes };
}
