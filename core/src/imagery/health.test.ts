import { expect, test } from 'vitest';

import { classifyHealth, HEALTH_RAMP } from './health';

test.each([
  [0.6, 'good'],
  [0.5999, 'fair'],
  [0.3, 'fair'],
  [0.2999, 'poor'],
  [-1, 'poor'],
])('a mean index of %f is %s', (meanIndex, expected) => {
  expect(classifyHealth(meanIndex)).toBe(expected);
});

test('each ramp stop is darker than the previous one', () => {
  const lumas = HEALTH_RAMP.map(({ color }) => {
    const rgb = parseInt(color.slice(1), 16);
    return 0.2126 * (rgb >> 16) + 0.7152 * ((rgb >> 8) & 0xff) + 0.0722 * (rgb & 0xff);
  });
  expect(lumas).toEqual([...new Set(lumas)].sort((a, b) => b - a));
});
