import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ControlFrame } from '@/components/controls/control-frame';
import {
  createNumberOptions,
  SegmentedControl,
  type SegmentOption,
} from '@/components/controls/segmented-control';
import { SwitchRow } from '@/components/controls/switch-row';
import { Fill } from '@/components/layout/row';
import { createThemedStyles } from '@/components/theme';
import { PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { capitalize, EMOTION_LABELS } from '@/lib/format/labels';
import { EMOTIONS, EXPECTATIONS, type Emotion, type HoleDraft } from '@/lib/golf/hole';

import { LoggerField } from './logger-field';
import type { LoggerStore } from './logger-store';
import { useLoggerDensity } from './use-logger-density';

const COMMITMENT_OPTIONS = createNumberOptions([1, 2, 3, 4, 5]);
const COMMITMENT_HINTS = ['Not committed', 'Mostly doubt', 'Some doubt', 'Nearly there', 'Fully committed'];
const EXPECTATION_OPTIONS = EXPECTATIONS.map((value) => ({ value, label: capitalize(value) }));
const EMOTION_OPTIONS: SegmentOption<Emotion>[] = EMOTIONS.map((value) => ({
  value,
  label: EMOTION_LABELS[value],
  selectedColor: value === 'frustrated' ? 'error' : 'primary',
}));

/** The mental half of a hole. */
export function MentalFields({ form, store }: { form: HoleDraft; store: LoggerStore }): ReactElement {
  const styles = useStyles();
  const { controlHeight: height, gap } = useLoggerDensity();
  return (
    <View style={[styles.panel, { gap, paddingTop: 1.25 * gap }]}>
      <LoggerField
        label="Commitment"
        hint={form.commitment ? COMMITMENT_HINTS[form.commitment - 1] : '5 is full'}
      >
        <SegmentedControl
          label="Commitment"
          options={COMMITMENT_OPTIONS}
          value={form.commitment}
          height={height}
          onSelect={(commitment) => store.updateForm({ commitment })}
        />
      </LoggerField>
      <View style={styles.routine}>
        <ControlFrame />
        <SwitchRow
          label="Routine completed"
          isOn={form.routineDone}
          onToggle={() => store.updateForm((current) => ({ routineDone: !current.routineDone }))}
          style={[styles.routineRow, { minHeight: height }]}
        >
          <Fill>
            <AppText variant="smallLabel">Routine completed</AppText>
          </Fill>
        </SwitchRow>
      </View>
      <LoggerField label="Emotion">
        <SegmentedControl
          label="Emotion"
          options={EMOTION_OPTIONS}
          value={form.emotion}
          height={height}
          onSelect={(emotion) => store.updateForm({ emotion })}
        />
      </LoggerField>
      <LoggerField label="Against your expectation">
        <SegmentedControl
          label="Expectation"
          options={EXPECTATION_OPTIONS}
          value={form.expectation}
          height={height}
          onSelect={(expectation) => store.updateForm({ expectation })}
        />
      </LoggerField>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexGrow: 4,
    justifyContent: 'space-evenly',
    paddingHorizontal: PAGE_MARGIN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.primaryContainer,
  },
  routine: { marginTop: SPACING.xxs },
  routineRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm + 2 },
}));
