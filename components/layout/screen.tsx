import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';

import { useScrollDivider } from './use-scroll-divider';

export function Screen({
  color = 'background',
  children,
}: PropsWithChildren<{ color?: ColorToken }>): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().screen, { backgroundColor, paddingTop: top }]}>{children}</View>;
}

export function ScrollBody({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...useScrollDivider()}
      {...scrollViewProps}
      contentContainerStyle={[useStyles().content, contentContainerStyle]}
    />
  );
}

/** Returns the padding that keeps the last element of a screen clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** Holds a screen's main action below its scrolling body. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View style={[useStyles().footer, { paddingBottom: useBottomPadding() }]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.xl },
  footer: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
