import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPixel, createTestGrid } from '../../../test/support/test-grids';
import { decodeSceneGrid, encodeSceneGrid } from './scene-grid-codec';

const STORED_GRID = encodeSceneGrid(createTestGrid([[createPixel(0.5)]]));

test('a decoded grid equals the encoded one', () => {
  const values = fc.integer({ min: -32_768, max: 32_767 });
  const rows = fc.array(fc.record({ red: values, nir: values, blue: values }), {
    minLength: 7,
    maxLength: 7,
  });
  fc.assert(
    fc.property(fc.array(rows, { minLength: 1 }), fc.nat(11), (pixels, sceneClass) => {
      const grid = createTestGrid(pixels, sceneClass);
      expect(decodeSceneGrid(encodeSceneGrid(grid))).toEqual(grid);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a uniform grid, whose runs exceed 255 values, decodes to itself', () => {
  const grid = createTestGrid([Array.from({ length: 600 }, () => createPixel(0.5))]);
  expect(decodeSceneGrid(encodeSceneGrid(grid))).toEqual(grid);
});

test('an unknown format version is refused', () => {
  expect(() => decodeSceneGrid(STORED_GRID.with(0, 2))).toThrow('format version 2');
});

test('a truncated grid is refused', () => {
  expect(() => decodeSceneGrid(STORED_GRID.subarray(0, -1))).toThrow(RangeError);
});
