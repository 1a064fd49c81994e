import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Section } from '@/components/layout/section';
import { SPACING } from '@/constants/layout';

/** A finished round gains no more holes; a history does, so its message ends in "yet". */
export type DataScope = 'round' | 'history';

type InsufficientDataProps = { scope: DataScope; shortfall: string };

export function InsufficientData({ scope, shortfall }: InsufficientDataProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="label" color="secondaryText">
        {scope === 'round' ? 'Not enough data' : 'Not enough data yet'}
      </AppText>
      <AppText variant="small">{shortfall}</AppText>
    </View>
  );
}

export function InsufficientDataCard({
  title,
  ...props
}: InsufficientDataProps & { title: string }): ReactElement {
  return (
    <Section title={title}>
      <InsufficientData {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.xxs } });
