import type { Page } from '@playwright/test';

import { getButton, getHeading, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  countMapPixels,
  dragFinger,
  SIGNAL_YELLOW,
  tapMap,
  waitForBaseMap,
} from '../support/browser/map-actions';
import { dropNextResponse } from '../support/browser/next-request';
import { waitForToast } from '../support/browser/wait-for-toast';
import { createRectangle, createTestField } from '../support/test-fields';

const CUMRA = { latitude: 37.5732, longitude: 32.77446 };
const MARKER_BLUE = [11, 92, 173] as const;

/** 200 by 110 pixels, around the map's center. */
const CORNERS = [
  [-100, -55],
  [100, -55],
  [100, 55],
  [-100, 55],
] as const;

/** The length of Çumra's parallel over the width of the world at zoom 16. */
const METERS_PER_PIXEL =
  (40_075_017 * Math.cos((CUMRA.latitude * Math.PI) / 180)) / (512 * 2 ** 16);
const DRAWN_AREA_HA = (200 * 110 * METERS_PER_PIXEL ** 2) / 10_000;

test.use({ hasTouch: true });

/** Leaves the editor of a new field centered on Çumra at zoom 16. */
async function openNewField(page: Page) {
  await getButton(page, 'Add field').tap();
  await expect(getHeading(page, 'New field')).toBeVisible();
  await getButton(page, 'Find place').tap();
  await page.getByPlaceholder('Search').fill('cumra');
  await getButton(page, 'Çumra Konya').tap();
  await getButton(page, 'Zoom in').tap();
  await getButton(page, 'Zoom in').tap();
}

async function drawCorners(page: Page, cornerIndexes = [0, 1, 2, 3]) {
  for (const index of cornerIndexes) {
    await tapMap(page, CORNERS[index]);
    await expect(getButton(page, `Point ${index + 1}`)).toBeVisible();
  }
}

async function fillRequiredDetails(page: Page) {
  await getButton(page, 'Continue').tap();
  await getTextbox(page, 'Field name').fill('Lower field');
  await getButton(page, 'Crop: Choose').tap();
  await getButton(page, 'Wheat').tap();
}

function getFieldCard(page: Page) {
  return page.getByRole('button', { name: 'Lower field' });
}

function getText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test('a first field drawn in a searched district is listed with its area and earns 10 points', async ({
  page,
  producer,
  openSignedIn,
}) => {
  const dailyOpenPoints = 1;
  await openSignedIn();
  await expect(getHeading(page, 'Add your first field')).toBeVisible();
  await expect.poll(() => producer.api.getScore()).toMatchObject({ points: dailyOpenPoints });
  await openNewField(page);
  await waitForBaseMap(page);

  await test.step('saving two points is blocked with "At least 3 points"', async () => {
    await drawCorners(page, [0, 1]);
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('alert')).toHaveText('At least 3 points');
    expect(await producer.api.listFields()).toEqual([]);
  });

  await drawCorners(page, [2, 3]);
  await fillRequiredDetails(page);
  await page.getByRole('radio', { name: 'Yes' }).tap();
  await getButton(page, 'Save').tap();

  await expect(getFieldCard(page)).toContainText('1.97 ha');
  const [field] = await producer.api.listFields();
  expect(Math.abs(field.areaHa / DRAWN_AREA_HA - 1)).toBeLessThan(0.01);
  expect(field).toMatchObject({
    crop: 'wheat',
    irrigated: true,
    center: {
      latitude: expect.closeTo(CUMRA.latitude, 4),
      longitude: expect.closeTo(CUMRA.longitude, 4),
    },
  });
  expect(await producer.api.getScore()).toMatchObject({ points: dailyOpenPoints + 10 });
});

test('a field is added on a failing connection', async ({
  page,
  server,
  producer,
  openSignedIn,
}) => {
  await test.step('the boundary is drawn while the base map does not answer', async () => {
    await page.route(server.standIns.imagery.mapStyleUrl, () => undefined);
    await openSignedIn();
    await openNewField(page);
    await drawCorners(page);
    await expect.poll(() => countMapPixels(page, SIGNAL_YELLOW)).toBeGreaterThan(400);
  });

  await test.step('a retry after a lost response saves one field', async () => {
    await fillRequiredDetails(page);
    await dropNextResponse(page, '**/fields');
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText('Could not reach the server');
    await getButton(page, 'Try again').tap();
    await expect(getFieldCard(page)).toBeVisible();
    expect(await producer.api.listFields()).toHaveLength(1);
  });
});

test('a saved boundary with a hole is edited by touch', async ({
  page,
  producer,
  openSignedIn,
}) => {
  const [outerRing] = createRectangle().coordinates;
  const [hole] = createRectangle({ widthM: 50, heightM: 20 }).coordinates;
  const field = await createTestField(producer, {
    polygon: { type: 'Polygon', coordinates: [outerRing, hole] },
  });
  await openSignedIn();
  await getFieldCard(page).tap();
  await getButton(page, 'Edit field').tap();
  await expect(getButton(page, 'Point 1')).toBeVisible();
  await waitForBaseMap(page);

  await test.step('dragging a point changes the area, and one undo reverts the whole drag', async () => {
    const southWest = await getButton(page, 'Point 1').boundingBox();
    const northWest = await getButton(page, 'Point 4').boundingBox();
    // Doubling one side of the 2 ha rectangle makes a trapezoid of 3 ha. The hole has 0.1 ha.
    await dragFinger(getButton(page, 'Point 1'), [0, southWest.y - northWest.y]);
    await expect(getText(page, '2.90 ha')).toBeVisible();
    await getButton(page, 'Undo').tap();
    await expect(getText(page, '1.90 ha')).toBeVisible();
    await expect(getButton(page, 'Undo')).toBeDisabled();
  });

  await test.step('a tap beside an edge adds a point to it and keeps the hole', async () => {
    await tapMap(page, [0, 80]);
    await expect(getButton(page, 'Point 5')).toBeVisible();
    await Promise.all([waitForToast(page, 'Field saved'), getButton(page, 'Save').tap()]);

    const { polygon } = await producer.api.getField({ params: { id: field.id } });
    const [southWest, ...otherCorners] = outerRing;
    expect(polygon.coordinates).toEqual([[southWest, expect.any(Array), ...otherCorners], hole]);
  });
});

test('a field drawn around pasted coordinates is centered on them', async ({
  page,
  producer,
  openSignedIn,
}) => {
  await openSignedIn();
  await getButton(page, 'Add field').tap();
  await getButton(page, 'Find place').tap();
  await page.getByPlaceholder('Search').fill('https://maps.app.goo.gl/AbCdEf123');
  await expect(getText(page, 'This link has no coordinates in it')).toBeVisible();

  await page.getByPlaceholder('Search').fill(`37°34'24,6"K 32°46'28,2"D`);
  await getButton(page, 'Go to this point 37.57350, 32.77450').tap();
  await waitForBaseMap(page);
  await expect.poll(() => countMapPixels(page, MARKER_BLUE)).toBeGreaterThan(0);
  await drawCorners(page);
  await fillRequiredDetails(page);
  await getButton(page, 'Save').tap();

  await expect(getFieldCard(page)).toBeVisible();
  expect(await producer.api.listFields()).toMatchObject([
    { center: { latitude: expect.closeTo(37.5735, 4), longitude: expect.closeTo(32.7745, 4) } },
  ]);
});
