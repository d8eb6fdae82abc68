import type { Page } from '@playwright/test';

import { executeAppSql } from './app-database';

/** A phone holds the app itself, so only the page's own files still load. */
export async function restartOffline(page: Page, appUrl: string) {
  await page.context().route(
    (url) => url.origin !== appUrl || url.pathname.startsWith('/api/'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  // The app shows data before it has stored it, and a reload discards the queued writes.
  await executeAppSql(page, 'select 1');
  await page.reload();
}
