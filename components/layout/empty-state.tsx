import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/layout';

import { ScrollBody } from './screen';

type EmptyStateProps = PropsWithChildren<{ illustration: ReactNode; title: string; message: string }>;

/** Fills a screen that has nothing to show yet. `children` is the action that changes that. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.action}>{children}</View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingBottom: 64 },
  illustration: { marginBottom: SPACING.xxl },
  message: { paddingHorizontal: SPACING.md },
  action: { minWidth: 210, marginTop: SPACING.lg },
});
