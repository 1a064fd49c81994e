import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/colors';
import { LARGE_TEXT_SCALE } from '@/constants/typography';
import { useServices } from '@/lib/services/contexts';
import { createRequiredContext } from '@/lib/services/create-required-context';

type Theme = { scheme: ColorScheme; colors: Palette; textScale: number; isLargeText: boolean };

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textScale = useWindowDimensions().fontScale * useServices().textScale;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: PALETTES[scheme], textScale, isLargeText: textScale >= LARGE_TEXT_SCALE }),
    [scheme, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Builds a style sheet per color scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Palette) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(defineStyles(PALETTES.light)),
    dark: StyleSheet.create(defineStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
