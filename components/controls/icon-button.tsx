import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import type { ColorToken } from '@/constants/colors';
import { ICON_SIZE, MIN_TARGET_SIZE } from '@/constants/layout';

import { HapticPressable } from './haptic-pressable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorToken;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  color,
  size = ICON_SIZE.lg,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <HapticPressable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} size={size} />
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
