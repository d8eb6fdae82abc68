/// <reference lib="dom" />
import type { Page } from '@playwright/test';

import type { TestProducer } from '../test-server';

/** Makes the next load of the app at `appUrl` start signed in as `producer`. */
export async function storeSession(page: Page, appUrl: string, producer: TestProducer) {
  const session = JSON.stringify({ token: producer.token, ownerId: producer.profile.id });
  // Any page of the app's origin can write its storage. An init script would undo a sign-out.
  await page.goto(`${appUrl}/control/clock`);
  await page.evaluate((value) => localStorage.setItem('session', value), session);
}
