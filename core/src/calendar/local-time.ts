import { parseAbsolute, parseDateTime, toCalendarDateTime } from '@internationalized/date';

/** `instant` on the wall clock of `timeZone`, as `YYYY-MM-DDTHH:mm`. */
export function toLocalTime(instant: string, timeZone: string): string {
  const dateTime = toCalendarDateTime(parseAbsolute(instant, timeZone));
  return dateTime.toString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function toInstant(localTime: string, timeZone: string): string {
  return parseDateTime(localTime).toDate(timeZone).toISOString();
}
