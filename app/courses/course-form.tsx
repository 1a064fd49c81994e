import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/controls/field';
import { Columns } from '@/components/layout/row';
import { Footer } from '@/components/layout/screen';
import { useScrollDivider } from '@/components/layout/use-scroll-divider';
import { useLeaveConfirmation } from '@/components/overlays/use-leave-confirmation';
import { useWrite } from '@/components/overlays/use-write';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import {
  applyCourseFields,
  convertCourseToValues,
  courseFormSchema,
  createNewCourseValues,
  type CourseFields,
  type CourseFormValues,
} from '@/lib/golf/course-form';
import { useRepository, useServices } from '@/lib/services/contexts';

import { CourseTextField } from './course-text-field';
import { DeleteCourseButton } from './delete-course-button';
import { HoleCountField } from './hole-count-field';
import { HoleTable } from './hole-table';
import type { CourseWithUsage } from './read-course';
import { TeeBoxFields } from './tee-box-fields';

/** Leaves room above the keyboard for the focused field's error. */
const KEYBOARD_CLEARANCE = 56;

type CourseFormProps = { existing: CourseWithUsage | null; initialName: string };

export function CourseForm({ existing, initialName }: CourseFormProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'CourseEditor'>['navigation']>();
  const repository = useRepository();
  const { createId, getNow } = useServices();
  const runWrite = useWrite();
  const scrollDivider = useScrollDivider();
  const [teeBoxIndex, setTeeBoxIndex] = useState(0);
  const [defaultValues] = useState(() =>
    existing ? convertCourseToValues(existing.course) : createNewCourseValues(initialName, createId()),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(courseFormSchema),
    defaultValues,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitted, errors } = useFormState({ control });
  const allowLeaving = useLeaveConfirmation({
    hasUnsavedInput: isDirty,
    message: 'Your changes to this course have not been saved.',
  });

  async function saveCourse(fields: CourseFields): Promise<void> {
    Keyboard.dismiss();
    const course = applyCourseFields(
      existing?.course ?? {
        id: createId(),
        source: 'user',
        catalogId: null,
        createdAt: getNow().toISOString(),
        holes: [],
      },
      fields,
    );
    await repository.saveCourse(course);
    allowLeaving();
    if (existing) navigation.goBack();
    else navigation.popTo('CourseSearch', { addedCourseId: course.id });
  }

  function showInvalidTeeBox({ teeBoxes }: FieldErrors<CourseFormValues>): void {
    const invalidIndex = teeBoxes?.findIndex?.(Boolean) ?? -1;
    if (invalidIndex >= 0 && !teeBoxes?.[teeBoxIndex]) setTeeBoxIndex(invalidIndex);
  }

  function leaveDeletedCourse(): void {
    allowLeaving();
    navigation.popTo('CourseSearch');
  }

  return (
    <>
      <KeyboardAwareScrollView
        {...scrollDivider}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <CourseTextField control={control} name="name" label="Name" />
        <Columns weights={[3, 2]}>
          <CourseTextField control={control} name="city" label="City" placeholder="Optional" />
          <HoleCountField control={control} isBackNinePlayed={existing?.usage.isBackNinePlayed ?? false} />
        </Columns>
        <TeeBoxFields
          control={control}
          selectedIndex={teeBoxIndex}
          onSelectIndex={setTeeBoxIndex}
          playedTeeBoxIds={existing?.usage.playedTeeBoxIds ?? []}
        />
        <HoleTable control={control} teeBoxIndex={teeBoxIndex} />
        {existing && existing.usage.roundCount > 0 && (
          <AppText variant="small">Holes you have already logged keep the par they were played to.</AppText>
        )}
        {existing?.usage.isStored && <DeleteCourseButton {...existing} onDeleted={leaveDeletedCourse} />}
      </KeyboardAwareScrollView>
      <Footer>
        {isSubmitted && Object.keys(errors).length > 0 && (
          <FieldError message="Correct the marked fields to save" />
        )}
        <Button label="Save course" onPress={() => runWrite(handleSubmit(saveCourse, showInvalidTeeBox))} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
