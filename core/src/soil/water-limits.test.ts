import { expect, test } from 'vitest';

import { getWaterLimits } from './water-limits';

const SAND = {
  sandPct: 92,
  siltPct: 5,
  clayPct: 3,
  ph: 7,
  fieldCapacityPct: 14,
  wiltingPointPct: 5,
};
const SAND_TABLE_LIMITS = { fieldCapacityPct: (7 + 17) / 2, wiltingPointPct: (2 + 7) / 2 };
const LOAM_TABLE_LIMITS = { fieldCapacityPct: (20 + 30) / 2, wiltingPointPct: (7 + 17) / 2 };

test("the soil map's own limits come first", () => {
  expect(getWaterLimits(SAND)).toEqual({ fieldCapacityPct: 14, wiltingPointPct: 5 });
});

test.each([null, 14])("the texture's limits replace a wilting point of %s", (wiltingPointPct) => {
  expect(getWaterLimits({ ...SAND, wiltingPointPct })).toEqual(SAND_TABLE_LIMITS);
});

test('unknown soil counts as loam', () => {
  expect(getWaterLimits({ ...SAND, sandPct: null, wiltingPointPct: null })).toEqual(
    LOAM_TABLE_LIMITS,
  );
  expect(getWaterLimits(null)).toEqual(LOAM_TABLE_LIMITS);
});
