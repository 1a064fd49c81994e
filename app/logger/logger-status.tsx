import type { ReactElement } from 'react';

import { StatusLine } from '@/components/layout/status-line';
import { HoleRecap } from '@/components/rounds/hole-recap';
import { capitalize, formatHoleList, formatList, joinDetails } from '@/lib/format/labels';
import { findStrokeError } from '@/lib/golf/hole';
import { getMissingFields } from '@/lib/golf/hole-draft';
import { findHole } from '@/lib/golf/round';

import { getFailedHoles, getHoleStatus, type LoggerState } from './logger-state';
import type { LoggerStore } from './logger-store';

function ProgressLine({ state }: { state: LoggerState }): ReactElement {
  const { form } = state;
  const resetNote = form.resetUsed && 'Let It Go used';
  const missingFields = getMissingFields(form);
  if (missingFields.length > 0) {
    return <StatusLine message={joinDetails(resetNote, `Choose ${formatList(missingFields)} to save.`)} />;
  }
  const isSaved = getHoleStatus(state, form.holeNumber) === 'saved';
  return <StatusLine icon="check" message={joinDetails(isSaved ? 'Saved' : 'Saving…', resetNote)} />;
}

type LoggerStatusProps = {
  state: LoggerState;
  store: LoggerStore;
  recapHoleNumber: number | undefined;
  onOpenHole: (holeNumber: number) => void;
};

/** Shows the most urgent of: a failed write, an invalid hole, the recap, and the open hole's progress. */
export function LoggerStatus({ state, store, recapHoleNumber, onOpenHole }: LoggerStatusProps): ReactElement {
  const failedHoles = getFailedHoles(state).map((draft) => draft.holeNumber);
  if (failedHoles.length > 0) {
    const action = { label: 'Save again', onPress: () => store.flushWrites() };
    return (
      <StatusLine
        icon="alert"
        color="error"
        message={`${capitalize(formatHoleList(failedHoles))} not saved.`}
        action={action}
      />
    );
  }

  const { entries } = state.round;
  if (findStrokeError(state.form)) {
    if (!findHole(entries, state.form.holeNumber)) {
      return <StatusLine icon="alert" color="error" message="Correct the strokes to save this hole." />;
    }
    const action = { label: 'Discard edit', onPress: () => store.discardEdit() };
    return <StatusLine icon="alert" color="error" message="This edit isn’t saved." action={action} />;
  }

  const recapEntry = entries.find((entry) => entry.holeNumber === recapHoleNumber);
  if (recapEntry) return <HoleRecap entry={recapEntry} onEdit={() => onOpenHole(recapEntry.holeNumber)} />;
  return <ProgressLine state={state} />;
}
