import { sum } from 'd3-array';
import { Fragment, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FieldError } from '@/components/controls/field';
import { createNumberOptions, SegmentedControl } from '@/components/controls/segmented-control';
import { TextField } from '@/components/controls/text-field';
import { Fill, Row } from '@/components/layout/row';
import { useTheme } from '@/components/theme';
import { SPACING } from '@/constants/layout';
import { joinDetails } from '@/lib/format/labels';
import { formatYardage } from '@/lib/format/numbers';
import { parseYardage } from '@/lib/golf/course-form';
import { PARS } from '@/lib/golf/hole';

import type { CourseFormControl } from './course-form-control';

const PAR_OPTIONS = createNumberOptions<number>(PARS);

type HoleTableProps = { control: CourseFormControl; teeBoxIndex: number };

function TotalsRow({ control, teeBoxIndex }: HoleTableProps): ReactElement {
  const [holeCount, pars, teeBox] = useWatch({
    control,
    name: ['holeCount', 'pars', `teeBoxes.${teeBoxIndex}`],
  });
  // sum skips the null of a blank yardage and the NaN of an invalid one.
  const totalYardage = sum(teeBox?.yardages.slice(0, holeCount) ?? [], parseYardage);
  return (
    <Row align="flex-end" style={styles.totals}>
      <AppText variant="caption" maxScale={1} style={styles.holeColumn}>
        Hole
      </AppText>
      <Fill>
        <AppText variant="caption">{joinDetails('Par', String(sum(pars.slice(0, holeCount))))}</AppText>
      </Fill>
      <AppText variant="caption" style={styles.yardageColumn}>
        {totalYardage > 0 ? formatYardage(totalYardage) : 'Yards'}
      </AppText>
    </Row>
  );
}

function HoleRow({ control, teeBoxIndex, holeIndex }: HoleTableProps & { holeIndex: number }): ReactElement {
  const { field: par } = useController({ control, name: `pars.${holeIndex}` });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `teeBoxes.${teeBoxIndex}.yardages.${holeIndex}` });
  const { isLargeText } = useTheme();
  const holeName = `Hole ${holeIndex + 1}`;
  return (
    <View style={styles.row}>
      <Row>
        <AppText variant="numeral" maxScale={1.5} style={styles.holeColumn}>
          {holeIndex + 1}
        </AppText>
        <Fill>
          <SegmentedControl
            label={`${holeName} par`}
            options={PAR_OPTIONS}
            value={par.value}
            onSelect={par.onChange}
          />
        </Fill>
        <View style={styles.yardageColumn}>
          <TextField
            ref={ref}
            label={`${holeName} yards`}
            placeholder={isLargeText ? undefined : 'Optional'}
            inputMode="numeric"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            hasError={error !== undefined}
          />
        </View>
      </Row>
      {error?.message && (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      )}
    </View>
  );
}

/** The par of each hole and its yardage from the selected tee box. The course's totals head each nine. */
export function HoleTable({ control, teeBoxIndex }: HoleTableProps): ReactElement {
  const [holeCount, teeBoxId] = useWatch({ control, name: ['holeCount', `teeBoxes.${teeBoxIndex}.id`] });
  return (
    <View key={`${teeBoxIndex}:${teeBoxId}`} style={styles.table}>
      {Array.from({ length: holeCount }, (_, holeIndex) => (
        <Fragment key={holeIndex}>
          {holeIndex % 9 === 0 && <TotalsRow control={control} teeBoxIndex={teeBoxIndex} />}
          <HoleRow control={control} teeBoxIndex={teeBoxIndex} holeIndex={holeIndex} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.sm - 2 },
  totals: { marginTop: SPACING.sm },
  row: { gap: SPACING.xs },
  holeColumn: { width: 38 },
  yardageColumn: { width: 108 },
  error: { alignItems: 'flex-end' },
});
