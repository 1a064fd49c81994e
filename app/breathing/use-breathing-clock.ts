import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useServices } from '@/lib/services/contexts';

import { EXERCISE_DURATION_MS } from './breathing-schedule';

const TICK_INTERVAL_MS = 1000;

type BreathingClock = {
  /** Updated on each whole second. */
  elapsedMs: number;
  /** Updated on each frame. */
  animatedElapsedMs: SharedValue<number>;
};

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsActive(state === 'active'));
    return () => subscription.remove();
  }, []);
  return isActive;
}

/**
 * Measures the time that the exercise has run with the app in the foreground. Each tick reads the clock
 * instead of counting timers, so a late timer causes no drift between the words and the animation.
 */
export function useBreathingClock(): BreathingClock {
  const { getNow } = useServices();
  const isAppActive = useIsAppActive();
  const [elapsedMs, setElapsedMs] = useState(0);
  const animatedElapsedMs = useSharedValue(0);
  const elapsedMsAtPause = useRef(0);

  useEffect(() => {
    if (!isAppActive) return;
    const startTime = getNow().getTime() - elapsedMsAtPause.current;
    const readElapsedMs = (): number => Math.min(getNow().getTime() - startTime, EXERCISE_DURATION_MS);

    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function scheduleTick(currentMs: number): void {
      if (currentMs >= EXERCISE_DURATION_MS) return;
      timeoutId = setTimeout(
        () => {
          const tickMs = readElapsedMs();
          setElapsedMs(tickMs);
          scheduleTick(tickMs);
        },
        TICK_INTERVAL_MS - (currentMs % TICK_INTERVAL_MS),
      );
    }
    scheduleTick(elapsedMsAtPause.current);

    animatedElapsedMs.set(elapsedMsAtPause.current);
    animatedElapsedMs.set(
      withTiming(EXERCISE_DURATION_MS, {
        duration: EXERCISE_DURATION_MS - elapsedMsAtPause.current,
        easing: Easing.linear,
        // This value is a clock. BreathingSquare applies Reduce Motion to what it draws from it.
        reduceMotion: ReduceMotion.Never,
      }),
    );

    return () => {
      clearTimeout(timeoutId);
      cancelAnimation(animatedElapsedMs);
      elapsedMsAtPause.current = readElapsedMs();
    };
  }, [isAppActive, getNow, animatedElapsedMs]);

  return { elapsedMs, animatedElapsedMs };
}
