import type { Coordinates } from '@farm/core/geometry/polygon';
import { dailySeriesSchema, listSeriesDays } from '@farm/core/weather/daily-weather';
import { FORECAST_DAY_COUNT } from '@farm/core/weather/forecast-range';
import pLimit from 'p-limit';
import { request } from 'undici';
import { z } from 'zod';

import type { WeatherPosition, WeatherProvider } from '../../features/weather/weather-provider';
import type { Settings } from '../../settings';

const DEFAULT_TIMEOUT_MS = 15_000;
// Open-Meteo answers 429 to an address with more than 5 pending requests.
const MAX_CONCURRENT_REQUESTS = 4;
const MAX_ERROR_BODY_LENGTH = 200;

const DAILY_VARIABLES = Object.keys(dailySeriesSchema.shape).filter((name) => name !== 'time');

const locationReplySchema = z.object({ latitude: z.number(), daily: dailySeriesSchema.optional() });

type OpenMeteoSettings = Pick<
  Settings,
  'WEATHER_FORECAST_URL' | 'WEATHER_ARCHIVE_URL' | 'WEATHER_API_KEY' | 'TIME_ZONE'
>;

type Query = Record<string, string | number>;

export function createOpenMeteoProvider(
  settings: OpenMeteoSettings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): WeatherProvider {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  // A header, unlike the `apikey` parameter, stays out of every logged URL.
  const headers = { 'x-api-key': settings.WEATHER_API_KEY };

  function fetchJson(url: string, query: Query): Promise<unknown> {
    // The timeout includes the time in the queue, so an outage cannot build a backlog.
    const signal = AbortSignal.timeout(timeoutMs);
    return limitConcurrency(async () => {
      const { statusCode, body } = await request(url, { query, headers, signal });
      if (statusCode === 200) return body.json();
      const reason = (await body.text()).slice(0, MAX_ERROR_BODY_LENGTH);
      throw new Error(`GET ${url} returned status ${statusCode}: ${reason}`);
    });
  }

  async function fetchDays(url: string, positions: WeatherPosition[], rangeQuery: Query) {
    const reply = await fetchJson(url, {
      ...toCoordinateQuery(positions),
      elevation: positions.map(({ elevationM }) => elevationM).join(),
      daily: DAILY_VARIABLES.join(),
      timezone: settings.TIME_ZONE,
      ...rangeQuery,
    });
    // One position is answered with an object, and several with an array.
    const locations = z.array(locationReplySchema).length(positions.length).parse([reply].flat());
    return locations.map(({ daily }) => (daily ? listSeriesDays(daily) : []));
  }

  return {
    fetchElevationsM: async (positions) => {
      const url = `${settings.WEATHER_FORECAST_URL}/v1/elevation`;
      const reply = await fetchJson(url, toCoordinateQuery(positions));
      const replySchema = z.object({ elevation: z.array(z.number()).length(positions.length) });
      return replySchema.parse(reply).elevation;
    },
    fetchForecast: (positions, pastDayCount) =>
      fetchDays(`${settings.WEATHER_FORECAST_URL}/v1/forecast`, positions, {
        past_days: pastDayCount,
        forecast_days: FORECAST_DAY_COUNT,
      }),
    fetchArchive: (positions, start, end) =>
      fetchDays(`${settings.WEATHER_ARCHIVE_URL}/v1/archive`, positions, {
        start_date: start,
        end_date: end,
      }),
  };
}

function toCoordinateQuery(positions: Coordinates[]): Query {
  return {
    latitude: positions.map(({ latitude }) => latitude).join(),
    longitude: positions.map(({ longitude }) => longitude).join(),
  };
}
