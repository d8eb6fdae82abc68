import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createPixel,
  createTestGrid,
  TEST_TILE,
  toGridPoint,
  toTilePoint,
} from '../../../test/support/test-grids';
import { findDropPatches } from './drop-patches';
import { computeFootprint, selectPixels } from './footprint';
import { traceOutline } from './outline';

const RANDOM_PATCHES = fc
  .sample(
    fc.array(fc.array(fc.constantFrom(0.3, 0.3, 0.7), { minLength: 9, maxLength: 9 }), {
      minLength: 5,
      maxLength: 9,
    }),
    { seed: 1, numRuns: 100 },
  )
  .flatMap((rows) =>
    findDropPatches(
      createTestGrid(rows.map((row) => row.map(() => createPixel(0.7)))),
      createTestGrid(rows.map((row) => row.map(createPixel))),
    ),
  );

function traceRings(...rows: string[]) {
  const pixels = rows.flatMap((row, y) =>
    [...row.matchAll(/#/g)].map(({ index }) => toGridPoint([index, y])),
  );
  return traceOutline(pixels, TEST_TILE.epsg).coordinates.map((ring) =>
    ring.map(toTilePoint).join(' '),
  );
}

test('a rectangle is a closed counterclockwise ring of its four corners', () => {
  expect(traceRings('###', '###')).toEqual(['0,2 3,2 3,0 0,0 0,2']);
});

test('a gap that touches the shell at a corner is a clockwise hole', () => {
  expect(traceRings('###', '#.#', '##.')).toEqual([
    '0,3 2,3 2,2 3,2 3,0 0,0 0,3',
    '2,1 2,2 1,2 1,1 2,1',
  ]);
});

test('an outline encloses exactly its pixels', () => {
  const listPoints = (pixels: { column: number; row: number }[]) =>
    pixels.map(({ column, row }) => [column, row]);
  for (const { pixels } of RANDOM_PATCHES) {
    const footprint = computeFootprint(traceOutline(pixels, TEST_TILE.epsg), TEST_TILE.epsg);
    expect(listPoints(selectPixels(footprint, () => true))).toEqual(listPoints(pixels));
  }
});

test('no ring touches itself', () => {
  const rings = RANDOM_PATCHES.flatMap(
    ({ pixels }) => traceOutline(pixels, TEST_TILE.epsg).coordinates,
  );
  for (const ring of rings) expect(new Set(ring.map(String)).size).toBe(ring.length - 1);
});
