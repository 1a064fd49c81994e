import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Fill, Row } from '@/components/layout/row';
import { formatDate } from '@/lib/format/dates';
import { formatRoundLength, joinDetails } from '@/lib/format/labels';
import { formatToPar } from '@/lib/format/numbers';
import { isScoringRound, type Round } from '@/lib/golf/round';
import { useToday } from '@/lib/services/contexts';
import { computeTotals } from '@/lib/stats/totals';

import { RoundCard } from './round-card';

/** The round selected in a chart, with its value in that chart. */
export function RoundReadout({ round, valueText }: { round: Round; valueText: string | null }): ReactElement {
  const title = `${round.courseName}, ${formatDate(round.date, useToday())}`;
  const { score, toPar } = computeTotals(round.entries);
  const details = joinDetails(
    `Shot ${score} (${formatToPar(toPar)})`,
    !isScoringRound(round) && formatRoundLength(round),
    valueText,
  );
  return (
    <RoundCard roundId={round.id} spokenLabel={joinDetails(title, details)}>
      <Row>
        <Fill>
          <AppText variant="smallLabel" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </AppText>
          <AppText variant="small">{details}</AppText>
        </Fill>
        <Icon name="forward" />
      </Row>
    </RoundCard>
  );
}
