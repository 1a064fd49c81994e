import { z } from 'zod';

import { createHistoryCourse, HISTORY_TEE_BOX_ID, type History } from '@/dev/history';
import { parsSchema } from '@/lib/golf/catalog-course';
import { citySchema, idSchema, nameSchema } from '@/lib/golf/course';
import { holeEntrySchema } from '@/lib/golf/hole';
import { newRoundSchema, roundStatusSchema } from '@/lib/golf/round';

function createUniqueCheck<Field extends string>(
  field: Field,
): (items: Record<Field, unknown>[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const seenValues = new Set<unknown>();
    items.forEach((item, index) => {
      if (seenValues.has(item[field])) {
        context.addIssue({
          code: 'custom',
          path: [index, field],
          message: `duplicate ${field} ${String(item[field])}`,
        });
      }
      seenValues.add(item[field]);
    });
  };
}

const courseSchema = z.object({ id: idSchema, name: nameSchema, city: citySchema, pars: parsSchema });

const roundSchema = newRoundSchema.omit({ teeBoxId: true }).extend({
  status: roundStatusSchema,
  // Round order compares createdAt as text, so every timestamp is converted to the app's format.
  createdAt: z.iso.datetime({ offset: true }).transform((timestamp) => new Date(timestamp).toISOString()),
  entries: z.array(holeEntrySchema).superRefine(createUniqueCheck('holeNumber')),
});

const historySchema = z.object({
  courses: z.array(courseSchema).superRefine(createUniqueCheck('id')),
  rounds: z.array(roundSchema).superRefine(createUniqueCheck('id')),
});

/** Validates the report command's input. The error names each invalid field. */
export function parseHistory(input: unknown): History {
  const result = historySchema.safeParse(input);
  if (!result.success) throw new Error(`invalid history\n${z.prettifyError(result.error)}`);
  return {
    courses: result.data.courses.map(createHistoryCourse),
    rounds: result.data.rounds.map((round) => ({ ...round, teeBoxId: HISTORY_TEE_BOX_ID })),
  };
}
