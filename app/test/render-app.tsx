import { createNavigationContainerRef } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../src/app-providers';
import { createApiWeatherSource } from '../src/device/api-weather-source';
import { loadApp } from '../src/load-app';
import { Navigator } from '../src/navigation/navigator';
import type { StackParams } from '../src/navigation/routes';
import type { Services } from '../src/services/services';
import { apiResponses, profile } from './api-responses';
import { createFakeLocation } from './fake-location';
import { createFakePush } from './fake-push';
import { createMemoryDatabase } from './memory-database';
import { createMemorySecrets } from './memory-secrets';

interface AppOptions {
  isSignedIn?: boolean;
  /**
   * Overrides `apiResponses`. A path with no body fails like an unreachable server. A function
   * receives the request's options and returns the `Response`.
   */
  responses?: Record<string, unknown>;
  /** Overrides the in-memory services. */
  services?: Partial<Services>;
}

/** Mounts the whole app in English on in-memory services, and returns its navigator. */
export async function renderApp({ isSignedIn = true, responses, services }: AppOptions = {}) {
  const session = JSON.stringify({ token: 'token', ownerId: profile.id });
  const app = await loadApp({
    apiUrl: 'https://api.example.org',
    clock: { now: () => new Date('2026-06-15T09:00:00Z') },
    createWeatherSource: createApiWeatherSource,
    database: createMemoryDatabase(globalThis.sqlite3),
    fetch: async (url, init) => {
      const body = { ...apiResponses, ...responses }[new URL(url).pathname];
      if (body === undefined) throw new Error(`No response is defined for ${url}`);
      return typeof body === 'function' ? body(init) : new Response(JSON.stringify(body));
    },
    files: {
      pickFiles: async () => ({ status: 'canceled' }),
      shareFile: async () => undefined,
      shareDownload: async () => undefined,
      deleteCachedFiles: () => undefined,
    },
    ids: { createId: () => '00000000-0000-4000-8000-0000000000ff' },
    locale: { getLanguageCodes: () => ['en'] },
    location: createFakeLocation(),
    MapRenderer: () => null,
    network: { subscribe: () => () => undefined },
    photos: { pickPhoto: async () => ({ status: 'canceled' }), recoverPhoto: async () => null },
    push: createFakePush(),
    secrets: createMemorySecrets(isSignedIn ? { session } : {}),
    ...services,
  });

  const navigation = createNavigationContainerRef<StackParams>();
  await renderAsync(
    <AppProviders app={app}>
      <Navigator ref={navigation} />
    </AppProviders>,
  );
  return navigation;
}
