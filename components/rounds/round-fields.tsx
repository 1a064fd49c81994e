import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/controls/date-field';
import { Field } from '@/components/controls/field';
import { createNumberOptions, SegmentedControl } from '@/components/controls/segmented-control';
import { SPACING } from '@/constants/layout';
import type { Course } from '@/lib/golf/course';
import type { RoundSetup } from '@/lib/golf/round';

import { TeeBoxPicker } from './tee-box-picker';

type RoundFieldsProps = { control: Control<RoundSetup>; course: Course; hasStartHole: boolean };

/** The fields of Round setup and Edit round. A 9-hole course offers neither 18 holes nor the 10th tee. */
export function RoundFields({ control, course, hasStartHole }: RoundFieldsProps): ReactElement {
  const renderChoice = (name: 'holeCount' | 'startHole', label: string, values: number[]): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={label} error={fieldState.error?.message}>
          <SegmentedControl
            label={label}
            options={createNumberOptions(values)}
            value={field.value}
            onSelect={field.onChange}
          />
        </Field>
      )}
    />
  );

  return (
    <View style={styles.fields}>
      <Controller
        control={control}
        name="teeBoxId"
        render={({ field, fieldState }) => (
          <Field label="Tee box" error={fieldState.error?.message}>
            <TeeBoxPicker
              teeBoxes={course.teeBoxes}
              value={field.value}
              hasError={fieldState.invalid}
              onSelect={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <Field label="Date" error={fieldState.error?.message}>
            <DateField date={field.value} onSelect={field.onChange} />
          </Field>
        )}
      />
      {course.holeCount === 18 && renderChoice('holeCount', 'Holes', [9, 18])}
      {course.holeCount === 18 && hasStartHole && renderChoice('startHole', 'Starting hole', [1, 10])}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.xl, marginTop: SPACING.xl } });
