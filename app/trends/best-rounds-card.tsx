import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { InsufficientData } from '@/components/insights/insufficient-data';
import { Figure } from '@/components/layout/figure';
import { Columns, Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { EmotionStrip } from '@/components/rounds/emotion-marks';
import { SPACING } from '@/constants/layout';
import { formatDate } from '@/lib/format/dates';
import { formatRoundLength, formatSpokenScore, joinDetails } from '@/lib/format/labels';
import { formatNumber, formatToPar } from '@/lib/format/numbers';
import { isScoringRound, type Round } from '@/lib/golf/round';
import { useToday } from '@/lib/services/contexts';
import { computeMentalScore, computeTotals } from '@/lib/stats/totals';
import { MIN_BEST_MENTAL_HOLE_COUNT } from '@/lib/stats/trends';

import { RoundCard } from './round-card';

type BestRoundProps = { title: string; round: Round | undefined; shortfall: string };

function BestRound({ title, round, shortfall }: BestRoundProps): ReactElement {
  const today = useToday();
  if (!round) {
    return (
      <View style={styles.missing}>
        <AppText variant="caption">{title}</AppText>
        <InsufficientData scope="history" shortfall={shortfall} />
      </View>
    );
  }
  const totals = computeTotals(round.entries);
  const mentalScore = formatNumber(computeMentalScore(totals));
  const toPar = formatToPar(totals.toPar);
  const dateText = joinDetails(
    formatDate(round.date, today),
    !isScoringRound(round) && formatRoundLength(round),
  );
  return (
    <RoundCard
      roundId={round.id}
      spokenLabel={joinDetails(
        title,
        round.courseName,
        dateText,
        `Mental ${mentalScore}`,
        formatSpokenScore(totals),
      )}
    >
      <AppText variant="caption">{title}</AppText>
      <Row gap={SPACING.xl}>
        <Figure label="Mental" value={mentalScore} />
        <Figure label={toPar} value={String(totals.score)} />
      </Row>
      <AppText variant="small" numberOfLines={2} color="text">
        {round.courseName}
      </AppText>
      <AppText variant="small" style={styles.date}>
        {dateText}
      </AppText>
      <EmotionStrip holes={round.entries} cellSize={7.4} />
    </RoundCard>
  );
}

type BestRoundsCardProps = { bestMental: Round | undefined; bestScoring: Round | undefined };

export function BestRoundsCard({ bestMental, bestScoring }: BestRoundsCardProps): ReactElement {
  return (
    <Section title="Your best rounds">
      {bestMental && bestScoring && (
        <AppText variant="heading">
          {bestMental === bestScoring
            ? 'Your best mental round was also your best score.'
            : 'Your best thinking and your best score came in different rounds.'}
        </AppText>
      )}
      <Columns gap={SPACING.sm + 2}>
        <BestRound
          title="Best mental"
          round={bestMental}
          shortfall={`Needs a round of ${MIN_BEST_MENTAL_HOLE_COUNT} holes or more.`}
        />
        <BestRound title="Best scoring" round={bestScoring} shortfall="Needs 1 full round." />
      </Columns>
    </Section>
  );
}

const styles = StyleSheet.create({
  missing: { gap: SPACING.sm, paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
  date: { marginTop: -SPACING.sm },
});
