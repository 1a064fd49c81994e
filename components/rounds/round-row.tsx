import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { HapticPressable } from '@/components/controls/haptic-pressable';
import { Fill } from '@/components/layout/row';
import { SPACING } from '@/constants/layout';
import { formatWeekdayAndDay } from '@/lib/format/dates';
import { formatRoundLength, formatSpokenScore, joinDetails } from '@/lib/format/labels';
import { formatNumber, formatToPar } from '@/lib/format/numbers';
import { isCompleted, type Round } from '@/lib/golf/round';
import { computeTotals } from '@/lib/stats/totals';

import { EmotionStrip } from './emotion-marks';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete round' }];

type RoundRowProps = {
  round: Round;
  onPress: () => void;
  /** Offered to screen readers as an action. */
  onDelete?: () => void;
};

export function RoundRow({ round, onPress, onDelete }: RoundRowProps): ReactElement {
  const { score, toPar, mentalScore, loggedHoleCount } = computeTotals(round.entries);
  const status = !isCompleted(round) && 'In progress';
  const details = joinDetails(
    formatWeekdayAndDay(round.date),
    formatRoundLength(round),
    mentalScore !== null && `Mental ${formatNumber(mentalScore)}`,
  );
  const result = loggedHoleCount > 0 && formatSpokenScore({ score, toPar });
  return (
    <HapticPressable
      aria-label={joinDetails(round.courseName, status, details, result)}
      accessibilityActions={onDelete && DELETE_ACTIONS}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={styles.row}
    >
      <Fill style={styles.text}>
        {status && (
          <AppText variant="caption" color="primary">
            {status}
          </AppText>
        )}
        <AppText variant="label" numberOfLines={2}>
          {round.courseName}
        </AppText>
        <AppText variant="small">{details}</AppText>
        {loggedHoleCount > 0 && <EmotionStrip holes={round.entries} />}
      </Fill>
      {loggedHoleCount > 0 && (
        <View style={styles.score}>
          <AppText variant="smallFigure">{score}</AppText>
          <AppText variant="small">{formatToPar(toPar)}</AppText>
        </View>
      )}
    </HapticPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { gap: SPACING.xs - 1 },
  score: { alignItems: 'flex-end' },
});
