import { createPrice } from '@farm/server/features/prices/price-writes';
import type { Page } from '@playwright/test';

import { getButton, getTab } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { restartOffline } from '../support/browser/restart-offline';
import { createTestField } from '../support/test-fields';

const PRICES = [
  { market: 'A Borsası', grade: '1. sınıf', date: '2026-06-09', pricePerKg: 9.2 },
  { market: 'A Borsası', grade: '2. sınıf', date: '2026-06-11', pricePerKg: 7 },
  { market: 'A Borsası', grade: '1. sınıf', date: '2026-06-12', pricePerKg: 9.35 },
  { market: 'B Borsası', grade: '', date: '2025-11-03', pricePerKg: 8 },
  { market: 'B Borsası', grade: '', date: '2025-12-01', pricePerKg: 7.875 },
];

test.use({ language: 'tr' });

async function openPriceTab(page: Page) {
  await page.getByRole('button', { name: /Lower field.*dekar/ }).click();
  await getTab(page, 'Fiyat').click();
}

test("a producer reads the crop's price, chooses a market, and finds it again offline", async ({
  page,
  server,
  producer,
  appUrl,
  openSignedIn,
}) => {
  await server.services.db.transaction().execute(async (trx) => {
    for (const price of PRICES) await createPrice(trx, { crop: 'maize', ...price }, '2026-06-15');
  });
  await createTestField(producer);
  // The prices are prefetched with the field list.
  await Promise.all([page.waitForResponse('**/prices?crop=maize'), openSignedIn()]);

  await openPriceTab(page);
  await expect(getTab(page, 'Fiyat')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Son fiyat · 12 Haz 2026')).toBeVisible();
  await expect(page.getByText('9,35 TL / kg')).toBeVisible();
  await expect(page.getByText('0,15 TL arttı (%1,63)')).toBeVisible();
  const chart = page.getByRole('slider');
  await chart.click({ position: { x: 1, y: 120 } });
  await expect(chart).toHaveAttribute('aria-valuetext', '9 Haz 2026, Kilo fiyatı 9,20 TL');

  await getButton(page, 'Borsa ve sınıf: A Borsası · 1. sınıf').click();
  await page.getByRole('button', { name: /^B Borsası/ }).click();
  await expect(page.getByText('0,125 TL düştü (%1,56)')).toBeVisible();
  await expect(page.getByText(/^Bu fiyat 90 günden eski/)).toBeVisible();

  await restartOffline(page, appUrl);
  await openPriceTab(page);
  await expect(page.getByText('Son fiyat · 1 Ara 2025')).toBeVisible();
  await expect(page.getByText('7,875 TL / kg')).toBeVisible();
});
