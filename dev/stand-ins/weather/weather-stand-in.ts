import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addDays, type CalendarDate, toCalendarDate } from '@farm/core/calendar/calendar-date';
import type { Clock } from '@farm/core/calendar/clock';
import { type DailySeries, dailySeriesSchema } from '@farm/core/weather/daily-weather';
import type { WeatherPosition } from '@farm/server/features/weather/weather-provider';

import { type HttpStandIn, startHttpStandIn } from '../http-stand-in';
import {
  type DailyVariable,
  listArchiveDates,
  listForecastDates,
  listPositions,
  type Query,
  querySchema,
} from './open-meteo-query';
import { simulateDay, simulateElevationM } from './simulated-climate';

const MAX_WEATHER_POSITIONS = 1000;
const MAX_ELEVATION_POSITIONS = 100;

const MILD_DRY_DAY: Record<DailyVariable, number> = {
  temperature_2m_max: 20,
  temperature_2m_min: 10,
  precipitation_sum: 0,
  et0_fao_evapotranspiration: 3,
};

interface WeatherStandIn extends HttpStandIn {
  /** Serves `daily` at every position. Other days, and variables that it omits, are mild and dry. */
  setDaily: (daily: DailySeries) => void;
  /** Makes the archive null for today and the `dayCount` days before it. */
  setArchiveLag: (dayCount: number) => void;
}

interface WeatherStandInOptions {
  clock: Clock;
  /** A recorded site, whose weather.json replaces the simulation on the days that it holds. */
  siteDirectory?: string;
}

/** Speaks Open-Meteo's forecast, archive and elevation APIs. */
export async function startWeatherStandIn({
  clock,
  siteDirectory,
}: WeatherStandInOptions): Promise<WeatherStandIn> {
  let series = siteDirectory ? readSiteSeries(siteDirectory) : undefined;
  let getDefaultDay = simulateDay;
  let archiveLagDays = 0;

  function getValue(position: WeatherPosition, date: CalendarDate, variable: DailyVariable) {
    const value = series?.[variable]?.[series.time.indexOf(date)];
    return value === undefined ? getDefaultDay(position, date)[variable] : value;
  }

  function buildReply(query: Query, dates: CalendarDate[], firstNullDate?: CalendarDate) {
    const replies = listPositions(query, MAX_WEATHER_POSITIONS).map((requested) => {
      const { latitude, longitude, elevationM = simulateElevationM(requested) } = requested;
      const daily: DailySeries = { time: dates };
      for (const variable of query.daily ?? []) {
        daily[variable] = dates.map((date) =>
          firstNullDate && date >= firstNullDate
            ? null
            : getValue({ latitude, longitude, elevationM }, date, variable),
        );
      }
      const metadata = { latitude, longitude, elevation: elevationM, timezone: query.timezone };
      return query.daily ? { ...metadata, daily } : metadata;
    });
    return replies.length === 1 ? replies[0] : replies;
  }

  const standIn = await startHttpStandIn((server) => {
    server.setErrorHandler((error: Error, _request, reply) =>
      reply.status(400).send({ error: true, reason: error.message }),
    );
    server.get('/v1/elevation', (request) => {
      const positions = listPositions(querySchema.parse(request.query), MAX_ELEVATION_POSITIONS);
      return { elevation: positions.map(simulateElevationM) };
    });
    server.get('/v1/forecast', (request) => {
      const query = querySchema.parse(request.query);
      return buildReply(query, listForecastDates(query, clock.now()));
    });
    server.get('/v1/archive', (request) => {
      const query = querySchema.parse(request.query);
      const firstNullDate = addDays(toCalendarDate(clock.now(), query.timezone), -archiveLagDays);
      return buildReply(query, listArchiveDates(query, clock.now()), firstNullDate);
    });
  });

  return {
    ...standIn,
    setDaily: (daily) => {
      series = daily;
      getDefaultDay = () => MILD_DRY_DAY;
    },
    setArchiveLag: (dayCount) => {
      archiveLagDays = dayCount;
    },
  };
}

function readSiteSeries(siteDirectory: string): DailySeries | undefined {
  const path = join(siteDirectory, 'weather.json');
  if (!existsSync(path)) return undefined;
  const { daily } = JSON.parse(readFileSync(path, 'utf8')) as { daily: unknown };
  return dailySeriesSchema.parse(daily);
}
