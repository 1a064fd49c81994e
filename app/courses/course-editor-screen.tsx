import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { StackHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Screen } from '@/components/layout/screen';
import { useQuery } from '@/lib/services/use-query';

import { CourseForm } from './course-form';
import { readCourse } from './read-course';

export function CourseEditorScreen({ route }: ScreenProps<'CourseEditor'>): ReactElement {
  const { courseId, initialName = '' } = route.params;
  const { data } = useQuery(readCourse, courseId);
  return (
    <Screen>
      <StackHeader title={courseId === undefined ? 'Add course' : 'Edit course'} />
      {data === undefined ? <LoadingState /> : <CourseForm existing={data} initialName={initialName} />}
    </Screen>
  );
}
