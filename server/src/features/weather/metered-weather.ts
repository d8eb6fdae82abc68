import { countDaysBetween } from '@farm/core/calendar/calendar-date';
import { toDailySeries } from '@farm/core/weather/daily-weather';
import type { StoredWeather } from '@farm/core/weather/schemas';
import { withTimeout } from 'es-toolkit';

import { ProblemError } from '../../http/problem-error';
import { consumeRateLimit, type RateLimit, type RateLimitServices } from '../../http/rate-limits';
import type { WeatherServices } from './refresh-weather';
import type { WeatherProvider } from './weather-provider';
import { loadWeather, type Weather, type WeatherRequest } from './weather-store';

export type MeteredWeatherServices = WeatherServices & RateLimitServices;

/**
 * The provider calls that one person's requests may cause. Reading stored weather is free. The
 * archive has its own limit, so that history cannot use up the calls that reveal a hazard.
 */
const CALL_LIMITS = {
  forecast: { name: 'weatherForecastCalls', maxPerHour: 1000, problemCode: 'rateLimited' },
  archive: { name: 'weatherArchiveCalls', maxPerHour: 2000, problemCode: 'rateLimited' },
} satisfies Record<string, RateLimit>;

// The provider counts 14 days of 10 variables at one position as a call, and 4 are requested.
const DAYS_PER_CALL = 35;
// Below the app's 10 s timeout, so that stored values reach it when the provider hangs.
const DEFAULT_TIMEOUT_MS = 7000;

/**
 * The weather store for one API request. Beyond the person's call limit or the request's timeout,
 * it answers as it does when the provider fails.
 */
export function createMeteredWeather(
  services: MeteredWeatherServices,
  ownerId: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
) {
  const deadlineMs = performance.now() + timeoutMs;
  let limitError: ProblemError | undefined;

  async function callProvider<Result>(
    limit: RateLimit,
    callCount: number,
    sendRequest: () => Promise<Result>,
  ) {
    const remainingMs = deadlineMs - performance.now();
    if (remainingMs <= 0) throw new Error(`Weather requests exceeded ${timeoutMs} ms`);
    try {
      await consumeRateLimit(services, limit, ownerId, callCount);
    } catch (error) {
      if (error instanceof ProblemError) limitError = error;
      throw error;
    }
    return withTimeout(sendRequest, remainingMs);
  }

  const weather: WeatherProvider = {
    fetchElevationsM: (positions) =>
      callProvider(CALL_LIMITS.forecast, positions.length, () =>
        services.weather.fetchElevationsM(positions),
      ),
    fetchForecast: (positions, pastDayCount) =>
      callProvider(CALL_LIMITS.forecast, positions.length, () =>
        services.weather.fetchForecast(positions, pastDayCount),
      ),
    fetchArchive: (positions, start, end) => {
      const callsPerPosition = Math.ceil((countDaysBetween(start, end) + 1) / DAYS_PER_CALL);
      return callProvider(CALL_LIMITS.archive, positions.length * callsPerPosition, () =>
        services.weather.fetchArchive(positions, start, end),
      );
    },
  };

  function loadRanges(requests: WeatherRequest[]): Promise<Weather[]> {
    return loadWeather({ ...services, weather, deadlineMs }, requests);
  }

  /** Throws `rateLimited` or `serviceUnavailable` when no day of the range is stored. */
  async function requireRange(request: WeatherRequest): Promise<StoredWeather> {
    const [stored] = (await loadRanges([request])).map(toStoredWeather);
    if (stored) return stored;
    throw limitError ?? new ProblemError('serviceUnavailable', 'The weather provider failed');
  }

  return { loadRanges, requireRange };
}

/** Null when no day is stored. */
export function toStoredWeather({ days, fetchedAt, isStale }: Weather): StoredWeather | null {
  return fetchedAt && { daily: toDailySeries(days), fetchedAt: fetchedAt.toISOString(), isStale };
}
