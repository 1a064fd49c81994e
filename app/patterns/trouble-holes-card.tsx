import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { InsufficientDataCard } from '@/components/insights/insufficient-data';
import { Fill, Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { createThemedStyles } from '@/components/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { formatCount, formatToPar, roundTo } from '@/lib/format/numbers';
import type { TroubleHole } from '@/lib/stats/patterns';
import type { PlayedCourse } from '@/lib/stats/played-courses';

const TITLE = 'Trouble Holes';

export function TroubleHolesCard({
  holes,
  courses,
}: {
  holes: TroubleHole[];
  courses: PlayedCourse[];
}): ReactElement {
  const styles = useStyles();
  if (holes.length === 0) {
    return (
      <InsufficientDataCard title={TITLE} scope="history" shortfall="Needs the same hole played twice." />
    );
  }
  const getCourseName = (hole: TroubleHole): string =>
    courses.find(({ id }) => id === hole.courseId)?.name ?? '';
  const isOverPar = (hole: TroubleHole): boolean => roundTo(hole.meanToPar, 1) > 0;
  const [hardest] = holes;
  const rankText = holes[1]?.meanToPar === hardest.meanToPar ? 'ties for your hardest' : 'is your hardest';
  return (
    <Section title={TITLE}>
      <AppText variant="heading">
        {isOverPar(hardest)
          ? `Hole ${hardest.holeNumber} at ${getCourseName(hardest)} ${rankText}.`
          : 'Even your hardest holes average par or better.'}
      </AppText>
      {holes.map((hole) => {
        const playCountText = `Played ${formatCount(hole.playCount, 'time')}`;
        const toPar = formatToPar(hole.meanToPar, 1);
        return (
          <Row
            key={`${hole.courseId}:${hole.holeNumber}`}
            accessible
            aria-label={`Hole ${hole.holeNumber} at ${getCourseName(hole)}, ${playCountText}: ${toPar}`}
            style={styles.row}
          >
            <View style={styles.badge}>
              <AppText variant="numeral" maxScale={1.3}>
                {hole.holeNumber}
              </AppText>
            </View>
            <Fill>
              <AppText variant="label" numberOfLines={2}>
                {getCourseName(hole)}
              </AppText>
              <AppText variant="small">{playCountText}</AppText>
            </Fill>
            <AppText variant="smallFigure" color={isOverPar(hole) ? 'error' : 'primary'}>
              {toPar}
            </AppText>
          </Row>
        );
      })}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginTop: SPACING.xxs },
  badge: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.track,
  },
}));
