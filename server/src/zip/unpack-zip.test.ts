import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { unpackZip } from './unpack-zip';

const MAX_BYTES = 10_000;
const CONTENT = Buffer.alloc(6000, 'a');

/** A zip of `CONTENT` whose central directory states `size` as one of the entry's sizes. */
function buildZipWithFalseSize(property: 'compressedSize' | 'uncompressedSize', size: number) {
  const zip = Buffer.from(zipSync({ 'a.txt': CONTENT }));
  const propertyOffset = { compressedSize: 20, uncompressedSize: 24 }[property];
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + propertyOffset);
  return zip;
}

test.each([0, 9000])('an entry with the false size %i is read whole', async (size) => {
  const files = await unpackZip(buildZipWithFalseSize('uncompressedSize', size), MAX_BYTES);

  expect(files).toEqual(new Map([['a.txt', CONTENT]]));
});

test('compressed sizes over the limit are refused before any data is read', async () => {
  const zip = buildZipWithFalseSize('compressedSize', MAX_BYTES + 1);

  expect(await unpackZip(zip, MAX_BYTES)).toBeNull();
});
