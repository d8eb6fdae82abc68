import type { Page } from '@playwright/test';

/** The server handles the next request to `url`, and the page gets a network error. */
export async function dropNextResponse(page: Page, url: string) {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Delays the next request to `url` while `action` runs, so no earlier request observes its effect. */
export async function runBeforeNextRequest(
  page: Page,
  url: string,
  action: () => Promise<unknown>,
) {
  await page.route(
    url,
    async (route) => {
      await action();
      await route.continue();
    },
    { times: 1 },
  );
}
