import { createPolygon } from '@farm/core/geometry/polygon';
import { HEALTH_RAMP } from '@farm/core/imagery/health';
import { decode } from 'fast-png';
import { expect, test } from 'vitest';

import {
  createPixel,
  createPixelRing,
  createRectangleFootprint,
  createTestGrid,
  TEST_TILE,
  toTilePoint,
} from '../../../test/support/test-grids';
import { computeFootprint } from './footprint';
import { renderOverlayPng } from './overlay';
import { getWindowCorners } from './pixel-window';
import { createSceneGrid, type SceneGrid } from './scene-grid';

const CLOUD_CLASS = 9;

/** The distinct RGBA colours over one tile pixel, with the image positioned by its corners. */
function listColors(grid: SceneGrid, x: number, y: number) {
  const { width, data, palette } = decode(renderOverlayPng(grid));
  const [[left, top], [right]] = getWindowCorners(grid.footprint.window).map(toTilePoint);
  const scale = width / (right - left);
  const entries = Array.from(
    { length: scale ** 2 },
    (_, index) =>
      data[
        ((y - top) * scale + Math.floor(index / scale)) * width +
          (x - left) * scale +
          (index % scale)
      ],
  );
  return [...new Set(entries)].map(
    (entry) => `#${Buffer.from(palette[entry]).toString('hex').toUpperCase()}`,
  );
}

test('a pixel at a ramp stop is a solid square of that stop’s colour', () => {
  const grid = createTestGrid([HEALTH_RAMP.map(({ index }) => createPixel(index))]);
  expect(HEALTH_RAMP.map((_, x) => listColors(grid, x, 0))).toEqual(
    HEALTH_RAMP.map(({ color }) => [`${color}FF`]),
  );
});

test('an index beyond the ramp gets the colour of its end', () => {
  const grid = createTestGrid([[-1, 0, 0.9, 1].map(createPixel)]);
  expect(listColors(grid, 0, 0)).toEqual(listColors(grid, 1, 0));
  expect(listColors(grid, 3, 0)).toEqual(listColors(grid, 2, 0));
});

test('a pixel outside the field is transparent', () => {
  const polygon = createPolygon([createPixelRing(0, 0, 4, 3), createPixelRing(2, 1, 1, 1)]);
  const grid = createSceneGrid(computeFootprint(polygon, TEST_TILE.epsg));
  expect(listColors(grid, 2, 1)).toEqual(['#00000000']);
});

test('an unusable pixel is hatched in two greys', () => {
  const grid = createTestGrid([[createPixel(0.5)]], CLOUD_CLASS);
  expect(listColors(grid, 0, 0).sort()).toEqual(['#A0A8B2FF', '#F0F2F5FF']);
});

test('the corners run clockwise from the north-west, around the whole boundary', () => {
  const { window } = createRectangleFootprint(2.3, 5.7, 4, 2);
  expect(getWindowCorners(window).map(toTilePoint).join(' ')).toBe('2,5 7,5 7,8 2,8');
});
