import * as fc from 'fast-check';

import { APPROACH_RESULTS, EMOTIONS, EXPECTATIONS, TEE_SHOTS } from '@/lib/golf/hole';

/** Every field of an entry but holeNumber. The values may violate the stroke rule. */
export const holeFieldsArbitrary = fc.record(
  {
    par: fc.integer({ min: 3, max: 5 }),
    score: fc.integer({ min: 1, max: 15 }),
    putts: fc.nat(6),
    teeShot: fc.constantFrom(null, ...TEE_SHOTS),
    approachMiss: fc.constantFrom(null, ...APPROACH_RESULTS),
    penalties: fc.nat(2),
    commitment: fc.integer({ min: 1, max: 5 }),
    routineDone: fc.boolean(),
    emotion: fc.constantFrom(...EMOTIONS),
    expectation: fc.constantFrom(...EXPECTATIONS),
    resetUsed: fc.boolean(),
  },
  { noNullPrototype: true },
);

/** Few values, so that rounds often share a date. */
export const dateArbitrary = fc.constantFrom('2025-12-31', '2026-01-01', '2026-03-08', '2026-11-01');
