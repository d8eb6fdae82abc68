/// <reference lib="dom" />
import type { Page } from '@playwright/test';

import { executeAppSql } from '../support/browser/app-database';
import { getButton, getHeading, getTab, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { dropNextResponse } from '../support/browser/next-request';
import { listTestApplications, NATIONAL_ID } from '../support/test-applications';
import { createTestCampaign } from '../support/test-campaigns';
import { createTestField } from '../support/test-fields';

async function fillIdAndConsent(page: Page) {
  await getTextbox(page, 'National ID').fill(NATIONAL_ID);
  await page.getByRole('checkbox', { name: 'I agree' }).check();
}

async function fillGeneralApplication(page: Page, amount: string) {
  await getTab(page, 'Campaigns').click();
  await getButton(page, 'Apply without a campaign').click();
  await getTextbox(page, 'Amount (TL)').fill(amount);
  await getTextbox(page, 'Purpose').fill('Drip irrigation');
  await fillIdAndConsent(page);
}

/** Web storage and the raw bytes of every database file, which include deleted rows. */
function dumpStorage(page: Page) {
  return page.evaluate(async () => {
    const contents = [JSON.stringify([localStorage, sessionStorage])];
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') directories.push(entry);
        else contents.push(await (await entry.getFile()).text());
      }
    }
    return contents.join();
  });
}

test('an amount of 500 shows the minimum and submits nothing', async ({
  page,
  producer,
  openSignedIn,
}) => {
  await createTestField(producer);
  await openSignedIn();
  await fillGeneralApplication(page, '500');

  await getButton(page, 'Submit').click();

  await expect(page.getByText('The minimum amount is 1,000 TL')).toBeInViewport();
  expect(await listTestApplications(producer)).toEqual([]);
});

test('a producer who is not a customer goes from a campaign notice to a submitted application', async ({
  page,
  server,
  producer,
  appUrl,
  openSignedIn,
}) => {
  await createTestField(producer);
  await createTestCampaign(server, { appOnly: true });
  await openSignedIn();
  await getTab(page, 'Notifications, 1 unread').click();
  await page.getByRole('link', { name: 'Harvest loan' }).click();
  await expect(page.getByText("Members' privilege")).toBeVisible();
  await getButton(page, 'Apply').click();

  await test.step('the prefilled form echoes the amount and estimates the repayment', async () => {
    await getTextbox(page, 'Amount (TL)').fill('100,000');
    await page.getByRole('radio', { name: 'Yearly, at harvest' }).click();
    await expect(page.getByText('Read as 100,000.00 TL')).toBeVisible();
    // 12 months at 3%, with 5% tax on the interest.
    await expect(page.getByText('Total to repay137,800.00 TL')).toBeVisible();
  });

  await test.step('a saved draft is submitted without retyping the national ID', async () => {
    await fillIdAndConsent(page);
    await getButton(page, 'Save as draft').click();
    await page.getByRole('link', { name: 'Draft' }).click();
    await getButton(page, 'Continue').click();
    await page.getByRole('checkbox', { name: 'I agree' }).check();
    await getButton(page, 'Submit').click();
    await expect(getHeading(page, 'My Applications')).toBeVisible();
    await expect(page.getByRole('link')).toHaveText([/Submitted.*Harvest loan.*100,000 TL/]);
  });

  await test.step('the score gains 20 points', async () => {
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Open my application')).toBeVisible();
    await getButton(page, 'Back').click();
    await getTab(page, 'Score').click();
    // The field earned 10 and the daily open 1.
    await expect(page.getByText('31', { exact: true })).toBeVisible();
  });

  await test.step('the browser stores only the masked national ID', async () => {
    // Reading a file fails if a late write changes it meanwhile.
    await executeAppSql(page, 'pragma query_only = true');
    // Closes the database.
    await page.goto(`${appUrl}/control/clock`);
    const storage = await dumpStorage(page);
    expect(storage.includes('*********46')).toBe(true);
    expect(storage.includes(NATIONAL_ID)).toBe(false);
  });
});

test('a signal that drops just before Submit keeps the form and queues nothing', async ({
  page,
  context,
  producer,
  openSignedIn,
}) => {
  await createTestField(producer);
  await openSignedIn();
  await fillGeneralApplication(page, '50000');

  await page.route('**/api/applications/*', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('Could not reach the server');

  await context.setOffline(true);
  await expect(page.getByText('You are offline. Connect to continue.')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();

  await Promise.all([page.waitForResponse('**/api/applications'), context.setOffline(false)]);
  await expect(getTextbox(page, 'Amount (TL)')).toHaveValue('50000');
  await expect(getTextbox(page, 'National ID')).toHaveValue(NATIONAL_ID);
  expect(await listTestApplications(producer)).toEqual([]);

  await test.step('a lost response and a retry make one application', async () => {
    await dropNextResponse(page, '**/submit');
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().endsWith('/submit')),
      getButton(page, 'Submit').click(),
    ]);
    await getButton(page, 'Submit').click();

    await expect(page.getByRole('link')).toHaveText([/Submitted/]);
    expect(await listTestApplications(producer)).toMatchObject([{ status: 'submitted' }]);
  });
});

test('campaigns that cannot load say so, and load on retry', async ({
  page,
  server,
  openSignedIn,
}) => {
  await createTestCampaign(server);
  await page.route('**/api/campaigns', (route) => route.abort());
  await openSignedIn();

  await getTab(page, 'Campaigns').click();
  await expect(getHeading(page, 'Campaigns unavailable')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, 'Harvest loan')).toBeVisible();
});
