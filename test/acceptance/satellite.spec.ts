import type { Page } from '@playwright/test';

import { getButton, getHeading } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  countMapPixels,
  HEALTHY_GREEN,
  tapMap,
  waitForBaseMap,
  ZONE_RED,
} from '../support/browser/map-actions';
import { measureOverlayFit } from '../support/browser/overlay-fit';
import {
  getReferencePath,
  isReferenceDataMissing,
  readReferenceJson,
} from '../support/reference-data';
import { createTestField } from '../support/test-fields';
import { addPass, addPassesWithDrop, CLOUD_CLASS } from '../support/test-scenes';

test.use({ hasTouch: true });

function openField(page: Page) {
  return page.getByRole('button', { name: 'Lower field' }).click();
}

function getDateOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

test.describe('a field with a drop and then a cloudy pass', () => {
  test.beforeEach(async ({ page, server, producer, openSignedIn }) => {
    addPassesWithDrop(server);
    addPass(server, '2026-06-14', { sceneClass: CLOUD_CLASS });
    await createTestField(producer);
    await openSignedIn();
    await openField(page);
    await waitForBaseMap(page);
    await expect.poll(() => countMapPixels(page, HEALTHY_GREEN)).toBeGreaterThan(0);
  });

  test('shows one red zone, which a tap on the map opens', async ({ page }) => {
    await expect(getHeading(page, '1 red zone')).toBeVisible();
    await expect.poll(() => countMapPixels(page, ZONE_RED)).toBeGreaterThan(0);
    await expect(page.getByRole('button', { name: 'Likely wild animals' })).toContainText(
      '0.10 ha (1.0 dekar)',
    );

    await tapMap(page, [0, 0]);

    await expect(getHeading(page, 'Red zone')).toBeVisible();
  });

  test('shows the date that is chosen', async ({ page }) => {
    await test.step('a cloudy date replaces the image with a way to the nearest clear one', async () => {
      await getDateOption(page, '14 Jun 2026, Cloudy').click();
      await expect(page.getByText('Cloud hid 100% of the field')).toBeVisible();
      await expect.poll(() => countMapPixels(page, HEALTHY_GREEN)).toBe(0);
      await getButton(page, 'Nearest clear image: 9 Jun').click();
      await expect(getDateOption(page, '9 Jun 2026, 0.74')).toBeChecked();
    });

    await test.step('a date is chosen by a touch on the curve', async () => {
      await page.getByRole('slider').tap();
      await getButton(page, 'Show this date on the map').click();
      await expect(getDateOption(page, '4 Jun 2026, 0.75')).toBeChecked();
      await expect(getHeading(page, 'No red zones on this date')).toBeVisible();
    });
  });
});

test('a field with no image yet says that imagery is pending', async ({
  page,
  producer,
  openSignedIn,
}) => {
  await createTestField(producer);
  await openSignedIn();

  await openField(page);

  await expect(getHeading(page, 'Imagery pending (usually within 5 days)')).toBeVisible();
});

test("a new field's images and zones appear without a refresh", async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  addPassesWithDrop(server);
  server.standIns.imagery.setFault({ kind: 'status', status: 503 });
  await createTestField(producer);
  await openSignedIn();
  await openField(page);
  await expect(getHeading(page, 'Reading satellite images')).toBeVisible();

  server.standIns.imagery.setFault(undefined);
  await server.runJob('sweepImagery');

  await expect(getHeading(page, '1 red zone')).toBeVisible();
});

test.describe('on recorded Sentinel-2 scenes', () => {
  test.skip(isReferenceDataMissing, 'REFERENCE_DATA is not set');
  test.use({
    serverOptions: {
      site: getReferencePath('sites/flanders'),
      now: '2019-11-30T12:00:00Z',
      environment: { MAP_STYLE_URL: undefined },
    },
  });

  test('the overlay lies on the boundary', async ({ page, producer, openSignedIn }) => {
    const [{ geometry }] = readReferenceJson('sites/flanders/fields.geojson').features;
    await createTestField(producer, { polygon: geometry, sowingDate: null });
    // A zone at the field's edge would cover the boundary line.
    await page.route('**/zones', (route) => route.fulfill({ json: [] }));
    await openSignedIn();

    await openField(page);

    await expect(async () => {
      const fit = measureOverlayFit(await page.getByTestId('map').screenshot());
      // A satellite pixel is 13 px wide here, and its square edge cannot follow the boundary.
      expect(fit.centroidOffsetPx).toBeLessThan(4);
      expect(fit.intersectionOverUnion).toBeGreaterThan(0.93);
    }).toPass({ timeout: 30_000 });
  });
});
