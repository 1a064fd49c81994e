import type { ReactElement } from 'react';

import { Section } from '@/components/layout/section';
import type { ColorToken } from '@/constants/colors';
import { formatCount, formatToPar } from '@/lib/format/numbers';
import { formatShortfall } from '@/lib/format/shortfall';
import { MIN_SAMPLE_SIZE, type Comparison, type HoleGroup, type SplitSizes } from '@/lib/stats/samples';

import { ComparisonBars, type BarRow } from './comparison-bars';
import { GapSentence, type GapWording } from './gap-sentence';
import { InsufficientDataCard, type DataScope } from './insufficient-data';

/** `noun` names the group's holes in the shortfall message; see SampleRequirement. */
export type GroupWording = Record<keyof SplitSizes, { label: string; noun: string }>;

export const COMMITMENT_GROUPS: GroupWording = {
  withHabit: { label: 'Fully committed', noun: 'fully committed hole(s)' },
  withoutHabit: { label: 'The rest', noun: 'hole(s) with commitment under 5' },
};

export function createToParRow(label: string, group: HoleGroup, color: ColorToken): BarRow {
  const detail = formatCount(group.holeCount, 'hole');
  return { label, detail, value: group.meanToPar, valueText: formatToPar(group.meanToPar, 1), color };
}

export function formatSplitShortfall(sizes: SplitSizes, groups: GroupWording): string {
  return formatShortfall(
    { count: sizes.withHabit, requiredCount: MIN_SAMPLE_SIZE, noun: groups.withHabit.noun },
    { count: sizes.withoutHabit, requiredCount: MIN_SAMPLE_SIZE, noun: groups.withoutHabit.noun },
  );
}

type ComparisonCardProps = {
  title: string;
  scope: DataScope;
  comparison: Comparison | null;
  sampleSizes: SplitSizes;
  groups: GroupWording;
  wording: GapWording;
};

export function ComparisonCard(props: ComparisonCardProps): ReactElement {
  const { title, scope, comparison, sampleSizes, groups, wording } = props;
  if (!comparison) {
    return (
      <InsufficientDataCard
        title={title}
        scope={scope}
        shortfall={formatSplitShortfall(sampleSizes, groups)}
      />
    );
  }
  return (
    <Section title={title}>
      <GapSentence strokeDifference={comparison.strokeDifference} wording={wording} />
      <ComparisonBars
        rows={[
          createToParRow(groups.withHabit.label, comparison.withHabit, 'primary'),
          createToParRow(groups.withoutHabit.label, comparison.withoutHabit, 'outline'),
        ]}
      />
    </Section>
  );
}
