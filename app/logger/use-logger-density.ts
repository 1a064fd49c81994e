import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

/** The height between the safe-area insets that the regular density needs. */
const REGULAR_MIN_HEIGHT = 750;

export type LoggerDensity = { controlHeight: number; gap: number; captionGap: number };

const COMPACT: LoggerDensity = { controlHeight: MIN_TARGET_SIZE, gap: SPACING.xs, captionGap: 0 };
const REGULAR: LoggerDensity = {
  controlHeight: MIN_TARGET_SIZE + SPACING.xs,
  gap: SPACING.sm,
  captionGap: SPACING.xs,
};

/** Returns the sizes at which every control of the logger fits on this screen without scrolling. */
export function useLoggerDensity(): LoggerDensity {
  const { top, bottom } = useSafeAreaInsets();
  return useSafeAreaFrame().height - top - bottom >= REGULAR_MIN_HEIGHT ? REGULAR : COMPACT;
}
