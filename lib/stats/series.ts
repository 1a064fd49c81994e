export const ROLLING_WINDOW_SIZE = 5;

/** Nines and eighteens weigh the same; a round of fewer holes weighs less. */
const MAX_ROUND_WEIGHT = 9;

export type SeriesSample = { roundId: string; value: number; loggedHoleCount: number };
export type SeriesPoint = { roundId: string; value: number; rollingAverage: number };

/** `change` is the last rolling average minus the one a window earlier; null under two windows. */
export type Series = { points: SeriesPoint[]; change: number | null };

export function computeSeries(samples: SeriesSample[]): Series {
  const weights = samples.map((sample) => Math.min(sample.loggedHoleCount, MAX_ROUND_WEIGHT));
  const points = samples.map(({ roundId, value }, endIndex) => {
    let weightedSum = 0;
    let weightSum = 0;
    for (let index = Math.max(0, endIndex - ROLLING_WINDOW_SIZE + 1); index <= endIndex; index++) {
      weightedSum += samples[index].value * weights[index];
      weightSum += weights[index];
    }
    return { roundId, value, rollingAverage: weightedSum / weightSum };
  });
  if (points.length < 2 * ROLLING_WINDOW_SIZE) return { points, change: null };
  const lastIndex = points.length - 1;
  const change = points[lastIndex].rollingAverage - points[lastIndex - ROLLING_WINDOW_SIZE].rollingAverage;
  return { points, change };
}
