import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/controls/field';
import { TextField } from '@/components/controls/text-field';

import type { CourseFormControl } from './course-form-control';

type CourseTextFieldProps = {
  control: CourseFormControl;
  name: 'name' | 'city' | `teeBoxes.${number}.name`;
  /** Is validated again whenever this field is. */
  dependentField?: 'teeBoxes';
  label: string;
  placeholder?: string;
  trailing?: ReactNode;
};

export function CourseTextField({
  control,
  name,
  dependentField,
  label,
  ...fieldProps
}: CourseTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentField } });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <TextField
        ref={ref}
        label={label}
        {...fieldProps}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </Field>
  );
}
