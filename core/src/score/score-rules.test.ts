import { expect, test } from 'vitest';

import { getNextTier, getTier } from './score-rules';

test.each([
  [0, 'bronze'],
  [199, 'bronze'],
  [200, 'silver'],
  [499, 'silver'],
  [500, 'gold'],
])('%i points are %s', (points, expected) => {
  expect(getTier(points)).toBe(expected);
});

test.each([
  [199, { tier: 'silver', missingPoints: 1 }],
  [200, { tier: 'gold', missingPoints: 300 }],
  [500, null],
])('the next tier at %i points is %o', (points, expected) => {
  expect(getNextTier(points)).toEqual(expected);
});
