import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Field } from '@/components/controls/field';
import { createNumberOptions, SegmentedControl } from '@/components/controls/segmented-control';
import type { HoleCount } from '@/lib/golf/course';

import type { CourseFormControl } from './course-form-control';

const OPTIONS = createNumberOptions<HoleCount>([9, 18]);

type HoleCountFieldProps = { control: CourseFormControl; isBackNinePlayed: boolean };

export function HoleCountField({ control, isBackNinePlayed }: HoleCountFieldProps): ReactElement {
  const { field } = useController({ control, name: 'holeCount' });
  const [hasError, setHasError] = useState(false);

  function selectHoleCount(holeCount: HoleCount): void {
    const removesPlayedNine = holeCount === 9 && isBackNinePlayed;
    setHasError(removesPlayedNine);
    if (!removesPlayedNine) field.onChange(holeCount);
  }

  return (
    <Field label="Holes" error={hasError ? 'A round uses the back nine' : undefined}>
      <SegmentedControl label="Holes" options={OPTIONS} value={field.value} onSelect={selectHoleCount} />
    </Field>
  );
}
