import { BACK_OFFICE_PATH, buildInvitationUrl } from '@farm/core/staff/back-office-url';
import { createBenefit } from '@farm/server/features/score/benefit-writes';
import type { Locator, Page } from '@playwright/test';

import { listAxeViolations } from '../support/browser/axe-violations';
import { expect, test } from '../support/browser/back-office-fixtures';
import { createTestActivity } from '../support/test-activities';
import { submitTestApplication } from '../support/test-applications';
import { createTestCampaign } from '../support/test-campaigns';
import { createTestField } from '../support/test-fields';
import { addPassesWithDrop } from '../support/test-scenes';
import type { TestServer } from '../support/test-server';
import { buildCsv, importSheet } from '../support/test-sheets';
import { inviteStaff, signInStaff } from '../support/test-staff';

const DISPLAYS = [
  { language: 'en', colorScheme: 'light', viewport: { width: 1366, height: 768 } },
  { language: 'tr', colorScheme: 'dark', viewport: { width: 360, height: 740 } },
] as const;

async function seedRecords(server: TestServer) {
  addPassesWithDrop(server);
  const producer = await server.signUp({ displayName: 'Producer A' });
  const field = await createTestField(producer);
  await createTestActivity(producer, field.id);
  const campaign = await createTestCampaign(server);
  const text = { en: 'No filing fee', tr: 'Dosya masrafı yok' };
  await createBenefit(server.services.db, { tier: 'silver', text });
  const editor = await signInStaff(server, 'editor');
  await importSheet(editor.api, buildCsv('2026-06-13;Wheat;kg;9.35'));
  await server.settle();
  await submitTestApplication(producer, { campaignId: campaign.id, fieldIds: [field.id] });
}

/** Waits for `content`, then checks its whole page. */
async function checkPage(name: string, content: Locator) {
  const page = content.page();
  await expect(content.first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A response can start a further request, and a color in mid-transition fails the contrast rule.
  await page.waitForFunction(
    () => !document.querySelector('[role=progressbar]') && document.getAnimations().length === 0,
  );

  const violations = await listAxeViolations(page);
  const overflowPx = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect.soft({ violations, overflowPx }, name).toEqual({ violations: [], overflowPx: 0 });
}

async function checkPriceImport(page: Page) {
  const buffer = buildCsv('2026-06-14;Wheat;kg;9400', '2026-06-14;Mısır;kg;8.20');
  const sheet = { name: 'prices.csv', mimeType: 'text/csv', buffer };
  await page.locator('a[href$="/import"]').click();
  await checkPage('Markets', page.getByRole('button', { name: 'Market A' }));
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Market A' }).click(),
  ]);
  await fileChooser.setFiles(sheet);
  await checkPage('Import preview', page.getByRole('radio'));
  await page.getByRole('button', { name: /mapping|eşle/i }).click();
  await checkPage('Mapping', page.getByRole('combobox', { name: 'Wheat' }));
}

for (const { language, colorScheme, viewport } of DISPLAYS) {
  test.describe(`${language}, ${colorScheme}, ${viewport.width} px`, () => {
    test.use({ language, colorScheme });

    test('every page passes axe and fits the window', async ({
      server,
      staffPage: page,
      openBackOffice,
    }) => {
      test.slow();
      const openPath = (path: string) => page.goto(`${server.apiUrl}${BACK_OFFICE_PATH}/#/${path}`);
      const rowLink = page.getByRole('cell').getByRole('link').first();
      await seedRecords(server);

      await page.setViewportSize(viewport);
      await page.goto(buildInvitationUrl(server.apiUrl, (await inviteStaff(server)).token));
      await checkPage('Invitation', page.getByRole('code'));
      await openPath('login');
      await checkPage('Sign-in', page.locator('input[name=email]'));

      await openBackOffice('admin');
      await checkPage('Queue', rowLink);
      await rowLink.press('Enter');
      await checkPage('Application', page.getByRole('tab'));
      await page.getByRole('button', { name: /^(Approve|Onayla)$/ }).click();
      await checkPage('Decision', page.getByRole('dialog'));
      await page.keyboard.press('Escape');
      await page.getByRole('tab').last().click();
      await checkPage('Field record', page.locator('canvas'));

      for (const resource of ['campaigns', 'benefits', 'prices']) {
        await openPath(resource);
        await checkPage(resource, page.locator(`td a[href*=${resource}]`));
        await rowLink.press('Enter');
        await checkPage(`Form of ${resource}`, page.locator('button[type=submit]'));
      }
      await openPath('members');
      await checkPage('Staff', page.getByRole('cell').getByRole('button'));
      await page.getByRole('cell').getByRole('button').first().click();
      await checkPage('Role', page.getByRole('dialog'));
      await openPath('audit');
      await checkPage('Audit log', page.getByRole('cell', { name: '2026' }));

      await page.route('**/applications/*', (route) => route.abort());
      await openPath(`applications/${crypto.randomUUID()}/show`);
      await checkPage('Server unreachable', page.getByRole('alert').getByRole('button'));

      await openPath('prices');
      await checkPriceImport(page);
    });
  });
}
