import { randomUUID } from 'node:crypto';

import { createPolygon } from '@farm/core/geometry/polygon';
import { expect, test } from 'vitest';

import {
  createParcelOptions,
  findExceededLimit,
  isDrawable,
  isSelectable,
  isSelectedByDefault,
} from './parcel-options';

/** A right triangle with legs of 0.002°. Two of opposite `side` share bounds but no area. */
function createTriangle({ west = 32.8, side = 'north' } = {}) {
  const east = west + 0.002;
  return createPolygon([
    [[west, 37.6], [east, 37.602], side === 'north' ? [west, 37.602] : [east, 37.6]],
  ]);
}

const parcel = { name: '9001/7', areaHa: 1.96, polygon: createTriangle() };

function createOptionBeside(ownedPolygon) {
  return createParcelOptions(
    [parcel],
    [{ name: 'Lower field', polygon: ownedPolygon }],
    randomUUID,
  )[0];
}

test('a parcel with the boundary of an owned field cannot be selected', () => {
  expect(isSelectable(createOptionBeside(createTriangle()))).toBe(false);
});

test('a parcel that the user has drawn by hand is selectable, but not by default', () => {
  const option = createOptionBeside(createTriangle({ west: 32.8001 }));

  expect([isSelectable(option), isSelectedByDefault(option)]).toEqual([true, false]);
});

test('a parcel that adjoins an owned field is selected by default', () => {
  expect(isSelectedByDefault(createOptionBeside(createTriangle({ side: 'south' })))).toBe(true);
});

test('a parcel that occurs twice is offered once', () => {
  expect(createParcelOptions([parcel, { ...parcel }], [], randomUUID)).toHaveLength(1);
});

test.each([0, 200_000])('a polygon of %i positions is not drawn', (length) => {
  const coordinates = [Array.from({ length }, () => [32.8, 37.6])];

  expect(isDrawable({ ...parcel, polygon: { type: 'Polygon', coordinates } })).toBe(false);
});

test.each([
  { length: 500, areaHa: 40, expected: null },
  { length: 503, areaHa: 1, expected: { kind: 'fieldCount', excessCount: 3 } },
  { length: 21, areaHa: 1000, expected: { kind: 'totalArea', excessAreaHa: 1000 } },
])('$length fields of $areaHa ha exceed the limit $expected', ({ length, areaHa, expected }) => {
  expect(findExceededLimit(Array.from({ length }, () => ({ areaHa })))).toEqual(expected);
});
