import type { WeatherSource } from '@farm/app/src/services/weather-source';

import forecast from './forecast.json';
import history from './history.json';

/** Serves the same two files for every position and range. Their "today" is 2026-06-15. */
export function createStaticWeatherSource(): WeatherSource {
  return {
    getForecast: () => Promise.resolve(forecast),
    getHistory: () => Promise.resolve(history),
  };
}
