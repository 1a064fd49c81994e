import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { InsufficientDataCard } from '@/components/insights/insufficient-data';
import { Figure } from '@/components/layout/figure';
import { Columns } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatList } from '@/lib/format/labels';
import { formatCount, formatNumber, roundTo } from '@/lib/format/numbers';
import { PARS } from '@/lib/golf/hole';
import type { ParAverage } from '@/lib/stats/patterns';
import { MIN_SAMPLE_SIZE } from '@/lib/stats/samples';

const TITLE = 'Scoring by par';

function formatSentence(averages: ParAverage[]): string {
  const [first] = averages;
  if (averages.length === 1) return `You average ${formatNumber(first.meanScore, 2)} on par ${first.par}s.`;
  const getGap = ({ meanScore, par }: ParAverage): number => roundTo(meanScore - par, 2);
  const lowestGap = Math.min(...averages.map(getGap));
  const best = averages.filter((average) => getGap(average) === lowestGap);
  const pars = formatList(best.map(({ par }) => `par ${par}s`));
  return best.length === averages.length
    ? `Against par, you score the same on ${pars}.`
    : `You score best on ${pars}.`;
}

export function ParAveragesCard({ averages }: { averages: ParAverage[] }): ReactElement {
  if (averages.length === 0) {
    return (
      <InsufficientDataCard
        title={TITLE}
        scope="history"
        shortfall={`Needs ${MIN_SAMPLE_SIZE} holes of the same par.`}
      />
    );
  }
  return (
    <Section title={TITLE}>
      <AppText variant="heading">{formatSentence(averages)}</AppText>
      <Columns>
        {PARS.map((par) => {
          const average = averages.find((candidate) => candidate.par === par);
          return (
            <Figure
              key={par}
              label={`Par ${par}`}
              value={average ? formatNumber(average.meanScore, 2) : '–'}
              detail={average ? formatCount(average.holeCount, 'hole') : `Needs ${MIN_SAMPLE_SIZE} holes`}
            />
          );
        })}
      </Columns>
    </Section>
  );
}
