import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/controls/icon-button';
import { Row } from '@/components/layout/row';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { joinDetails } from '@/lib/format/labels';
import { formatToPar, formatYardage } from '@/lib/format/numbers';
import { getRoundTeeBox, type RoundDetail } from '@/lib/golf/round';
import { sumToPar } from '@/lib/stats/samples';

type LoggerHeaderProps = {
  round: RoundDetail;
  holeNumber: number;
  par: number;
  onClose: () => void;
  onOpenMenu: () => void;
};

export function LoggerHeader({
  round,
  holeNumber,
  par,
  onClose,
  onOpenMenu,
}: LoggerHeaderProps): ReactElement {
  const yardage = getRoundTeeBox(round)?.yardages[holeNumber - 1];
  const toPar = formatToPar(sumToPar(round.entries));
  const loggedHoleCount = round.entries.length;
  return (
    <Row gap={SPACING.xxs} style={styles.header}>
      <IconButton icon="close" label="Close logger" size={ICON_SIZE.md + 2} onPress={onClose} />
      <Row wraps gap={SPACING.sm} align="baseline" style={styles.title}>
        <AppText variant="smallTitle" role="heading">
          Hole {holeNumber}
        </AppText>
        <AppText color="secondaryText" maxScale={1.4}>
          {joinDetails(`Par ${par}`, yardage ? formatYardage(yardage) : null)}
        </AppText>
      </Row>
      <View accessible aria-label={`${toPar} through ${loggedHoleCount}`} style={styles.score}>
        <AppText variant="smallFigure" maxScale={1.3}>
          {toPar}
        </AppText>
        <AppText variant="tableCaption" maxScale={1.3}>
          Thru {loggedHoleCount}
        </AppText>
      </View>
      <IconButton icon="menu" label="Hole menu" size={ICON_SIZE.md + 2} onPress={onOpenMenu} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm },
  title: { flex: 1 },
  score: { alignItems: 'flex-end' },
});
