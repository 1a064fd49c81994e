import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/controls/button';
import { StackHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Footer, Screen, ScrollBody } from '@/components/layout/screen';
import { useLeaveConfirmation } from '@/components/overlays/use-leave-confirmation';
import { useWrite } from '@/components/overlays/use-write';
import { RoundFields } from '@/components/rounds/round-fields';
import { formatHoleList } from '@/lib/format/labels';
import { getExcludedHoles } from '@/lib/golf/play-order';
import type { RoundDetail, RoundSetup } from '@/lib/golf/round';
import { createRoundFormSchema } from '@/lib/golf/round-form';
import { useRepository } from '@/lib/services/contexts';
import { useQuery } from '@/lib/services/use-query';

import { readRound } from './read-round';

function RoundEditorForm({ round, onSaved }: { round: RoundDetail; onSaved: () => void }): ReactElement {
  const repository = useRepository();
  const runWrite = useWrite();
  const { teeBoxId, date, holeCount, startHole } = round;
  const secondNineHoles = getExcludedHoles(round, 9);
  const schema = createRoundFormSchema(round.course).refine(
    (setup) => setup.holeCount === 18 || secondNineHoles.length === 0,
    {
      path: ['holeCount'],
      message: `Clear ${formatHoleList(secondNineHoles)} to shorten this round`,
    },
  );
  const { control, handleSubmit } = useForm<RoundSetup>({
    resolver: zodResolver(schema),
    defaultValues: { teeBoxId, date, holeCount, startHole },
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control });
  const allowLeaving = useLeaveConfirmation({
    hasUnsavedInput: isDirty,
    message: 'Your changes to this round have not been saved.',
  });

  async function saveRound(setup: RoundSetup): Promise<void> {
    await repository.updateRound(round.id, setup);
    allowLeaving();
    onSaved();
  }

  return (
    <>
      <ScrollBody>
        <AppText variant="smallFigure">{round.courseName}</AppText>
        <RoundFields control={control} course={round.course} hasStartHole={false} />
      </ScrollBody>
      <Footer>
        <Button label="Save changes" onPress={() => runWrite(handleSubmit(saveRound))} />
      </Footer>
    </>
  );
}

export function RoundEditorScreen({ navigation, route }: ScreenProps<'RoundEditor'>): ReactElement {
  const { data: round } = useQuery(readRound, route.params.roundId);
  return (
    <Screen>
      <StackHeader title="Edit round" />
      {round ? <RoundEditorForm round={round} onSaved={navigation.goBack} /> : <LoadingState />}
    </Screen>
  );
}
