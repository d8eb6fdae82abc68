import { expect, test } from 'vitest';

import { parseDateCell } from './parse-date-cell';

test.each([
  '2024-02-03',
  '2024/2/3',
  20240203,
  '2024-02-03T00:00:00',
  '2024-02-02T21:00:00.000Z',
  '2024-02-03 00:00:00+03:00',
  '3.02.2024 14:30',
  '03.02.24',
  '03-02-2024',
  '3 ŞUBAT 2024 Cumartesi',
  '3.Şub.24',
  '3-Feb-24',
  'Saturday, February 3, 2024',
])('%s is 3 February 2024', (cell) => {
  expect(parseDateCell(cell, 'dayFirst', 'Europe/Istanbul')).toBe('2024-02-03');
});

test.each(['', '30.02.2024', '2024-02-30T00:00:00Z', '24-02-03', '3 Feb', 'Feb-24', '2024', 45325])(
  '"%s" is not a date',
  (cell) => {
    expect(parseDateCell(cell, 'dayFirst', 'Europe/Istanbul')).toBeNull();
  },
);
