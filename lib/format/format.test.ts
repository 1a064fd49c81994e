import { formatHoleList } from './labels';
import { formatNumber, formatStrokeGap, formatToPar } from './numbers';
import { formatShortfall } from './shortfall';

test.each([
  [0, 0, 'E'],
  [3, 0, '+3'],
  [-1, 0, '−1'],
  [-0.04, 1, 'E'],
  [-0.25, 1, '−0.3'],
])('to par %d with %i decimals reads %s', (value, fractionDigits, expectedText) => {
  expect(formatToPar(value, fractionDigits)).toBe(expectedText);
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.04, 1)).toBe('0.0');
});

test('binary representation error does not change rounding', () => {
  expect(formatNumber(1.005, 2)).toBe('1.01');
});

test('a gap that displays as 0.0 is no gap', () => {
  expect(formatStrokeGap(-0.049)).toBeNull();
});

test.each([
  [[4], 'hole 4'],
  [[2, 3, 7, 8, 9], 'holes 2, 3 and 7–9'],
  [[16, 17, 18, 1], 'holes 16–18 and 1'],
])('holes %j read "%s"', (holeNumbers, expectedText) => {
  expect(formatHoleList(holeNumbers)).toBe(expectedText);
});

test('a shortfall lists only the unmet requirements, in singular or plural', () => {
  const text = formatShortfall(
    { count: 1, requiredCount: 3, noun: 'miss(es)' },
    { count: 3, requiredCount: 3, noun: 'round(s)' },
    { count: 2, requiredCount: 3, noun: 'hole(s) logged' },
  );
  expect(text).toBe('Needs 2 more misses and 1 more hole logged.');
});
