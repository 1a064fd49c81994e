import type { TextStyle } from 'react-native';

export const SERIF_MEDIUM = 'Fraunces_500Medium';
export const SERIF_SEMIBOLD = 'Fraunces_600SemiBold';

/** `maxScale` limits how far the system text size enlarges the variant. */
type TextToken = TextStyle & { fontSize: number; lineHeight: number; maxScale: number };

export const TYPOGRAPHY = {
  display: { fontFamily: SERIF_SEMIBOLD, fontSize: 60, lineHeight: 68, letterSpacing: -1, maxScale: 1.2 },
  figure: { fontFamily: SERIF_SEMIBOLD, fontSize: 34, lineHeight: 42, letterSpacing: -0.5, maxScale: 1.4 },
  smallFigure: { fontFamily: SERIF_SEMIBOLD, fontSize: 23, lineHeight: 29, maxScale: 1.5 },
  numeral: { fontFamily: SERIF_SEMIBOLD, fontSize: 17, lineHeight: 22, maxScale: 2 },
  smallNumeral: { fontFamily: SERIF_SEMIBOLD, fontSize: 14, lineHeight: 18, maxScale: 1.2 },
  title: { fontFamily: SERIF_SEMIBOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.4, maxScale: 1.3 },
  smallTitle: {
    fontFamily: SERIF_SEMIBOLD,
    fontSize: 27,
    lineHeight: 34,
    letterSpacing: -0.3,
    maxScale: 1.4,
  },
  heading: { fontFamily: SERIF_MEDIUM, fontSize: 21, lineHeight: 28, maxScale: 1.7 },
  label: { fontFamily: SERIF_MEDIUM, fontSize: 17, lineHeight: 22, maxScale: 2 },
  smallLabel: { fontFamily: SERIF_MEDIUM, fontSize: 15, lineHeight: 20, maxScale: 2 },
  tabLabel: { fontFamily: SERIF_MEDIUM, fontSize: 12, lineHeight: 16, maxScale: 1.2 },
  input: { fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, maxScale: 2 },
  small: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  axis: { fontSize: 11, lineHeight: 14, maxScale: 1.2 },
  caption: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
    maxScale: 2,
  },
  tableCaption: {
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    maxScale: 1,
  },
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** From this text scale on, rows of controls and figures stack vertically. */
export const LARGE_TEXT_SCALE = 1.25;
