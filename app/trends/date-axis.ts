import type { Axis } from '@/components/charts/axis';
import { formatDay, formatShortMonth, getDayDifference } from '@/lib/format/dates';

/** Beyond this span, a day without its year would be ambiguous. */
const MAX_DAY_LABEL_SPAN = 330;

/** Spaces rounds evenly by index and dates the first, middle and last. `dates` needs two or more elements. */
export function computeDateAxis(dates: string[]): Axis {
  const lastIndex = dates.length - 1;
  const formatLabel =
    getDayDifference(dates[0], dates[lastIndex]) > MAX_DAY_LABEL_SPAN ? formatShortMonth : formatDay;
  const indexes = new Set([0, Math.floor(lastIndex / 2), lastIndex]);
  return {
    domain: [0, lastIndex],
    ticks: [...indexes].map((value) => ({ value, label: formatLabel(dates[value]) })),
  };
}
