import { greatest, least } from 'd3-array';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { MoodChart } from '@/components/charts/mood-chart';
import { Section } from '@/components/layout/section';
import { formatShortfall } from '@/lib/format/shortfall';
import type { Round } from '@/lib/golf/round';
import type { MoodPoint } from '@/lib/stats/insights';
import { MIN_SAMPLE_SIZE } from '@/lib/stats/samples';

import { InsufficientDataCard } from './insufficient-data';

const TITLE = 'Mood Map';

function formatSentence(points: MoodPoint[]): string {
  const highest = greatest(points, (point) => point.movingAverage);
  const lowest = least(points, (point) => point.movingAverage);
  if (!highest || !lowest || highest.movingAverage === lowest.movingAverage) return 'Your mood held steady.';
  return `Highest around hole ${highest.holeNumber}, lowest around hole ${lowest.holeNumber}.`;
}

export function MoodMapCard({ round, points }: { round: Round; points: MoodPoint[] | null }): ReactElement {
  if (!points) {
    const count = round.entries.length;
    const shortfall = formatShortfall({ count, requiredCount: MIN_SAMPLE_SIZE, noun: 'logged hole(s)' });
    return <InsufficientDataCard title={TITLE} scope="round" shortfall={shortfall} />;
  }
  return (
    <Section title={TITLE}>
      <AppText variant="heading">{formatSentence(points)}</AppText>
      <MoodChart round={round} points={points} />
      <AppText variant="small">The line averages each hole with its neighbours.</AppText>
    </Section>
  );
}
