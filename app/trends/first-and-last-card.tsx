import type { ReactElement } from 'react';

import { GapSentence, type GapWording } from '@/components/insights/gap-sentence';
import { InsufficientDataCard } from '@/components/insights/insufficient-data';
import { Figure } from '@/components/layout/figure';
import { Fill, Row } from '@/components/layout/row';
import { Divider } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { SPACING } from '@/constants/layout';
import { formatNumber, formatToPar } from '@/lib/format/numbers';
import { formatShortfall } from '@/lib/format/shortfall';
import { MIN_FIRST_AND_LAST_ROUND_COUNT, type FirstAndLastFive } from '@/lib/stats/trends';

import { FULL_ROUND_NOUN } from './series-definitions';

const TITLE = 'First 5 against last 5';
const WORDING: GapWording = {
  better: 'You are {# strokes} better to par.',
  worse: 'You are {# strokes} worse to par.',
  equal: 'There is no difference to par.',
};

type FirstAndLastCardProps = { result: FirstAndLastFive | null; fullRoundCount: number };

export function FirstAndLastCard({ result, fullRoundCount: count }: FirstAndLastCardProps): ReactElement {
  if (!result) {
    const shortfall = formatShortfall({
      count,
      requiredCount: MIN_FIRST_AND_LAST_ROUND_COUNT,
      noun: FULL_ROUND_NOUN,
    });
    return <InsufficientDataCard title={TITLE} scope="history" shortfall={shortfall} />;
  }
  const { first, last } = result;
  return (
    <Section title={TITLE}>
      <GapSentence strokeDifference={first.meanToPar - last.meanToPar} wording={WORDING} />
      <Row gap={SPACING.sm}>
        <Figure
          isLarge
          color="secondaryText"
          value={formatNumber(first.meanScore, 1)}
          label={`First 5 · ${formatToPar(first.meanToPar, 1)}`}
        />
        <Fill>
          <Divider />
        </Fill>
        <Figure
          isLarge
          align="right"
          value={formatNumber(last.meanScore, 1)}
          label={`Last 5 · ${formatToPar(last.meanToPar, 1)}`}
        />
      </Row>
    </Section>
  );
}
