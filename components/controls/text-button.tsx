import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import type { ColorToken } from '@/constants/colors';
import { MIN_TARGET_SIZE } from '@/constants/layout';

import { HapticPressable } from './haptic-pressable';

type TextButtonProps = {
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  onPress: () => unknown;
  color?: ColorToken;
};

export function TextButton({
  label,
  spokenLabel,
  onPress,
  color = 'primary',
}: TextButtonProps): ReactElement {
  return (
    <HapticPressable aria-label={spokenLabel ?? label} onPress={onPress} style={styles.button}>
      <AppText variant="label" color={color} maxScale={1.5}>
        {label}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
