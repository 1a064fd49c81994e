import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { createThemedStyles, useTheme } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';

import { ControlFrame } from './control-frame';
import { HapticPressable } from './haptic-pressable';

const DEFAULT_HEIGHT = MIN_TARGET_SIZE + SPACING.xs;

export type SegmentOption<T> = { value: T; label: string; selectedColor?: ColorToken };

type SegmentedControlProps<T> = {
  /** Names the group for screen readers; each option is read as "label: option". */
  label: string;
  options: readonly SegmentOption<T>[];
  value: T | null;
  onSelect: (value: T) => void;
  height?: number;
};

export function createNumberOptions<T extends number>(values: readonly T[]): SegmentOption<T>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onSelect,
  height = DEFAULT_HEIGHT,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ControlFrame />
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const hasSeparator = index > 0 && !isSelected && index - 1 !== selectedIndex && !isLargeText;
        return (
          <HapticPressable
            key={option.value}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, { minHeight: height }]}
          >
            {hasSeparator && <View style={styles.separator} />}
            {isSelected && (
              <View
                style={[styles.selection, { backgroundColor: colors[option.selectedColor ?? 'primary'] }]}
              />
            )}
            <AppText variant="smallLabel" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </HapticPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
  },
  selection: { position: 'absolute', top: 3, right: 3, bottom: 3, left: 3, borderRadius: RADIUS.sm + 1 },
  separator: {
    position: 'absolute',
    left: 0,
    top: '28%',
    bottom: '28%',
    width: 1,
    backgroundColor: colors.divider,
  },
}));
