import '@/i18n/setup';

import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/DialogProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { LocaleProvider } from '@/context/LocaleContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { retainSplashScreen } from '@/services/splashScreen';
import type { AppServices } from '@/types/services';

export function createApp(services: AppServices): () => ReactElement {
  retainSplashScreen();
  return function App() {
    return (
      <ServicesProvider services={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary>
              <LocaleProvider>
                <DialogProvider>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </DialogProvider>
              </LocaleProvider>
              <ToastHost />
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </ServicesProvider>
    );
  };
}
