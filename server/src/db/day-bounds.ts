import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import { type RawBuilder, sql } from 'kysely';

/** The first instant of `date` in the IANA zone `timeZone`. */
export function buildDayStart(date: CalendarDate, timeZone: string): RawBuilder<Date> {
  return sql`${date}::timestamp at time zone ${timeZone}`;
}

/** The first instant after `date`, for an exclusive upper bound. */
export function buildDayEnd(date: CalendarDate, timeZone: string): RawBuilder<Date> {
  return buildDayStart(addDays(date, 1), timeZone);
}
