import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPixel, createTestGrid } from '../../../test/support/test-grids';
import { findDropPatches } from './drop-patches';
import { NO_DATA } from './scene-grid';

const PIXELS_BY_SYMBOL = {
  '.': createPixel(0.7),
  '#': createPixel(0.3),
  '?': { ...createPixel(0.3), blue: NO_DATA },
  '!': { ...createPixel(0.7), blue: NO_DATA },
};

function parseGrid(...rows: string[]) {
  return createTestGrid(rows.map((row) => Array.from(row, (symbol) => PIXELS_BY_SYMBOL[symbol])));
}

function listPatchAreas(...rows: string[]) {
  const previous = parseGrid(...rows.map((row) => '.'.repeat(row.length)));
  return findDropPatches(previous, parseGrid(...rows)).map(({ areaHa }) => areaHa);
}

/** Gives each selected cell the lowest label among its neighbours, until nothing can change. */
function groupCellsNaively(selected: boolean[], width: number) {
  const cells = [...selected.keys()].filter((index) => selected[index]);
  const getDistance = (a: number, b: number) =>
    Math.abs((a % width) - (b % width)) + Math.abs(Math.floor(a / width) - Math.floor(b / width));
  let labels = cells;
  for (let remaining = cells.length; remaining > 0; remaining--) {
    labels = cells.map((cell) =>
      Math.min(...labels.filter((_, index) => getDistance(cell, cells[index]) <= 1)),
    );
  }
  return [...new Set(labels)].map((label) => cells.filter((_, index) => labels[index] === label));
}

test.each([
  { from: 0.7, to: 0.55, patchCount: 1 },
  { from: 0.7, to: 0.5501, patchCount: 0 },
  { from: 0.05, to: -0.1, patchCount: 1 },
  { from: 0.3, to: 0.7, patchCount: 0 },
])('a change from $from to $to makes $patchCount patches', ({ from, to, patchCount }) => {
  const createRow = (ndvi: number) =>
    createTestGrid([Array.from({ length: 5 }, () => createPixel(ndvi))]);
  expect(findDropPatches(createRow(from), createRow(to))).toHaveLength(patchCount);
});

test('five pixels make a patch of 0.05 ha, and four make none', () => {
  expect(listPatchAreas('#####.####')).toEqual([0.05]);
});

test('pixels that touch only at a corner are not connected', () => {
  expect(listPatchAreas('###...', '...###')).toEqual([]);
});

test('the end of a row is not connected to the start of the next', () => {
  expect(listPatchAreas('....###', '###....')).toEqual([]);
});

test('a pixel that is unusable now splits a patch', () => {
  expect(listPatchAreas('###?###')).toEqual([]);
});

test('a pixel that was unusable before splits a patch', () => {
  expect(findDropPatches(parseGrid('...!...'), parseGrid('#######'))).toEqual([]);
});

test('grids of different footprints are refused', () => {
  expect(() => findDropPatches(parseGrid('...', '...'), parseGrid('######'))).toThrow(
    'different footprints',
  );
});

test('finds the same patches as a naive labelling', () => {
  const width = 8;
  const hundredths = fc.array(
    fc.array(fc.constantFrom(40, 54, 55, 56, 70), { minLength: width, maxLength: width }),
    { minLength: 1, maxLength: 8 },
  );
  fc.assert(
    fc.property(hundredths, (rows) => {
      const previous = createTestGrid(rows.map((row) => row.map(() => createPixel(0.7))));
      const current = createTestGrid(
        rows.map((row) => row.map((value) => createPixel(value / 100))),
      );
      const groups = groupCellsNaively(
        rows.flat().map((value) => 70 - value >= 15),
        width,
      );
      const patches = findDropPatches(previous, current);
      expect(patches.map(({ pixels }) => pixels.map(({ index }) => index))).toEqual(
        groups.filter((group) => group.length >= 5),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
