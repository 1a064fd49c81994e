import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ICON_SIZE, SPACING } from '@/constants/layout';

export function FieldError({ message }: { message: string }): ReactElement {
  // iOS has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert" color="error" size={ICON_SIZE.sm - 2} isBold />
      <AppText variant="small" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

type FieldProps = PropsWithChildren<{ label: string; error?: string; style?: StyleProp<ViewStyle> }>;

/** A form control with its caption above and its error below. */
export function Field({ label, error, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption">{label}</AppText>
      {children}
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm - 2 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flexShrink: 1, fontWeight: '600' },
});
