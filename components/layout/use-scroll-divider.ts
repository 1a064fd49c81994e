import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

import { useTheme } from '@/components/theme';

type ScrollDividerProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & { style: ViewStyle };

/** Returns scroll view props that draw a hairline under the header while content is scrolled beneath it. */
export function useScrollDivider(): ScrollDividerProps {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.divider : 'transparent' },
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 1),
  };
}
