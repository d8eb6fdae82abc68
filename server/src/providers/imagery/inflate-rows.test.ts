import { randomBytes } from 'node:crypto';
import { constants, deflateSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { inflateRows } from './inflate-rows';

const ROW_BYTES = 1000;
/** Random bytes do not compress, so a prefix of the stream holds nearly as many of them. */
const ROWS = randomBytes(1000 * ROW_BYTES);
const COMPRESSED = deflateSync(ROWS);

async function collectRows(compressed: Buffer, finishFlush: number) {
  const output = Buffer.alloc(ROWS.length);
  const rowCount = await inflateRows(
    compressed,
    { rowBytes: ROW_BYTES, finishFlush },
    (bytes, firstRowIndex) => bytes.copy(output, firstRowIndex * ROW_BYTES),
  );
  return { output, rowCount };
}

test('every row arrives with its index', async () => {
  const { output } = await collectRows(COMPRESSED, constants.Z_FINISH);

  expect(output.equals(ROWS)).toBe(true);
});

test('a prefix that ends within a row gives only the rows before it', async () => {
  const { rowCount } = await collectRows(COMPRESSED.subarray(0, 400_900), constants.Z_SYNC_FLUSH);

  expect(rowCount).toBe(400);
});

test('a wrong checksum is refused', async () => {
  const corrupted = Buffer.concat([COMPRESSED.subarray(0, -4), Buffer.alloc(4, 0xff)]);

  await expect(collectRows(corrupted, constants.Z_FINISH)).rejects.toThrow('incorrect data check');
});
