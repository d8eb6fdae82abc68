import type { Request } from '@playwright/test';

import { waitForFieldPrefetch } from '../support/browser/app-database';
import { getButton, getHeading } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  countMapPixels,
  HEALTHY_GREEN,
  waitForBaseMap,
  ZONE_RED,
} from '../support/browser/map-actions';
import { restartOffline } from '../support/browser/restart-offline';
import { createTestField } from '../support/test-fields';
import { addPass, addPassesWithDrop } from '../support/test-scenes';

test('a cold start with no connection and no base map draws a field that was never opened', async ({
  page,
  server,
  producer,
  appUrl,
  openSignedIn,
}) => {
  addPassesWithDrop(server);
  await createTestField(producer);
  await openSignedIn();
  await waitForFieldPrefetch(page);
  // Stores the base map's style, whose tiles are then unreachable.
  await getButton(page, 'Add field').click();
  await waitForBaseMap(page);

  await restartOffline(page, appUrl);
  await page.getByRole('button', { name: 'Lower field' }).click();

  await expect(getHeading(page, '1 red zone')).toBeVisible();
  const staleNote = page
    .getByRole('status')
    .getByText(/^You are offline\. Last updated .*\d\d:\d\d$/);
  await expect(staleNote).toHaveCount(1);
  await expect.poll(() => countMapPixels(page, HEALTHY_GREEN)).toBeGreaterThan(0);
  await expect.poll(() => countMapPixels(page, ZONE_RED)).toBeGreaterThan(0);
});

test('a refresh of 14 unchanged fields transfers under 20 KB', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  addPass(server, '2026-06-09');
  for (let index = 0; index < 14; index++) await createTestField(producer);
  // A refresh also refetches each query that is older than 30 seconds.
  await page.clock.setFixedTime(Date.now());
  await openSignedIn();
  await waitForFieldPrefetch(page, 14);
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));

  await Promise.all([page.waitForResponse('**/unread'), getButton(page, 'Refresh').click()]);
  await expect(getButton(page, 'Refresh')).toBeEnabled();

  expect(requests.map((request) => new URL(request.url()).pathname)).toEqual([
    '/api/fields',
    '/api/notifications/unread',
  ]);
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const byteCounts = sizes.flatMap((size) => Object.values(size));
  expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(20_000);
});

test('a second tab says that the app is open, and starts when the first closes', async ({
  page,
  context,
  appUrl,
  openSignedIn,
}) => {
  await openSignedIn();
  await expect(getHeading(page, 'Add your first field')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto(appUrl);
  await expect(secondPage.getByRole('alert')).toContainText('The app is open in another tab');

  await page.close();

  await expect(getHeading(secondPage, 'Add your first field')).toBeVisible();
});
