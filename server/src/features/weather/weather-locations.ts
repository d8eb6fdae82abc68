import type { Coordinates } from '@farm/core/geometry/polygon';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { type Deadline, runSingleFlight } from '../../db/single-flight';
import type { Services } from '../../services';
import { MAX_LOCATIONS_PER_REQUEST, type WeatherPosition } from './weather-provider';

const CELLS_PER_DEGREE = 10;
const ELEVATION_BAND_M = 100;
/** Latitude 90 would otherwise start a square beyond the pole. */
const NORTHERNMOST_SQUARE_LATITUDE = 89.995;

export interface WeatherLocation extends WeatherPosition {
  id: number;
}

/** A 0.01° square, given by its center: the most exact position that the provider is sent. */
interface Square extends Coordinates {
  location: WeatherLocation | null;
}

/**
 * The weather location of each position, in order. It is null where the position's elevation is not
 * stored yet and the provider fails.
 */
export async function resolveWeatherLocations(
  services: Pick<Services, 'db' | 'log' | 'weather'> & Deadline,
  positions: Coordinates[],
): Promise<(WeatherLocation | null)[]> {
  const { db, log, deadlineMs } = services;
  let squares = await findSquares(db, positions);
  const unknownSquaresByKey = new Map(
    squares
      .filter(({ location }) => !location)
      .map((square) => [`elevation:${square.latitude}:${square.longitude}`, square]),
  );
  if (unknownSquaresByKey.size > 0) {
    try {
      for (const batch of chunk([...unknownSquaresByKey], MAX_LOCATIONS_PER_REQUEST)) {
        await runSingleFlight(db, new Map(batch), (claimed) => locateSquares(services, claimed), {
          deadlineMs,
        });
      }
    } catch (error) {
      log.warn({ err: error }, 'Elevation lookup failed');
    }
    squares = await findSquares(db, positions);
  }
  return squares.map(({ location }) => location);
}

async function findSquares(db: Database, positions: Coordinates[]): Promise<Square[]> {
  const { rows } = await sql<Square>`
    select
      to_weather_square_center(given.latitude) as latitude,
      to_weather_square_center(given.longitude) as longitude,
      (
        select json_build_object(
          'id', id, 'latitude', latitude, 'longitude', longitude, 'elevationM', elevation_m
        )
        from weather_squares join weather_locations on id = location_id
        where latitude_index = to_weather_square_index(given.latitude)
          and longitude_index = to_weather_square_index(given.longitude)
      ) as location
    from unnest(
      ${positions.map(({ latitude }) => Math.min(latitude, NORTHERNMOST_SQUARE_LATITUDE))}::float8[],
      ${positions.map(({ longitude }) => longitude)}::float8[]
    ) with ordinality as given (latitude, longitude, ordinal)
    order by ordinal`.execute(db);
  return rows;
}

async function locateSquares(
  { db, weather }: Pick<Services, 'db' | 'weather'>,
  claimedSquares: Square[],
): Promise<void> {
  const squares = (await findSquares(db, claimedSquares)).filter(({ location }) => !location);
  if (squares.length === 0) return;
  const elevationsM = await weather.fetchElevationsM(squares);

  const squareRows = sql`unnest(
    ${squares.map(({ latitude }) => latitude)}::float8[],
    ${squares.map(({ longitude }) => longitude)}::float8[],
    ${squares.map(({ latitude }) => toCellCenter(latitude))}::float8[],
    ${squares.map(({ longitude }) => toCellCenter(longitude))}::float8[],
    ${elevationsM.map(toBandCenterM)}::integer[]
  ) as square (square_latitude, square_longitude, latitude, longitude, elevation_m)`;
  await sql`
    insert into weather_locations (latitude, longitude, elevation_m)
    select distinct latitude, longitude, elevation_m from ${squareRows}
    order by latitude, longitude, elevation_m
    on conflict do nothing`.execute(db);
  await sql`
    insert into weather_squares (latitude_index, longitude_index, location_id)
    select to_weather_square_index(square_latitude), to_weather_square_index(square_longitude), id
    from ${squareRows} join weather_locations using (latitude, longitude, elevation_m)
    on conflict do nothing`.execute(db);
}

function toCellCenter(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
}

function toBandCenterM(elevationM: number): number {
  return Math.round(elevationM / ELEVATION_BAND_M) * ELEVATION_BAND_M;
}
