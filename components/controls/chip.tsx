import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { createThemedStyles } from '@/components/theme';
import { ICON_SIZE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';

import { HapticPressable } from './haptic-pressable';

type ChipProps = { label: string; isSelected: boolean; onPress: () => void; hasError?: boolean };

export function Chip({ label, isSelected, onPress, hasError }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <HapticPressable
      role="radio"
      aria-label={hasError ? `${label}, needs attention` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {hasError && <Icon name="alert" size={ICON_SIZE.sm} color={isSelected ? 'onPrimary' : 'error'} />}
      <AppText
        variant="smallLabel"
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </HapticPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
