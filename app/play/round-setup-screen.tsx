import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { readCourse, type CourseWithUsage } from '@/app/courses/read-course';
import type { ScreenProps } from '@/app/navigation/routes';
import { useOpenRound } from '@/app/round-actions/use-open-round';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/controls/button';
import { TextButton } from '@/components/controls/text-button';
import { StackHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Fill, Row } from '@/components/layout/row';
import { Footer, Screen, ScrollBody } from '@/components/layout/screen';
import { useWrite } from '@/components/overlays/use-write';
import { RoundFields } from '@/components/rounds/round-fields';
import { updateRoundPointer } from '@/lib/data/round-pointer';
import { joinDetails } from '@/lib/format/labels';
import { getCoursePar } from '@/lib/golf/course';
import type { RoundSetup } from '@/lib/golf/round';
import { createRoundFormSchema } from '@/lib/golf/round-form';
import { useRepository, useServices, useToday } from '@/lib/services/contexts';
import { useQuery } from '@/lib/services/use-query';

const LONG_NAME_LENGTH = 24;

function RoundSetupForm({ course, usage }: CourseWithUsage): ReactElement {
  const navigation = useNavigation();
  const repository = useRepository();
  const { createId, getNow, roundPointer } = useServices();
  const runWrite = useWrite();
  const openRound = useOpenRound();
  const today = useToday();
  const onlyTeeBoxId = course.teeBoxes.length === 1 ? course.teeBoxes[0].id : '';
  const { control, handleSubmit } = useForm<RoundSetup>({
    resolver: zodResolver(createRoundFormSchema(course)),
    // `values` follows the course when the editor changes it; the golfer's choices are kept.
    values: {
      teeBoxId: usage.playedTeeBoxIds[0] ?? onlyTeeBoxId,
      date: today,
      holeCount: course.holeCount,
      startHole: 1,
    },
    resetOptions: { keepDirtyValues: true },
  });

  async function startRound(setup: RoundSetup): Promise<void> {
    const id = createId();
    await repository.startRound({ ...setup, id, courseId: course.id, createdAt: getNow().toISOString() });
    await updateRoundPointer(roundPointer, id);
    openRound({ ...setup, id, entries: [], drafts: [] });
  }

  return (
    <>
      <ScrollBody>
        <Row align="flex-start">
          <Fill>
            <AppText variant={course.name.length > LONG_NAME_LENGTH ? 'smallFigure' : 'title'}>
              {course.name}
            </AppText>
            <AppText color="secondaryText">
              {joinDetails(course.city, `${course.holeCount} holes`, `Par ${getCoursePar(course)}`)}
            </AppText>
          </Fill>
          <TextButton
            label="Edit"
            spokenLabel="Edit course"
            onPress={() => navigation.navigate('CourseEditor', { courseId: course.id })}
          />
        </Row>
        <RoundFields control={control} course={course} hasStartHole />
      </ScrollBody>
      <Footer>
        <Button label="Start" onPress={() => runWrite(handleSubmit(startRound))} />
      </Footer>
    </>
  );
}

export function RoundSetupScreen({ route }: ScreenProps<'RoundSetup'>): ReactElement {
  const { data } = useQuery(readCourse, route.params.courseId);
  return (
    <Screen>
      <StackHeader title="Round setup" />
      {data ? <RoundSetupForm {...data} /> : <LoadingState />}
    </Screen>
  );
}
