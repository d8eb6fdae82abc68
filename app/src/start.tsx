import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Suspense, use, useEffect } from 'react';

import { AppProviders } from './app-providers';
import { loadApp, type LoadedApp } from './load-app';
import { Navigator } from './navigation/navigator';
import type { Services } from './services/services';

/** Runs the app on `services`. The splash screen stays until the first screen is ready. */
export function start(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const appPromise = loadApp(services);
  registerRootComponent(() => (
    <Suspense>
      <App appPromise={appPromise} />
    </Suspense>
  ));
}

function App({ appPromise }: { appPromise: Promise<LoadedApp> }) {
  const app = use(appPromise);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <AppProviders app={app}>
      {/* The header behind the status bar is dark in both themes. */}
      <StatusBar style="light" />
      <Navigator />
    </AppProviders>
  );
}
