import { expect, test } from 'vitest';

import { describeSeasonDates } from './describe-season-dates';

const SEASON = { start: '2026-04-15', end: '2026-08-21' };

test.each([
  ['2026-04-14', 'Planned for 15 Apr 2026'],
  ['2026-04-15', '15 Apr 2026 – ongoing'],
  ['2026-08-20', '15 Apr 2026 – ongoing'],
  ['2026-08-21', '15 Apr 2026 – 21 Aug 2026'],
])('as of %s, the season reads "%s"', (asOf, expected) => {
  expect(describeSeasonDates(SEASON, asOf, 'en')).toBe(expected);
});
