/** Fractions of the track's width. */
export type BarExtent = { start: number; length: number };

const LONGEST_BAR_FRACTION = 0.9;

/**
 * Returns the position of zero and a bar for each of `values`. A negative bar extends left from zero.
 * With `fullScale`, that value fills the track; without it, the bars span LONGEST_BAR_FRACTION of it.
 */
export function computeBarExtents(values: number[], fullScale?: number): { zero: number; bars: BarExtent[] } {
  const min = Math.min(0, ...values) / LONGEST_BAR_FRACTION;
  const max = fullScale ?? Math.max(0, ...values) / LONGEST_BAR_FRACTION;
  const span = max - min || 1;
  return {
    zero: Math.abs(min) / span,
    bars: values.map((value) => ({
      start: (Math.min(value, 0) - min) / span,
      length: Math.abs(value) / span,
    })),
  };
}
