import { connectQueriesToDevice } from './api/query-client';
import { loadSessionStore } from './features/auth/session-store';
import { createI18n } from './i18n/create-i18n';
import type { Services } from './services/services';
import { loadFonts } from './ui/fonts';

export type LoadedApp = Awaited<ReturnType<typeof loadApp>>;

/** Reads what the first screen needs. It sends no request, so the app starts offline too. */
export async function loadApp(services: Services) {
  connectQueriesToDevice(services.network);
  const [i18n, sessionStore] = await Promise.all([
    createI18n(services),
    loadSessionStore(services.secrets),
    loadFonts(),
  ]);
  return { services, i18n, sessionStore };
}
