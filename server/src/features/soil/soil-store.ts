import type { Coordinates } from '@farm/core/geometry/polygon';
import type { Topsoil } from '@farm/core/soil/topsoil';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { runSingleFlight } from '../../db/single-flight';
import type { Services } from '../../services';

const TILES_PER_DEGREE = 10;
// Cells of 0.0025° match the soil map's 250 m resolution.
const CELLS_PER_TILE_SIDE = 40;

interface TileCell {
  latitudeIndex: number;
  longitudeIndex: number;
  cellIndex: number;
}

/**
 * The topsoil at each position, in order, after fetching the tiles that the store lacks. It is null
 * where the provider failed, which the next call retries. Call it outside any transaction.
 */
export async function loadTopsoils(
  services: Pick<Services, 'db' | 'log' | 'soil'>,
  positions: Coordinates[],
): Promise<(Topsoil | null)[]> {
  const { db, log } = services;
  const cells = positions.map(toTileCell);
  const topsoils = await readTopsoils(db, cells);
  const missingCellsByTile = new Map(
    cells
      .filter((_cell, index) => !topsoils[index])
      .map((cell) => [`soil:${cell.latitudeIndex}:${cell.longitudeIndex}`, cell]),
  );
  if (missingCellsByTile.size === 0) return topsoils;

  try {
    for (const [key, cell] of missingCellsByTile) {
      await runSingleFlight(db, new Map([[key, cell]]), () => fetchAndStoreTile(services, cell));
    }
  } catch (error) {
    log.warn({ err: error }, 'Soil tile fetch failed');
  }
  return readTopsoils(db, cells);
}

/** The topsoil at each position, in order, or null where its tile is not stored. */
export function readStoredTopsoils(
  db: Database,
  positions: Coordinates[],
): Promise<(Topsoil | null)[]> {
  return readTopsoils(db, positions.map(toTileCell));
}

function toTileCell({ latitude, longitude }: Coordinates): TileCell {
  const row = toAxisIndexes(latitude);
  // No tile starts at longitude 180, which is the same meridian as -180.
  const column = toAxisIndexes(longitude === 180 ? -180 : longitude);
  return {
    latitudeIndex: row.tileIndex,
    longitudeIndex: column.tileIndex,
    cellIndex: row.cellIndex * CELLS_PER_TILE_SIDE + column.cellIndex,
  };
}

function toAxisIndexes(degrees: number) {
  const globalCellIndex = Math.floor(degrees * TILES_PER_DEGREE * CELLS_PER_TILE_SIDE);
  const tileIndex = Math.floor(globalCellIndex / CELLS_PER_TILE_SIDE);
  return { tileIndex, cellIndex: globalCellIndex - tileIndex * CELLS_PER_TILE_SIDE };
}

async function readTopsoils(db: Database, cells: TileCell[]): Promise<(Topsoil | null)[]> {
  const { rows } = await sql<Topsoil & { isStored: boolean }>`
    select
      soil_tiles.latitude_index is not null as is_stored,
      sand_pct[subscript], silt_pct[subscript], clay_pct[subscript], ph[subscript],
      field_capacity_pct[subscript], wilting_point_pct[subscript]
    from unnest(
      ${cells.map((cell) => cell.latitudeIndex)}::integer[],
      ${cells.map((cell) => cell.longitudeIndex)}::integer[],
      ${cells.map((cell) => cell.cellIndex + 1)}::integer[]
    ) with ordinality as cell (latitude_index, longitude_index, subscript, ordinal)
    left join soil_tiles using (latitude_index, longitude_index)
    order by ordinal`.execute(db);
  return rows.map(({ isStored, ...topsoil }) => (isStored ? topsoil : null));
}

async function fetchAndStoreTile(
  { db, soil }: Pick<Services, 'db' | 'soil'>,
  cell: TileCell,
): Promise<void> {
  const [storedTopsoil] = await readTopsoils(db, [cell]);
  if (storedTopsoil) return;
  const { latitudeIndex, longitudeIndex } = cell;
  const layers = await soil.fetchLayers({
    west: longitudeIndex / TILES_PER_DEGREE,
    south: latitudeIndex / TILES_PER_DEGREE,
    east: (longitudeIndex + 1) / TILES_PER_DEGREE,
    north: (latitudeIndex + 1) / TILES_PER_DEGREE,
    cellsPerSide: CELLS_PER_TILE_SIDE,
  });
  await sql`
    insert into soil_tiles (
      latitude_index, longitude_index,
      sand_pct, silt_pct, clay_pct, ph,
      field_capacity_pct, wilting_point_pct
    ) values (
      ${latitudeIndex}, ${longitudeIndex},
      ${layers.sandPct}, ${layers.siltPct}, ${layers.clayPct}, ${layers.ph},
      ${layers.fieldCapacityPct}, ${layers.wiltingPointPct}
    )
    on conflict do nothing`.execute(db);
}
