import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ControlFrame } from '@/components/controls/control-frame';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { Icon } from '@/components/icon';
import { Fill } from '@/components/layout/row';
import { Divider } from '@/components/layout/screen';
import { CONTROL_HEIGHT, ICON_SIZE, SPACING } from '@/constants/layout';
import { joinDetails } from '@/lib/format/labels';
import { formatYardage } from '@/lib/format/numbers';
import { getTotalYardage, type TeeBox } from '@/lib/golf/course';

type TeeBoxPickerProps = {
  teeBoxes: TeeBox[];
  value: string;
  hasError: boolean;
  onSelect: (id: string) => void;
};

export function TeeBoxPicker({ teeBoxes, value, hasError, onSelect }: TeeBoxPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Tee box" style={styles.group}>
      <ControlFrame hasError={hasError} />
      {teeBoxes.map((teeBox, index) => {
        const isSelected = teeBox.id === value;
        const totalYardage = getTotalYardage(teeBox);
        const yardageText = totalYardage === null ? null : formatYardage(totalYardage);
        return (
          <Fragment key={teeBox.id}>
            {index > 0 && <Divider />}
            <HapticPressable
              role="radio"
              aria-label={joinDetails(teeBox.name, yardageText)}
              aria-checked={isSelected}
              onPress={() => onSelect(teeBox.id)}
              style={styles.option}
            >
              <Icon name={isSelected ? 'checked' : 'unchecked'} size={ICON_SIZE.lg} isBold={isSelected} />
              <Fill>
                <AppText variant="label">{teeBox.name}</AppText>
              </Fill>
              {yardageText && <AppText color="secondaryText">{yardageText}</AppText>}
            </HapticPressable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.lg },
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
