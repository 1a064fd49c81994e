const lightPalette = {
  background: '#F7F4EB',
  surface: '#FFFDF8',
  track: '#EDE8D9',
  divider: '#DFD9C7',
  outline: '#8E8871',
  text: '#1D2420',
  secondaryText: '#4F554B',
  primary: '#1C4A37',
  onPrimary: '#F7F4EB',
  primaryContainer: '#DDE5D6',
  chartPoint: '#6B8A5B',
  error: '#96401F',
  errorContainer: '#F3E1D5',
  deepSurface: '#1C4A37',
  onDeepSurface: '#F7F4EB',
  onDeepSurfaceSecondary: '#CBD8C6',
  scrim: '#10151266',
};

export type ColorToken = keyof typeof lightPalette;
export type Palette = Record<ColorToken, string>;

const darkPalette: Palette = {
  background: '#151B17',
  surface: '#1D2520',
  track: '#27312A',
  divider: '#333E36',
  outline: '#6F7B6E',
  text: '#EFEBDD',
  secondaryText: '#B9BDAE',
  primary: '#AECBA0',
  onPrimary: '#151B17',
  primaryContainer: '#2B3A2E',
  chartPoint: '#6F9463',
  error: '#E59B7C',
  errorContainer: '#3C2A22',
  deepSurface: '#1A382B',
  onDeepSurface: '#EFEBDD',
  onDeepSurfaceSecondary: '#BCCDB6',
  scrim: '#000000A6',
};

export const PALETTES = { light: lightPalette, dark: darkPalette } satisfies Record<string, Palette>;

export type ColorScheme = keyof typeof PALETTES;
