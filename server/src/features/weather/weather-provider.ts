import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Coordinates } from '@farm/core/geometry/polygon';
import type { DailyWeather } from '@farm/core/weather/daily-weather';

export const MAX_LOCATIONS_PER_REQUEST = 50;

export interface WeatherPosition extends Coordinates {
  elevationM: number;
}

/**
 * Each call is one request for at most `MAX_LOCATIONS_PER_REQUEST` positions. It gives one result
 * for each, in order, or throws.
 */
export interface WeatherProvider {
  fetchElevationsM: (positions: Coordinates[]) => Promise<number[]>;
  /** The `pastDayCount` days before today, then `FORECAST_DAY_COUNT` days from today. */
  fetchForecast: (positions: WeatherPosition[], pastDayCount: number) => Promise<DailyWeather[][]>;
  fetchArchive: (
    positions: WeatherPosition[],
    start: CalendarDate,
    end: CalendarDate,
  ) => Promise<DailyWeather[][]>;
}
