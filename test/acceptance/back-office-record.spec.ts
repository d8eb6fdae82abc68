import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { encode } from 'fast-png';
import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';

import { expect, test } from '../support/browser/back-office-fixtures';
import { getButton, getHeading, getPanel, getTab, getTextbox } from '../support/browser/controls';
import {
  countMapPixels,
  dragFinger,
  SIGNAL_YELLOW,
  waitForBaseMap,
  ZONE_RED,
} from '../support/browser/map-actions';
import { waitForToast } from '../support/browser/wait-for-toast';
import { createTestActivity } from '../support/test-activities';
import { NATIONAL_ID, submitTestApplication } from '../support/test-applications';
import { createRectangle, createTestField } from '../support/test-fields';
import { addPassesWithDrop } from '../support/test-scenes';
import type { TestServer } from '../support/test-server';

const OVERLAP_BLUE = [11, 92, 173] as const;
const TILE_MAGENTA = [200, 0, 200] as const;
const MIN_SHAPE_PIXEL_COUNT = 100;

test.use({ hasTouch: true });

async function openFieldEditor(page: Page, name: string) {
  await page.getByRole('button', { name }).last().tap();
  await getButton(page, 'Edit field').tap();
  await expect(getButton(page, 'Point 1')).toBeVisible();
}

/** The stand-in's own style has no tiles in a test. */
async function serveBaseMapTiles(page: Page, server: TestServer) {
  const { url, mapStyleUrl } = server.standIns.imagery;
  const style = {
    version: 8,
    sources: { aerial: { type: 'raster', tiles: [`${url}/tiles/{z}/{x}/{y}.png`] } },
    layers: [{ id: 'aerial', type: 'raster', source: 'aerial' }],
  };
  const tile = encode({ width: 1, height: 1, channels: 3, data: Uint8Array.from(TILE_MAGENTA) });
  await page.route(mapStyleUrl, (route) => route.fulfill({ json: style }));
  await page.route(`${url}/tiles/**`, (route) =>
    route.fulfill({ contentType: 'image/png', body: Buffer.from(tile) }),
  );
}

function expectShapeOnMap(page: Page, color: Parameters<typeof countMapPixels>[1]) {
  return expect.poll(() => countMapPixels(page, color)).toBeGreaterThan(MIN_SHAPE_PIXEL_COUNT);
}

