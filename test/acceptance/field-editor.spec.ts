import type { Page } from '@playwright/test';

import { getButton, getTextbox } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  countMapPixels,
  dragFinger,
  SIGNAL_YELLOW,
  tapMap,
  waitForBaseMap,
} from '../support/browser/map-actions';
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
async function openNewField(page: Page, { hasBaseMap = true } = {}) {
  await getButton(page, 'Add field').tap();
  await getButton(page, 'Find place').tap();
  await page.getByPlaceholder('Search').fill('cumra');
  await getButton(page, 'Çumra Konya').tap();
  await getButton(page, 'Zoom in').tap();
  await getButton(page, 'Zoom in').tap();
  if (hasBaseMap) await waitForBaseMap(page);
}

async function openSavedField(page: Page) {
  await getFieldCard(page).tap();
  await getButton(page, 'Edit field').tap();
  await expect(getButton(page, 'Point 1')).toBeVisible();
  await waitForBaseMap(page);
}

async function drawPoints(page: Page, offsets: readonly (typeof CORNERS)[number][]) {
  for (const [index, offset] of offsets.entries()) {
    await tapMap(page, offset);
    await expect(getButton(page, `Point ${index + 1}`)).toBeVisible();
  }
}

async function fillRequiredDetails(page: Page) {
  await getButton(page, 'Continue').tap();
  await getTextbox(page, 'Field name').fill('Lower field');
  await getButton(page, 'Crop').tap();
  await getButton(page, 'Wheat').tap();
}

function getFieldCard(page: Page) {
  return page.getByRole('button', { name: 'Lower field' });
}

function getText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test('saving two points is blocked with "At least 3 points"', async ({
  page,
  producer,
  openSignedIn,
}) => {
  await openSignedIn();
  await openNewField(page);
  await drawPoints(page, CORNERS.slice(0, 2));

  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText('At least 3 points');
  expect(await producer.api.listFields()).toEqual([]);
});

test('a field drawn in a searched district is listed with its area and earns 10 points', async ({
  page,
  producer,
  openSignedIn,
}) => {
  await openSignedIn();
  await openNewField(page);
  const { points: initialPoints } = await producer.api.getScore();
  await drawPoints(page, CORNERS);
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
  expect(await producer.api.getScore()).toMatchObject({ points: initialPoints + 10 });
});

test('a retry after a lost response saves one field', async ({ page, producer, openSignedIn }) => {
  await openSignedIn();
  await openNewField(page);
  await drawPoints(page, CORNERS);
  await fillRequiredDetails(page);
  await page.route('**/fields', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Could not reach the server');
  await page.unroute('**/fields');

  await getButton(page, 'Try again').tap();

  await expect(getFieldCard(page)).toBeVisible();
  expect(await producer.api.listFields()).toHaveLength(1);
});

test('the boundary is drawn while the base map does not answer', async ({
  page,
  server,
  openSignedIn,
}) => {
  await page.route(server.standIns.imagery.mapStyleUrl, () => undefined);
  await openSignedIn();
  await openNewField(page, { hasBaseMap: false });

  await drawPoints(page, CORNERS);

  await expect.poll(() => countMapPixels(page, SIGNAL_YELLOW)).toBeGreaterThan(400);
});

test('dragging a point changes the area, and one undo reverts the whole drag', async ({
  page,
  producer,
  openSignedIn,
}) => {
  await createTestField(producer);
  await openSignedIn();
  await openSavedField(page);
  const southWest = await getButton(page, 'Point 1').boundingBox();
  const northWest = await getButton(page, 'Point 4').boundingBox();

  // Doubling one side of the 2 ha rectangle makes a trapezoid of 3 ha.
  await dragFinger(getButton(page, 'Point 1'), [0, southWest.y - northWest.y]);
  await expect(getText(page, '3.00 ha')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await expect(getText(page, '2.00 ha')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a tap beside a saved boundary adds a point to that edge and keeps the holes', async ({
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
  await openSavedField(page);

  await tapMap(page, [0, 80]);
  await expect(getButton(page, 'Point 5')).toBeVisible();
  await getButton(page, 'Save').tap();

  await expect(getText(page, 'Field saved')).toBeVisible();
  const { polygon } = await producer.api.getField({ params: { id: field.id } });
  const [southWest, ...otherCorners] = outerRing;
  expect(polygon.coordinates).toEqual([[southWest, expect.any(Array), ...otherCorners], hole]);
});

test('a field is deleted only after a confirmation', async ({ page, producer, openSignedIn }) => {
  await createTestField(producer);
  await openSignedIn();
  await openSavedField(page);

  await getButton(page, 'Delete field').tap();
  await expect(getText(page, 'Delete “Lower field”?')).toBeVisible();
  expect(await producer.api.listFields()).toHaveLength(1);
  await getButton(page, 'Delete').tap();

  await expect(getText(page, 'Add your first field')).toBeVisible();
  expect(await producer.api.listFields()).toEqual([]);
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
  await drawPoints(page, CORNERS);
  await fillRequiredDetails(page);
  await getButton(page, 'Save').tap();

  await expect(getFieldCard(page)).toBeVisible();
  expect(await producer.api.listFields()).toMatchObject([
    { center: { latitude: expect.closeTo(37.5735, 4), longitude: expect.closeTo(32.7745, 4) } },
  ]);
});
