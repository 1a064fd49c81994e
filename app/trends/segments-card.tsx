import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Bar } from '@/components/insights/comparison-bars';
import { InsufficientDataCard } from '@/components/insights/insufficient-data';
import { Columns } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { SPACING } from '@/constants/layout';
import { formatList } from '@/lib/format/labels';
import { formatNumber, formatToPar, roundTo } from '@/lib/format/numbers';
import { formatShortfall } from '@/lib/format/shortfall';
import { MIN_TREND_ROUND_COUNT, type RoundSegments } from '@/lib/stats/trends';

import { FULL_ROUND_NOUN } from './series-definitions';

const TITLE = 'Through the round';
const SEGMENT_NAMES = ['first', 'middle', 'last'];

function formatSentence({ segments }: RoundSegments): string {
  const scores = segments.map((segment) => roundTo(segment.mentalScore, 0));
  const lowestNames = SEGMENT_NAMES.filter((_, index) => scores[index] === Math.min(...scores));
  if (lowestNames.length === SEGMENT_NAMES.length) return 'Your mental score holds from start to finish.';
  return `Your mental score is lowest in the ${formatList(lowestNames)} six.`;
}

type SegmentsCardProps = { result: RoundSegments | null; fullRoundCount: number };

export function SegmentsCard({ result, fullRoundCount }: SegmentsCardProps): ReactElement {
  if (!result) {
    const shortfall = formatShortfall({
      count: fullRoundCount,
      requiredCount: MIN_TREND_ROUND_COUNT,
      noun: FULL_ROUND_NOUN,
    });
    return <InsufficientDataCard title={TITLE} scope="history" shortfall={shortfall} />;
  }
  return (
    <Section title={TITLE}>
      <AppText variant="heading">{formatSentence(result)}</AppText>
      <Columns>
        {result.segments.map(({ mentalScore, meanToPar }, index) => (
          <View key={index} accessible style={styles.segment}>
            <AppText variant="smallFigure">{formatNumber(mentalScore)}</AppText>
            <Bar extent={{ start: 0, length: mentalScore / 100 }} color="primary" />
            <View>
              <AppText variant="caption">{SEGMENT_NAMES[index]} six</AppText>
              <AppText variant="small">{formatToPar(meanToPar, 1)} a hole</AppText>
            </View>
          </View>
        ))}
      </Columns>
      <AppText variant="small">
        Mental score by part of the round, over your last {result.roundCount} full rounds.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({ segment: { gap: SPACING.sm - 2 } });
