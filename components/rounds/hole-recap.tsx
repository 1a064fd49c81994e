import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StatusLine } from '@/components/layout/status-line';
import { formatHoleRecap } from '@/lib/format/labels';
import type { HoleEntry } from '@/lib/golf/hole';

const RECAP_DURATION_MS = 6000;

/** Holds the number of the hole to recap, and resets it to undefined after RECAP_DURATION_MS. */
export function useRecapHoleNumber(
  initialHoleNumber?: number,
): [number | undefined, (holeNumber?: number) => void] {
  const [holeNumber, setHoleNumber] = useState(initialHoleNumber);
  useEffect(() => {
    if (holeNumber === undefined) return;
    const timeoutId = setTimeout(() => setHoleNumber(undefined), RECAP_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [holeNumber]);
  return [holeNumber, setHoleNumber];
}

/** States what was just saved, so that a default never becomes a fact unseen. */
export function HoleRecap({ entry, onEdit }: { entry: HoleEntry; onEdit: () => void }): ReactElement {
  const message = formatHoleRecap(entry);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  const action = { label: 'Edit', spokenLabel: `Edit hole ${entry.holeNumber}`, onPress: onEdit };
  return <StatusLine message={message} icon="check" color="text" action={action} />;
}
