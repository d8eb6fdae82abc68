import { pino } from 'pino';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { startImageryStandIn } from '../../../../dev/stand-ins/imagery/imagery-stand-in';
import {
  createScriptedSource,
  type ScriptedScene,
} from '../../../../dev/stand-ins/imagery/scripted-source';
import {
  createPixelRing,
  createRectangleFootprint,
  TEST_TILE,
  toPosition,
} from '../../../../test/support/test-grids';
import { findDropPatches } from '../../raster/drop-patches';
import type { Footprint } from '../../raster/footprint';
import { decodeSceneGrid, encodeSceneGrid } from '../../raster/scene-grid-codec';
import { createStacImageryProvider } from './stac-imagery-provider';

const NOW = new Date('2026-06-15T09:00:00Z');
const CLOUD_CLASS = 9;
const FIELD = createRectangleFootprint(20, 20, 10, 10);

const source = createScriptedSource();
const standIn = await startImageryStandIn({ clock: { now: () => NOW }, source });

afterEach(() => standIn.setFault(undefined));
afterAll(() => standIn.stop());

function createPatch(x: number, y: number, widthPx: number, heightPx: number) {
  return { anchor: toPosition([0, 0]), columnPx: x, rowPx: y, widthPx, heightPx };
}

/** Reads a tile of 160 pixels a side in blocks of 64, and returns the readings in footprint order. */
async function readScene(
  script: Partial<ScriptedScene>,
  footprints: Footprint[],
  timeoutMs?: number,
) {
  source.clearScenes();
  source.addScene({
    polygon: { coordinates: [createPixelRing(0, 0, 160, 160)] },
    capturedAt: NOW.toISOString(),
    grid: { ...TEST_TILE, widthPx: 160, heightPx: 160 },
    ...script,
  });
  const settings = { STAC_URL: standIn.stacUrl, STAC_COLLECTION: 'sentinel-2-c1-l2a' };
  const provider = createStacImageryProvider(settings, pino({ level: 'silent' }), timeoutMs);
  const [item] = await provider.searchItems({ bbox: [32, 37, 33, 38], from: NOW, to: NOW });
  standIn.requestUrls.length = 0;

  const readings = [];
  let bytesRead = 0;
  const targets = footprints.map((footprint, index) => ({ footprint, index }));
  for await (const batch of provider.readItem(item, targets)) {
    for (const { target, reading } of batch.readings) readings[target.index] = reading;
    bytesRead += batch.bytesRead;
  }
  const redRequestCount = standIn.requestUrls.filter((url) => url.endsWith('B04.tif')).length;
  return { readings, bytesRead, redBlockCount: redRequestCount - 1 };
}

test('the same reflectance gives the same index and no drop, with and without the offset', async () => {
  const surface = { red: 0.05, nir: 0.4 };
  const [previous] = (await readScene({ ...surface, hasOffset: false }, [FIELD])).readings;
  const [current] = (await readScene({ ...surface, hasOffset: true }, [FIELD])).readings;

  expect(previous.meanIndex).toBeCloseTo(0.78, 2);
  expect(current.meanIndex).toBe(previous.meanIndex);
  expect(findDropPatches(previous.grid, current.grid)).toEqual([]);
});

test('a field across four blocks gets each pixel once, in its position', async () => {
  const patches = [
    { ...createPatch(63, 63, 1, 1), red: 0.0001 },
    { ...createPatch(64, 63, 2, 1), red: 0.0002 },
    { ...createPatch(63, 64, 1, 1), red: 0.0003 },
    { ...createPatch(64, 64, 2, 1), red: -0.0004 },
  ];
  const { readings } = await readScene({ patches }, [createRectangleFootprint(63, 63, 3, 2)]);
  expect([...readings[0].grid.red]).toEqual([1, 2, 2, 3, -4, -4]);
});

test('overlapping fields each get all of their pixels', async () => {
  const script = { index: 0.8, patches: [{ ...createPatch(25, 20, 5, 10), index: 0.4 }] };
  const { readings } = await readScene(script, [FIELD, createRectangleFootprint(25, 20, 20, 10)]);
  expect(readings).toMatchObject([
    { usablePixelCount: 100, meanIndex: expect.closeTo(0.6, 6) },
    { usablePixelCount: 200, meanIndex: expect.closeTo(0.7, 6) },
  ]);
});

