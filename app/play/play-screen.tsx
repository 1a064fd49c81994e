import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StartRoundButton } from '@/app/round-actions/start-round-button';
import { AppText } from '@/components/app-text';
import { GreenIllustration } from '@/components/illustrations/green-illustration';
import { HABIT_WORDING } from '@/components/insights/habit-wording';
import { TabHeader } from '@/components/layout/headers';
import { LoadingState } from '@/components/layout/loading-state';
import { Screen, ScrollBody } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { RoundRow } from '@/components/rounds/round-row';
import { SPACING } from '@/constants/layout';
import { formatNumber } from '@/lib/format/numbers';
import { useServices } from '@/lib/services/contexts';
import { useQuery } from '@/lib/services/use-query';

import { readPlayHome, type PlayHome } from './read-play-home';
import { RoundInProgressCard } from './round-in-progress-card';

function Illustration(): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <GreenIllustration />
    </View>
  );
}

function FirstUse(): ReactElement {
  return (
    <>
      <ScrollBody contentContainerStyle={styles.firstUse}>
        <Illustration />
        <AppText variant="smallTitle" style={styles.firstUseTitle}>
          No rounds yet – start{'\u00a0'}your first.
        </AppText>
        <AppText color="secondaryText">
          Log how you thought next to what you shot, and see which habits go with your best holes. Everything
          stays on this phone.
        </AppText>
      </ScrollBody>
      <View style={styles.firstUseAction}>
        <StartRoundButton variant="filled" />
      </View>
    </>
  );
}

function Home({ roundInProgress, recentRounds, focus }: PlayHome): ReactElement {
  const navigation = useNavigation();
  const lastRound = recentRounds.at(-1);
  return (
    <ScrollBody>
      {roundInProgress ? <RoundInProgressCard round={roundInProgress} /> : <Illustration />}
      <View style={styles.startAction}>
        <StartRoundButton variant={roundInProgress ? 'outlined' : 'filled'} />
      </View>
      {focus && (
        <Section title="Today’s focus">
          <AppText variant="heading">{HABIT_WORDING[focus.habit].advice}</AppText>
          <AppText color="secondaryText">
            {HABIT_WORDING[focus.habit].subject} went with {formatNumber(focus.strokesPerRound, 1)} extra
            strokes a round in your last {recentRounds.length}.
          </AppText>
        </Section>
      )}
      {lastRound ? (
        <Section title="Last round">
          <RoundRow
            round={lastRound}
            onPress={() => navigation.navigate('RoundDetail', { roundId: lastRound.id })}
          />
        </Section>
      ) : (
        <Illustration />
      )}
    </ScrollBody>
  );
}

export function PlayScreen(): ReactElement {
  const { data } = useQuery(readPlayHome, useServices().roundPointer);
  const isFirstUse = data?.roundInProgress === null && data.recentRounds.length === 0;
  return (
    <Screen>
      <TabHeader title="Fairmind" />
      {!data ? <LoadingState /> : isFirstUse ? <FirstUse /> : <Home {...data} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  firstUse: { gap: SPACING.sm },
  firstUseTitle: { maxWidth: 270 },
  firstUseAction: { padding: SPACING.xl },
  startAction: { marginTop: SPACING.md, marginBottom: SPACING.xxl },
});
