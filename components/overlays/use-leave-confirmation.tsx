import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { ActionSheet } from './action-sheet';
import { useOverlays } from './overlay-context';

type LeaveConfirmation = { hasUnsavedInput: boolean; message: string };

/**
 * Asks before the screen is removed with unsaved input, whether by button, gesture or hardware key.
 * Returns a function that disables the question, for the navigation that follows a successful save.
 */
export function useLeaveConfirmation({ hasUnsavedInput, message }: LeaveConfirmation): () => void {
  const navigation = useNavigation();
  const { showSheet } = useOverlays();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeaveAllowed.current) return leaveScreen();
    Keyboard.dismiss();
    showSheet(
      <ActionSheet
        title="Discard changes?"
        message={message}
        actions={[{ label: 'Discard changes', variant: 'destructive', onPress: leaveScreen }]}
        cancelLabel="Keep editing"
      />,
    );
  });

  return () => {
    isLeaveAllowed.current = true;
  };
}
