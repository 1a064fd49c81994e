import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldError } from '@/components/controls/field';
import { Row } from '@/components/layout/row';
import { useTheme } from '@/components/theme';
import { SPACING } from '@/constants/layout';

import { useLoggerDensity } from './use-logger-density';

const WIDE_ERROR_WIDTH = 260;

type LoggerFieldProps = PropsWithChildren<{
  label: string;
  /** Names the current value, at the end of the caption line. */
  hint?: string;
  /** Replaces the caption, so that an error moves no control. */
  error?: string;
  /** Lets the error extend over the free caption space of the field to the left. */
  isNarrow?: boolean;
}>;

export function LoggerField({ label, hint, error, isNarrow, children }: LoggerFieldProps): ReactElement {
  const { captionGap } = useLoggerDensity();
  const { isLargeText } = useTheme();
  return (
    <View style={{ gap: captionGap }}>
      {error ? (
        <View style={isNarrow && !isLargeText && styles.wideError}>
          <FieldError message={error} />
        </View>
      ) : (
        <Row wraps gap={SPACING.xs} justify="space-between" style={styles.caption}>
          <AppText variant="caption">{label}</AppText>
          {hint && <AppText variant="small">{hint}</AppText>}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: 18 },
  wideError: { width: WIDE_ERROR_WIDTH, alignSelf: 'flex-end', alignItems: 'flex-end' },
});
