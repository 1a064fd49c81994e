import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { MissChart } from '@/components/charts/miss-chart';
import { Section } from '@/components/layout/section';
import { capitalize, formatList } from '@/lib/format/labels';
import { formatPercent } from '@/lib/format/numbers';
import { formatShortfall } from '@/lib/format/shortfall';
import type { MissPattern } from '@/lib/stats/insights';
import { MIN_SAMPLE_SIZE } from '@/lib/stats/samples';

import { InsufficientDataCard } from './insufficient-data';

const TITLE = 'Miss Patterns';

function formatSentence({ topDirections, percent }: MissPattern): string {
  if (topDirections.length === 1) return `${formatPercent(percent)} of your misses went ${topDirections[0]}.`;
  return `${capitalize(formatList(topDirections))} tied, each with ${formatPercent(percent)} of your misses.`;
}

type MissPatternCardProps = { pattern: MissPattern | null; missCount: number };

export function MissPatternCard({ pattern, missCount }: MissPatternCardProps): ReactElement {
  if (!pattern) {
    const noun = 'miss(es) marked under Tee shot or Approach';
    const shortfall = formatShortfall({ count: missCount, requiredCount: MIN_SAMPLE_SIZE, noun });
    return <InsufficientDataCard title={TITLE} scope="round" shortfall={shortfall} />;
  }
  return (
    <Section title={TITLE}>
      <AppText variant="heading">{formatSentence(pattern)}</AppText>
      <MissChart pattern={pattern} />
      <AppText variant="small">Over {missCount} missed tee shots and approaches.</AppText>
    </Section>
  );
}
