import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '@/components/theme';
import type { AppServices } from '@/lib/services/app-services';
import { ServicesContext } from '@/lib/services/contexts';

import { RootNavigator } from './navigation/root-navigator';
import { Startup } from './startup/startup';

/** The whole app. The entry point supplies `services` and the safe-area context. */
export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider preload={false}>
          <ThemeProvider>
            <Startup>
              <RootNavigator />
            </Startup>
          </ThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
