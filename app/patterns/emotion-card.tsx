import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { ComparisonBars } from '@/components/insights/comparison-bars';
import { createToParRow } from '@/components/insights/comparison-card';
import { InsufficientDataCard } from '@/components/insights/insufficient-data';
import { Section } from '@/components/layout/section';
import { EMOTION_LABELS, formatList } from '@/lib/format/labels';
import type { EmotionImpact } from '@/lib/stats/patterns';
import { MIN_SAMPLE_SIZE } from '@/lib/stats/samples';

const TITLE = 'Best state of mind';

export function EmotionCard({ impact }: { impact: EmotionImpact | null }): ReactElement {
  if (!impact) {
    const shortfall = `Needs two different emotions with ${MIN_SAMPLE_SIZE} holes each.`;
    return <InsufficientDataCard title={TITLE} scope="history" shortfall={shortfall} />;
  }
  const { groups, bestEmotions } = impact;
  const rows = groups.map((group) => {
    const otherColor = group.emotion === 'frustrated' ? 'error' : 'outline';
    return createToParRow(
      EMOTION_LABELS[group.emotion],
      group,
      bestEmotions.includes(group.emotion) ? 'primary' : otherColor,
    );
  });
  const bestLabels = bestEmotions.map((emotion) => EMOTION_LABELS[emotion]);
  return (
    <Section title={TITLE}>
      <AppText variant="heading">
        {bestEmotions.length === groups.length
          ? `You scored the same when ${formatList(bestLabels)}.`
          : `Your best scores came when ${formatList(bestLabels, 'or')}.`}
      </AppText>
      <ComparisonBars rows={rows} />
    </Section>
  );
}
