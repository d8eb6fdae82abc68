import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { encodeGeoTiff } from '../../../../dev/stand-ins/imagery/generated-geotiff';
import { createRectangleFootprint, TEST_TILE } from '../../../../test/support/test-grids';
import { createBufferPool } from './buffer-pool';
import { readItem } from './item-reader';

const VEGETATION_CLASS = 4;
const NORTH_FIELD = { footprint: createRectangleFootprint(0, 0, 10, 10) };
const SOUTH_FIELD = { footprint: createRectangleFootprint(0, 118, 10, 10) };
const ITEM = {
  window: TEST_TILE,
  sceneClassUrl: 'scl.tif',
  bands: [{ name: 'red', url: 'red.tif', offset: 0 }],
};

const CLASS_FILE = createFile(20, 8, () => VEGETATION_CLASS);

type GetValue = (xM: number, yM: number) => number;

/** One column of two blocks, each 640 m a side. */
function createFile(pixelSizeM: number, bitsPerSample: number, getValue: GetValue) {
  const blockSizePx = 640 / pixelSizeM;
  const size = { widthPx: blockSizePx, heightPx: 2 * blockSizePx, blockSizePx };
  return encodeGeoTiff({ ...TEST_TILE, ...size, pixelSizeM, bitsPerSample }, () => getValue);
}

function createAccess(files: Record<string, Uint8Array>) {
  const fetchRange = (url: string, offset: number, destination: Buffer) => {
    const byteCount = Buffer.from(files[url]).copy(destination, 0, offset);
    return Promise.resolve(destination.subarray(0, byteCount));
  };
  return { fetchRange, borrowBuffer: createBufferPool(2) };
}

function readFields(redFile: Uint8Array) {
  const access = createAccess({ 'red.tif': redFile, 'scl.tif': CLASS_FILE });
  return readItem(access, ITEM, [NORTH_FIELD, SOUTH_FIELD]);
}

test('a pixel of a clear class is unusable where a band has no data', async () => {
  const redFile = createFile(10, 16, (xM) => (xM < TEST_TILE.originXM + 20 ? 0 : 500));
  const { value: batch } = await readFields(redFile).next();
  expect(batch.readings).toMatchObject([{ reading: { cloudPct: 20, coveredPixelCount: 80 } }]);
});

test('a block’s fields are yielded although the next block fails', async () => {
  const batches = readFields(createFile(10, 16, () => 500).subarray(0, -20));
  expect((await batches.next()).value.readings).toMatchObject([{ target: NORTH_FIELD }]);
  await expect(batches.next()).rejects.toThrow('Block 1 of red.tif is unreadable');
});

test('a field across several inflated chunks of one block gets every row', async () => {
  const createBlockFile = (pixelSizeM: number, bitsPerSample: number, getValue: GetValue) => {
    const sizePx = 10_240 / pixelSizeM;
    const size = { widthPx: sizePx, heightPx: sizePx, blockSizePx: sizePx };
    return encodeGeoTiff({ ...TEST_TILE, ...size, pixelSizeM, bitsPerSample }, () => getValue);
  };
  const getRowNumber = (_xM: number, yM: number) => Math.ceil((TEST_TILE.originYM - yM) / 10);
  const files = {
    'red.tif': createBlockFile(10, 16, getRowNumber),
    'scl.tif': createBlockFile(20, 8, () => VEGETATION_CLASS),
  };
  const column = { footprint: createRectangleFootprint(700, 100, 1, 600) };

  const { value: batch } = await readItem(createAccess(files), ITEM, [column]).next();

  expect([...batch.readings[0].reading.grid.red]).toEqual(range(101, 701));
});

test('a band with smaller blocks than another is read across them', async () => {
  const size = { widthPx: 64, heightPx: 128, blockSizePx: 32 };
  const files = {
    'red.tif': createFile(10, 16, () => 500),
    'nir.tif': encodeGeoTiff(
      { ...TEST_TILE, ...size, pixelSizeM: 10, bitsPerSample: 16 },
      () => (xM) => Math.ceil((xM - TEST_TILE.originXM) / 10),
    ),
    'scl.tif': CLASS_FILE,
  };
  const item = { ...ITEM, bands: [...ITEM.bands, { name: 'nir', url: 'nir.tif', offset: 0 }] };
  const row = { footprint: createRectangleFootprint(30, 0, 4, 1) };

  const { value: batch } = await readItem(createAccess(files), item, [row]).next();

  expect([...batch.readings[0].reading.grid.nir]).toEqual([31, 32, 33, 34]);
});
