import { expect, test } from 'vitest';

import { insertGaps, splitAtGaps } from './chart-series';

test('a null value breaks the line, and a zero does not', () => {
  const points = [null, 1, 0, null, null, 2].map((value, index) => ({
    date: `2026-06-1${index}`,
    value,
  }));

  const segmentValues = splitAtGaps(points).map((segment) => segment.map(({ value }) => value));

  expect(segmentValues).toEqual([[1, 0], [2]]);
});

test.each([
  { secondDate: '2026-07-01', expectedCount: 1 },
  { secondDate: '2026-07-02', expectedCount: 2 },
])(
  'with a maximum gap of 30 days, 2026-06-01 and $secondDate make $expectedCount segments',
  ({ secondDate, expectedCount }) => {
    const points = ['2026-06-01', secondDate].map((date) => ({ date, value: 1 }));

    expect(splitAtGaps(insertGaps(points, 30))).toHaveLength(expectedCount);
  },
);
