import { nice } from 'd3-array';
import * as fc from 'fast-check';

import { computeValueAxis } from './axis';

const SCALES = [
  [
    { minSpan: 30, limits: [0, 100], formatTick: String },
    fc.integer({ min: 0, max: 180 }).map((value) => value / 1.8),
  ],
  [
    { minSpan: 1, limits: [1, 5], formatTick: String },
    fc.integer({ min: 18, max: 90 }).map((value) => value / 18),
  ],
  [{ minSpan: 6, limits: [-Infinity, Infinity], formatTick: String }, fc.integer({ min: -54, max: 216 })],
];

describe.each(SCALES)('the axis of scale %j', (scale, valueArbitrary) => {
  const assertProperty = (check) =>
    fc.assert(
      fc.property(fc.array(valueArbitrary, { minLength: 1, maxLength: 4 }), (values) =>
        check(computeValueAxis(values, scale), values),
      ),
      { seed: 1, numRuns: 1000 },
    );

  test('covers every value', () => {
    assertProperty(({ domain }, values) => {
      expect(domain[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(domain[1]).toBeGreaterThanOrEqual(Math.max(...values));
    });
  });

  test('has two to six ticks, for equal values too', () => {
    assertProperty(({ ticks }) => void expect([2, 3, 4, 5, 6]).toContain(ticks.length));
  });

  test('is unchanged by the rounding that victory-native applies', () => {
    assertProperty(({ domain }) => void expect(nice(...domain, 10)).toEqual(domain));
  });
});
