import { z } from 'zod';

import { idSchema, MAX_NAME_LENGTH, nameSchema, yardageSchema, type Course } from './course';
import { holeNumberSchema, parSchema } from './hole';

const CATALOG_TEE_NAMES = ['Back', 'Middle', 'Forward'] as const;

export const formatCatalogCity = (course: { city: string; region: string }): string =>
  `${course.city}, ${course.region}`;

export const parsSchema = z
  .array(parSchema)
  .refine((pars) => [9, 18].includes(pars.length), 'expected 9 or 18 pars');

export const catalogCourseSchema = z
  .object({
    catalogId: idSchema,
    name: nameSchema,
    city: nameSchema,
    region: nameSchema,
    /** Set by the catalog build. A featured course precedes equally good matches in search. */
    isFeatured: z.boolean().optional(),
    pars: parsSchema,
    handicapIndexes: z.array(holeNumberSchema).nullable(),
    teeBoxes: z.array(z.object({ name: z.enum(CATALOG_TEE_NAMES), yardages: z.array(yardageSchema) })),
  })
  .refine((course) => formatCatalogCity(course).length <= MAX_NAME_LENGTH, {
    path: ['city'],
    message: `city and region must total at most ${MAX_NAME_LENGTH} characters`,
  })
  .refine(({ handicapIndexes, pars }) => !handicapIndexes || new Set(handicapIndexes).size === pars.length, {
    path: ['handicapIndexes'],
    message: 'expected one distinct index per hole',
  })
  .refine(({ teeBoxes, pars }) => teeBoxes.every(({ yardages }) => yardages.length === pars.length), {
    path: ['teeBoxes'],
    message: 'expected one yardage per hole',
  });

export type CatalogCourse = z.infer<typeof catalogCourseSchema>;

/** A catalog course has the same course id before and after it is copied, so it is copied at most once. */
export const getCatalogCourseId = (catalogId: string): string => `catalog:${catalogId}`;

export function copyCatalogCourse(catalogCourse: CatalogCourse, createdAt: string): Course {
  const { catalogId, pars, handicapIndexes, teeBoxes } = catalogCourse;
  const id = getCatalogCourseId(catalogId);
  return {
    id,
    source: 'catalog',
    catalogId,
    name: catalogCourse.name,
    city: formatCatalogCity(catalogCourse),
    holeCount: pars.length === 9 ? 9 : 18,
    createdAt,
    holes: pars.map((par, index) => ({
      number: index + 1,
      par,
      handicapIndex: handicapIndexes?.[index] ?? null,
    })),
    teeBoxes: CATALOG_TEE_NAMES.map((name) => ({
      id: `${id}:${name}`,
      name,
      yardages: teeBoxes.find((teeBox) => teeBox.name === name)?.yardages ?? pars.map(() => null),
    })),
  };
}
