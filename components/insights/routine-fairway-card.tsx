import type { ReactElement } from 'react';

import { AppText, TextSpan } from '@/components/app-text';
import { Section } from '@/components/layout/section';
import type { ColorToken } from '@/constants/colors';
import { formatPercent } from '@/lib/format/numbers';
import type { RoutineFairway } from '@/lib/stats/insights';
import type { Rate, SplitSizes } from '@/lib/stats/samples';

import { ComparisonBars, type BarRow } from './comparison-bars';
import { formatSplitShortfall, type GroupWording } from './comparison-card';
import { InsufficientDataCard } from './insufficient-data';

const TITLE = 'Routine → Fairway';
const GROUPS: GroupWording = {
  withHabit: { label: 'With your routine', noun: 'tee shot(s) with your routine' },
  withoutHabit: { label: 'Without it', noun: 'tee shot(s) with no routine' },
};

function createRateRow(label: string, { count, total, percent }: Rate, color: ColorToken): BarRow {
  return { label, detail: `${count} of ${total}`, value: percent, valueText: formatPercent(percent), color };
}

type RoutineFairwayCardProps = { result: RoutineFairway | null; sampleSizes: SplitSizes };

export function RoutineFairwayCard({ result, sampleSizes }: RoutineFairwayCardProps): ReactElement {
  if (!result) {
    return (
      <InsufficientDataCard
        title={TITLE}
        scope="round"
        shortfall={formatSplitShortfall(sampleSizes, GROUPS)}
      />
    );
  }
  const difference = result.withHabit.percent - result.withoutHabit.percent;
  return (
    <Section title={TITLE}>
      {difference === 0 ? (
        <AppText variant="heading">Your routine went with no difference in fairways.</AppText>
      ) : (
        <AppText variant="heading">
          You found the fairway{' '}
          <TextSpan color={difference > 0 ? 'primary' : 'error'}>
            {difference > 0 ? 'more' : 'less'} often
          </TextSpan>{' '}
          with your routine.
        </AppText>
      )}
      <ComparisonBars
        fullScale={100}
        rows={[
          createRateRow(GROUPS.withHabit.label, result.withHabit, 'primary'),
          createRateRow(GROUPS.withoutHabit.label, result.withoutHabit, 'outline'),
        ]}
      />
    </Section>
  );
}
