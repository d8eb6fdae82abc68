import { expect, test } from 'vitest';

import { getTier } from './score-rules';

test.each([
  [0, 'bronze'],
  [199, 'bronze'],
  [200, 'silver'],
  [499, 'silver'],
  [500, 'gold'],
])('%i points are %s', (points, expected) => {
  expect(getTier(points)).toBe(expected);
});
