import { addDays, type CalendarDate, type DateRange } from '../calendar/calendar-date';

export const FORECAST_DAY_COUNT = 7;

export function getForecastRange(today: CalendarDate): DateRange {
  return { start: today, end: addDays(today, FORECAST_DAY_COUNT - 1) };
}
