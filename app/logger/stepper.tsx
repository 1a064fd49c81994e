import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ControlFrame } from '@/components/controls/control-frame';
import { IconButton } from '@/components/controls/icon-button';
import { Row } from '@/components/layout/row';
import { ICON_SIZE } from '@/constants/layout';
import type { IntegerRange } from '@/lib/golf/hole';

type StepperProps = PropsWithChildren<{
  label: string;
  value: number;
  range: IntegerRange;
  height: number;
  hasError?: boolean;
  onStep: (step: 1 | -1) => void;
}>;

/** `children` replaces the plain numeral. */
export function Stepper({
  label,
  value,
  range,
  height,
  hasError,
  onStep,
  children,
}: StepperProps): ReactElement {
  const name = label.toLowerCase();
  const buttonProps = { size: ICON_SIZE.md, style: styles.button };

  function applyStep(step: 1 | -1): void {
    AccessibilityInfo.announceForAccessibility(`${label}: ${value + step}`);
    onStep(step);
  }

  return (
    <Row gap={0} align="stretch" style={{ minHeight: height }}>
      <ControlFrame hasError={hasError} />
      <IconButton
        {...buttonProps}
        icon="minus"
        label={`Decrease ${name}`}
        disabled={value <= range.min}
        onPress={() => applyStep(-1)}
      />
      <View accessible aria-label={`${label}: ${value}`} style={styles.value}>
        {children ?? <AppText variant="smallFigure">{value}</AppText>}
      </View>
      <IconButton
        {...buttonProps}
        icon="plus"
        label={`Increase ${name}`}
        disabled={value >= range.max}
        onPress={() => applyStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  value: { minWidth: 24, alignItems: 'center', justifyContent: 'center' },
});
