import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Fill } from '@/components/layout/row';
import { createThemedStyles, useTheme } from '@/components/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { formatRelativeDate } from '@/lib/format/dates';
import { useServices, useToday } from '@/lib/services/contexts';

import { HapticPressable } from './haptic-pressable';

type DateFieldProps = { date: string; onSelect: (date: string) => void };

/** Shows `date` and opens the platform's date picker, which offers no future date. */
export function DateField({ date, onSelect }: DateFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatRelativeDate(date, today);
  return (
    <>
      <HapticPressable
        aria-label={`Date: ${dateText}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.field}
      >
        <Fill>
          <AppText variant="input">{dateText}</AppText>
        </Fill>
        <Icon name="calendar" color="text" />
      </HapticPressable>
      {isOpen && (
        <DatePicker
          date={date}
          // A stored date can be ahead of today after the golfer travels west.
          maximumDate={date > today ? date : today}
          accentColor={colors.primary}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: MIN_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
