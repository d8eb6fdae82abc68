import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPixel, createTestGrid } from '../../../test/support/test-grids';
import {
  decodeFootprint,
  decodeNdviGrid,
  decodeSceneGrid,
  encodeFootprint,
  encodeSceneGrid,
} from './scene-grid-codec';

const GRID = createTestGrid([
  [
    { red: 410, nir: 3900, blue: 250 },
    { red: -12, nir: 4100, blue: 260 },
    { red: -32_768, nir: 32_767, blue: 270 },
  ],
  [
    { red: 520, nir: 3500, blue: 280 },
    { red: 530, nir: 3600, blue: 290 },
    { red: 540, nir: 3700, blue: 300 },
  ],
]);
/** `GRID` as databases hold it in format version 1. These bytes must never change. */
const STORED_GRID = Buffer.from(
  'AXx/AACAuwAA/6b5/wQAAAADAAAAAgAAAAEAAAADAAIAAAADAACAEJqB9H8AAAiC' +
    'EoIcgqwND5ABLMGUHABABkAGAPoABoBCeagMAQIAAQEDBP8E5Q==',
  'base64',
);

test('a grid stored in format version 1 decodes whole', () => {
  expect(decodeSceneGrid(STORED_GRID)).toEqual(GRID);
});

test('the partial decoding gives the footprint, red, near-infrared and mask', () => {
  const { footprint, red, nir, usable } = GRID;
  expect(decodeNdviGrid(STORED_GRID)).toEqual({ footprint, red, nir, usable });
});

test('a footprint is stored as the header and the two spans that start its grid', () => {
  expect(Buffer.from(encodeFootprint(GRID.footprint))).toEqual(STORED_GRID.subarray(0, 37));
});

test('a stored footprint decodes whole', () => {
  expect(decodeFootprint(STORED_GRID.subarray(0, 37))).toEqual(GRID.footprint);
});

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
