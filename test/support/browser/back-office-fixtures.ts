import { BACK_OFFICE_PATH } from '@farm/core/staff/back-office-url';
import type { StaffRole } from '@farm/core/staff/roles';
import type { Page } from '@playwright/test';

import { signInStaff } from '../test-staff';
import { test as base, expect } from './fixtures';

const DESK_VIEWPORT = { width: 1366, height: 768 };

interface Fixtures {
  /** A browser of its own at desk size, beside the producer's `page`. */
  staffPage: Page;
  /** Loads the back office in `staffPage`, signed in as a new staff member of `role`. */
  openBackOffice: (role: StaffRole) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  staffPage: async ({ browser, server }, use) => {
    // Not the bank's time zone, so that a time in the browser's own zone fails a test.
    const context = await browser.newContext({
      viewport: DESK_VIEWPORT,
      timezoneId: 'America/New_York',
    });
    const page = await context.newPage();
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) problems.push(message.text());
    });
    const allowedOrigins = [server.apiUrl, server.standIns.imagery.url];
    page.on('request', (request) => {
      if (!allowedOrigins.includes(new URL(request.url()).origin))
        problems.push(`Requested ${request.url()}`);
    });
    await use(page);
    await context.close();
    expect(problems).toEqual([]);
  },

  openBackOffice: async ({ staffPage, server }, use) => {
    await use(async (role) => {
      const { token, member } = await signInStaff(server, role);
      await staffPage.addInitScript(
        (session) => sessionStorage.setItem('staffSession', session),
        JSON.stringify({ token, member }),
      );
      await staffPage.goto(`${server.apiUrl}${BACK_OFFICE_PATH}/`);
      await expect(staffPage.locator('.list-page')).toBeVisible();
      return staffPage;
    });
  },
});

/** Finds the inputs by `name`, which is the same in both languages. */
export async function submitSignIn(
  page: Page,
  credentials: { email: string; password: string; code: string },
) {
  for (const [name, value] of Object.entries(credentials)) {
    await page.locator(`input[name=${name}]`).fill(value);
  }
  await page.keyboard.press('Enter');
}

export { expect };
