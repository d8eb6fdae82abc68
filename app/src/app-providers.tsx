import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './features/auth/session-provider';
import type { LoadedApp } from './load-app';
import { ServicesContext } from './services/services';
import { ErrorBoundary } from './ui/error-boundary';
import { darkTheme, lightTheme } from './ui/theme';
import { ToastProvider } from './ui/toast';

export function AppProviders({ app, children }: PropsWithChildren<{ app: LoadedApp }>) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  // Paper renders dialogs at its provider, so every context that they use sits above it.
  return (
    <ServicesContext value={app.services}>
      <I18nextProvider i18n={app.i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SessionProvider store={app.sessionStore}>
            <PaperProvider theme={theme}>
              <ErrorBoundary>
                <ToastProvider>{children}</ToastProvider>
              </ErrorBoundary>
            </PaperProvider>
          </SessionProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
