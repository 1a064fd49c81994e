import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/components/theme';
import { RADIUS } from '@/constants/layout';

/** Draws a control's fill and border behind its children, so the border takes nothing from their targets. */
export function ControlFrame({ hasError }: { hasError?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.frame, hasError && styles.error]} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  error: { borderWidth: 2, borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
