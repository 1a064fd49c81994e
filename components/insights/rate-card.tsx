import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Fill, Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { createThemedStyles, useTheme } from '@/components/theme';
import type { ColorToken } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatPercent } from '@/lib/format/numbers';
import { formatShortfall } from '@/lib/format/shortfall';
import { MIN_SAMPLE_SIZE, type Rate } from '@/lib/stats/samples';

import { InsufficientDataCard } from './insufficient-data';

type RateCardProps = {
  title: string;
  rate: Rate | null;
  /** Receives the sample as "5 of 13". */
  formatSentence: (fraction: string) => string;
  /** The items that the rate is taken over; see SampleRequirement. */
  sample: { count: number; noun: string };
  color?: ColorToken;
};

export function RateCard({
  title,
  rate,
  formatSentence,
  sample,
  color = 'primary',
}: RateCardProps): ReactElement {
  const styles = useStyles();
  const dotColor = useTheme().colors[color];
  if (!rate) {
    const shortfall = formatShortfall({ ...sample, requiredCount: MIN_SAMPLE_SIZE });
    return <InsufficientDataCard title={title} scope="round" shortfall={shortfall} />;
  }
  return (
    <Section title={title}>
      <Row gap={SPACING.lg}>
        <Fill>
          <AppText variant="label">{formatSentence(`${rate.count} of ${rate.total}`)}</AppText>
        </Fill>
        <AppText variant="figure">{formatPercent(rate.percent)}</AppText>
      </Row>
      <Row aria-hidden gap={SPACING.xs + 1}>
        {Array.from({ length: rate.total }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < rate.count && { backgroundColor: dotColor, borderColor: dotColor }]}
          />
        ))}
      </Row>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 11, height: 11, borderRadius: RADIUS.full, borderWidth: 1, borderColor: colors.outline },
}));
