import { parseDate } from '@internationalized/date';
import { z } from 'zod';

/** A calendar day as `YYYY-MM-DD`. Such strings sort and compare in date order. */
export type CalendarDate = string;

/** Includes both `start` and `end`. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const calendarDateSchema = z.iso
  .date({ error: 'invalidDate', abort: true })
  .refine((date) => date >= '1900-01-01' && date <= '2199-12-31', {
    error: 'invalidDate',
    abort: true,
  });

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return parseDate(date).add({ days }).toString();
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return parseDate(date).add({ months }).toString();
}

/** `end` minus `start` in days: 0 for the same day, negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return toJulianDay(end) - toJulianDay(start);
}

/** Every day from `start` through `end`. */
export function listDays(start: CalendarDate, end: CalendarDate): CalendarDate[] {
  const firstDay = parseDate(start);
  const length = countDaysBetween(start, end) + 1;
  return Array.from({ length }, (_item, days) => firstDay.add({ days }).toString());
}

function toJulianDay(date: CalendarDate): number {
  const parsed = parseDate(date);
  return parsed.calendar.toJulianDay(parsed);
}

// Constructing a formatter costs about 50 times as much as using one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** The calendar day on which `instant` falls in the IANA zone `timeZone`. */
export function toCalendarDate(instant: Date, timeZone: string): CalendarDate {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  // The library's own conversion needs formatToParts, which Hermes implements only in part.
  return formatter.format(instant).replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2');
}
