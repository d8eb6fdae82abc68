import { decode } from 'fast-png';
import proj4 from 'proj4';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createRectangle } from '../../../../test/support/test-fields';
import {
  addPass,
  CLOUD_CLASS,
  createWatchedField,
  resetImagery,
} from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';

const UTM_36 = proj4('EPSG:32636');
/** The north-west corner of the aligned field in UTM zone 36. */
const WEST_M = 482_000;
const NORTH_M = 4_161_000;
const NOW = '2026-06-15T09:00:00Z';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetImagery(server, NOW));
afterAll(() => server.stop());

/** Exactly 20 × 10 pixels. */
function createAlignedPolygon(westM = WEST_M) {
  const [eastM, southM] = [westM + 200, NORTH_M - 100];
  const ring = [
    [westM, southM],
    [eastM, southM],
    [eastM, NORTH_M],
    [westM, NORTH_M],
    [westM, southM],
  ];
  return { type: 'Polygon', coordinates: [ring.map((point) => UTM_36.inverse(point))] };
}

async function readHistory(polygon: object = createRectangle()) {
  const field = await createWatchedField(server, { polygon });
  await server.settle();
  return field.listScenes();
}

const polygon = createAlignedPolygon();

/** Covers `widthPx` of the aligned field's 20 columns, around its middle. */
function createCloudStripe(widthPx: number) {
  return { widthPx, heightPx: 40, sceneClass: CLOUD_CLASS };
}

describe('the figures of a scene', () => {
  it('gives the same index and no zone with and without the reflectance offset', async () => {
    addPass(server, '2026-06-06', { red: 0.05, nir: 0.4, hasOffset: false });
    addPass(server, '2026-06-11', { red: 0.05, nir: 0.4, hasOffset: true });

    const expected = { meanIndex: expect.closeTo(0.78, 2), zones: [] };
    expect(await readHistory()).toMatchObject([expected, expected]);
  });

  it('is ready at exactly 40% cloud', async () => {
    addPass(server, '2026-06-11', { polygon, patches: [createCloudStripe(8)] });

    expect(await readHistory(polygon)).toMatchObject([{ status: 'ready', cloudPct: 40 }]);
  });

  it('has no index and no raster above 40% cloud', async () => {
    addPass(server, '2026-06-11', { polygon, patches: [createCloudStripe(12)] });

    expect(await readHistory(polygon)).toMatchObject([
      { status: 'cloudy', cloudPct: 60, meanIndex: null, rasterUrl: null },
    ]);
  });

  it("takes its day from the bank's time zone", async () => {
    addPass(server, '2026-06-10', { capturedAt: '2026-06-10T22:30:00Z' });

    expect(await readHistory()).toMatchObject([{ capturedAt: '2026-06-11' }]);
  });
});

describe('several items on one day', () => {
  const cloudierButNewer = {
    index: 0.3,
    patches: [createCloudStripe(4)],
    generatedAt: '2026-06-13T00:00:00Z',
  };
  const clearButOlder = { index: 0.4, generatedAt: '2026-06-11T12:00:00Z' };
  const best = { index: 0.75, generatedAt: '2026-06-12T00:00:00Z' };

  it.each([
    ['first', [best, clearButOlder, cloudierButNewer]],
    ['last', [cloudierButNewer, clearButOlder, best]],
  ])('keeps one scene and no zone when the best item arrives %s', async (_order, scripts) => {
    addPass(server, '2026-06-06', { polygon, index: 0.75 });
    const field = await createWatchedField(server, { polygon });
    await server.settle();

    for (const script of scripts) {
      addPass(server, '2026-06-11', { polygon, ...script });
      await server.runJob('sweepImagery');
    }

    expect(await field.listScenes()).toMatchObject([
      { capturedAt: '2026-06-11', meanIndex: expect.closeTo(0.75, 3), zones: [] },
      { capturedAt: '2026-06-06' },
    ]);
  });

  it('takes the part of a split pass that shows more of the field', async () => {
    const gap = { heightPx: 40, widthPx: 40, isNoData: true };
    addPass(server, '2026-06-11', { polygon, index: 0.5, patches: [{ ...gap, columnPx: -6 }] });
    addPass(server, '2026-06-11', { polygon, index: 0.7, patches: [{ ...gap, columnPx: -46 }] });

    expect(await readHistory(polygon)).toMatchObject([
      { cloudPct: 20, meanIndex: expect.closeTo(0.7, 3) },
    ]);
  });

  it('lists no scene for a pass whose swath misses the field', async () => {
    addPass(server, '2026-06-11', { patches: [{ widthPx: 60, heightPx: 60, isNoData: true }] });

    expect(await readHistory()).toEqual([]);
  });
});

