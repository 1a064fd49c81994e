import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Scatter } from 'victory-native';

import { AppText } from '@/components/app-text';
import { computeValueAxis } from '@/components/charts/axis';
import { ChartFrame } from '@/components/charts/chart-frame';
import { GapSentence, type GapWording } from '@/components/insights/gap-sentence';
import { InsufficientDataCard } from '@/components/insights/insufficient-data';
import { Section } from '@/components/layout/section';
import { useTheme } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { formatShortfall } from '@/lib/format/shortfall';
import { MIN_CORRELATION_ROUND_COUNT, type RoutineCorrelation } from '@/lib/stats/routine-correlation';
import type { Trends } from '@/lib/stats/trends';

import { FULL_ROUND_NOUN, PERCENT_SCALE, TO_PAR_SCALE } from './series-definitions';

const TITLE = 'Routine and score';
const WORDING: GapWording = {
  better: 'Each 10 points more routine went with {# fewer strokes}.',
  worse: 'Each 10 points more routine went with {# more strokes}.',
  equal: 'More routine went with no difference in score.',
};

function CorrelationChart({
  trends,
  correlation,
}: {
  trends: Trends;
  correlation: RoutineCorrelation;
}): ReactElement {
  const { colors } = useTheme();
  const { slope, intercept, isSignificant, roundCount } = correlation;
  const routineByRoundId = new Map(trends.routinePercent.points.map((point) => [point.roundId, point.value]));
  const data = trends.toPar.points.map(({ roundId, value }) => {
    const x = routineByRoundId.get(roundId) ?? 0;
    return { x, dot: value, line: isSignificant ? intercept + slope * x : null };
  });
  const isDense = roundCount > 100;
  return (
    <ChartFrame
      data={data}
      height={156}
      xAxis={computeValueAxis(
        data.map(({ x }) => x),
        PERCENT_SCALE,
      )}
      yAxis={computeValueAxis(
        data.flatMap(({ dot, line }) => [dot, line ?? dot]),
        TO_PAR_SCALE,
      )}
      accessibility={{
        'aria-label': `Scatter plot of score to par against routine completed, for ${roundCount} full rounds.`,
      }}
      renderCanvas={({ points }) => (
        <>
          <Scatter points={points.dot} radius={isDense ? 1.8 : 4} color={colors.chartPoint} />
          {isSignificant && (
            <Line points={points.line} color={colors.primary} strokeWidth={2} strokeCap="round" />
          )}
        </>
      )}
    />
  );
}

export function CorrelationCard({ trends }: { trends: Trends }): ReactElement {
  const correlation = trends.routineCorrelation;
  if (!correlation) {
    const count = trends.toPar.points.length;
    const shortfall =
      count < MIN_CORRELATION_ROUND_COUNT
        ? formatShortfall({ count, requiredCount: MIN_CORRELATION_ROUND_COUNT, noun: FULL_ROUND_NOUN })
        : 'Needs full rounds that differ in both routine and score.';
    return <InsufficientDataCard title={TITLE} scope="history" shortfall={shortfall} />;
  }
  return (
    <Section title={TITLE}>
      {correlation.isSignificant ? (
        <GapSentence strokeDifference={-10 * correlation.slope} wording={WORDING} />
      ) : (
        <AppText variant="heading">No clear link yet.</AppText>
      )}
      <CorrelationChart trends={trends} correlation={correlation} />
      <AppText variant="axis" align="center" style={styles.axisTitle}>
        Routine completed
      </AppText>
      <AppText variant="small">
        Each dot is a round’s score to par. r = {formatNumber(correlation.pearsonR, 2)} over{' '}
        {formatCount(correlation.roundCount, 'full round')}.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({ axisTitle: { marginTop: -SPACING.sm, marginRight: SPACING.xxxl } });
