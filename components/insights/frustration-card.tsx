import type { ReactElement } from 'react';

import { AppText, TextSpan } from '@/components/app-text';
import { Section } from '@/components/layout/section';
import { formatHoleList } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/numbers';
import { isFrustrated } from '@/lib/golf/hole';
import { getPlayOrder } from '@/lib/golf/play-order';
import type { Round } from '@/lib/golf/round';
import type { Streak } from '@/lib/stats/insights';

import { CellStrip } from './cell-strip';

export function FrustrationCard({ round, longest }: { round: Round; longest: Streak | null }): ReactElement {
  const frustratedHoles = round.entries.filter(isFrustrated).map((entry) => entry.holeNumber);
  const cells = getPlayOrder(round).map((holeNumber) => ({
    isFilled: frustratedHoles.includes(holeNumber),
    text: String(holeNumber),
  }));
  return (
    <Section title="Frustration Streaks">
      {longest ? (
        <>
          <AppText variant="heading">
            Longest run: <TextSpan color="error">{formatCount(longest.length, 'hole')}</TextSpan>, from hole{' '}
            {longest.startHole}.
          </AppText>
          <CellStrip
            cells={cells}
            color="error"
            spokenSummary={`Frustrated on ${formatHoleList(frustratedHoles)}.`}
          />
        </>
      ) : (
        <>
          <AppText variant="heading">
            <TextSpan color="primary">No frustrated holes.</TextSpan> You kept your composure.
          </AppText>
          <AppText variant="small">Over {formatCount(round.entries.length, 'logged hole')}.</AppText>
        </>
      )}
    </Section>
  );
}
