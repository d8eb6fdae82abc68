import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { BackgroundTasks } from './background-tasks';
import { SessionProvider } from './features/auth/session-provider';
import { OutboxProvider } from './features/overview/unsent/outbox-provider';
import type { LoadedApp } from './load-app';
import { StorageFailure } from './offline/storage-failure';
import { ServicesContext } from './services/services';
import { ErrorBoundary } from './ui/error-boundary';
import { paperSettings } from './ui/icon';
import { darkTheme, lightTheme } from './ui/theme';
import { ToastProvider } from './ui/toast';

export function AppProviders({ app, children }: PropsWithChildren<{ app: LoadedApp }>) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const storageFailure = (
    <PaperProvider theme={theme}>
      <StorageFailure />
    </PaperProvider>
  );

  // Paper renders dialogs at its provider, so every context that they use sits above it.
  const content = app.getOwnerData ? (
    <SessionProvider store={app.sessionStore} getOwnerData={app.getOwnerData}>
      <OutboxProvider fallback={storageFailure}>
        <PaperProvider theme={theme} settings={paperSettings}>
          <ErrorBoundary>
            <BackgroundTasks />
            <ToastProvider>{children}</ToastProvider>
          </ErrorBoundary>
        </PaperProvider>
      </OutboxProvider>
    </SessionProvider>
  ) : (
    storageFailure
  );

  return (
    <ServicesContext value={app.services}>
      <I18nextProvider i18n={app.i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>{content}</SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
