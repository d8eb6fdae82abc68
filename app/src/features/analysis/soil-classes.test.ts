import { expect, test } from 'vitest';

import { classifyPh } from './soil-classes';

test.each([
  [6.4, 'acidic'],
  [6.5, 'neutral'],
  [7.5, 'neutral'],
  [7.6, 'alkaline'],
])('pH %d is %s', (ph, expectedClass) => {
  expect(classifyPh(ph)).toBe(expectedClass);
});
