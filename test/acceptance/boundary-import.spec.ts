import type { FileChooser, Page } from '@playwright/test';

import { getButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { tapMap, waitForBaseMap } from '../support/browser/map-actions';
import { dropNextResponse } from '../support/browser/next-request';
import { waitForToast } from '../support/browser/wait-for-toast';
import { getReferencePath, isReferenceDataMissing } from '../support/reference-data';
import { createRectangle, createTestField } from '../support/test-fields';

const MAX_TAP_COUNT = 5;
const REFERENCE_FILE_NAMES = [
  'cadastre-download.json',
  'cadastre-download.kml',
  'cadastre-feature.json',
];

test.use({ hasTouch: true });

/** A 2 ha rectangle in a grid of five columns. Of 14 parcels, number 8 is at the center. */
function createParcelPolygon(parcelNumber: number) {
  return createRectangle({
    longitude: 32.8 + ((parcelNumber - 1) % 5) * 0.0023,
    latitude: 37.6 - Math.floor((parcelNumber - 1) / 5) * 0.00092,
  });
}

/** A file in the layout of TKGM Parsel Sorgu's GeoJSON download. */
function createCadastreFile(polygons: object[]) {
  const features = polygons.map((geometry, index) => ({
    type: 'Feature',
    geometry,
    properties: {
      Il: 'Konya',
      Ilce: 'Çumra',
      Mahalle: 'Denemeköy',
      Ada: '412',
      ParselNo: String(index + 1),
      Alan: '20.200,00',
      Nitelik: 'Tarla',
    },
  }));
  const buffer = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  return { name: 'parseller.json', mimeType: 'application/octet-stream', buffer };
}

/** Parcel 3 crosses itself. */
function createFileOf14Parcels() {
  const polygons = Array.from({ length: 14 }, (_value, index) => createParcelPolygon(index + 1));
  const [southWest, southEast, northEast, northWest] = polygons[2].coordinates[0];
  polygons[2].coordinates = [[southWest, northEast, southEast, northWest, southWest]];
  return createCadastreFile(polygons);
}

async function chooseFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').tap();
  await (await fileChooser).setFiles(files);
}

/** Saves the one parcel on screen, and returns the number of touches that the page received. */
async function countTapsToSave(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await chooseWheat(page);
  await Promise.all([waitForToast(page, '1 field saved'), getButton(page, 'Save 1 field').tap()]);
  return counter.evaluate(({ tapCount }) => tapCount);
}

async function chooseWheat(page: Page) {
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Crop: Choose').tap();
  await getButton(page, 'Wheat').tap();
}

test('a cadastre file becomes a field in at most five taps', async ({
  page,
  producer,
  openSignedIn,
}) => {
  await openSignedIn();
  await getButton(page, 'Add from a file').tap();
  await chooseFiles(page, createCadastreFile([createParcelPolygon(1)]));
  await expect(page.getByRole('checkbox')).toContainText('2.00 ha (20.0 dekar)');
  await expect(page.getByRole('checkbox')).toContainText(
    'Ada 412 · Parsel 1 · Registered 20.2 dekar',
  );

  expect(await countTapsToSave(page)).toBeLessThanOrEqual(MAX_TAP_COUNT);

  await expect(page.getByRole('button', { name: '412/1' })).toBeVisible();
  expect(await producer.api.listFields()).toMatchObject([
    { crop: 'wheat', areaHa: expect.closeTo(2, 2) },
  ]);
});

test.describe('reference files', () => {
  test.skip(isReferenceDataMissing, 'REFERENCE_DATA is not set');

  test('each cadastre format becomes a field in at most five taps', async ({
    page,
    producer,
    openSignedIn,
  }) => {
    await openSignedIn();

    for (const fileName of REFERENCE_FILE_NAMES) {
      await test.step(fileName, async () => {
        await getButton(page, 'Add from a file').tap();
        await chooseFiles(page, getReferencePath(`boundaries/${fileName}`));
        expect(await countTapsToSave(page)).toBeLessThanOrEqual(MAX_TAP_COUNT);
        const fields = await producer.api.listFields();
        expect(fields).toHaveLength(1);

        // The next file starts from an empty list, and gets a toast of its own.
        await producer.api.deleteField({ params: { id: fields[0].id } });
        await getButton(page, 'Refresh').tap();
        await expect(page.getByText('1 field saved')).toBeHidden();
      });
    }
  });
});

test('the parcels selected from 14 are saved once, despite a lost response', async ({
  page,
  context,
  producer,
  openSignedIn,
}) => {
  await createTestField(producer, { polygon: createParcelPolygon(1) });
  await openSignedIn();
  await getButton(page, 'Add field').tap();
  await getButton(page, 'Add from a file').tap();

  await test.step('an oversized file and an unsupported one are refused', async () => {
    const file = { name: 'tapu.pdf', mimeType: 'application/pdf' };
    await chooseFiles(page, { ...file, buffer: Buffer.alloc(10 * 1024 * 1024 + 1) });
    await expect(page.getByRole('alert')).toContainText('What you chose is over 10 MB');
    await chooseFiles(page, { ...file, buffer: Buffer.from('%PDF-1.7') });
    await expect(page.getByRole('alert')).toContainText('tapu.pdf: This is not a boundary file');
  });

  await test.step('the owned parcel and the invalid one are not selected', async () => {
    await chooseFiles(page, createFileOf14Parcels());
    await expect(page.getByText('12 of 14 selected')).toBeVisible();
    await expect(page.getByText('Already added as “Lower field”')).toBeVisible();
    await expect(page.getByText('Its boundary crosses itself')).toBeVisible();
  });

  await test.step('a parcel is deselected in the list, and another on the map', async () => {
    await page.getByRole('checkbox', { name: '412/2' }).tap();
    await waitForBaseMap(page);
    await tapMap(page, [0, 0]);
    await expect(page.getByText('10 of 14 selected')).toBeVisible();
  });

  await test.step('the choices survive going offline and a lost response', async () => {
    await chooseWheat(page);
    await context.setOffline(true);
    await expect(getButton(page, 'Save 10 fields')).toBeDisabled();
    await context.setOffline(false);
    await dropNextResponse(page, '**/fields/batch');
    await getButton(page, 'Save 10 fields').tap();
    await Promise.all([waitForToast(page, '10 fields saved'), getButton(page, 'Try again').tap()]);
  });

  const wheatFields = (await producer.api.listFields()).filter(({ crop }) => crop === 'wheat');
  const parcelNumbers = wheatFields.map(({ name }) => Number(name.split('/')[1]));
  expect(parcelNumbers.sort((a, b) => a - b)).toEqual([4, 5, 6, 7, 9, 10, 11, 12, 13, 14]);
});
