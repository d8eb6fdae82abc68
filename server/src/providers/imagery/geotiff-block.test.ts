import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { fromArrayBuffer, writeArrayBuffer } from 'geotiff';
import { expect, test } from 'vitest';

import { encodeGeoTiff } from '../../../../dev/stand-ins/imagery/generated-geotiff';
import { getRandom } from '../../../../dev/stand-ins/imagery/landscape/noise';
import { getReferencePath, isReferenceDataMissing } from '../../../../test/support/reference-data';
import { TEST_TILE } from '../../../../test/support/test-grids';
import { getCellIndex } from '../../raster/pixel-window';
import { groupByBlock } from './block-requests';
import { createBufferPool } from './buffer-pool';
import { readBlock } from './geotiff-block';
import { readGeoTiffLayout } from './geotiff-layout';

const SIZE_PX = 256;
const BAND_FORMAT = { epsg: TEST_TILE.epsg, cellSizeM: 10, bytesPerSample: 2 };
const ONE_BLOCK_LAYOUT = {
  ...TEST_TILE,
  pixelSizeM: 10,
  widthPx: SIZE_PX,
  heightPx: SIZE_PX,
  blockSizePx: SIZE_PX,
  bitsPerSample: 16,
};

const getNoise = (xM: number, yM: number) => Math.floor(65_536 * getRandom(1, xM, yM));
const NOISE_FILE = encodeGeoTiff(ONE_BLOCK_LAYOUT, () => getNoise);

/** Reads the first `width` samples of row `y` from a file of one block. */
async function readRow(file: Uint8Array, y: number, width: number, format = BAND_FORMAT) {
  const fetchedLengths: number[] = [];
  const fetchRange = (_url: string, offset: number, destination: Buffer) => {
    fetchedLengths.push(destination.length);
    const byteCount = Buffer.from(file).copy(destination, 0, offset);
    return Promise.resolve(destination.subarray(0, byteCount));
  };
  const layout = await readGeoTiffLayout(fetchRange, 'band.tif', format);
  const needed = { column: layout.extent.column, row: layout.extent.row + y, width, height: 1 };
  const [request] = groupByBlock(layout, [needed], (rectangle) => rectangle);
  const access = { fetchRange, borrowBuffer: createBufferPool(1) };
  let samples;
  await readBlock(access, layout, request, (rows) => {
    const start = getCellIndex(rows.extent, needed.column, needed.row);
    samples = rows.samples.slice(start, start + width);
  });
  return { samples, blockFetchLengths: fetchedLengths.slice(1) };
}

async function readRowWithLibrary(file: Uint8Array, y: number, width: number) {
  const image = await (await fromArrayBuffer(new Uint8Array(file).buffer)).getImage();
  const [samples] = await image.readRasters({ window: [0, y, width, y + 1] });
  return samples;
}

test('decodes the same samples as geotiff.js', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(SIZE_PX - 1),
      fc.integer({ min: 1, max: SIZE_PX }),
      async (y, width) => {
        const { samples } = await readRow(NOISE_FILE, y, width);
        expect(samples).toEqual(await readRowWithLibrary(NOISE_FILE, y, width));
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('fetches only the start of a block for its first rows', async () => {
  const { blockFetchLengths } = await readRow(NOISE_FILE, 10, SIZE_PX);
  expect(blockFetchLengths).toHaveLength(1);
  expect(blockFetchLengths[0]).toBeLessThan(NOISE_FILE.length / 4);
});

test('fetches the remainder when the first rows hold most of a block’s bytes', async () => {
  const noiseEndYM = TEST_TILE.originYM - 1000;
  const file = encodeGeoTiff(
    ONE_BLOCK_LAYOUT,
    () => (xM, yM) => (yM > noiseEndYM ? getNoise(xM, yM) : 0),
  );
  const { samples, blockFetchLengths } = await readRow(file, 99, SIZE_PX);
  expect(blockFetchLengths).toHaveLength(2);
  expect(samples).toEqual(await readRowWithLibrary(file, 99, SIZE_PX));
});

test('a file that ends inside a needed block is refused', async () => {
  await expect(readRow(NOISE_FILE.subarray(0, -1000), SIZE_PX - 1, 1)).rejects.toThrow(
    'Block 0 of band.tif is unreadable',
  );
});

test.each([
  { override: { epsg: 32_635 }, message: 'EPSG code is 32636, expected 32635' },
  { override: { cellSizeM: 20 }, message: 'cell width is 10, expected 20' },
  { override: { bytesPerSample: 1 }, message: 'BitsPerSample is 16, expected 8' },
])('a file is refused when its $message', async ({ override, message }) => {
  await expect(readRow(NOISE_FILE, 0, 1, { ...BAND_FORMAT, ...override })).rejects.toThrow(message);
});

test.each([
  {
    name: 'an uncompressed big-endian TIFF',
    file: new Uint8Array(writeArrayBuffer([1, 2, 3, 4], { width: 2, height: 2 })),
  },
  { name: 'an HTML page', file: Buffer.from('<html>Service unavailable</html>') },
  { name: 'a truncated header', file: NOISE_FILE.subarray(0, 100) },
])('$name is refused', async ({ file }) => {
  await expect(readRow(file, 0, 1)).rejects.toThrow('Unsupported GeoTIFF band.tif');
});

test.skipIf(isReferenceDataMissing).each([
  { name: 'B04', cellSizeM: 10, bytesPerSample: 2 },
  { name: 'B08', cellSizeM: 10, bytesPerSample: 2 },
  { name: 'B11', cellSizeM: 20, bytesPerSample: 2 },
  { name: 'SCL', cellSizeM: 20, bytesPerSample: 1 },
])('decodes the recorded $name window as geotiff.js does', async ({ name, ...format }) => {
  const file = readFileSync(getReferencePath(`replies/earth-search/c1-window/${name}.tif`));
  const { samples } = await readRow(file, 31, 32, { epsg: 32_750, ...format });
  expect(samples).toEqual(await readRowWithLibrary(file, 31, 32));
});