test('a 20 m cloud cell masks the pixels under it', async () => {
  const patches = [{ ...createPatch(20, 20, 4, 2), sceneClass: CLOUD_CLASS }];
  const { readings } = await readScene({ patches }, [createRectangleFootprint(21, 21, 10, 10)]);
  expect(readings[0].cloudPct).toBe(3);
});

test.each([
  { position: 'within one block', x: 26 },
  { position: 'across two blocks', x: 42 },
])('a stored grid keeps cloud up to 200 m from the field, $position', async ({ x }) => {
  const patches = [
    { ...createPatch(x + 28, 26, 2, 2), sceneClass: CLOUD_CLASS },
    { ...createPatch(x + 30, 26, 2, 2), sceneClass: CLOUD_CLASS },
  ];
  const { readings } = await readScene({ patches }, [createRectangleFootprint(x, 26, 9.9, 10)]);
  const { sceneClasses } = decodeSceneGrid(encodeSceneGrid(readings[0].grid));
  expect(sceneClasses.filter((value) => value === CLOUD_CLASS)).toHaveLength(1);
});

test.each([
  { side: 'west', x: -2, y: 20 },
  { side: 'north', x: 20, y: -2 },
  { side: 'east', x: 152, y: 20 },
  { side: 'south', x: 20, y: 152 },
])('pixels beyond the $side edge of the tile are unusable', async ({ x, y }) => {
  const { readings } = await readScene({ index: 0.5 }, [createRectangleFootprint(x, y, 10, 10)]);
  expect(readings).toMatchObject([{ cloudPct: 20, coveredPixelCount: 80, meanIndex: 0.5 }]);
});

test('fields wholly outside the tile get no reading', async () => {
  const { readings } = await readScene({}, [
    createRectangleFootprint(0, -500, 5, 5),
    createRectangleFootprint(0, 500, 5, 5),
  ]);
  expect(readings).toEqual([]);
});

test('a block is fetched once for all the fields that touch it', async () => {
  const footprints = [5, 30, 60, 90].map((y) => createRectangleFootprint(20, y, 10, 10));
  expect((await readScene({}, footprints)).redBlockCount).toBe(2);
});

test('a block whose fields are all cloudy is not fetched', async () => {
  const patches = [{ ...createPatch(0, 0, 64, 64), sceneClass: CLOUD_CLASS }];
  const { redBlockCount } = await readScene({ patches }, [
    FIELD,
    createRectangleFootprint(80, 20, 10, 10),
  ]);
  expect(redBlockCount).toBe(1);
});

test('the bytes read include three bands of 64 × 64 uncompressed samples', async () => {
  const clear = await readScene({}, [FIELD]);
  const cloudy = await readScene({ sceneClass: CLOUD_CLASS }, [FIELD]);
  expect(clear.bytesRead - cloudy.bytesRead).toBeCloseTo(3 * 64 * 64 * 2, -3);
});

describe('a read fails', () => {
  const urlPattern = /B08/;

  test('when the host does not answer in time', async () => {
    standIn.setFault({ kind: 'hang', urlPattern });
    await expect(readScene({}, [FIELD], 1000)).rejects.toThrow('Timeout');
  });

  test('when a response is truncated', async () => {
    standIn.setFault({ kind: 'truncate', urlPattern });
    await expect(readScene({}, [FIELD])).rejects.toThrow(/B08.tif failed.*Expected \d+ bytes/);
  });

  test('when the host ignores Range', async () => {
    standIn.setFault({ kind: 'status', status: 200, body: 'x'.repeat(1_000_000), urlPattern });
    await expect(readScene({}, [FIELD])).rejects.toThrow('for a Range request, got HTTP 200');
  });

  test('when a footprint is on the grid of another UTM zone', async () => {
    const footprint = { ...FIELD, window: { ...FIELD.window, epsg: 32_635 } };
    await expect(readScene({}, [footprint])).rejects.toThrow('not on the grid');
  });
});
