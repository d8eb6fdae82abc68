import { expect, test } from 'vitest';

import {
  createPixel,
  createRectangleFootprint,
  createTestGrid,
} from '../../../test/support/test-grids';
import { createSceneGrid, NO_DATA } from './scene-grid';
import { measureScene } from './scene-reading';

const MISSING_PIXEL = { red: NO_DATA, nir: NO_DATA };

function measureUnusableShare(unusableCount: number, pixelCount: number) {
  const row = Array.from({ length: pixelCount }, (_, index) =>
    index < unusableCount ? MISSING_PIXEL : createPixel(0.5),
  );
  return measureScene(createTestGrid([row]));
}

test('only scene classes 2, 4, 5, 6 and 7 are usable', () => {
  const usableClasses = [...Array(12).keys()].filter(
    (sceneClass) => measureScene(createTestGrid([[createPixel(0.5)]], sceneClass)).cloudPct === 0,
  );
  expect(usableClasses).toEqual([2, 4, 5, 6, 7]);
});

test.each(['red', 'nir', 'blue'])('a pixel with no %s value is unusable', (band) => {
  const grid = createTestGrid([[{ ...createPixel(0.5), [band]: NO_DATA }]]);
  expect(measureScene(grid).cloudPct).toBe(100);
});

test('exactly 40% unusable is ready', () => {
  expect(measureUnusableShare(400, 1000)).toMatchObject({ status: 'ready', cloudPct: 40 });
});

test('above 40% unusable is cloudy, with no index and no grid', () => {
  expect(measureUnusableShare(401, 1000)).toEqual({
    status: 'cloudy',
    cloudPct: 40.1,
    usablePixelCount: 599,
    coveredPixelCount: 599,
  });
});

test('the mean index averages the NDVI of the usable pixels, not their bands', () => {
  const grid = createTestGrid([[{ red: 100, nir: 700 }, { red: 3000, nir: 5000 }, MISSING_PIXEL]]);
  expect(measureScene(grid)).toMatchObject({ meanIndex: 0.5 });
});

test.each([
  { red: 0, nir: 0, meanIndex: 0 },
  { red: -30, nir: -20, meanIndex: 0 },
  { red: -50, nir: 50, meanIndex: 1 },
  { red: 51, nir: -50, meanIndex: -1 },
])('red $red with near-infrared $nir has the index $meanIndex', ({ meanIndex, ...pixel }) => {
  expect(measureScene(createTestGrid([[pixel]]))).toMatchObject({ meanIndex });
});

test('a field with no pixel is cloudy', () => {
  const grid = createSceneGrid(createRectangleFootprint(0.6, 0.6, 0.8, 0.8));
  expect(measureScene(grid)).toMatchObject({ status: 'cloudy', cloudPct: 100 });
});
