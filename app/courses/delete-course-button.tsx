import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { useOverlays } from '@/components/overlays/overlay-context';
import { useWrite } from '@/components/overlays/use-write';
import { formatCount } from '@/lib/format/numbers';
import { useRepository } from '@/lib/services/contexts';

import type { CourseWithUsage } from './read-course';

export function DeleteCourseButton({
  course,
  usage,
  onDeleted,
}: CourseWithUsage & { onDeleted: () => void }): ReactElement {
  const repository = useRepository();
  const runWrite = useWrite();
  const { showSheet } = useOverlays();

  const deleteCourse = (): Promise<void> =>
    runWrite(async () => {
      await repository.deleteCourse(course.id);
      onDeleted();
    });

  const errorSheet = (
    <ActionSheet
      title="This course has rounds"
      message={`${course.name} can’t be deleted while it has ${formatCount(usage.roundCount, 'round')}. Delete its rounds first.`}
      cancelLabel="OK"
    />
  );
  const deletionMessage =
    course.source === 'catalog'
      ? `This removes your changes to ${course.name}. The catalog’s card stays in search.`
      : `This removes ${course.name} and its tees for good.`;
  const confirmationSheet = (
    <ActionSheet
      title="Delete this course?"
      message={deletionMessage}
      actions={[{ label: 'Delete', variant: 'destructive', onPress: deleteCourse }]}
    />
  );

  return (
    <Button
      label="Delete course"
      variant="destructiveOutlined"
      onPress={() => showSheet(usage.roundCount > 0 ? errorSheet : confirmationSheet)}
    />
  );
}
