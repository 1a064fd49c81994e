import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { Icon } from '@/components/icon';
import { createThemedStyles } from '@/components/theme';
import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';

import { AUTO_ADVANCE_DELAY_MS } from './use-auto-advance';

/** Fills the button over the auto-advance delay. It shows elapsed time, so Reduce Motion keeps it. */
function CountdownFill(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: AUTO_ADVANCE_DELAY_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />;
}

type NextButtonProps = { label: string; isCountingDown: boolean; height: number; onPress: () => void };

export function NextButton({ label, isCountingDown, height, onPress }: NextButtonProps): ReactElement {
  const styles = useStyles();
  const color = isCountingDown ? 'onPrimary' : 'primary';
  return (
    <HapticPressable
      aria-label={`Next: ${label}`}
      onPress={onPress}
      style={[styles.button, isCountingDown && styles.countingDown, { minHeight: height }]}
    >
      {isCountingDown && <CountdownFill />}
      <AppText variant="smallLabel" color={color} maxScale={1.2}>
        {isCountingDown ? 'Saved' : label}
      </AppText>
      <Icon name="forward" color={color} size={ICON_SIZE.sm + 2} />
    </HapticPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  countingDown: { borderColor: colors.primary, backgroundColor: colors.primary },
  fill: { backgroundColor: colors.onPrimary, opacity: 0.22, transformOrigin: 'left' },
}));
