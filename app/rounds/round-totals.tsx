import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Figure } from '@/components/layout/figure';
import { Row } from '@/components/layout/row';
import { Divider } from '@/components/layout/screen';
import { SPACING } from '@/constants/layout';
import { formatDate } from '@/lib/format/dates';
import { formatRoundLength, formatRoundTees, formatSpokenScore, joinDetails } from '@/lib/format/labels';
import { formatNumber, formatToPar } from '@/lib/format/numbers';
import type { RoundDetail } from '@/lib/golf/round';
import { useToday } from '@/lib/services/contexts';
import { computeTotals } from '@/lib/stats/totals';

import { ScorecardIllustration } from './scorecard-illustration';

export function RoundHeading({ round }: { round: RoundDetail }): ReactElement {
  const today = useToday();
  return (
    <AppText color="secondaryText">
      {joinDetails(round.courseName, formatRoundTees(round), formatDate(round.date, today))}
    </AppText>
  );
}

export function RoundTotals({ round }: { round: RoundDetail }): ReactElement {
  const totals = computeTotals(round.entries);
  if (totals.mentalScore === null) {
    return (
      <View style={styles.empty}>
        <ScorecardIllustration />
        <AppText variant="heading" align="center">
          No holes logged yet.
        </AppText>
        <AppText color="secondaryText" align="center">
          Your totals and insights appear here from the first hole you log.
        </AppText>
      </View>
    );
  }
  const toPar = formatToPar(totals.toPar);
  const partialLength = totals.loggedHoleCount < round.holeCount && `${formatRoundLength(round)} holes`;
  const fairways =
    totals.fairwayAttemptCount > 0 ? `${totals.fairwayHitCount}/${totals.fairwayAttemptCount}` : '–';
  return (
    <>
      <Row wraps justify="space-between" style={styles.headline}>
        <Row
          accessible
          aria-label={joinDetails(formatSpokenScore(totals), partialLength)}
          gap={SPACING.sm}
          align="baseline"
        >
          <AppText variant="display">{totals.score}</AppText>
          <AppText variant="smallFigure" color="secondaryText">
            {toPar}
          </AppText>
        </Row>
        <Figure
          label="Mental score"
          value={formatNumber(totals.mentalScore)}
          isLarge
          color="primary"
          align="right"
        />
      </Row>
      {partialLength && (
        <AppText variant="label" color="secondaryText" style={styles.headline}>
          {partialLength} logged
        </AppText>
      )}
      <Divider />
      <Row wraps justify="space-between" gap={SPACING.lg} style={styles.figures}>
        <Figure label="Putts" value={String(totals.putts)} />
        <Figure label="Fairways" value={fairways} />
        <Figure label="Greens" value={`${totals.girCount}/${totals.loggedHoleCount}`} />
        <Figure label="Penalties" value={String(totals.penalties)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  headline: { marginBottom: SPACING.md },
  figures: { rowGap: SPACING.md, paddingVertical: SPACING.lg },
});
