import { addDays, countDaysBetween, type CalendarDate } from '../../calendar/calendar-date';

const EPOCH = '1970-01-01';

/** Inclusive, in days since `EPOCH`. An open end is infinite. */
export interface DayRange {
  from: number;
  to: number;
}

export function toDay(date: CalendarDate): number {
  return countDaysBetween(EPOCH, date);
}

export function toDate(day: number): CalendarDate {
  return addDays(EPOCH, day);
}

export function isInRange(day: number, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

export function hasOverlap(first: DayRange, second: DayRange): boolean {
  return first.from <= second.to && second.from <= first.to;
}
