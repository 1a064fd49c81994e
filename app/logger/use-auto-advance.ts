import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsSheetOpen } from '@/components/overlays/overlay-context';
import { useServices, useSettings } from '@/lib/services/contexts';

import { getHoleStatus, type LoggerState } from './logger-state';

export const AUTO_ADVANCE_DELAY_MS = 800;

/** A tap on the next button this soon after an automatic advance was meant for the previous hole. */
const LATE_TAP_WINDOW_MS = 400;

type AutoAdvance = { isCountingDown: boolean; advanceManually: () => void };

/**
 * Calls `onAdvance` AUTO_ADVANCE_DELAY_MS after a new hole is saved. A tap restarts the delay, and it is
 * suspended while a sheet or another screen covers the logger.
 */
export function useAutoAdvance(state: LoggerState, onAdvance: () => void): AutoAdvance {
  const { getNow } = useServices();
  const lastAdvanceTime = useRef(0);
  const { settings } = useSettings();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const { form, wasLoggedOnArrival } = state;
  const isNewlySaved = !wasLoggedOnArrival && getHoleStatus(state, form.holeNumber) === 'saved';
  const isCountingDown = settings.autoAdvance && isNewlySaved && isFocused && !isSheetOpen;

  const advanceAutomatically = useEffectEvent(() => {
    lastAdvanceTime.current = getNow().getTime();
    onAdvance();
  });
  useEffect(() => {
    if (!isCountingDown) return;
    const timeoutId = setTimeout(advanceAutomatically, AUTO_ADVANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isCountingDown, form]);

  function advanceManually(): void {
    if (Math.abs(getNow().getTime() - lastAdvanceTime.current) >= LATE_TAP_WINDOW_MS) onAdvance();
  }

  return { isCountingDown, advanceManually };
}
