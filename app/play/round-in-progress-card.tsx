import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenRound } from '@/app/round-actions/use-open-round';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/controls/button';
import { ProgressDashes } from '@/components/layout/progress-dashes';
import { Fill, Row } from '@/components/layout/row';
import { createThemedStyles } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatRoundTees, joinDetails } from '@/lib/format/labels';
import { formatToPar } from '@/lib/format/numbers';
import { getPlayOrder } from '@/lib/golf/play-order';
import { findHole, type RoundDetail } from '@/lib/golf/round';
import { sumToPar } from '@/lib/stats/samples';

export function RoundInProgressCard({ round }: { round: RoundDetail }): ReactElement {
  const styles = useStyles();
  const openRound = useOpenRound();
  const { entries, holeCount } = round;
  const progress = entries.length > 0 ? `through ${entries.length} of ${holeCount}` : 'no holes logged yet';
  return (
    <View style={styles.card}>
      <AppText variant="caption" color="onDeepSurfaceSecondary">
        Round in progress
      </AppText>
      <Row align="flex-start">
        <Fill style={styles.text}>
          <AppText variant="smallFigure" color="onDeepSurface" numberOfLines={3}>
            {round.courseName}
          </AppText>
          <AppText color="onDeepSurfaceSecondary">{joinDetails(formatRoundTees(round), progress)}</AppText>
        </Fill>
        {entries.length > 0 && (
          <AppText variant="figure" color="onDeepSurface">
            {formatToPar(sumToPar(entries))}
          </AppText>
        )}
      </Row>
      <ProgressDashes
        steps={getPlayOrder(round).map((holeNumber) => findHole(entries, holeNumber) !== undefined)}
      />
      <Button label="Resume" variant="inverse" onPress={() => openRound(round)} style={styles.button} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    marginTop: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.deepSurface,
  },
  text: { gap: SPACING.xxs, marginBottom: SPACING.xs },
  button: { marginTop: SPACING.xs },
}));
