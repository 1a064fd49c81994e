import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { Columns } from '@/components/layout/row';
import { ScoreMark } from '@/components/rounds/score-mark';
import { PAGE_MARGIN } from '@/constants/layout';
import { capitalize, getScoreName } from '@/lib/format/labels';
import {
  APPROACH_RESULTS,
  findStrokeError,
  PENALTIES_RANGE,
  PUTTS_RANGE,
  SCORE_RANGE,
  TEE_SHOTS,
  type HoleDraft,
} from '@/lib/golf/hole';

import { LoggerField } from './logger-field';
import type { LoggerStore } from './logger-store';
import { Stepper } from './stepper';
import { useLoggerDensity } from './use-logger-density';

const TEE_SHOT_OPTIONS = TEE_SHOTS.map((value) => ({ value, label: capitalize(value) }));
const APPROACH_OPTIONS = APPROACH_RESULTS.map((value) => ({ value, label: capitalize(value) }));
const RANGES = { score: SCORE_RANGE, putts: PUTTS_RANGE, penalties: PENALTIES_RANGE };

/** The traditional statistics of a hole. */
export function ShotFields({ form, store }: { form: HoleDraft; store: LoggerStore }): ReactElement {
  const { controlHeight: height, gap } = useLoggerDensity();
  const strokeError = findStrokeError(form);
  const puttsError = strokeError?.field === 'putts' ? strokeError.message : undefined;
  const penaltiesError = strokeError?.field === 'penalties' ? strokeError.message : undefined;

  function stepField(field: keyof typeof RANGES, step: number): void {
    const { min, max } = RANGES[field];
    void store.updateForm((current) => ({ [field]: Math.min(Math.max(current[field] + step, min), max) }));
  }

  /** Selecting the selected value clears it. */
  function toggleField<Field extends 'teeShot' | 'approachMiss'>(
    field: Field,
    value: HoleDraft[Field],
  ): void {
    void store.updateForm((current) => ({ [field]: current[field] === value ? null : value }));
  }

  return (
    <View style={[styles.fields, { gap, paddingTop: gap, paddingBottom: 1.5 * gap }]}>
      <Columns>
        <LoggerField label="Score" hint={getScoreName(form)}>
          <Stepper
            label="Score"
            value={form.score}
            range={RANGES.score}
            height={height}
            onStep={(step) => stepField('score', step)}
          >
            <ScoreMark score={form.score} par={form.par} isLarge />
          </Stepper>
        </LoggerField>
        <LoggerField label="Putts" error={puttsError}>
          <Stepper
            label="Putts"
            value={form.putts}
            range={RANGES.putts}
            height={height}
            hasError={puttsError !== undefined}
            onStep={(step) => stepField('putts', step)}
          />
        </LoggerField>
      </Columns>
      <Columns weights={[9, 5]}>
        {form.par === 3 ? (
          <View style={styles.note}>
            <AppText variant="small">Par 3: mark your tee shot under Approach.</AppText>
          </View>
        ) : (
          <LoggerField label="Tee shot">
            <SegmentedControl
              label="Tee shot"
              options={TEE_SHOT_OPTIONS}
              value={form.teeShot}
              height={height}
              onSelect={(value) => toggleField('teeShot', value)}
            />
          </LoggerField>
        )}
        <LoggerField label="Penalties" error={penaltiesError} isNarrow>
          <Stepper
            label="Penalties"
            value={form.penalties}
            range={RANGES.penalties}
            height={height}
            hasError={penaltiesError !== undefined}
            onStep={(step) => stepField('penalties', step)}
          />
        </LoggerField>
      </Columns>
      <LoggerField label="Approach">
        <SegmentedControl
          label="Approach"
          options={APPROACH_OPTIONS}
          value={form.approachMiss}
          height={height}
          onSelect={(value) => toggleField('approachMiss', value)}
        />
      </LoggerField>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 3, justifyContent: 'space-evenly', paddingHorizontal: PAGE_MARGIN },
  note: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: 4, paddingRight: PAGE_MARGIN },
});
