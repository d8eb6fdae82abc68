import { expect, test } from 'vitest';

import {
  addMonths,
  calendarDateSchema,
  countDaysBetween,
  listDays,
  toCalendarDate,
} from './calendar-date';

test.each([
  ['2026-03-11T20:59:59Z', '2026-03-11'],
  ['2026-03-11T21:00:00Z', '2026-03-12'],
])('%s falls on %s in Istanbul', (instant, expected) => {
  expect(toCalendarDate(new Date(instant), 'Europe/Istanbul')).toBe(expected);
});

test('a range includes both ends and a leap day', () => {
  expect(listDays('2024-02-28', '2024-03-01')).toEqual(['2024-02-28', '2024-02-29', '2024-03-01']);
});

test('the day count is negative for an earlier end', () => {
  expect(countDaysBetween('2025-01-01', '2024-01-01')).toBe(-366);
});

test('adding months stops at the end of a shorter month', () => {
  expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
});

test.each(['2026-02-29', '12.03.2026', '0000-01-01'])('"%s" is not a valid date', (text) => {
  expect(calendarDateSchema.safeParse(text).success).toBe(false);
});
