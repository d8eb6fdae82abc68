import type { Language } from '@farm/core/text/language';
import { test as base, expect } from '@playwright/test';

import { startAppHost } from '../../../dev/app-host/app-host';
import { startTestServer, type TestProducer, type TestServer } from '../test-server';
import { storeSession } from './store-session';

interface Fixtures {
  /** Option: the device's language. */
  language: Language;
  /** Option: passed to `startTestServer`. */
  serverOptions: Parameters<typeof startTestServer>[0];
  /** The test's own server, database and stand-ins. */
  server: TestServer;
  appUrl: string;
  /** A new account, with a typed client for preparing its records. */
  producer: TestProducer;
  /** Loads the app in `page`, signed in as `producer`, once the server's jobs are done. */
  openSignedIn: () => Promise<void>;
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  serverOptions: [{}, { option: true }],
  locale: ({ language }, use) => use(language),

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({
      ...serverOptions,
      backOfficeDirectory: process.env.BACK_OFFICE_BUILD_DIRECTORY,
    });
    await use(server);
    await server.stop();
  },

  appUrl: async ({ server }, use) => {
    const host = await startAppHost({
      apiUrl: server.apiUrl,
      controlUrl: server.controlUrl,
      app: { exportDirectory: process.env.WEB_EXPORT_DIRECTORY },
      port: 0,
    });
    await use(host.url);
    await host.stop();
  },

  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  producer: async ({ server, language }, use) => use(await server.signUp({ language })),

  openSignedIn: async ({ page, server, appUrl, producer }, use) => {
    await use(async () => {
      // The app polls for as long as a field's imagery is being read.
      await server.settle();
      await storeSession(page, appUrl, producer);
      await page.goto(appUrl);
    });
  },
});

export { expect };
