import { PALETTES } from './colors';

const PAGE_FILLS = ['background', 'surface', 'track', 'primaryContainer', 'errorContainer'];

/** Each text color with every fill that it is drawn on. */
const FILLS_BY_TEXT = {
  text: PAGE_FILLS,
  secondaryText: PAGE_FILLS,
  primary: PAGE_FILLS,
  error: PAGE_FILLS,
  onPrimary: ['primary', 'error'],
  background: ['text'],
  onDeepSurface: ['deepSurface'],
  onDeepSurfaceSecondary: ['deepSurface'],
  deepSurface: ['onDeepSurface'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  const pairs = Object.entries(FILLS_BY_TEXT).flatMap(([text, fills]) => fills.map((fill) => [text, fill]));

  test.each(pairs)('%s on %s has a contrast of at least 4.5', (text, fill) => {
    expect(getContrast(palette[text], palette[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['outline', 'chartPoint'])('%s marks have a contrast of at least 3', (mark) => {
    expect(getContrast(palette[mark], palette.background)).toBeGreaterThanOrEqual(3);
  });
});
