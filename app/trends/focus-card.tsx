import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ComparisonBars, type BarRow } from '@/components/insights/comparison-bars';
import { HABIT_WORDING } from '@/components/insights/habit-wording';
import { InsufficientData } from '@/components/insights/insufficient-data';
import { createThemedStyles } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatNumber } from '@/lib/format/numbers';
import {
  MIN_HABIT_GROUP_SIZE,
  RECENT_ROUND_COUNT,
  type HabitRecommendation,
} from '@/lib/stats/habit-recommendation';

const TITLE = 'Your focus';

type FocusCardProps = { recommendation: HabitRecommendation; completedRoundCount: number };

export function FocusCard({
  recommendation: { habit, strokeImpacts },
  completedRoundCount,
}: FocusCardProps): ReactElement {
  const rows = strokeImpacts.map((impact): BarRow => ({
    label: HABIT_WORDING[impact.habit].lapse,
    detail: impact.isSignificant ? 'clear' : 'too early to tell',
    value: impact.strokesPerRound,
    valueText: formatNumber(impact.strokesPerRound, 1),
    color: impact.habit === habit ? 'primary' : 'chartPoint',
  }));
  return (
    <View role="region" aria-label={TITLE} style={useStyles().card}>
      <AppText variant="caption" role="heading">
        {TITLE}
      </AppText>
      {rows.length === 0 ? (
        <InsufficientData
          scope="history"
          shortfall={`Needs ${MIN_HABIT_GROUP_SIZE} holes with a habit, such as your routine, and ${MIN_HABIT_GROUP_SIZE} without it.`}
        />
      ) : (
        <>
          <AppText variant="heading">
            {habit ? HABIT_WORDING[habit].advice : 'No one habit stands out yet.'}
          </AppText>
          <AppText color="secondaryText">
            Extra strokes a round that went with each lapse, over your last{' '}
            {Math.min(completedRoundCount, RECENT_ROUND_COUNT)} rounds.
          </AppText>
          <ComparisonBars rows={rows} trackColor="surface" />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.xxl,
    padding: SPACING.lg,
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryContainer,
  },
}));
