import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Coordinates } from '@farm/core/geometry/polygon';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { WeatherServices } from '../weather/refresh-weather';
import { resolveWeatherLocations, type WeatherLocation } from '../weather/weather-locations';

/** The join condition between `fields` and `weather_squares`. */
export const FIELD_IN_SQUARE = sql`
  latitude_index = to_weather_square_index(center_latitude)
  and longitude_index = to_weather_square_index(center_longitude)`;

/** Gives a weather location to each field that lacks one. Returns false if the provider failed. */
export async function locateFields(services: WeatherServices): Promise<boolean> {
  const { rows: squares } = await sql<Coordinates>`
    select distinct
      to_weather_square_center(center_latitude) as latitude,
      to_weather_square_center(center_longitude) as longitude
    from fields
    where not exists (select from weather_squares where ${FIELD_IN_SQUARE})
    order by latitude, longitude
  `.execute(services.db);
  const locations = await resolveWeatherLocations(services, squares);
  return !locations.includes(null);
}

/** The locations that hold a field and have not been checked on `day`. */
export async function listUncheckedLocations(
  db: Database,
  day: CalendarDate,
): Promise<WeatherLocation[]> {
  const { rows } = await sql<WeatherLocation>`
    select id, latitude, longitude, elevation_m
    from (
      select location_id from fields join weather_squares on ${FIELD_IN_SQUARE}
      except
      select location_id from checked_locations where day = ${day}
    ) as unchecked
    join weather_locations on id = location_id
    order by id
  `.execute(db);
  return rows;
}

export async function markLocationsChecked(
  db: Database,
  locationIds: number[],
  day: CalendarDate,
): Promise<void> {
  // Writing in key order prevents a deadlock between concurrent checks.
  await sql`
    insert into checked_locations (location_id, day)
    select id, ${day} from unnest(${locationIds}::integer[]) as id order by id
    on conflict (location_id) do update set day = excluded.day
  `.execute(db);
}
