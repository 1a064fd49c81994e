import { useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';

import { BottomSheet } from './bottom-sheet';
import { OverlayContext, SheetOpenContext, type Overlays } from './overlay-context';
import { SaveErrorToast } from './save-error-toast';

/**
 * Hosts the app's only sheet and only toast. iOS cannot present a modal while another is closing, so
 * consecutive sheets share one; and a modal covers the root view, so the toast moves into it.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const [saveError, setSaveError] = useState<{ retry: () => unknown } | null>(null);
  const shownSheetCount = useRef(0);
  const isActionRunning = useRef(false);

  const overlays = useMemo<Overlays>(
    () => ({
      showSheet: (content) => {
        shownSheetCount.current += 1;
        setSheet(content);
      },
      // A retry must not outlive the confirmation that the golfer cancelled.
      hideSheet: () => {
        setSheet(null);
        setSaveError(null);
      },
      runSheetAction: async (action) => {
        if (isActionRunning.current) return;
        isActionRunning.current = true;
        const sheetCountAtStart = shownSheetCount.current;
        await new Promise((resolve) => resolve(action())).finally(() => {
          isActionRunning.current = false;
        });
        if (shownSheetCount.current === sheetCountAtStart) setSheet(null);
      },
      showSaveError: (error, retry) => {
        console.warn('Repository write failed', error);
        setSaveError({ retry });
      },
      hideToast: () => setSaveError(null),
    }),
    [],
  );

  const toast = saveError && (
    <SaveErrorToast saveError={saveError} isFloating={sheet === null} onHide={overlays.hideToast} />
  );
  return (
    <OverlayContext value={overlays}>
      <SheetOpenContext value={sheet !== null}>{children}</SheetOpenContext>
      {sheet ? (
        <BottomSheet toast={toast} onClose={overlays.hideSheet}>
          {sheet}
        </BottomSheet>
      ) : (
        toast
      )}
    </OverlayContext>
  );
}
