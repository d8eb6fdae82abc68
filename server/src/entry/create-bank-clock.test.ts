import { expect, test } from 'vitest';

import { createBankClock } from './create-bank-clock';

test("the day changes at the time zone's midnight", () => {
  let instant = '2026-03-11T20:59:59.999Z';
  const clock = createBankClock({ now: () => new Date(instant) }, 'Europe/Istanbul');
  const dayBeforeMidnight = clock.getToday();

  instant = '2026-03-11T21:00:00Z';

  expect([dayBeforeMidnight, clock.getToday()]).toEqual(['2026-03-11', '2026-03-12']);
});
