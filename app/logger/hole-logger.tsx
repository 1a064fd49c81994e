import { useNavigation } from '@react-navigation/native';
import { useRef, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { useGoBack } from '@/components/layout/use-go-back';
import { useLeaveConfirmation } from '@/components/overlays/use-leave-confirmation';
import { useRecapHoleNumber } from '@/components/rounds/hole-recap';
import { createThemedStyles } from '@/components/theme';
import { PAGE_MARGIN } from '@/constants/layout';
import { formatHoleList } from '@/lib/format/labels';

import { HoleStrip } from './hole-strip';
import { LoggerFooter } from './logger-footer';
import { LoggerHeader } from './logger-header';
import { getFailedHoles, getNextStep } from './logger-state';
import { LoggerStatus } from './logger-status';
import type { LoggerStore } from './logger-store';
import { MentalFields } from './mental-fields';
import { NextButton } from './next-button';
import { ShotFields } from './shot-fields';
import { useAutoAdvance } from './use-auto-advance';
import { useHoleMenu } from './use-hole-menu';
import { useLoggerDensity } from './use-logger-density';

const EXIT_LABELS = { summary: 'Summary', scorecard: 'Done' };

export function HoleLogger({
  store,
  isCorrection,
}: {
  store: LoggerStore;
  isCorrection: boolean;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { controlHeight } = useLoggerDensity();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const [recapHoleNumber, setRecapHoleNumber] = useRecapHoleNumber();
  const goBack = useGoBack();
  const scrollView = useRef<ScrollView>(null);
  const { round, form } = state;

  function openHole(holeNumber: number, recapHole?: number): void {
    store.openHole(holeNumber);
    setRecapHoleNumber(recapHole);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  /** The summary shows what is stored, so it opens only when every write has succeeded. */
  async function openSummary(recapHole?: number): Promise<void> {
    if (!(await store.flushWrites())) return;
    // Reopening the hole marks it as logged, so returning from the summary does not advance again.
    openHole(store.getState().form.holeNumber);
    navigation.navigate('RoundSummary', { roundId: store.getState().round.id, recapHoleNumber: recapHole });
  }

  /** Waits for writes in flight and stays if one fails. A write that has already failed gets the leave confirmation. */
  async function closeLogger(): Promise<void> {
    if (getFailedHoles(store.getState()).length > 0 || (await store.flushWrites())) goBack();
  }

  function advanceHole(): void {
    const current = store.getState();
    const step = getNextStep(current, isCorrection);
    const recapHole = current.wasLoggedOnArrival ? undefined : current.form.holeNumber;
    if (step === 'scorecard') void closeLogger();
    else if (step === 'summary') void openSummary(recapHole);
    else openHole(step, recapHole);
  }

  /** Every exit from the exercise counts as a reset, so it is stored on entry and survives the app being killed. */
  function openReset(holeNumber: number): void {
    if (!navigation.isFocused()) return;
    navigation.navigate('BreathingReset', { holeNumber });
    void store.setResetUsed(holeNumber, true);
  }

  const { isCountingDown, advanceManually } = useAutoAdvance(state, advanceHole);
  const showMenu = useHoleMenu(store, isCorrection ? null : () => openSummary());
  const failedHoles = getFailedHoles(state).map((draft) => draft.holeNumber);
  useLeaveConfirmation({
    hasUnsavedInput: failedHoles.length > 0,
    message: `Your latest taps on ${formatHoleList(failedHoles)} could not be saved.`,
  });
  const nextStep = getNextStep(state, isCorrection);

  return (
    <Screen>
      <LoggerHeader
        round={round}
        holeNumber={form.holeNumber}
        par={form.par}
        onClose={closeLogger}
        onOpenMenu={showMenu}
      />
      <HoleStrip state={state} onOpenHole={openHole} />
      <ScrollView ref={scrollView} alwaysBounceVertical={false} contentContainerStyle={styles.form}>
        <ShotFields form={form} store={store} />
        <MentalFields form={form} store={store} />
      </ScrollView>
      <View style={styles.status}>
        <LoggerStatus state={state} store={store} recapHoleNumber={recapHoleNumber} onOpenHole={openHole} />
      </View>
      <LoggerFooter state={state} onOpenHole={openHole} onOpenReset={openReset}>
        <NextButton
          label={typeof nextStep === 'number' ? `Hole ${nextStep}` : EXIT_LABELS[nextStep]}
          isCountingDown={isCountingDown}
          height={controlHeight}
          onPress={advanceManually}
        />
      </LoggerFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  form: { flexGrow: 1 },
  status: { paddingHorizontal: PAGE_MARGIN, backgroundColor: colors.primaryContainer },
}));