test('an officer sees what was submitted after the farmer redraws one field and deletes another', async ({
  page,
  server,
  producer,
  openSignedIn,
  openBackOffice,
}) => {
  addPassesWithDrop(server);
  await createTestField(producer);
  const upperField = await createTestField(producer, {
    name: 'Upper field',
    polygon: createRectangle({ widthM: 150, latitude: 37.602 }),
  });
  await createTestActivity(producer, upperField.id, { note: 'Against aphids' });
  await openSignedIn();

  await test.step('the farmer applies with both fields', async () => {
    await getTab(page, 'Campaigns').tap();
    await getButton(page, 'Apply without a campaign').tap();
    await getTextbox(page, 'Amount (TL)').fill('50000');
    await getTextbox(page, 'Purpose').fill('Seed');
    await getTextbox(page, 'National ID').fill(NATIONAL_ID);
    for (const name of ['Lower field', 'Upper field', 'I agree']) {
      await page.getByRole('checkbox', { name }).check();
    }
    await getButton(page, 'Submit').tap();
    await expect(getHeading(page, 'My Applications')).toBeVisible();
    await getButton(page, 'Back').tap();
    await getTab(page, 'Fields').tap();
  });

  await test.step('the farmer deletes one and redraws the other', async () => {
    await openFieldEditor(page, 'Upper field');
    await getButton(page, 'Delete field').tap();
    await getButton(page, 'Delete').tap();

    await openFieldEditor(page, 'Lower field');
    await waitForBaseMap(page);
    const southWest = await getButton(page, 'Point 1').boundingBox();
    const northWest = await getButton(page, 'Point 4').boundingBox();
    // Doubling one side of the 2 ha rectangle makes a trapezoid of 3 ha.
    await dragFinger(getButton(page, 'Point 1'), [0, southWest.y - northWest.y]);
    await Promise.all([waitForToast(page, 'Field saved'), getButton(page, 'Save').tap()]);
  });

  const staffPage = await openBackOffice('creditOfficer');
  await serveBaseMapTiles(staffPage, server);
  await staffPage.getByRole('cell', { name: producer.profile.displayName }).click();
  const notices = getPanel(staffPage, 'Flags and changes');
  const changes = getPanel(staffPage, 'Changes since submission');

  await test.step('the redrawn field keeps its submitted area', async () => {
    await notices.getByRole('link', { name: 'Lower field' }).first().click();
    await expect(changes).toContainText('Boundary redrawn2.00 ha (20.0 dekar) → 3.00 ha');
    await expect(getPanel(staffPage, 'Lower field')).toContainText('2.00 ha');
    await expect(getPanel(staffPage, 'Lower field')).toContainText('no credit decision');
  });

  await test.step('its zone and boundary are drawn over tiles that the content security policy allows', async () => {
    await expectShapeOnMap(staffPage, TILE_MAGENTA);
    await expectShapeOnMap(staffPage, ZONE_RED);
    await expectShapeOnMap(staffPage, SIGNAL_YELLOW);
  });

  await test.step('the deleted field keeps its submitted area and activity', async () => {
    await notices.getByRole('link', { name: 'Upper field' }).click();
    await expect(changes).toContainText('Field deleted');
    await expect(getPanel(staffPage, 'Upper field')).toContainText('1.50 ha');
    await expect(getPanel(staffPage, 'Activities')).toContainText('Against aphids');
  });

  await test.step("the export's PDF holds both fields", async () => {
    const [download] = await Promise.all([
      staffPage.waitForEvent('download'),
      getButton(staffPage, 'Download export').click(),
    ]);
    const files = unzipSync(await readFile(await download.path()));
    const { text } = await extractText(files['record.pdf'], { mergePages: true });
    expect(text).toContain('Lower field');
    expect(text).toContain('Upper field');
  });
});

test('an overlap and a shared national ID are shown without a base map, and block no decision', async ({
  server,
  producer,
  openBackOffice,
}) => {
  const application = await submitTestApplication(producer);
  const otherProducer = await server.signUp();
  // 50 m north of a field that measures 100 m from south to north.
  const otherField = await createTestField(otherProducer, {
    polygon: createRectangle({ latitude: 37.60045 }),
  });
  const otherApplication = await submitTestApplication(otherProducer, {
    fieldIds: [otherField.id],
  });
  const staffPage = await openBackOffice('creditOfficer');
  await staffPage.route(server.standIns.imagery.mapStyleUrl, () => undefined);
  await staffPage
    .getByRole('cell', { name: String(application.referenceNumber), exact: true })
    .click();

  const notices = getPanel(staffPage, 'Flags and changes');
  await expect(notices.getByRole('term')).toContainText([
    'The same national ID',
    'Overlaps another account’s field',
  ]);
  await expect(getButton(staffPage, 'Approve')).toBeEnabled();

  await getTab(staffPage, 'Field records (1)').click();
  await expect(getPanel(staffPage, 'Overlaps today')).toContainText(/50(\.\d)?%/);
  await expectShapeOnMap(staffPage, OVERLAP_BLUE);

  await notices.getByRole('link', { name: String(otherApplication.referenceNumber) }).click();
  await expect(
    getHeading(staffPage, `Application ${otherApplication.referenceNumber}`),
  ).toBeVisible();
});

test('no decision is offered before the notices have loaded', async ({
  producer,
  openBackOffice,
}) => {
  await submitTestApplication(producer);
  const page = await openBackOffice('creditOfficer');
  // A route that is never continued leaves its request pending.
  await page.route('**/review', () => undefined);

  await Promise.all([
    page.waitForRequest('**/review'),
    page.getByRole('row', { name: producer.profile.displayName }).click(),
  ]);

  await expect(getButton(page, 'Approve')).toBeHidden();
});
