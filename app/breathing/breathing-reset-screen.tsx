import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/icon';
import { ProgressDashes } from '@/components/layout/progress-dashes';
import { Footer, Screen, ScrollBody } from '@/components/layout/screen';
import { useGoBack } from '@/components/layout/use-go-back';
import { SPACING } from '@/constants/layout';
import { useHaptics, useServices } from '@/lib/services/contexts';

import { CYCLE_COUNT, getBreathingStep, PHASE_LABELS } from './breathing-schedule';
import { BreathingSquare } from './breathing-square';
import { useBreathingClock } from './use-breathing-clock';

const CYCLE_PROMPTS = [
  'That hole is over.\nThe next shot is the only one.',
  'Let your shoulders drop.\nSoften your hands.',
  'Look up.\nFind the line of the trees.',
  'Picture the next shot.\nOne target, one swing.',
];
const COMPLETE_TITLE = 'Ready when you are';
const COMPLETE_PROMPT = 'Leave it here.\nWalk to the next shot fresh.';

// A fade is not movement, so it stays on with Reduce Motion.
const FADE_IN = FadeIn.duration(500).reduceMotion(ReduceMotion.Never);

export function BreathingResetScreen({ route }: ScreenProps<'BreathingReset'>): ReactElement {
  const { KeepAwake } = useServices();
  const triggerHaptic = useHaptics();
  const goBack = useGoBack();
  const frame = useSafeAreaFrame();
  const { elapsedMs, animatedElapsedMs } = useBreathingClock();
  const step = getBreathingStep(elapsedMs);
  const title = step ? PHASE_LABELS[step.phaseIndex] : COMPLETE_TITLE;
  const prompt = step ? CYCLE_PROMPTS[step.cycleIndex] : COMPLETE_PROMPT;
  const currentCycleIndex = step?.cycleIndex ?? CYCLE_COUNT;

  const signalPhase = useEffectEvent(() => {
    triggerHaptic(step ? 'pulse' : 'success');
    AccessibilityInfo.announceForAccessibility(title);
  });
  useEffect(() => signalPhase(), [step?.phaseIndex]);

  return (
    <Screen color="deepSurface">
      <StatusBar style="light" />
      {step && <KeepAwake />}
      <ScrollBody alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText variant="caption" color="onDeepSurfaceSecondary">
          Let It Go · Hole {route.params.holeNumber}
        </AppText>
        <Animated.View key={title} entering={FADE_IN}>
          <AppText variant="title" role="heading" color="onDeepSurface" align="center">
            {title}
          </AppText>
        </Animated.View>
        <BreathingSquare
          size={Math.min(0.68 * frame.width, 0.34 * frame.height)}
          elapsedMs={animatedElapsedMs}
          isComplete={!step}
        >
          {step ? (
            <AppText variant="display" color="onDeepSurface">
              {step.count}
            </AppText>
          ) : (
            <Icon name="play" color="onDeepSurface" size={48} />
          )}
        </BreathingSquare>
        <View style={styles.progress}>
          <View style={styles.dashes}>
            <ProgressDashes steps={CYCLE_PROMPTS.map((_, index) => index <= currentCycleIndex)} />
          </View>
          <AppText color="onDeepSurface">
            {step ? `Breath ${step.cycleIndex + 1} of ${CYCLE_COUNT}` : `${CYCLE_COUNT} breaths complete`}
          </AppText>
        </View>
        <Animated.View key={prompt} entering={FADE_IN}>
          <AppText
            variant="label"
            color="onDeepSurfaceSecondary"
            align="center"
            maxScale={1.35}
            style={styles.prompt}
          >
            {prompt}
          </AppText>
        </Animated.View>
      </ScrollBody>
      <Footer>
        <Button
          label={step ? 'Skip' : 'Done'}
          variant={step ? 'inverseOutlined' : 'inverse'}
          onPress={goBack}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'space-around', gap: SPACING.xl, paddingTop: SPACING.sm },
  progress: { alignItems: 'center', gap: SPACING.md },
  dashes: { width: 132 },
  prompt: { marginBottom: SPACING.sm },
});
