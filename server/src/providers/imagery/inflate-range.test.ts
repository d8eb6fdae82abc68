import { randomBytes } from 'node:crypto';
import { constants, deflateSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { inflateRange } from './inflate-range';

const OUTPUT = randomBytes(1_000_000);
const COMPRESSED = deflateSync(OUTPUT);

function createRange(startByte: number, endByte: number) {
  return { startByte, endByte, totalBytes: OUTPUT.length };
}

test.each([
  ['a range within one chunk', 300_000, 310_000],
  ['a range across two chunks', 520_000, 530_000],
  ['the last bytes', 990_000, 1_000_000],
  ['a range longer than a chunk', 100_000, 900_000],
])('inflates %s', async (_name, startByte, endByte) => {
  const bytes = await inflateRange(COMPRESSED, createRange(startByte, endByte), constants.Z_FINISH);

  expect(bytes.equals(OUTPUT.subarray(startByte, endByte))).toBe(true);
});

test('a prefix that ends before the range gives no bytes', async () => {
  const prefix = COMPRESSED.subarray(0, 400_000);

  const bytes = await inflateRange(prefix, createRange(500_000, 510_000), constants.Z_SYNC_FLUSH);

  expect(bytes).toHaveLength(0);
});

test('a wrong checksum is refused, although the range ends before it', async () => {
  const corrupted = Buffer.concat([COMPRESSED.subarray(0, -4), Buffer.alloc(4, 0xff)]);

  await expect(inflateRange(corrupted, createRange(0, 10), constants.Z_FINISH)).rejects.toThrow(
    'incorrect data check',
  );
});
