import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useEndRound } from '@/app/round-actions/use-end-round';
import { Button } from '@/components/controls/button';
import { RoundInsights } from '@/components/insights/round-insights';
import { StackHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Footer, Screen, ScrollBody } from '@/components/layout/screen';
import { useGoBack } from '@/components/layout/use-go-back';
import { HoleRecap, useRecapHoleNumber } from '@/components/rounds/hole-recap';
import { useQuery } from '@/lib/services/use-query';

import { readRound } from './read-round';
import { RoundHeading, RoundTotals } from './round-totals';

export function RoundSummaryScreen({ navigation, route }: ScreenProps<'RoundSummary'>): ReactElement {
  const [recapHoleNumber] = useRecapHoleNumber(route.params.recapHoleNumber);
  const goBack = useGoBack();
  const { data: round } = useQuery(readRound, route.params.roundId);
  const { finishRound } = useEndRound(() => navigation.popToTop());
  const recapEntry = round?.entries.find((entry) => entry.holeNumber === recapHoleNumber);
  return (
    <Screen>
      <StackHeader title="Round summary" />
      {round ? (
        <>
          <ScrollBody>
            <RoundHeading round={round} />
            <RoundTotals round={round} />
            {round.entries.length > 0 && <RoundInsights round={round} />}
          </ScrollBody>
          <Footer>
            {/* The logger below this screen is still on the recapped hole. */}
            {recapEntry && <HoleRecap entry={recapEntry} onEdit={goBack} />}
            <Button label="Finish" onPress={() => finishRound(round)} />
          </Footer>
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
