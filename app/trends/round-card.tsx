import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlFrame } from '@/components/controls/control-frame';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { SPACING } from '@/constants/layout';

type RoundCardProps = PropsWithChildren<{ roundId: string; spokenLabel: string }>;

/** A framed card that opens Round detail. */
export function RoundCard({ roundId, spokenLabel, children }: RoundCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HapticPressable
      aria-label={spokenLabel}
      onPress={() => navigation.navigate('RoundDetail', { roundId })}
      style={styles.card}
    >
      <ControlFrame />
      {children}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.md },
});
