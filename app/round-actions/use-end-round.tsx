import { ActionSheet } from '@/components/overlays/action-sheet';
import { useOverlays } from '@/components/overlays/overlay-context';
import { useWrite } from '@/components/overlays/use-write';
import { formatDate } from '@/lib/format/dates';
import { capitalize, formatHoleList } from '@/lib/format/labels';
import { formatCount } from '@/lib/format/numbers';
import { getUnloggedHoles, sortByPlayOrder } from '@/lib/golf/play-order';
import type { Round, RoundDetail } from '@/lib/golf/round';
import { useHaptics, useRepository, useToday } from '@/lib/services/contexts';

/** Returns what finishing `round` leaves out or discards, or an empty string. */
function describeUnfinishedHoles(round: RoundDetail): string {
  const unloggedHoles = getUnloggedHoles(round);
  const draftHoles = sortByPlayOrder(round.drafts, round.startHole).map((draft) => draft.holeNumber);
  const verb = unloggedHoles.length === 1 ? 'is' : 'are';
  return [
    unloggedHoles.length > 0 &&
      `${capitalize(formatHoleList(unloggedHoles))} ${verb} not logged. Your figures will cover the logged holes only.`,
    draftHoles.length > 0 && `Your unfinished taps on ${formatHoleList(draftHoles)} will be discarded.`,
  ]
    .filter(Boolean)
    .join(' ');
}

type EndRoundActions = {
  /** Asks first when holes are unlogged or drafts exist; offers to discard a round with no logged hole. */
  finishRound: (round: RoundDetail) => unknown;
  deleteRound: (round: Round) => Promise<void>;
  confirmDeleteRound: (round: Round) => void;
};

/** The ways in which a round is finished or deleted. `onEnded` runs after the write succeeds. */
export function useEndRound(onEnded: () => unknown): EndRoundActions {
  const repository = useRepository();
  const runWrite = useWrite();
  const triggerHaptic = useHaptics();
  const today = useToday();
  const { showSheet } = useOverlays();

  const deleteRound = (round: Round): Promise<void> =>
    runWrite(async () => {
      await repository.deleteRound(round.id);
      await onEnded();
    });

  const completeRound = (round: Round): Promise<void> =>
    runWrite(async () => {
      await repository.finishRound(round.id);
      triggerHaptic('success');
      await onEnded();
    });

  function finishRound(round: RoundDetail): unknown {
    if (round.entries.length === 0) {
      return showSheet(
        <ActionSheet
          title="Discard this round?"
          message={`No hole is logged at ${round.courseName}, so there is nothing to finish.`}
          actions={[{ label: 'Discard round', variant: 'destructive', onPress: () => deleteRound(round) }]}
          cancelLabel="Keep playing"
        />,
      );
    }
    const warning = describeUnfinishedHoles(round);
    if (warning === '') return completeRound(round);
    return showSheet(
      <ActionSheet
        title={
          round.entries.length < round.holeCount
            ? `Finish with ${round.entries.length} of ${round.holeCount} holes?`
            : 'Finish this round?'
        }
        message={warning}
        actions={[{ label: 'Finish round', onPress: () => completeRound(round) }]}
        cancelLabel="Keep playing"
      />,
    );
  }

  function confirmDeleteRound(round: Round): void {
    const holes = formatCount(round.entries.length, 'logged hole');
    showSheet(
      <ActionSheet
        title="Delete this round?"
        message={`This removes ${round.courseName}, ${formatDate(round.date, today)}, and its ${holes} for good.`}
        actions={[{ label: 'Delete round', variant: 'destructive', onPress: () => deleteRound(round) }]}
      />,
    );
  }

  return { finishRound, deleteRound, confirmDeleteRound };
}
