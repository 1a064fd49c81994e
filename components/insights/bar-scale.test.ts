import { computeBarExtents } from './bar-scale';

test('a negative bar ends at zero and a positive bar starts there', () => {
  const { zero, bars } = computeBarExtents([-1, 3]);
  expect(bars[0].start + bars[0].length).toBeCloseTo(zero);
  expect(bars[1].start).toBeCloseTo(zero);
  expect(bars[1].length).toBeCloseTo(3 * bars[0].length);
});

test('all-zero values give empty bars', () => {
  expect(computeBarExtents([0, 0]).bars).toEqual(Array(2).fill({ start: 0, length: 0 }));
});

test('fullScale fills the track', () => {
  expect(computeBarExtents([100, 25], 100).bars.map((bar) => bar.length)).toEqual([1, 0.25]);
});
