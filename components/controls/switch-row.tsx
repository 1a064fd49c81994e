import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/components/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';

import { HapticPressable } from './haptic-pressable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

type SwitchRowProps = PropsWithChildren<{
  label: string;
  isOn: boolean;
  onToggle: () => void;
  style?: StyleProp<ViewStyle>;
}>;

/** A switch whose whole row, with `children` as its text, is the target. */
export function SwitchRow({ label, isOn, onToggle, style, children }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <HapticPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onToggle}
      style={[styles.row, style]}
    >
      {children}
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
      </View>
    </HapticPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onDeepSurface,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
