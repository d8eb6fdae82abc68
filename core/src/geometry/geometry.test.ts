import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRectangle } from '../../../test/support/test-fields';
import { computeBounds, computeCenter } from './bounds';
import { computeAreaHa, computeDistanceM } from './geodesic';
import { createPolygon, isSamePolygon } from './polygon';

describe('geodesic measures', () => {
  test('200 by 100 m is 2 ha anywhere on Earth, in either winding', () => {
    const centers = fc.record({
      longitude: fc.integer({ min: -179, max: 179 }),
      latitude: fc.integer({ min: -85, max: 85 }),
    });
    const property = fc.property(centers, fc.boolean(), (center, isClockwise) => {
      const polygon = createRectangle(center);
      if (isClockwise) polygon.coordinates[0]?.reverse();
      expect(computeAreaHa(polygon)).toBeCloseTo(2, 3);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a hole is subtracted from the area', () => {
    const hole = createRectangle({ widthM: 100, heightM: 50 });
    const coordinates = [...createRectangle().coordinates, ...hole.coordinates];
    expect(computeAreaHa({ type: 'Polygon', coordinates })).toBeCloseTo(1.5, 3);
  });

  test('one degree of the equator is 111,319.49 m', () => {
    expect(computeDistanceM([10, 0], [11, 0])).toBeCloseTo(111_319.49, 2);
  });
});

describe('bounds and center', () => {
  const acrossAntimeridian = createPolygon([
    [
      [179, -17],
      [-177, -17],
      [-177, -15],
    ],
  ]);

  test('the bounds enclose a polygon across the prime meridian', () => {
    const polygon = createPolygon([
      [
        [-1, 50],
        [3, 50],
        [3, 52],
      ],
    ]);
    expect(computeBounds(polygon)).toEqual({ west: -1, south: 50, east: 3, north: 52 });
  });

  test('the bounds stay narrow across the antimeridian', () => {
    expect(computeBounds(acrossAntimeridian)).toEqual({
      west: 179,
      south: -17,
      east: 183,
      north: -15,
    });
  });

  test('the center has a valid longitude across the antimeridian', () => {
    expect(computeCenter(acrossAntimeridian)).toEqual({ longitude: -179, latitude: -16 });
  });
});

describe('isSamePolygon', () => {
  const triangle = createPolygon([
    [
      [0, 0],
      [1, 0],
      [1, 1],
    ],
  ]);

  test('ignores the winding and the first vertex', () => {
    expect(
      isSamePolygon(
        triangle,
        createPolygon([
          [
            [1, 1],
            [1, 0],
            [0, 0],
          ],
        ]),
      ),
    ).toBe(true);
  });

  test('detects a moved vertex', () => {
    expect(
      isSamePolygon(
        triangle,
        createPolygon([
          [
            [0, 0],
            [1, 0],
            [1, 1.0000001],
          ],
        ]),
      ),
    ).toBe(false);
  });
});
