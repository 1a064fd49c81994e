import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { StatusLine } from '@/components/layout/status-line';
import { formatHoleRecap } from '@/lib/format/labels';
import type { HoleEntry } from '@/lib/golf/hole';

const RECAP_DURATION_MS = 6000;

type HoleRecapProps = {
  entry: HoleEntry;
  onEdit: () => void;
  /** Replaces the recap after RECAP_DURATION_MS. */
  children?: ReactElement;
};

/** States what was just saved, so that a default never becomes a fact unseen. */
export function HoleRecap({ entry, onEdit, children }: HoleRecapProps): ReactElement | undefined {
  const [hasExpired, setHasExpired] = useState(false);
  const message = formatHoleRecap(entry);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(() => setHasExpired(true), RECAP_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  if (hasExpired) return children;
  const action = { label: 'Edit', spokenLabel: `Edit hole ${entry.holeNumber}`, onPress: onEdit };
  return <StatusLine message={message} icon="check" color="text" action={action} />;
}
