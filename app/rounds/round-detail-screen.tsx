import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useEndRound } from '@/app/round-actions/use-end-round';
import { useOpenRound } from '@/app/round-actions/use-open-round';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { TextButton } from '@/components/controls/text-button';
import { RoundInsights } from '@/components/insights/round-insights';
import { StackHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Fill, Row } from '@/components/layout/row';
import { Footer, Screen, ScrollBody, useBottomPadding } from '@/components/layout/screen';
import { ICON_SIZE } from '@/constants/layout';
import { isCompleted } from '@/lib/golf/round';
import { useQuery } from '@/lib/services/use-query';

import { readRound } from './read-round';
import { RoundHeading, RoundTotals } from './round-totals';
import { Scorecard } from './scorecard';

export function RoundDetailScreen({ navigation, route }: ScreenProps<'RoundDetail'>): ReactElement {
  const { roundId } = route.params;
  const { data: round } = useQuery(readRound, roundId);
  const { confirmDeleteRound } = useEndRound(navigation.goBack);
  const openRound = useOpenRound();
  const paddingBottom = useBottomPadding();

  if (!round) {
    return (
      <Screen>
        <StackHeader title="Round" />
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader
        title={isCompleted(round) ? 'Round' : 'Round in progress'}
        action={
          <IconButton
            icon="delete"
            label="Delete"
            size={ICON_SIZE.md + 2}
            onPress={() => confirmDeleteRound(round)}
          />
        }
      />
      <ScrollBody contentContainerStyle={{ paddingBottom }}>
        <Row>
          <Fill>
            <RoundHeading round={round} />
          </Fill>
          <TextButton
            label="Edit"
            spokenLabel="Edit date, tee and length"
            onPress={() => navigation.navigate('RoundEditor', { roundId })}
          />
        </Row>
        <RoundTotals round={round} />
        <Scorecard
          round={round}
          onEditHole={(holeNumber) =>
            navigation.navigate('HoleLogger', { roundId, holeNumber, isCorrection: true })
          }
        />
        {round.entries.length > 0 && <RoundInsights round={round} />}
      </ScrollBody>
      {!isCompleted(round) && (
        <Footer>
          <Button label="Resume" onPress={() => openRound(round)} />
        </Footer>
      )}
    </Screen>
  );
}
