import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { Button, type ButtonVariant } from '@/components/controls/button';
import { ActionSheet, type SheetAction } from '@/components/overlays/action-sheet';
import { useOverlays } from '@/components/overlays/overlay-context';
import { loadRoundInProgress } from '@/lib/data/round-pointer';
import { formatCount } from '@/lib/format/numbers';
import type { RoundDetail } from '@/lib/golf/round';
import { useRepository, useServices } from '@/lib/services/contexts';

import { useEndRound } from './use-end-round';
import { useOpenRound } from './use-open-round';

/** Opens Course search, after the golfer has decided what happens to a round in progress. */
export function StartRoundButton({ variant }: { variant: ButtonVariant }): ReactElement {
  const navigation = useNavigation();
  const repository = useRepository();
  const { roundPointer } = useServices();
  const { showSheet } = useOverlays();
  const { showBoundary } = useErrorBoundary();
  const openRound = useOpenRound();
  const openCourseSearch = (): void => navigation.navigate('CourseSearch');
  const { finishRound, deleteRound } = useEndRound(openCourseSearch);

  function showConflict(round: RoundDetail): void {
    const hasEntries = round.entries.length > 0;
    const deletionMessage = hasEntries
      ? `Abandoning it deletes ${formatCount(round.entries.length, 'logged hole')}.`
      : 'It has no logged holes yet, and abandoning it deletes it.';
    const finishAction: SheetAction = {
      label: 'Finish it first',
      variant: 'outlined',
      onPress: () => finishRound(round),
    };
    showSheet(
      <ActionSheet
        title="A round is in progress"
        message={`Your round at ${round.courseName} is still open. ${deletionMessage}`}
        actions={[
          { label: 'Resume round', onPress: () => openRound(round) },
          ...(hasEntries ? [finishAction] : []),
          { label: 'Abandon round', variant: 'destructiveOutlined', onPress: () => deleteRound(round) },
        ]}
      />,
    );
  }

  function startRound(): void {
    loadRoundInProgress(repository, roundPointer).then(
      (round) => (round ? showConflict(round) : openCourseSearch()),
      showBoundary,
    );
  }

  return <Button label="Start round" variant={variant} onPress={startRound} />;
}
