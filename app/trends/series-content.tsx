import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { InsufficientData } from '@/components/insights/insufficient-data';
import { Row } from '@/components/layout/row';
import { useTheme } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { formatCount, formatNumber, roundTo } from '@/lib/format/numbers';
import { formatShortfall } from '@/lib/format/shortfall';
import { ROLLING_WINDOW_SIZE, type Series } from '@/lib/stats/series';

import type { TrendsData } from './read-trends';
import type { SeriesDefinition } from './series-definitions';
import { TrendChart } from './trend-chart';

const MIN_POINT_COUNT = 2;

function Change({ change, definition }: { change: number; definition: SeriesDefinition }): ReactElement {
  const { isLargeText } = useTheme();
  const { fractionDigits, unit } = definition.changeFormat;
  const rounded = roundTo(change, fractionDigits);
  const amount = unit
    ? formatCount(Math.abs(rounded), unit)
    : formatNumber(Math.abs(rounded), fractionDigits);
  const isBetter = definition.isLowerBetter ? rounded < 0 : rounded > 0;
  const [arrow, direction] = rounded > 0 ? ['▲', 'Up'] : ['▼', 'Down'];
  const comparison = `vs the ${ROLLING_WINDOW_SIZE} before`;
  return (
    <View
      accessible
      aria-label={`${rounded === 0 ? 'No change' : `${direction} ${amount}`} ${comparison}`}
      style={!isLargeText && styles.change}
    >
      <AppText
        variant="small"
        color={rounded === 0 ? 'secondaryText' : isBetter ? 'primary' : 'error'}
        style={styles.amount}
      >
        {rounded === 0 ? 'No change' : `${arrow} ${amount}`}
      </AppText>
      <AppText variant="small">{comparison}</AppText>
    </View>
  );
}

type SeriesContentProps = {
  series: Series;
  definition: SeriesDefinition;
  roundsById: TrendsData['roundsById'];
  /** Crops the chart. The figure and its change always use the whole series. */
  visibleRoundCount: number;
  isHeadline?: boolean;
};

/** The latest rolling average of a series, its change and its chart. */
export function SeriesContent(props: SeriesContentProps): ReactElement {
  const { series, definition, roundsById, visibleRoundCount, isHeadline = false } = props;
  const pointCount = series.points.length;
  if (pointCount < MIN_POINT_COUNT) {
    const shortfall = formatShortfall({
      count: pointCount,
      requiredCount: MIN_POINT_COUNT,
      noun: definition.roundNoun,
    });
    return <InsufficientData scope="history" shortfall={shortfall} />;
  }
  const visiblePoints = series.points.slice(-visibleRoundCount).flatMap((point) => {
    const round = roundsById.get(point.roundId);
    return round ? { ...point, round } : [];
  });
  const sample = `last ${Math.min(pointCount, ROLLING_WINDOW_SIZE)} rounds`;

  return (
    <>
      <Row wraps justify="space-between" style={styles.figureRow}>
        <Row gap={SPACING.sm + 2}>
          <AppText variant={isHeadline ? 'display' : 'figure'}>
            {definition.formatValue(series.points[pointCount - 1].rollingAverage)}
          </AppText>
          <AppText variant="small" maxScale={1.6}>
            {definition.unit}
            {'\n'}
            {sample}
          </AppText>
        </Row>
        {series.change !== null && <Change change={series.change} definition={definition} />}
      </Row>
      <TrendChart points={visiblePoints} definition={definition} isHeadline={isHeadline} />
    </>
  );
}

const styles = StyleSheet.create({
  figureRow: { marginTop: -SPACING.xs },
  change: { alignItems: 'flex-end' },
  amount: { fontWeight: '600' },
});
