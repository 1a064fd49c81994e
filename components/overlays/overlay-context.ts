import type { ReactElement } from 'react';

import { createRequiredContext } from '@/lib/services/create-required-context';

export type Overlays = {
  /** Opens a bottom sheet with `content`, replacing the open one. */
  showSheet: (content: ReactElement) => void;
  /** Closes the sheet and the toast. */
  hideSheet: () => void;
  /** Runs `action`, then closes the sheet unless `action` replaced it. */
  runSheetAction: (action: () => unknown) => Promise<void>;
  /** Logs `error` and shows the save-failure toast, whose button calls `retry`. */
  showSaveError: (error: unknown, retry: () => unknown) => void;
  hideToast: () => void;
};

export const [OverlayContext, useOverlays] = createRequiredContext<Overlays>('OverlayContext');
export const [SheetOpenContext, useIsSheetOpen] = createRequiredContext<boolean>('SheetOpenContext');
