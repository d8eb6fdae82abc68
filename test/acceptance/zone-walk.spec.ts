import { computeBounds } from '@farm/core/geometry/bounds';
import type { Zone } from '@farm/core/zones/schemas';

import { getButton, getHeading } from '../support/browser/controls';
import { test as base, expect } from '../support/browser/fixtures';
import { waitForToast } from '../support/browser/wait-for-toast';
import { createTestField } from '../support/test-fields';
import { addPass } from '../support/test-scenes';

const METERS_PER_LATITUDE_DEGREE = 111_000;

/** `zone` is a 0.1 ha zone whose Zone Detail is open. */
const test = base.extend<{ zone: Zone }>({
  zone: async ({ page, server, producer, openSignedIn }, use) => {
    const patches = [{ widthPx: 5, heightPx: 2, index: 0.55 }];
    addPass(server, '2026-06-04', { index: 0.75 });
    addPass(server, '2026-06-09', { index: 0.75, patches });
    const field = await createTestField(producer);
    await server.settle();
    const [zone] = (await producer.api.listZones({ params: { id: field.id }, query: {} })).items;
    await openSignedIn();
    await page.getByRole('button', { name: field.name }).click();
    await page.getByRole('button', { name: 'Likely wild animals' }).click();
    await use(zone);
  },
});

test('with location denied, Navigate shows the coordinates and a maps button', async ({
  page,
  context,
  zone,
}) => {
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([]);

  await getButton(page, 'Navigate').click();

  const { latitude, longitude } = zone.centroid;
  await expect(page.getByText(`${latitude.toFixed(5)}, ${longitude.toFixed(5)}`)).toBeInViewport();
  await expect(getButton(page, 'Open in maps')).toBeInViewport();
});

test('an offline walk ends in a resolution that reaches the server after reconnecting', async ({
  page,
  context,
  producer,
  zone,
}) => {
  const getText = (text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
  const moveSouthOfZone = (distanceM: number) =>
    context.setGeolocation({
      latitude: computeBounds(zone.polygon).south - distanceM / METERS_PER_LATITUDE_DEGREE,
      longitude: zone.centroid.longitude,
      accuracy: 5,
    });
  await context.grantPermissions(['geolocation']);
  await context.setOffline(true);

  await moveSouthOfZone(119.5);
  await getButton(page, 'Navigate').click();
  await expect(getText('North 0°')).toBeVisible();
  await expect(getText('120 m')).toBeVisible();

  await moveSouthOfZone(15.5);
  await expect(getText('16 m')).toBeVisible();
  await expect(getButton(page, 'Log activity')).toBeHidden();

  await Promise.all([waitForToast(page, 'You have reached the zone'), moveSouthOfZone(14.5)]);
  await expect(getButton(page, 'Log activity')).toBeVisible();

  await moveSouthOfZone(-10);
  await expect(getText('0 m')).toBeVisible();

  await getButton(page, 'Mark resolved').click();
  await page.getByRole('radio', { name: 'Animal damage' }).click();
  await getButton(page, 'Save').click();
  await expect(getText('Not sent yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'No red zones on this date')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => producer.api.listZones({ params: { id: zone.fieldId }, query: {} }))
    .toMatchObject({ items: [{ state: 'resolved', closedBy: 'owner', finding: 'animals' }] });
});
