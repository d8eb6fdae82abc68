import type { DateRange } from '@farm/core/calendar/calendar-date';
import { getForecastRange } from '@farm/core/weather/forecast-range';
import { findRangeProblem } from '@farm/core/weather/history-range';
import type { weatherRoutes } from '@farm/core/weather/routes';
import type { WeatherReport } from '@farm/core/weather/schemas';

import type { Handlers } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import { createMeteredWeather, type MeteredWeatherServices } from './metered-weather';

const RANGE_PROBLEM_DETAILS = {
  rangeReversed: 'is reversed',
  rangeInFuture: 'ends in the future',
  rangeTooLong: 'is longer than a year',
};

export function createWeatherHandlers(
  services: MeteredWeatherServices,
): Handlers<typeof weatherRoutes> {
  async function loadReport(
    ownerId: string,
    { lat, lon, start, end }: DateRange & { lat: number; lon: number },
  ): Promise<WeatherReport> {
    const position = { latitude: lat, longitude: lon };
    const { requireRange } = createMeteredWeather(services, ownerId);
    return { ...position, ...(await requireRange({ ...position, start, end })) };
  }

  return {
    getWeatherForecast: ({ caller, query }) =>
      loadReport(caller.ownerId, { ...query, ...getForecastRange(services.clock.getToday()) }),

    getWeatherHistory: ({ caller, query }) => {
      const code = findRangeProblem(query, services.clock.getToday());
      if (code) {
        const detail = `The range ${query.start} to ${query.end} ${RANGE_PROBLEM_DETAILS[code]}`;
        throw new ProblemError(code, detail);
      }
      return loadReport(caller.ownerId, query);
    },
  };
}
