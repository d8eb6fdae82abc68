import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Coordinates } from '@farm/core/geometry/polygon';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { WeatherServices } from '../weather/refresh-weather';
import { resolveWeatherLocations, type WeatherLocation } from '../weather/weather-locations';

/** The join condition between `weather_squares` and `fields` or `new_field_centers`. */
export const FIELD_IN_SQUARE = sql`
  latitude_index = to_weather_square_index(center_latitude)
  and longitude_index = to_weather_square_index(center_longitude)`;

/** Gives a weather location to each field that lacks one. Returns false if the provider failed. */
export async function locateFields(services: WeatherServices): Promise<boolean> {
  const isLocated = sql`exists (select from weather_squares where ${FIELD_IN_SQUARE})`;
  const { rows: squares } = await sql<Coordinates>`
    select distinct
      to_weather_square_center(center_latitude) as latitude,
      to_weather_square_center(center_longitude) as longitude
    from new_field_centers
    where not ${isLocated}
    order by latitude, longitude
  `.execute(services.db);
  const locations = await resolveWeatherLocations(services, squares);
  // An account's deletion locks these rows in another order, so waiting for one could deadlock.
  await sql`
    delete from new_field_centers
    where ctid = any(array(select ctid from new_field_centers where ${isLocated} for update skip locked))
  `.execute(services.db);
  return !locations.includes(null);
}

/** The locations that hold a field and have not been checked on `day`. */
export async function listUncheckedLocations(
  db: Database,
  day: CalendarDate,
): Promise<WeatherLocation[]> {
  // With `exists` instead of the lateral limit, the planner could choose to read every field.
  const { rows } = await sql<WeatherLocation>`
    select id, latitude, longitude, elevation_m
    from (
      select id from weather_locations
      except
      select location_id from checked_locations where day = ${day}
    ) as unchecked
    join weather_locations using (id)
    cross join lateral (
      select from weather_squares, lateral (select from fields where ${FIELD_IN_SQUARE} limit 1) as field
      where location_id = unchecked.id
      limit 1
    ) as occupied_square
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
