import { addDays, type CalendarDate, type DateRange } from '@farm/core/calendar/calendar-date';

import { FORECAST_DAY_COUNT } from './weather-provider';

export function getForecastRange(today: CalendarDate): DateRange {
  return { start: today, end: addDays(today, FORECAST_DAY_COUNT - 1) };
}
