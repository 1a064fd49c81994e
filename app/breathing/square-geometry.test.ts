import { getBallPosition, getBreathLevel } from './square-geometry';

const SQUARE = { halfSide: 100, cornerRadius: 30 };

test.each([
  [2000, -100, 0],
  [6000, 0, -100],
  [10_000, 100, 0],
  [14_000, 0, 100],
])('at %i ms the ball is in the middle of its side', (elapsedMs, x, y) => {
  expect(getBallPosition(SQUARE, elapsedMs)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('the ball does not jump between phases', () => {
  const { x, y } = getBallPosition(SQUARE, 3999.99);
  expect(getBallPosition(SQUARE, 4000)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('the breath fills, holds, empties and holds', () => {
  const levels = [0, 4000, 7999, 12_000, 15_999].map(getBreathLevel);
  expect(levels).toEqual([0, 1, 1, 0, 0]);
});
