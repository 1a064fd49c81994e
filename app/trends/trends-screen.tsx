import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/segmented-control';
import { TabHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Screen, ScrollBody } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import type { Round } from '@/lib/golf/round';
import { useQuery } from '@/lib/services/use-query';
import type { Trends } from '@/lib/stats/trends';

import { BestRoundsCard } from './best-rounds-card';
import { CorrelationCard } from './correlation-card';
import { FirstAndLastCard } from './first-and-last-card';
import { FocusCard } from './focus-card';
import { MentalScoreHeading } from './mental-score-heading';
import { readTrends, type TrendsData } from './read-trends';
import { RoutineStreakCard } from './routine-streak-card';
import { SegmentsCard } from './segments-card';
import { SeriesContent } from './series-content';
import { SERIES_DEFINITIONS, type SeriesKey } from './series-definitions';
import { TrendsProgress } from './trends-progress';

const RANGE_OPTIONS = [
  { value: 10, label: 'Last 10' },
  { value: 20, label: 'Last 20' },
  { value: Infinity, label: 'All' },
];

function TrendCards({
  trends,
  roundsById,
}: {
  trends: Trends;
  roundsById: TrendsData['roundsById'];
}): ReactElement {
  const [visibleRoundCount, setVisibleRoundCount] = useState(20);
  const fullRoundCount = trends.toPar.points.length;
  const findRound = (roundId: string | null): Round | undefined =>
    roundId === null ? undefined : roundsById.get(roundId);

  const renderSeries = (key: SeriesKey): ReactElement => (
    <SeriesContent
      series={trends[key]}
      definition={SERIES_DEFINITIONS[key]}
      roundsById={roundsById}
      visibleRoundCount={visibleRoundCount}
      isHeadline={key === 'mentalScore'}
    />
  );
  const renderSeriesCard = (key: SeriesKey): ReactElement => (
    <Section title={SERIES_DEFINITIONS[key].title}>{renderSeries(key)}</Section>
  );

  return (
    <ScrollBody>
      {roundsById.size > RANGE_OPTIONS[0].value && (
        <SegmentedControl
          label="Rounds shown"
          options={RANGE_OPTIONS}
          value={visibleRoundCount}
          height={MIN_TARGET_SIZE}
          onSelect={setVisibleRoundCount}
        />
      )}
      <View role="region" aria-label="Mental score" style={styles.headline}>
        <MentalScoreHeading />
        {renderSeries('mentalScore')}
      </View>
      <FocusCard recommendation={trends.habitRecommendation} completedRoundCount={roundsById.size} />
      {renderSeriesCard('commitment')}
      {renderSeriesCard('routinePercent')}
      <RoutineStreakCard streak={trends.routineStreak} routinePoints={trends.routinePercent.points} />
      {renderSeriesCard('composurePercent')}
      {renderSeriesCard('toPar')}
      {renderSeriesCard('girPercent')}
      <CorrelationCard trends={trends} />
      <SegmentsCard result={trends.roundSegments} fullRoundCount={fullRoundCount} />
      <FirstAndLastCard result={trends.firstAndLastFive} fullRoundCount={fullRoundCount} />
      <BestRoundsCard
        bestMental={findRound(trends.bestMentalRoundId)}
        bestScoring={findRound(trends.bestScoringRoundId)}
      />
    </ScrollBody>
  );
}

export function TrendsScreen(): ReactElement {
  const { data } = useQuery(readTrends, undefined);
  return (
    <Screen>
      <TabHeader title="Trends" />
      {data === undefined && <LoadingState />}
      {data?.trends === null && <TrendsProgress completedRoundCount={data.roundsById.size} />}
      {data?.trends && <TrendCards trends={data.trends} roundsById={data.roundsById} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.sm, marginTop: SPACING.xs, marginBottom: SPACING.xl },
});
