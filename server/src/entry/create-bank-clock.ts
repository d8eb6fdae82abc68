import { type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import type { Clock } from '@farm/core/calendar/clock';
import { MINUTE_MS } from '@farm/core/calendar/durations';

import type { BankClock } from '../services';

/** Converting to `timeZone` is slow, so it is done once a minute: no day starts within one. */
export function createBankClock({ now }: Clock, timeZone: string): BankClock {
  let cached: { epochMinute: number; today: CalendarDate } | undefined;

  function getToday() {
    const instant = now();
    const epochMinute = Math.floor(instant.getTime() / MINUTE_MS);
    if (cached?.epochMinute !== epochMinute) {
      cached = { epochMinute, today: toCalendarDate(instant, timeZone) };
    }
    return cached.today;
  }

  return { now, getToday };
}
