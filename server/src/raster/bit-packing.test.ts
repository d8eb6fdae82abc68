import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { packValues, unpackValues } from './bit-packing';

test.each(range(17))('values that span %i bits unpack to themselves', (bitCount) => {
  const maxDifference = 2 ** bitCount - 1;
  const differences = [maxDifference, 0, maxDifference >> 1, maxDifference, maxDifference & 5];
  const values = Int16Array.from(differences, (difference) => difference - 32_768);
  const unpacked = new Int16Array(values.length);
  const view = new DataView(new ArrayBuffer(100));
  packValues(view, 0, values);
  unpackValues(view, 0, unpacked);
  expect(unpacked).toEqual(values);
});

test('80 values that span 10 bits take 100 bytes and the header', () => {
  const values = Int16Array.from({ length: 80 }, (_, index) => 3000 + 10 * index);
  expect(packValues(new DataView(new ArrayBuffer(200)), 0, values)).toBe(103);
});
