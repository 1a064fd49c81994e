import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';

import { useOverlays, type Overlays } from './overlay-context';

type WriteTask = () => Promise<unknown>;
type WriteContext = { overlays: Overlays; isRunning: RefObject<boolean>; isFocused: () => boolean };

async function runWrite(task: WriteTask, context: WriteContext): Promise<void> {
  const { overlays, isRunning, isFocused } = context;
  if (isRunning.current || !isFocused()) return;
  isRunning.current = true;
  overlays.hideToast();
  try {
    await task();
  } catch (error) {
    overlays.showSaveError(error, () => runWrite(task, context));
  } finally {
    isRunning.current = false;
  }
}

/**
 * Returns a function that runs a write task and shows the toast when it rejects; Retry runs the task
 * again. A call is ignored while a task is running or after the screen lost focus, so a double tap acts once.
 */
export function useWrite(): (task: WriteTask) => Promise<void> {
  const { isFocused } = useNavigation();
  const overlays = useOverlays();
  const isRunning = useRef(false);

  // A retry belongs to this screen, so leaving the screen removes the toast.
  useFocusEffect(useCallback(() => overlays.hideToast, [overlays]));

  return (task) => runWrite(task, { overlays, isRunning, isFocused });
}