describe('seams and overlaps', () => {
  const MIDDLE_M = WEST_M + 100;

  it('counts every pixel once across two blocks', async () => {
    const grid = { originXM: MIDDLE_M - 640 };
    const eastHalf = { widthPx: 10, heightPx: 40, columnPx: 0, index: 0.4 };
    addPass(server, '2026-06-11', {
      polygon,
      grid,
      blockSizePx: 64,
      index: 0.8,
      patches: [eastHalf],
    });

    expect(await readHistory(polygon)).toMatchObject([
      { cloudPct: 0, meanIndex: expect.closeTo(0.6, 6) },
    ]);
  });

  it('takes the tile that holds the whole field at a seam of two tiles', async () => {
    addPass(server, '2026-06-11', { polygon, index: 0.7 });
    addPass(server, '2026-06-11', { polygon, index: 0.2, grid: { originXM: WEST_M + 40 } });

    expect(await readHistory(polygon)).toMatchObject([
      { cloudPct: 0, meanIndex: expect.closeTo(0.7, 3) },
    ]);
  });

  it('keeps one grid at a seam of two UTM zones', async () => {
    const seamPolygon = createRectangle({ longitude: 36.02 });
    for (const day of ['2026-01-06', '2026-06-11']) {
      addPass(server, day, { polygon: seamPolygon, index: 0.3, grid: { epsg: 32636 } });
      addPass(server, day, { polygon: seamPolygon, index: 0.7, grid: { epsg: 32637 } });
    }

    const expected = { cloudPct: 0, meanIndex: expect.closeTo(0.7, 3), zones: [] };
    expect(await readHistory(seamPolygon)).toMatchObject([expected, expected]);
  });

  it('keeps the grid of a field from before footprints were stored', async () => {
    const seamPolygon = createRectangle({ longitude: 36.02 });
    addPass(server, '2026-01-06', { polygon: seamPolygon, index: 0.3, grid: { epsg: 32636 } });
    const field = await createWatchedField(server, { polygon: seamPolygon });
    await server.settle();
    await server.services.db.updateTable('fieldImagery').set({ footprint: null }).execute();
    addPass(server, '2026-06-11', { polygon: seamPolygon, index: 0.3, grid: { epsg: 32636 } });
    addPass(server, '2026-06-11', { polygon: seamPolygon, index: 0.7, grid: { epsg: 32637 } });

    await server.runJob('sweepImagery');

    const expected = { meanIndex: expect.closeTo(0.3, 3) };
    expect(await field.listScenes()).toMatchObject([expected, expected]);
  });

  it("uses the neighbouring UTM zone's tile when no other covers the field", async () => {
    const seamPolygon = createRectangle({ longitude: 36.02 });
    addPass(server, '2026-06-11', { polygon: seamPolygon, grid: { epsg: 32636 } });

    expect(await readHistory(seamPolygon)).toMatchObject([{ status: 'ready', cloudPct: 0 }]);
  });

  it("counts shared pixels for each of two people's overlapping fields", async () => {
    const western = await createWatchedField(server, { polygon });
    const eastern = await createWatchedField(server, { polygon: createAlignedPolygon(MIDDLE_M) });
    await server.settle();
    const sharedHalf = { widthPx: 10, heightPx: 40, columnPx: 0, index: 0.4 };
    addPass(server, '2026-06-11', { polygon, index: 0.8, patches: [sharedHalf] });

    await server.runJob('sweepImagery');

    const expected = [{ meanIndex: expect.closeTo(0.6, 6) }];
    expect(await western.listScenes()).toMatchObject(expected);
    expect(await eastern.listScenes()).toMatchObject(expected);
  });

  it('accepts a field that lies between the centres of two rows of pixels', async () => {
    const [longitude, latitude] = UTM_36.inverse([500_000, NORTH_M]);
    const strip = createRectangle({ longitude, latitude, widthM: 300, heightM: 6 });
    addPass(server, '2026-06-11', { polygon: strip });

    const field = await createWatchedField(server, { polygon: strip });
    await server.settle();

    expect(await field.getOverview()).toMatchObject({
      isTooSmallToJudge: true,
      isReadingImagery: false,
    });
    expect(await field.listScenes()).toEqual([]);
  });
});

describe('rasters', () => {
  async function createFieldWithRaster() {
    addPass(server, '2026-06-11', { id: 'item', polygon });
    const field = await createWatchedField(server, { polygon });
    await server.settle();
    const getRasterUrl = async () => String((await field.listScenes())[0]?.rasterUrl);
    return { ...field, getRasterUrl };
  }

  it('draws an opaque area as large as the field between its corners', async () => {
    const { producer, listScenes } = await createFieldWithRaster();
    const [{ rasterUrl, rasterCorners }] = await listScenes();

    const response = await server.sendRequest('GET', rasterUrl, producer);

    const { data, palette } = decode(await response.arrayBuffer());
    const opaqueShare = data.filter((entry) => palette?.[entry]?.[3] === 255).length / data.length;
    const [[westM, northM], , [eastM, southM]] = rasterCorners.map((corner) =>
      UTM_36.forward(corner),
    );
    expect((opaqueShare * (eastM - westM) * (northM - southM)) / 10_000).toBeCloseTo(2, 2);
  });

  it('answers 404 to another person', async () => {
    const { getRasterUrl } = await createFieldWithRaster();

    const response = await server.sendRequest('GET', await getRasterUrl(), await server.signUp());

    expect(response.status).toBe(404);
  });

  it('moves to a new URL when the item is reprocessed', async () => {
    const { producer, getRasterUrl } = await createFieldWithRaster();
    const previousUrl = await getRasterUrl();

    addPass(server, '2026-06-11', { id: 'item', polygon, generatedAt: '2026-06-14T00:00:00Z' });
    await server.runJob('sweepImagery');

    expect((await server.sendRequest('GET', previousUrl, producer)).status).toBe(404);
    expect((await server.sendRequest('GET', await getRasterUrl(), producer)).status).toBe(200);
  });

  it.each([
    ['keeps', '2028-06-11', expect.any(String)],
    ['purges', '2028-06-12', null],
  ])(
    '%s the raster of 2026-06-11 on %s, and keeps its figures',
    async (_action, today, rasterUrl) => {
      const field = await createFieldWithRaster();

      server.clock.set(`${today}T09:00:00Z`);
      await server.runJob('sweepImagery');
      server.clock.set(NOW);

      expect(await field.listScenes()).toMatchObject([
        { rasterUrl, meanIndex: expect.closeTo(0.75, 3) },
      ]);
    },
  );
});
