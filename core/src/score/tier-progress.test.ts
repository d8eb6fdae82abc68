import { expect, test } from 'vitest';

import { computeTierProgress } from './tier-progress';

test.each([
  [0, 0],
  [199, 0.995],
  [200, 0],
  [350, 0.5],
  [500, 1],
  [9000, 1],
])('%i points are a progress of %d', (points, expected) => {
  expect(computeTierProgress(points)).toBe(expected);
});
