import { CYCLE_DURATION_MS, PHASE_DURATION_MS } from './breathing-schedule';

export type Point = { x: number; y: number };

/** A rounded square centered on the origin. */
export type Square = { halfSide: number; cornerRadius: number };

/** The length of one side, from the middle of a corner to the middle of the next. */
export function getSideLength({ halfSide, cornerRadius }: Square): number {
  'worklet';
  return 2 * (halfSide - cornerRadius) + (Math.PI * cornerRadius) / 2;
}

/** Returns the point `fraction` of the way up the left side, which includes half of each adjacent corner. */
function getLeftSidePoint(square: Square, fraction: number): Point {
  'worklet';
  const straightHalf = square.halfSide - square.cornerRadius;
  const distanceFromMiddle = (0.5 - fraction) * getSideLength(square);
  const straightDistance = Math.min(Math.max(distanceFromMiddle, -straightHalf), straightHalf);
  const angle = (distanceFromMiddle - straightDistance) / square.cornerRadius;
  return {
    x: -straightHalf - square.cornerRadius * Math.cos(angle),
    y: straightDistance + square.cornerRadius * Math.sin(angle),
  };
}

/** The ball travels clockwise, one side per phase: up on the inhale and down on the exhale. */
export function getBallPosition(square: Square, elapsedMs: number): Point {
  'worklet';
  const phase = (elapsedMs % CYCLE_DURATION_MS) / PHASE_DURATION_MS;
  const { x, y } = getLeftSidePoint(square, phase % 1);
  const rotation = (Math.floor(phase) * Math.PI) / 2;
  return {
    x: x * Math.cos(rotation) - y * Math.sin(rotation),
    y: x * Math.sin(rotation) + y * Math.cos(rotation),
  };
}

/** Returns how full the lungs are, from 0 to 1, eased at both ends of a breath. */
export function getBreathLevel(elapsedMs: number): number {
  'worklet';
  const phase = (elapsedMs % CYCLE_DURATION_MS) / PHASE_DURATION_MS;
  const linearLevel = Math.min(Math.max(Math.min(phase, 3 - phase), 0), 1);
  return (1 - Math.cos(Math.PI * linearLevel)) / 2;
}

/** Returns the outline as SVG path data that starts where the ball does. */
export function createOutlinePath(square: Square): string {
  const { halfSide: side, cornerRadius: radius } = square;
  const straight = side - radius;
  const start = getBallPosition(square, 0);
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${start.x} ${start.y}${arc} ${-side} ${straight}`,
    `V${-straight}${arc} ${-straight} ${-side}`,
    `H${straight}${arc} ${side} ${-straight}`,
    `V${straight}${arc} ${straight} ${side}`,
    `H${-straight}${arc} ${start.x} ${start.y}`,
  ].join('');
}
