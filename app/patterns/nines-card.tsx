import type { ReactElement } from 'react';

import { ComparisonBars, type BarRow } from '@/components/insights/comparison-bars';
import { GapSentence } from '@/components/insights/gap-sentence';
import { InsufficientDataCard } from '@/components/insights/insufficient-data';
import { Section } from '@/components/layout/section';
import { formatCount, formatNumber, formatToPar } from '@/lib/format/numbers';
import type { FrontAndBackNine } from '@/lib/stats/patterns';
import type { ScoringAverage } from '@/lib/stats/trends';

const TITLE = 'Front 9 against back 9';

function createNineRow(label: string, nine: ScoringAverage, other: ScoringAverage): BarRow {
  return {
    label,
    detail: `avg ${formatNumber(nine.meanScore, 1)}`,
    value: nine.meanToPar,
    valueText: formatToPar(nine.meanToPar, 1),
    color: nine.meanToPar <= other.meanToPar ? 'primary' : 'outline',
  };
}

export function NinesCard({ result }: { result: FrontAndBackNine | null }): ReactElement {
  if (!result)
    return <InsufficientDataCard title={TITLE} scope="history" shortfall="Needs 1 full round of 18 holes." />;
  const { front, back } = result;
  const sample = `over ${formatCount(result.roundCount, 'round')}`;
  return (
    <Section title={TITLE}>
      <GapSentence
        strokeDifference={front.meanToPar - back.meanToPar}
        wording={{
          better: `Your back nine is {# strokes} better, ${sample}.`,
          worse: `Your back nine is {# strokes} worse, ${sample}.`,
          equal: `There is no difference between your nines, ${sample}.`,
        }}
      />
      <ComparisonBars rows={[createNineRow('Front 9', front, back), createNineRow('Back 9', back, front)]} />
    </Section>
  );
}
