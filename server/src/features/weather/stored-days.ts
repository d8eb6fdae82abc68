import type { CalendarDate, DateRange } from '@farm/core/calendar/calendar-date';
import type { DailyWeather } from '@farm/core/weather/daily-weather';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { WeatherLocation } from './weather-locations';

export type DaySource = 'archive' | 'forecast';

export interface StoredDay extends DailyWeather {
  fetchedAt: Date;
}

export type StoredSources = Partial<Record<DaySource, StoredDay>>;

export type StoredDayLookup = (locationId: number, date: CalendarDate) => StoredSources;

export interface LocationRange extends DateRange {
  location: WeatherLocation;
}

export async function readStoredDays(
  db: Database,
  ranges: LocationRange[],
): Promise<StoredDayLookup> {
  const { rows } = await sql<StoredDay & { locationId: number; source: DaySource }>`
    select weather_days.*
    from unnest(
      ${ranges.map(({ location }) => location.id)}::integer[],
      ${ranges.map(({ start }) => start)}::date[],
      ${ranges.map(({ end }) => end)}::date[]
    ) as requested (location_id, start_date, end_date)
    join weather_days using (location_id)
    where date between start_date and end_date`.execute(db);

  const rowsByKey = new Map(
    rows.map((row) => [`${row.locationId}:${row.date}:${row.source}`, row]),
  );
  return (locationId, date) => ({
    archive: rowsByKey.get(`${locationId}:${date}:archive`),
    forecast: rowsByKey.get(`${locationId}:${date}:forecast`),
  });
}

export async function saveDays(
  db: Database,
  source: DaySource,
  days: (DailyWeather & { locationId: number })[],
  fetchedAt: Date,
): Promise<void> {
  // Writing in key order prevents a deadlock between overlapping ranges.
  await sql`
    insert into weather_days (
      location_id, date, max_temperature_c, min_temperature_c, precipitation_mm, et0_mm,
      source, fetched_at
    )
    select *, ${source}, ${fetchedAt}::timestamptz
    from unnest(
      ${days.map((day) => day.locationId)}::integer[],
      ${days.map((day) => day.date)}::date[],
      ${days.map((day) => day.maxTemperatureC)}::float8[],
      ${days.map((day) => day.minTemperatureC)}::float8[],
      ${days.map((day) => day.precipitationMm)}::float8[],
      ${days.map((day) => day.et0Mm)}::float8[]
    ) as fetched (location_id, date)
    order by location_id, date
    on conflict (location_id, date, source) do update set
      max_temperature_c = excluded.max_temperature_c,
      min_temperature_c = excluded.min_temperature_c,
      precipitation_mm = excluded.precipitation_mm,
      et0_mm = excluded.et0_mm,
      fetched_at = excluded.fetched_at`.execute(db);
}
