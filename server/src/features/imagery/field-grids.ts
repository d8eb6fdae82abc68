import type { Polygon } from '@farm/core/geometry/polygon';
import { type InferResult, sql } from 'kysely';

import type { Database } from '../../db/database';
import { computeFootprint, type Footprint } from '../../raster/footprint';
import {
  getWindowCorners,
  intersectRectangles,
  PIXEL_SIZE_M,
  type PixelWindow,
} from '../../raster/pixel-window';
import { bumpFieldRevisions } from '../fields/field-revisions';

const CENTRAL_MERIDIAN_COLUMN = 500_000 / PIXEL_SIZE_M;

export type ImageryField = InferResult<ReturnType<typeof selectImageryFields>>[number];
export type RasterizedField<Field extends ImageryField = ImageryField> = Omit<Field, 'polygon'> & {
  footprint: Footprint;
};

/** Fields with their boundary and UTM grid. The caller adds the filter. */
export function selectImageryFields(db: Database) {
  return db
    .selectFrom('fields')
    .innerJoin('fieldImagery', 'fieldImagery.fieldId', 'fields.id')
    .select([
      'fields.id',
      'fields.boundaryVersion',
      sql<Polygon>`fields.polygon`.as('polygon'),
      'fieldImagery.epsg',
    ]);
}

/**
 * Replaces each field's polygon by its footprint on its one UTM grid. A field with no grid yet gets
 * the best one among `tiles` permanently, and is left out when no tile touches it.
 */
export async function rasterizeFields<Field extends ImageryField>(
  db: Database,
  fields: Field[],
  tiles: PixelWindow[],
): Promise<RasterizedField<Field>[]> {
  const distinctTiles = [...new Map(tiles.map((tile) => [JSON.stringify(tile), tile])).values()];
  const choices = fields.flatMap((field) => {
    const footprint = field.epsg === null && chooseFootprint(field.polygon, distinctTiles);
    return footprint ? [{ ...field, footprint }] : [];
  });
  const savedEpsgs = await saveGrids(db, choices);

  return fields.flatMap(({ polygon, ...field }) => {
    const epsg = field.epsg ?? savedEpsgs.get(field.id);
    return epsg ? [{ ...field, footprint: computeFootprint(polygon, epsg) }] : [];
  });
}

/** Prefers the tile that holds most of the field, and then the zone that the field lies in. */
function chooseFootprint(polygon: Polygon, tiles: PixelWindow[]): Footprint | undefined {
  const candidates = tiles.flatMap((tile) => {
    const footprint = computeFootprint(polygon, tile.epsg);
    const { column, width, height } = footprint.window;
    const overlap = intersectRectangles(footprint.window, tile);
    if (!overlap) return [];
    const coverage = (overlap.width * overlap.height) / (width * height);
    return [
      { footprint, coverage, meridianDistancePx: Math.abs(column - CENTRAL_MERIDIAN_COLUMN) },
    ];
  });
  candidates.sort((a, b) => b.coverage - a.coverage || a.meridianDistancePx - b.meridianDistancePx);
  return candidates[0]?.footprint;
}

/** Returns each field's EPSG code, which is another job's choice when that job saved first. */
async function saveGrids(db: Database, choices: (ImageryField & { footprint: Footprint })[]) {
  if (choices.length === 0) return new Map<string, number | null>();
  const fieldIds = choices.map((choice) => choice.id);

  return db.transaction().execute(async (trx) => {
    await bumpFieldRevisions(trx, fieldIds);
    await sql`
      update field_imagery
      set epsg = choice.epsg, pixel_count = choice.pixel_count, raster_corners = choice.corners
      from unnest(
        ${fieldIds}::uuid[],
        ${choices.map((choice) => choice.boundaryVersion)}::integer[],
        ${choices.map(({ footprint }) => footprint.window.epsg)}::integer[],
        ${choices.map(({ footprint }) => footprint.pixelCount)}::integer[],
        ${choices.map(({ footprint }) => JSON.stringify(getWindowCorners(footprint.window)))}::jsonb[]
      ) as choice (field_id, boundary_version, epsg, pixel_count, corners)
      where field_imagery.field_id = choice.field_id
        and field_imagery.boundary_version = choice.boundary_version
        and field_imagery.epsg is null
    `.execute(trx);
    const rows = await trx
      .selectFrom('fieldImagery')
      .select(['fieldId', 'epsg'])
      .where('fieldId', '=', sql<string>`any(${fieldIds})`)
      .execute();
    return new Map(rows.map(({ fieldId, epsg }) => [fieldId, epsg]));
  });
}
