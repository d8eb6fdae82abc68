import { type CalendarDate, listDays } from '@farm/core/calendar/calendar-date';
import type { DailyWeather } from '@farm/core/weather/daily-weather';
import { getForecastRange } from '@farm/core/weather/forecast-range';
import { chunk } from 'es-toolkit';

import { isForecastCurrent } from './freshness';
import { refreshWeather, type WeatherServices } from './refresh-weather';
import { readStoredDays } from './stored-days';
import type { WeatherLocation } from './weather-locations';
import { MAX_LOCATIONS_PER_REQUEST } from './weather-provider';

/** One failing request must not hold back the others, but a provider that is down gets no more. */
const MAX_CONSECUTIVE_FAILURES = 3;

export interface LocationForecast {
  locationId: number;
  /** Omits each day that is missing, or outdated because the provider failed. */
  days: DailyWeather[];
}

/** The forecast from `today` for each location. Call it outside any transaction. */
export async function loadCurrentForecasts(
  services: WeatherServices,
  locations: WeatherLocation[],
  today: CalendarDate,
): Promise<LocationForecast[]> {
  const { start, end } = getForecastRange(today);
  const dates = listDays(start, end);
  const forecasts: LocationForecast[] = [];
  let failureCount = 0;

  for (const batch of chunk(locations, MAX_LOCATIONS_PER_REQUEST)) {
    const ranges = batch.map((location) => ({ location, start, end }));
    const nowMs = services.clock.now().getTime();
    if (failureCount < MAX_CONSECUTIVE_FAILURES) {
      const isRefreshed = await refreshWeather(services, 'forecast', ranges);
      failureCount = isRefreshed ? 0 : failureCount + 1;
    }
    const findStored = await readStoredDays(services.db, ranges);
    for (const { id } of batch) {
      const days = dates.flatMap((date) => findStored(id, date).forecast ?? []);
      forecasts.push({ locationId: id, days: days.filter((day) => isForecastCurrent(day, nowMs)) });
    }
  }
  return forecasts;
}
