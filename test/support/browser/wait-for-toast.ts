import type { Page } from '@playwright/test';

const POLL_INTERVAL_MS = 100;

/**
 * Call it before the action that shows the toast. It polls inside the page, because a locator polls
 * from the test's process, which a busy machine can stall for as long as a toast lasts.
 */
export function waitForToast(page: Page, text: string) {
  return page.waitForFunction((message) => document.body.innerText.includes(message), text, {
    polling: POLL_INTERVAL_MS,
  });
}
