import { type DateRange, listDays } from '@farm/core/calendar/calendar-date';
import { type DailyWeather, listSeriesDays } from '@farm/core/weather/daily-weather';
import type { WeatherReport } from '@farm/core/weather/schemas';

const UNKNOWN_VALUES = {
  maxTemperatureC: null,
  minTemperatureC: null,
  precipitationMm: null,
  et0Mm: null,
};

/** Every day of `range`. A report stored on an earlier day lacks the last ones, which are unknown. */
export function listReportDays({ daily }: WeatherReport, range: DateRange): DailyWeather[] {
  const daysByDate = new Map(listSeriesDays(daily).map((day) => [day.date, day]));
  return listDays(range.start, range.end).map(
    (date) => daysByDate.get(date) ?? { date, ...UNKNOWN_VALUES },
  );
}
