import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Screen } from '@/components/layout/screen';
import { OverlayProvider } from '@/components/overlays/overlay-provider';
import { SERIF_MEDIUM, SERIF_SEMIBOLD } from '@/constants/typography';
import type { Repository } from '@/lib/data/repository';
import { DEFAULT_SETTINGS } from '@/lib/golf/settings';
import { RepositoryContext, SettingsContext, useServices } from '@/lib/services/contexts';

import { CatalogProvider } from './catalog-provider';
import { ErrorScreen } from './error-screen';

const FONTS = { [SERIF_MEDIUM]: Fraunces_500Medium, [SERIF_SEMIBOLD]: Fraunces_600SemiBold };

type OpenResult = { repository: Repository } | { error: unknown };

/** Loads the fonts, the database and the settings, then renders `children` or the error screen. */
export function Startup({ children }: PropsWithChildren): ReactElement {
  const { openRepository } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const settingsState = useMemo(() => ({ settings, setSettings }), [settings]);
  const [openResult, setOpenResult] = useState<OpenResult | null>(null);

  // Clearing openResult, as Try again does, opens the database again.
  useEffect(() => {
    if (openResult) return;
    openRepository()
      .then(async (repository) => {
        setSettings(await repository.getSettings());
        setOpenResult({ repository });
      })
      .catch((error: unknown) => setOpenResult({ error }));
  }, [openRepository, openResult]);

  const isReady = openResult !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return <Screen />;
  return (
    <SettingsContext value={settingsState}>
      <StatusBar style="auto" />
      {'error' in openResult ? (
        <ErrorScreen error={openResult.error} resetErrorBoundary={() => setOpenResult(null)} />
      ) : (
        <RepositoryContext value={openResult.repository}>
          <ErrorBoundary FallbackComponent={ErrorScreen}>
            <OverlayProvider>
              <CatalogProvider>{children}</CatalogProvider>
            </OverlayProvider>
          </ErrorBoundary>
        </RepositoryContext>
      )}
    </SettingsContext>
  );
}
