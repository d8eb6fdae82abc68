import type { DateRange } from '@farm/core/calendar/calendar-date';
import type { Coordinates } from '@farm/core/geometry/polygon';
import type { WeatherReport } from '@farm/core/weather/schemas';

export interface WeatherSource {
  /** Today and the next six days. */
  getForecast: (coordinates: Coordinates) => Promise<WeatherReport>;
  getHistory: (coordinates: Coordinates, range: DateRange) => Promise<WeatherReport>;
}
