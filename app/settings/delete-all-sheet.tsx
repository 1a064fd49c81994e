import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { TextField } from '@/components/controls/text-field';
import { ActionSheet } from '@/components/overlays/action-sheet';

const CONFIRMATION_WORD = 'DELETE';

type DeleteAllSheetProps = { storedSummary: string; onConfirm: () => unknown };

/** Stays open when the write fails, so that the typed word is kept. */
export function DeleteAllSheet({ storedSummary, onConfirm }: DeleteAllSheetProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <ActionSheet
      title="Delete all data?"
      message={`This removes ${storedSummary} for good, and resets your settings. Type ${CONFIRMATION_WORD} to confirm.`}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        enterKeyHint="done"
      />
      <Button
        label="Delete everything"
        variant="destructive"
        disabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={onConfirm}
      />
    </ActionSheet>
  );
}
