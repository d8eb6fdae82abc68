import { addMonths, type CalendarDate, type DateRange } from '../calendar/calendar-date';
import type { weatherProblems } from './problems';

const MAX_RANGE_MONTHS = 12;

/** Why the days from `start` through `end` cannot be requested, or null if they can. */
export function findRangeProblem(
  { start, end }: DateRange,
  today: CalendarDate,
): keyof typeof weatherProblems | null {
  if (start > end) return 'rangeReversed';
  if (end > today) return 'rangeInFuture';
  if (start < addMonths(end, -MAX_RANGE_MONTHS)) return 'rangeTooLong';
  return null;
}
