import { nice, ticks } from 'd3-array';

/** victory-native rounds the y domain with d3's default tick count. */
const VICTORY_NICE_TICK_COUNT = 10;
const TARGET_TICK_COUNT = 3;

export type Domain = [min: number, max: number];
export type AxisTick = { value: number; label: string };
export type Axis = { domain: Domain; ticks: AxisTick[] };

export type ValueScale = {
  /** The smallest span shown, so that equal or close values do not magnify noise. */
  minSpan: number;
  /** The range that the quantity can take. */
  limits: Domain;
  formatTick: (value: number) => string;
};

/** Returns an axis with round tick values that covers `values`. */
export function computeValueAxis(values: number[], { minSpan, limits, formatTick }: ValueScale): Axis {
  const dataMin = Math.min(...values);
  const dataMax = Math.max(...values);
  const span = Math.max(dataMax - dataMin, minSpan);
  const centeredMin = (dataMin + dataMax - span) / 2;
  const min = Math.max(limits[0], Math.min(centeredMin, limits[1] - span));
  const [tickMin, tickMax] = nice(min, Math.min(min + span, limits[1]), TARGET_TICK_COUNT);
  const [first, last] = [Math.max(tickMin, limits[0]), Math.min(tickMax, limits[1])];
  return {
    // Rounding here leaves victory-native nothing to change, so the canvas and the labels share one scale.
    domain: nice(first, last, VICTORY_NICE_TICK_COUNT),
    ticks: ticks(first, last, TARGET_TICK_COUNT).map((value) => ({ value, label: formatTick(value) })),
  };
}
