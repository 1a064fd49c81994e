import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { useTheme } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';

import { HapticPressable } from './haptic-pressable';

type ButtonColors = { content: ColorToken; fill?: ColorToken; border?: ColorToken };

const VARIANTS = {
  filled: { content: 'onPrimary', fill: 'primary' },
  outlined: { content: 'primary', border: 'outline' },
  destructive: { content: 'onPrimary', fill: 'error' },
  destructiveOutlined: { content: 'error', border: 'error' },
  highlighted: { content: 'error', fill: 'errorContainer', border: 'error' },
  inverse: { content: 'deepSurface', fill: 'onDeepSurface' },
  inverseOutlined: { content: 'onDeepSurface', border: 'onDeepSurfaceSecondary' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  maxScale?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  variant = 'filled',
  icon,
  isSmall,
  maxScale,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border = fill }: ButtonColors = VARIANTS[variant];
  const colorStyle = { backgroundColor: fill && colors[fill], borderColor: border && colors[border] };
  return (
    <HapticPressable aria-label={label} style={[styles.button, colorStyle, style]} {...rest}>
      {icon && <Icon name={icon} color={content} />}
      <AppText
        variant={isSmall ? 'smallLabel' : 'label'}
        color={content}
        align="center"
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
