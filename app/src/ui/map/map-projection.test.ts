import { expect, test } from 'vitest';

import { offsetPosition, projectPosition, resolveCamera } from './map-projection';

/** The latitude at which the Web Mercator square ends. */
const MAX_LATITUDE = 85.0511287798;

test('at zoom 0 the world fills 512 dp', () => {
  const corner = projectPosition(
    [180, MAX_LATITUDE],
    { center: [0, 0], zoom: 0 },
    { width: 512, height: 512 },
  );

  expect(corner).toEqual({ x: 512, y: expect.closeTo(0) });
});

test('an offset to the right and down moves a position to the east and south', () => {
  expect(offsetPosition([0, 0], { x: 256, y: 512 }, 1)).toEqual([
    90,
    expect.closeTo(-MAX_LATITUDE, 8),
  ]);
});

test('wide bounds are fitted between the side paddings', () => {
  const size = { width: 360, height: 500 };
  const bounds = { west: 26, south: 36, east: 45, north: 42 };

  const viewport = resolveCamera({ bounds, padding: 20 }, size);

  expect(projectPosition([26, 36], viewport, size).x).toBeCloseTo(20);
  expect(projectPosition([45, 42], viewport, size).x).toBeCloseTo(340);
});

test('by default, fitted bounds end left of the zoom buttons', () => {
  const size = { width: 360, height: 500 };
  const bounds = { west: 26, south: 36, east: 45, north: 42 };
  const zoomButtonsLeft = 302;

  const viewport = resolveCamera({ bounds }, size);

  expect(projectPosition([26, 36], viewport, size).x).toBeGreaterThan(0);
  expect(projectPosition([45, 36], viewport, size).x).toBeLessThan(zoomButtonsLeft);
});

test('the bounds of a single point get a finite zoom', () => {
  const bounds = { west: 32, south: 37, east: 32, north: 37 };

  expect(resolveCamera({ bounds }, { width: 360, height: 500 }).zoom).toBe(17.5);
});
