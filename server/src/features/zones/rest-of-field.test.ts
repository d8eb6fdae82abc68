import { expect, it } from 'vitest';

import { createPixel, createTestGrid } from '../../../../test/support/test-grids';
import { findDropPatches } from '../../raster/drop-patches';
import { computeRestNdviFalls } from './rest-of-field';

const DROP = [0.5, 0.5, 0.5, 0.5, 0.5];
const DEEP_DROP = [0.2, 0.2, 0.2, 0.2, 0.2];

it.each([
  {
    name: 'is the median of the other pixels',
    indexes: [...DROP, 0.7, 0.75, 0.9],
    expected: [expect.closeTo(0.05)],
  },
  {
    name: 'includes the pixels of other drops',
    indexes: [...DROP, 0.8, 0.8, ...DEEP_DROP],
    expected: [expect.closeTo(0.6), expect.closeTo(0.3)],
  },
  { name: 'is null for a drop of the whole field', indexes: DROP, expected: [null] },
])('the fall of the rest of the field from 0.8 $name', ({ indexes, expected }) => {
  const before = createTestGrid([indexes.map(() => createPixel(0.8))]);
  const after = createTestGrid([indexes.map(createPixel)]);

  expect(computeRestNdviFalls(findDropPatches(before, after), { before, after })).toEqual(expected);
});
