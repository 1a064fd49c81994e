import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { Field, FieldError } from '@/components/controls/field';
import { IconButton } from '@/components/controls/icon-button';
import { Row } from '@/components/layout/row';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { useOverlays } from '@/components/overlays/overlay-context';
import { ICON_SIZE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { formatCount } from '@/lib/format/numbers';
import { createTeeBoxValues } from '@/lib/golf/course-form';
import { useServices } from '@/lib/services/contexts';

import type { CourseFormControl } from './course-form-control';
import { CourseTextField } from './course-text-field';

type TeeBoxFieldsProps = {
  control: CourseFormControl;
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
  playedTeeBoxIds: string[];
};

/** Selects, adds, renames and removes tee boxes. */
export function TeeBoxFields({
  control,
  selectedIndex,
  onSelectIndex,
  playedTeeBoxIds,
}: TeeBoxFieldsProps): ReactElement {
  const { createId } = useServices();
  const { showSheet } = useOverlays();
  const { append, remove } = useFieldArray({ control, name: 'teeBoxes' });
  const teeBoxes = useWatch({ control, name: 'teeBoxes' });
  const { errors } = useFormState({ control, name: 'teeBoxes' });
  const [removalError, setRemovalError] = useState<string | null>(null);
  const selectedTeeBox = teeBoxes.at(selectedIndex);

  function selectTeeBox(index: number): void {
    setRemovalError(null);
    onSelectIndex(index);
  }

  function addTeeBox(): void {
    const usedNames = teeBoxes.map((teeBox) => teeBox.name);
    append(createTeeBoxValues(createId(), usedNames), { shouldFocus: false });
    selectTeeBox(teeBoxes.length);
  }

  function removeTeeBox(): void {
    selectTeeBox(Math.max(selectedIndex - 1, 0));
    remove(selectedIndex);
  }

  function requestRemoval(): void {
    if (!selectedTeeBox) return;
    if (playedTeeBoxIds.includes(selectedTeeBox.id))
      return setRemovalError('A round uses this tee, so it can’t be removed');
    if (teeBoxes.length === 1) return setRemovalError('A course needs at least one tee');
    const yardageCount = selectedTeeBox.yardages.filter((yardage) => yardage.trim() !== '').length;
    if (yardageCount === 0) return removeTeeBox();
    showSheet(
      <ActionSheet
        title="Remove this tee?"
        message={`This also removes its ${formatCount(yardageCount, 'yardage')}.`}
        actions={[{ label: 'Remove tee and yardages', variant: 'destructive', onPress: removeTeeBox }]}
      />,
    );
  }

  return (
    <>
      <Field label="Tee boxes">
        <Row wraps gap={SPACING.sm} style={styles.chips}>
          {teeBoxes.map((teeBox, index) => (
            <Chip
              key={teeBox.id}
              label={teeBox.name.trim() || 'Unnamed tee'}
              isSelected={index === selectedIndex}
              hasError={errors.teeBoxes?.[index] !== undefined}
              onPress={() => selectTeeBox(index)}
            />
          ))}
          <Button
            label="Add tee"
            icon="plus"
            variant="outlined"
            isSmall
            onPress={addTeeBox}
            style={styles.addButton}
          />
        </Row>
      </Field>
      {selectedTeeBox && (
        <CourseTextField
          key={`${selectedIndex}:${selectedTeeBox.id}`}
          control={control}
          name={`teeBoxes.${selectedIndex}.name`}
          dependentField="teeBoxes"
          label="Tee name"
          trailing={
            <IconButton icon="delete" label="Remove tee" size={ICON_SIZE.md} onPress={requestRemoval} />
          }
        />
      )}
      {removalError && <FieldError message={removalError} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACING.sm },
  addButton: {
    minHeight: MIN_TARGET_SIZE,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
    borderStyle: 'dashed',
  },
});
