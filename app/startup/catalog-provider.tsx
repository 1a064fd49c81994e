import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useOverlays } from '@/components/overlays/overlay-context';
import { loadCatalog } from '@/lib/data/load-catalog';
import { useRepository, useServices } from '@/lib/services/contexts';
import { createRequiredContext } from '@/lib/services/create-required-context';

/** Lets the first screen read and paint before the catalog's records are evaluated. */
const LOAD_DELAY_MS = 250;

type CatalogStatus = 'loading' | 'loaded' | 'failed';

type CatalogState = { status: CatalogStatus; retryLoad: () => void };

const [CatalogContext, useCatalog] = createRequiredContext<CatalogState>('CatalogContext');

export { useCatalog };

/** Loads the bundled catalog in the background and publishes the status of that load. */
export function CatalogProvider({ children }: PropsWithChildren): ReactElement {
  const repository = useRepository();
  const { catalog } = useServices();
  const { showSaveError } = useOverlays();
  const [status, setStatus] = useState<CatalogStatus>('loading');
  const state = useMemo(() => ({ status, retryLoad: () => setStatus('loading') }), [status]);

  useEffect(() => {
    if (state.status !== 'loading') return;
    const timeoutId = setTimeout(() => {
      loadCatalog(repository, catalog).then(
        () => setStatus('loaded'),
        (error: unknown) => {
          setStatus('failed');
          showSaveError(error, state.retryLoad);
        },
      );
    }, LOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [repository, catalog, showSaveError, state]);

  return <CatalogContext value={state}>{children}</CatalogContext>;
}
