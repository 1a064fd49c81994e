import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { readRound } from '@/app/rounds/read-round';
import { StackHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Screen } from '@/components/layout/screen';
import { useOverlays } from '@/components/overlays/overlay-context';
import type { RoundDetail } from '@/lib/golf/round';
import { useRepository } from '@/lib/services/contexts';
import { useQuery } from '@/lib/services/use-query';

import { HoleLogger } from './hole-logger';
import { LoggerStore } from './logger-store';

type LoadedLoggerProps = { round: RoundDetail; holeNumber: number; isCorrection: boolean };

/** Creates the store from the first read. The store reads the round again after each of its writes. */
function LoadedLogger({ round, holeNumber, isCorrection }: LoadedLoggerProps): ReactElement {
  const repository = useRepository();
  const { showSaveError, hideToast } = useOverlays();
  const [store] = useState(
    () =>
      new LoggerStore({ repository, round, holeNumber, onWriteError: showSaveError, onAllSaved: hideToast }),
  );
  return <HoleLogger store={store} isCorrection={isCorrection} />;
}

export function HoleLoggerScreen({ route }: ScreenProps<'HoleLogger'>): ReactElement {
  const { roundId, holeNumber, isCorrection = false } = route.params;
  const { data: round } = useQuery(readRound, roundId);
  if (round) return <LoadedLogger round={round} holeNumber={holeNumber} isCorrection={isCorrection} />;
  return (
    <Screen>
      <StackHeader title="" />
      <LoadingState />
    </Screen>
  );
}
