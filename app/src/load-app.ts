import { connectQueriesToDevice } from './api/connect-queries';
import { trackOwnerData } from './features/auth/owner-data';
import { loadSessionStore } from './features/auth/session-store';
import { createI18n } from './i18n/create-i18n';
import { openDatabase } from './offline/open-database';
import type { Services } from './services/services';
import { loadFonts } from './ui/fonts';

export type LoadedApp = Awaited<ReturnType<typeof loadApp>>;

/** Reads what the first screen needs. It sends no request, so the app starts offline too. */
export async function loadApp(services: Services) {
  connectQueriesToDevice(services.network);
  const [i18n, sessionStore, database] = await Promise.all([
    createI18n(services),
    loadSessionStore(services.secrets),
    // Without a database, the app shows only `StorageFailure`.
    openDatabase(services.database).catch(() => null),
    loadFonts(),
  ]);
  const getOwnerData = database && (await trackOwnerData(database, sessionStore, services.files));
  return { services, i18n, sessionStore, getOwnerData };
}
