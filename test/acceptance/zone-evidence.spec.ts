import { waitForFieldPrefetch } from '../support/browser/app-database';
import { getButton, getHeading } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { countMapPixels, tapMap, waitForBaseMap, ZONE_RED } from '../support/browser/map-actions';
import { restartOffline } from '../support/browser/restart-offline';
import { createTestField } from '../support/test-fields';
import { addPass } from '../support/test-scenes';

test.use({ hasTouch: true });

test('a grey drop gives its reason, and a red zone shows its evidence offline', async ({
  page,
  server,
  producer,
  appUrl,
  openSignedIn,
}) => {
  const loss = { widthPx: 4, heightPx: 3, columnPx: -9, index: 0.35 };
  const haze = { widthPx: 6, heightPx: 6, columnPx: -2, blue: 0.105, red: 0.11, nir: 0.36 };
  addPass(server, '2026-06-04', { index: 0.75 });
  addPass(server, '2026-06-09', { index: 0.72, patches: [loss] });
  addPass(server, '2026-06-14', { index: 0.72, patches: [loss, haze] });
  const field = await createTestField(producer);
  await openSignedIn();

  await page.getByRole('button', { name: field.name }).click();
  await expect(getHeading(page, '1 red zone')).toBeVisible();
  await expect(page.getByText('Grey: explained fall')).toBeVisible();
  await expect(page.getByText('Haze or thin cloud')).toBeVisible();
  await waitForBaseMap(page);
  await expect.poll(() => countMapPixels(page, ZONE_RED)).toBeGreaterThan(0);

  await tapMap(page, [0, 0]);
  await expect(getHeading(page, 'Why is this grey?')).toBeVisible();
  await expect(page.getByText('Haze or thin cloud')).toHaveCount(2);
  await getButton(page, 'OK').click();

  await waitForFieldPrefetch(page);
  await restartOffline(page, appUrl);
  await page.getByRole('button', { name: field.name }).click();
  await page.getByRole('button', { name: 'Likely wild animals' }).click();

  for (const name of ['Before: 4 Jun', 'After: 9 Jun']) {
    await expect(page.getByRole('img', { name }).locator('image')).toBeVisible();
  }
  for (const text of ['Fell by 0.40', 'Fell by 0.03', 'Latest clear image: 14 Jun 2026']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(getButton(page, 'Navigate')).toBeInViewport();
});
