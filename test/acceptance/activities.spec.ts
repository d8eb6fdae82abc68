import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getButton, getHeading, getTab, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { storeSession } from '../support/browser/store-session';
import { createPlainImage, createTestActivity } from '../support/test-activities';
import { createTestField } from '../support/test-fields';
import type { TestProducer } from '../support/test-server';

async function openActivities(page: Page, tabName = 'Activities') {
  await page.getByRole('button', { name: 'Lower field' }).click();
  await getTab(page, tabName).click();
}

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function listActivities(producer: TestProducer, fieldId: string) {
  return (await producer.api.listActivities({ params: { id: fieldId }, query: {} })).items;
}

test('an activity added offline is saved on the phone, and syncs on reconnecting', async ({
  page,
  context,
  producer,
  openSignedIn,
}) => {
  const field = await createTestField(producer);
  const buffer = await createPlainImage(2000, 1000).jpeg().toBuffer();
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await openSignedIn();
  await openActivities(page);
  await expect(getHeading(page, 'No activities yet')).toBeVisible();
  await context.setOffline(true);

  await getButton(page, 'Add activity').click();
  await chooseOption(page, 'Spraying');
  await getTextbox(page, 'Cost (TL)').fill('1.250,50');
  await expect(page.getByText('Read as 1,250.50 TL')).toBeVisible();
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save').click();

  const row = page.getByRole('button', { name: /^Spraying/ });
  await expect(row).toHaveAccessibleName(/1,250.50 TL Saved on this phone Photo waiting$/);
  expect(await listActivities(producer, field.id)).toEqual([]);

  const upload = page.waitForRequest(/\/photos\//);
  await context.setOffline(false);

  await expect(row).toHaveAccessibleName(/1,250.50 TL Synced with its photo$/);
  expect(await listActivities(producer, field.id)).toMatchObject([
    { type: 'spraying', date: '2026-06-15', cost: 1250.5, photoId: expect.any(String) },
  ]);
  const uploadedImage = await sharp((await upload).postDataBuffer()).metadata();
  expect(uploadedImage).toMatchObject({ format: 'jpeg', width: 1600, height: 800 });
});

test('a confirmed deletion of a field deletes its three activities and reverses their points', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  const field = await createTestField(producer);
  for (const type of ['sowing', 'irrigation', 'spraying']) {
    await createTestActivity(producer, field.id, { type });
  }
  const getPoints = async () => (await producer.api.getScore()).points;
  const dailyOpenPoints = 1;
  await openSignedIn();
  await openActivities(page);
  await expect(page.getByRole('button', { name: 'Synced' })).toHaveCount(3);
  await expect.poll(getPoints).toBe(dailyOpenPoints + 10 + 3 * 2);

  await getButton(page, 'Edit field').click();
  await getButton(page, 'Delete field').click();
  await expect(page.getByText('Delete “Lower field”?')).toBeVisible();
  expect(await producer.api.listFields()).toHaveLength(1);
  await getButton(page, 'Delete').click();

  await expect(getHeading(page, 'Add your first field')).toBeVisible();
  expect(await producer.api.listFields()).toEqual([]);
  expect(await server.services.db.selectFrom('activities').select('id').execute()).toEqual([]);
  expect(await getPoints()).toBe(dailyOpenPoints);
});

test.describe('in March', () => {
  test.use({ serverOptions: { now: '2026-03-20T09:00:00Z' } });

  test('12 March picked in Istanbul reads as 12 March in Los Angeles', async ({
    page,
    browser,
    appUrl,
    producer,
    openSignedIn,
  }) => {
    const field = await createTestField(producer);
    await createTestActivity(producer, field.id, { date: '2026-03-19' });
    await openSignedIn();
    await openActivities(page);

    await getButton(page, 'Spraying 19 Mar 2026 Synced').click();
    await getButton(page, 'Date: 19 Mar 2026').click();
    await page.getByTestId('react-native-paper-dates-day-2026-2-12').click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Spraying 12 Mar 2026 Synced')).toBeVisible();

    const losAngelesPage = await browser.newPage({ timezoneId: 'America/Los_Angeles' });
    await storeSession(losAngelesPage, appUrl, producer);
    await losAngelesPage.goto(appUrl);
    await openActivities(losAngelesPage);
    await expect(getButton(losAngelesPage, 'Spraying 12 Mar 2026 Synced')).toBeVisible();
    await losAngelesPage.close();
  });
});

test.describe('in Turkish', () => {
  test.use({ language: 'tr' });

  test('a final harvest leads to a new season, and the history keeps its yield', async ({
    page,
    producer,
    openSignedIn,
  }) => {
    const field = await createTestField(producer, { crop: 'wheat', sowingDate: '2025-10-20' });
    await createTestActivity(producer, field.id, { type: 'harvest', qty: 6, unit: 't' });
    await openSignedIn();
    await openActivities(page, 'İşlemler');

    await getButton(page, 'İşlem ekle').click();
    await chooseOption(page, 'Hasat');
    await chooseOption(page, 'Evet');
    await getTextbox(page, 'Miktar').fill('4.000');
    await getTextbox(page, 'Masraf (TL)').fill('1.250,50');
    await getTextbox(page, 'Not').fill('=1+1');
    await getButton(page, 'Kaydet').click();

    await page.getByRole('button', { name: 'Yerine ne ektiniz?' }).click();
    await getButton(page, 'Ürün: Seçin').click();
    await getButton(page, 'Mısır').click();
    await getButton(page, 'Sezonu başlat').click();
    await getButton(page, 'Üretim geçmişi').click();

    await expect(page.getByRole('heading')).toHaveText(['Üretim geçmişi', 'Mısır', 'Buğday']);
    await expect(page.getByText('Verim (kg/dekar)500Toplam 10.000 kg')).toBeVisible();

    const download = page.waitForEvent('download');
    await getButton(page, 'Tablo olarak paylaş').click();
    expect((await download).suggestedFilename()).toBe('uretim-gecmisi-lower-field.csv');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      "\r\nLower field;20;Buğday;2025-10-20;2026-06-15;Son hasat;4000;kg;1250,5;'=1+1;",
    );
  });
});
