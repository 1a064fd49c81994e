import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '@/lib/services/app-services';

import { App } from './app';

/** Registers the phone's root component. The splash screen stays until App has something to show. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(function Root(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  });
}
