import { ActionSheet, type SheetAction } from '@/components/overlays/action-sheet';
import { useOverlays } from '@/components/overlays/overlay-context';
import { useWrite } from '@/components/overlays/use-write';
import { joinDetails } from '@/lib/format/labels';
import { PARS } from '@/lib/golf/hole';
import { canClearHole } from '@/lib/golf/round-rules';

import { findRemovableReset, getHoleStatus } from './logger-state';
import type { LoggerStore } from './logger-store';

/** Returns a function that opens the header's menu. `onOpenSummary` is null when the menu offers no summary. */
export function useHoleMenu(store: LoggerStore, onOpenSummary: (() => unknown) | null): () => void {
  const { showSheet } = useOverlays();
  const runWrite = useWrite();

  function showParChoices(): void {
    const { form, round } = store.getState();
    const actions = PARS.filter((par) => par !== form.par).map((par): SheetAction => ({
      label: `Par ${par}`,
      onPress: () => runWrite(() => store.correctPar(form.holeNumber, par)),
    }));
    const message = `Hole ${form.holeNumber} is a par ${form.par} now. The change applies to this round and to later rounds at ${round.courseName}.`;
    showSheet(<ActionSheet title="Correct par" message={message} actions={actions} />);
  }

  function confirmClearHole(): void {
    const { form, round } = store.getState();
    const { holeNumber } = form;
    showSheet(
      canClearHole(round, holeNumber) ? (
        <ActionSheet
          title={`Clear hole ${holeNumber}?`}
          message="This removes its score and everything else you logged on it."
          actions={[
            {
              label: 'Clear',
              variant: 'destructive',
              onPress: () => runWrite(() => store.clearHole(holeNumber)),
            },
          ]}
        />
      ) : (
        <ActionSheet
          title="This is the only logged hole"
          message="A finished round needs at least one. To remove it, delete the round instead."
          cancelLabel="OK"
        />
      ),
    );
  }

  return function showMenu() {
    const state = store.getState();
    const { holeNumber } = state.form;
    const resetHole = findRemovableReset(state);
    const actions: SheetAction[] = [];
    if (onOpenSummary) actions.push({ label: 'Round summary', variant: 'outlined', onPress: onOpenSummary });
    actions.push({ label: 'Correct par', variant: 'outlined', onPress: showParChoices });
    if (resetHole !== null) {
      actions.push({
        label: joinDetails('Remove Let It Go', resetHole !== holeNumber && `Hole ${resetHole}`),
        variant: 'outlined',
        onPress: () => runWrite(() => store.removeReset(resetHole)),
      });
    }
    if (getHoleStatus(state, holeNumber) !== 'untouched') {
      actions.push({ label: 'Clear hole', variant: 'destructiveOutlined', onPress: confirmClearHole });
    }
    showSheet(
      <ActionSheet title={`Hole ${holeNumber}`} message={state.round.courseName} actions={actions} />,
    );
  };
}
