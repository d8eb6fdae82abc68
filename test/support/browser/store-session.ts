/// <reference lib="dom" />
import type { Page } from '@playwright/test';

import type { TestProducer } from '../test-server';

/** Makes the first load of the app at `appUrl` start signed in as `producer`. */
export async function storeSession(page: Page, appUrl: string, producer: TestProducer) {
  const session = JSON.stringify({ token: producer.token, ownerId: producer.profile.id });
  await page.addInitScript(
    ({ origin, value }) => {
      // The app never empties its storage, so a later load does not undo a sign-out.
      const isFirstLoad = location.origin === origin && localStorage.length === 0;
      if (isFirstLoad) localStorage.setItem('session', value);
    },
    { origin: appUrl, value: session },
  );
}
