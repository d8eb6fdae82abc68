import { BACK_OFFICE_PATH } from '@farm/core/staff/back-office-url';
import type { Page } from '@playwright/test';

import { expect, submitSignIn, test } from '../support/browser/back-office-fixtures';
import { getButton, getHeading, getPanel, getTextbox } from '../support/browser/controls';
import { runBeforeNextRequest } from '../support/browser/next-request';
import { submitTestApplication } from '../support/test-applications';
import { createTestCampaign } from '../support/test-campaigns';
import type { TestServer } from '../support/test-server';
import { buildCsv } from '../support/test-sheets';
import { signInStaff, type TestStaff } from '../support/test-staff';

function openPath(server: TestServer, page: Page, path: string) {
  return page.goto(`${server.apiUrl}${BACK_OFFICE_PATH}/#/${path}`);
}

async function signIn({ services }: TestServer, page: Page, staff: TestStaff) {
  // A TOTP code works once, and the next one is up to 30 seconds away.
  await services.db.updateTable('staffMembers').set({ lastTotpStep: 0 }).execute();
  await expect(getHeading(page, 'Staff sign-in')).toBeVisible();
  await submitSignIn(page, staff.getCredentials());
}

/** Ending the session earlier would let a background request sign out before the test's click. */
function endSessionBeforeRequest({ services }: TestServer, page: Page, urlPattern: string) {
  return runBeforeNextRequest(page, urlPattern, () =>
    services.db.deleteFrom('staffSessions').execute(),
  );
}

test("an idle officer's page is cleared, and their sign-in restores the typed reason", async ({
  server,
  producer,
  staffPage: page,
}) => {
  const { id } = await submitTestApplication(producer);
  const officer = await signInStaff(server, 'creditOfficer');
  await page.clock.install();
  await openPath(server, page, `applications/${id}/show`);
  await signIn(server, page, officer);
  await getButton(page, 'Reject').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The lease has ended.');

  // The response to a request in flight restarts the idle timer.
  await expect(async () => {
    await page.clock.fastForward('30:00');
    await expect(getHeading(page, 'Staff sign-in')).toBeVisible({ timeout: 1000 });
  }).toPass();

  const browserText = await page.evaluate(() =>
    JSON.stringify([
      document.documentElement.outerHTML,
      localStorage,
      sessionStorage,
      history.state,
    ]),
  );
  expect(browserText).not.toContain('The lease');
  expect(browserText).not.toContain(producer.profile.displayName);

  await signIn(server, page, officer);
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(getPanel(page, 'History')).toContainText('The lease has ended.');
});

test("an editor's unsaved input outlasts their session, and nobody else receives it", async ({
  server,
  staffPage: page,
}) => {
  const { id } = await createTestCampaign(server);
  const editor = await signInStaff(server, 'editor');
  await openPath(server, page, `campaigns/${id}`);
  await signIn(server, page, editor);

  await test.step("a campaign's edit is restored beside another editor's change", async () => {
    await getTextbox(page, 'Title in English').fill('Winter loan');
    await endSessionBeforeRequest(server, page, `**/api/campaigns/${id}`);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('main')).toContainText('continue with what you entered');

    const { api } = await signInStaff(server, 'editor');
    const [campaign] = (await api.listAllCampaigns({ query: {} })).items;
    await api.updateCampaign({ params: { id }, body: { ...campaign, maxTermMonths: 18 } });
    await signIn(server, page, editor);
    await expect(page.getByText('Another editor changed this record')).toBeVisible();
    await expect(getTextbox(page, 'Longest term')).toHaveValue('18');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('row', { name: 'Winter loan' })).toBeVisible();
  });

  await test.step('a price mapping is restored with its sheet', async () => {
    await openPath(server, page, 'prices/import');
    await page.getByLabel('Market name').fill('Konya');
    const buffer = buildCsv('2026-06-13;Wheat;kg;9.35');
    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer });
    await page.getByLabel('Grade of Wheat').fill('Ekmeklik');
    await endSessionBeforeRequest(server, page, '**/preview');
    await getButton(page, 'Show preview').click();

    await signIn(server, page, editor);
    await getButton(page, 'Import prices (1)').click();
    await expect(page.getByRole('row', { name: 'Konya' })).toContainText('Ekmeklik');
  });

  await test.step('another editor starts on their first page, with an empty form', async () => {
    await openPath(server, page, 'benefits/create');
    await getTextbox(page, 'Benefit in Turkish').fill('Dosya masrafı yok');
    await getTextbox(page, 'Benefit in English').fill('No filing fee');
    await endSessionBeforeRequest(server, page, '**/api/benefits');
    await getButton(page, 'Save').click();

    await signIn(server, page, await signInStaff(server, 'editor'));
    await expect(page.getByRole('link', { name: 'New campaign' })).toBeVisible();
    await openPath(server, page, 'benefits/create');
    await getTextbox(page, 'Benefit in Turkish').fill('Ücretsiz toprak analizi');
    await expect(getTextbox(page, 'Benefit in English')).toBeEmpty();
  });
});
