import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useOverlays } from './overlay-context';

export type WriteRunner = (task: () => Promise<unknown>) => Promise<void>;

/**
 * Returns a function that runs a write task and shows the toast when it rejects; Retry runs the task
 * again. A call is ignored while a task is running or after the screen lost focus, so a double tap acts once.
 */
export function useWrite(): WriteRunner {
  const navigation = useNavigation();
  const { showSaveError, hideToast } = useOverlays();
  const isRunning = useRef(false);

  // A retry belongs to this screen, so leaving the screen removes the toast.
  useFocusEffect(useCallback(() => hideToast, [hideToast]));

  return async function runWrite(task) {
    if (isRunning.current || !navigation.isFocused()) return;
    isRunning.current = true;
    hideToast();
    await task().catch((error: unknown) => showSaveError(error, () => runWrite(task)));
    isRunning.current = false;
  };
}
