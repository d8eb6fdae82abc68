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

/** One column of two blocks, each 640 m a side. */
function createFile(pixelSizeM: number, bitsPerSample: number, getValue: (xM: number) => number) {
  const blockSizePx = 640 / pixelSizeM;
  const size = { widthPx: blockSizePx, heightPx: 2 * blockSizePx, blockSizePx };
  return encodeGeoTiff({ ...TEST_TILE, ...size, pixelSizeM, bitsPerSample }, () => getValue);
}

function readFields(redFile: Uint8Array) {
  const files = { 'red.tif': redFile, 'scl.tif': createFile(20, 8, () => VEGETATION_CLASS) };
  const fetchRange = (url: keyof typeof files, offset: number, destination: Buffer) => {
    const byteCount = Buffer.from(files[url]).copy(destination, 0, offset);
    return Promise.resolve(destination.subarray(0, byteCount));
  };
  const access = { fetchRange, borrowBuffer: createBufferPool(2) };
  return readItem(access, ITEM, [NORTH_FIELD, SOUTH_FIELD]);
}

test('a pixel of a clear class is unusable where a band has no data', async () => {
  const redFile = createFile(10, 16, (xM) => (xM < TEST_TILE.originXM + 20 ? 0 : 500));
  const { value: batch } = await readFields(redFile).next();
  expect(batch.readings).toMatchObject([{ reading: { cloudPct: 20, coveredPixelCount: 80 } }]);
});

test('a row of blocks is yielded although the next row fails', async () => {
  const batches = readFields(createFile(10, 16, () => 500).subarray(0, -20));
  expect((await batches.next()).value.readings).toMatchObject([{ target: NORTH_FIELD }]);
  await expect(batches.next()).rejects.toThrow('Block 1 of red.tif is unreadable');
});
