import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '@/lib/services/contexts';

type HapticPressableProps = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => unknown;
  children: ReactNode;
};

/** The base of every tap target: it shows the press and triggers a haptic. */
export function HapticPressable({ style, onPress, ...pressableProps }: HapticPressableProps): ReactElement {
  const triggerHaptic = useHaptics();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
      onPress={() => {
        triggerHaptic('selection');
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.35 },
});
