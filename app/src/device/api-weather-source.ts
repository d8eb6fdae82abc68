import type { ProducerApi } from '@farm/core/api/route-table';

import type { WeatherSource } from '../services/weather-source';

export function createApiWeatherSource(api: ProducerApi): WeatherSource {
  return {
    getForecast: ({ latitude, longitude }) =>
      api.getWeatherForecast({ query: { lat: latitude, lon: longitude } }),
    getHistory: ({ latitude, longitude }, range) =>
      api.getWeatherHistory({ query: { lat: latitude, lon: longitude, ...range } }),
  };
}
