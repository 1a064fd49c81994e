import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsSheetOpen } from '@/components/overlays/overlay-context';
import { useSettings } from '@/lib/services/contexts';

import { getHoleStatus, type LoggerState } from './logger-state';

export const AUTO_ADVANCE_DELAY_MS = 800;

/**
 * Calls `onAdvance` AUTO_ADVANCE_DELAY_MS after a new hole is saved. A tap restarts the delay, and it is
 * suspended while a sheet or another screen covers the logger. Returns true while the delay runs.
 */
export function useAutoAdvance(state: LoggerState, onAdvance: () => void): boolean {
  const { settings } = useSettings();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const { form, wasLoggedOnArrival } = state;
  const isNewlySaved = !wasLoggedOnArrival && getHoleStatus(state, form.holeNumber) === 'saved';
  const isCountingDown = settings.autoAdvance && isNewlySaved && isFocused && !isSheetOpen;

  const advance = useEffectEvent(onAdvance);
  useEffect(() => {
    if (!isCountingDown) return;
    const timeoutId = setTimeout(advance, AUTO_ADVANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isCountingDown, form]);

  return isCountingDown;
}
