import type { ValueScale } from '@/components/charts/axis';
import { formatNumber, formatPercent, formatToPar } from '@/lib/format/numbers';

export type SeriesKey =
  'mentalScore' | 'commitment' | 'routinePercent' | 'composurePercent' | 'toPar' | 'girPercent';

export type SeriesDefinition = {
  title: string;
  /** Follows the headline figure. */
  unit: string;
  formatValue: (value: number) => string;
  /** Precedes the value in the read-out; null when the read-out's score already states it. */
  readoutLabel: string | null;
  /** The precision and singular unit of the change. */
  changeFormat: { fractionDigits: number; unit?: string };
  scale: ValueScale;
  /** Names the rounds that the series includes; see SampleRequirement. */
  roundNoun: string;
  isLowerBetter?: boolean;
};

export const FULL_ROUND_NOUN = 'full round(s)';
export const PERCENT_SCALE: ValueScale = { minSpan: 30, limits: [0, 100], formatTick: formatPercent };
export const TO_PAR_SCALE: ValueScale = {
  minSpan: 6,
  limits: [-Infinity, Infinity],
  formatTick: formatToPar,
};

const PERCENT_SERIES = {
  formatValue: formatPercent,
  changeFormat: { fractionDigits: 0, unit: 'pt' },
  scale: PERCENT_SCALE,
  roundNoun: 'round(s)',
};

export const SERIES_DEFINITIONS: Record<SeriesKey, SeriesDefinition> = {
  mentalScore: {
    title: 'Mental score',
    unit: 'of 100',
    readoutLabel: 'Mental',
    formatValue: formatNumber,
    changeFormat: { fractionDigits: 0 },
    scale: { ...PERCENT_SCALE, formatTick: formatNumber },
    roundNoun: 'round(s)',
  },
  commitment: {
    title: 'Commitment',
    unit: 'of 5',
    readoutLabel: 'Commitment',
    formatValue: (value) => formatNumber(value, 1),
    changeFormat: { fractionDigits: 1 },
    scale: { minSpan: 1, limits: [1, 5], formatTick: (value) => formatNumber(value, 1) },
    roundNoun: 'round(s)',
  },
  routinePercent: {
    ...PERCENT_SERIES,
    title: 'Routine completed',
    unit: 'of holes',
    readoutLabel: 'Routine',
  },
  composurePercent: {
    ...PERCENT_SERIES,
    title: 'Composure',
    unit: 'Locked In or Calm',
    readoutLabel: 'Composure',
  },
  toPar: {
    title: 'Score to par',
    unit: 'over 18 holes',
    readoutLabel: null,
    formatValue: (value) => formatToPar(value, 1),
    changeFormat: { fractionDigits: 1 },
    scale: TO_PAR_SCALE,
    roundNoun: FULL_ROUND_NOUN,
    isLowerBetter: true,
  },
  girPercent: { ...PERCENT_SERIES, title: 'Greens in regulation', unit: 'of holes', readoutLabel: 'Greens' },
};
