import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartRoundButton } from '@/app/round-actions/start-round-button';
import { AppText } from '@/components/app-text';
import { TabHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Screen, ScrollBody } from '@/components/layout/screen';
import { EmotionStrip } from '@/components/rounds/emotion-marks';
import { SPACING } from '@/constants/layout';
import type { Repository } from '@/lib/data/repository';
import { EMOTIONS } from '@/lib/golf/hole';
import type { Round } from '@/lib/golf/round';
import { useQuery } from '@/lib/services/use-query';
import { computePatterns } from '@/lib/stats/patterns';
import { listPlayedCourses } from '@/lib/stats/played-courses';

import { CourseFilter } from './course-filter';
import { PatternCards } from './pattern-cards';

const readRounds = (repository: Repository): Promise<Round[]> => repository.listRounds();

function FirstUse(): ReactElement {
  return (
    <View style={styles.firstUse}>
      <EmotionStrip holes={EMOTIONS.map((emotion) => ({ emotion }))} cellSize={26} />
      <AppText variant="heading">Finish a round to see your patterns.</AppText>
      <AppText color="secondaryText">
        The cards below compare your holes across rounds. Each one says what it still needs.
      </AppText>
      <StartRoundButton variant="outlined" />
    </View>
  );
}

function FilteredPatterns({ rounds }: { rounds: Round[] }): ReactElement {
  const [courseId, setCourseId] = useState<string | null>(null);
  const courses = listPlayedCourses(rounds);
  // The chosen course lost its last round.
  if (courseId !== null && !courses.some((course) => course.id === courseId)) setCourseId(null);
  return (
    <ScrollBody>
      {courses.length > 0 ? (
        <CourseFilter courses={courses} selectedId={courseId} onSelect={setCourseId} />
      ) : (
        <FirstUse />
      )}
      <PatternCards patterns={computePatterns(rounds, courseId)} courses={courses} />
    </ScrollBody>
  );
}

export function PatternsScreen(): ReactElement {
  const { data: rounds } = useQuery(readRounds, undefined);
  return (
    <Screen>
      <TabHeader title="Patterns" />
      {rounds ? <FilteredPatterns rounds={rounds} /> : <LoadingState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  firstUse: { gap: SPACING.md, paddingTop: SPACING.xl, paddingBottom: SPACING.xxxl },
});
