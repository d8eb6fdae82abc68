import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getButton, getHeading, getTab, getTextbox, goBack } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createTestActivity } from '../support/test-activities';
import { NATIONAL_ID } from '../support/test-applications';
import { createTestField } from '../support/test-fields';
import { addPassesWithDrop } from '../support/test-scenes';

async function expectSeasonRecord(page: Page) {
  await expect(getHeading(page, 'Crop check')).toBeVisible();
  for (const text of ['Cannot tell', 'Red zone 1', 'Total 3,000.00 TL']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toHaveCount(1);
  }
}

test("a producer shares a season's record, previews it in a loan form and finds it frozen", async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  addPassesWithDrop(server);
  const { id } = await createTestField(producer);
  await createTestActivity(producer, id, { cost: 3000 });
  await openSignedIn();

  await test.step('the production history opens the record', async () => {
    await page.getByRole('button', { name: 'Lower field' }).click();
    await getTab(page, 'Activities').click();
    await getButton(page, 'Production history').click();
    await page.getByRole('link', { name: 'Season record' }).click();
    await expectSeasonRecord(page);
  });

  await test.step('the record is shared as a PDF', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Share PDF').click(),
    ]);
    expect(download.suggestedFilename()).toBe('season-record-lower-field-2026-04-15.pdf');
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
    await goBack(page, 3);
  });

  await test.step('the form previews the record and keeps its values', async () => {
    await getTab(page, 'Campaigns').click();
    await getButton(page, 'Apply without a campaign').click();
    await getTextbox(page, 'Amount (TL)').fill('50000');
    await getTextbox(page, 'Purpose').fill('Seed');
    await getTextbox(page, 'National ID').fill(NATIONAL_ID);
    await getButton(page, 'See what the bank will receive').click();
    await page.getByRole('link', { name: 'Maize' }).click();
    await expectSeasonRecord(page);
    await goBack(page, 2);
    await expect(getTextbox(page, 'National ID')).toHaveValue(NATIONAL_ID);
  });

  await test.step('the submitted record outlives its field', async () => {
    await page.getByRole('checkbox', { name: 'I agree' }).check();
    await getButton(page, 'Submit').click();
    await page.getByRole('link', { name: 'Submitted' }).click();
    await producer.api.deleteField({ params: { id } });
    await getButton(page, 'See what the bank received').click();
    await page.getByRole('link', { name: 'Maize' }).click();
    await expectSeasonRecord(page);
  });
});
