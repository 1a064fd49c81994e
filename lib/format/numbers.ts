const MINUS_SIGN = '−';

/** Rounds half away from zero, so that a value and its negation display the same digits. */
export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // toPrecision removes binary representation error: 1.15 − 0.2 must round as 0.95 does.
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(12))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function formatNumber(value: number, fractionDigits = 0): string {
  return roundTo(value, fractionDigits).toFixed(fractionDigits).replace('-', MINUS_SIGN);
}

/** Formats as E, +3 or −1. A value that rounds to zero is E. */
export function formatToPar(value: number, fractionDigits = 0): string {
  const rounded = roundTo(value, fractionDigits);
  if (rounded === 0) return 'E';
  return (rounded > 0 ? '+' : '') + formatNumber(rounded, fractionDigits);
}

export const formatPercent = (percent: number): string => `${formatNumber(percent)}%`;

const integerFormat = new Intl.NumberFormat('en-US');

export const formatYardage = (yardage: number): string => `${integerFormat.format(yardage)} yd`;

/** Formats as "1 hole" or "2 holes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Formats the magnitude of `strokes` to one decimal place, or returns null when that is 0.0. */
export function formatStrokeGap(strokes: number): string | null {
  return roundTo(strokes, 1) === 0 ? null : formatNumber(Math.abs(strokes), 1);
}
