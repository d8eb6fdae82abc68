import type { CalendarDate } from '@farm/core/calendar/calendar-date';

/** Noon of `date` in the phone's time zone. Midnight is missing on some daylight-saving days. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** The day on which `date` falls in the phone's time zone. */
export function fromLocalDate(date: Date): CalendarDate {
  const utcMidnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
