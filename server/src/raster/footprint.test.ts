import { createPolygon } from '@farm/core/geometry/polygon';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createPixelRing,
  createRectangleFootprint,
  TEST_TILE,
  toGridPoint,
  toPosition,
} from '../../../test/support/test-grids';
import { computeFootprint, selectPixels } from './footprint';

test('a pixel belongs to the field only if its centre is inside', () => {
  expect(createRectangleFootprint(0.49, 0.49, 2.02, 2.02).pixelCount).toBe(9);
  expect(createRectangleFootprint(0.51, 0.51, 1.98, 1.98).pixelCount).toBe(1);
});

test('a hole has no pixels', () => {
  const polygon = createPolygon([createPixelRing(0, 0, 10, 10), createPixelRing(2, 2, 3, 4)]);
  expect(computeFootprint(polygon, TEST_TILE.epsg).pixelCount).toBe(88);
});

test('a strip between two rows of centres has a window but no pixel', () => {
  expect(createRectangleFootprint(0.1, 0.6, 20, 0.8)).toMatchObject({
    pixelCount: 0,
    window: { width: 21, height: 2 },
  });
});

/** Within the projection's error of 0.1 mm of the line through an edge of `ring`. */
function isNearEdge([x, y]: number[], ring: number[][]) {
  const errorPx = 1e-5;
  return ring.some(([x1, y1], index) => {
    const [x2, y2] = ring.at(index - 1);
    const crossProduct = (x2 - x1) * (y - y1) - (y2 - y1) * (x - x1);
    return Math.abs(crossProduct) < errorPx * Math.hypot(x2 - x1, y2 - y1);
  });
}

test('selects the same pixels as a point-in-polygon test of every centre', () => {
  // The irrational step keeps nearly all centres off the edges.
  const coordinates = fc.integer({ min: 1, max: 1400 }).map((value) => (value * Math.SQRT2) / 100);
  const rings = fc.uniqueArray(
    fc.tuple(
      coordinates,
      coordinates.map((y) => y + Math.PI / 100),
    ),
    { minLength: 3, maxLength: 12, selector: String },
  );
  const tilePixels = Array.from({ length: 400 }, (_, index) => [
    index % 20,
    Math.floor(index / 20),
  ]);
  fc.assert(
    fc.property(rings, (ring) => {
      fc.pre(!tilePixels.some(([x, y]) => isNearEdge([x + 0.5, y + 0.5], ring)));
      const expected = tilePixels.filter(([x, y]) =>
        booleanPointInPolygon([x + 0.5, y + 0.5], createPolygon([ring])),
      );
      const footprint = computeFootprint(createPolygon([ring.map(toPosition)]), TEST_TILE.epsg);
      expect(selectPixels(footprint, () => true)).toEqual(
        expected.map((pixel, index) => ({ index, ...toGridPoint(pixel) })),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
