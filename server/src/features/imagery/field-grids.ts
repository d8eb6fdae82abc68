import type { Polygon } from '@farm/core/geometry/polygon';
import { chunk, uniqBy } from 'es-toolkit';
import { type InferResult, sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import { computeFootprint, type Footprint } from '../../raster/footprint';
import {
  getWindowCorners,
  intersectRectangles,
  PIXEL_SIZE_M,
  type PixelWindow,
} from '../../raster/pixel-window';
import { decodeFootprint, encodeFootprint } from '../../raster/scene-grid-codec';
import { bumpLockedFieldRevisions, lockFields } from '../fields/field-revisions';

const CENTRAL_MERIDIAN_COLUMN = 500_000 / PIXEL_SIZE_M;
/** Bounds how long an owner's edit can wait for a field's row lock. */
const MAX_FIELDS_PER_TRANSACTION = 1000;

export type ImageryField = InferResult<ReturnType<typeof selectImageryFields>>[number];
export type RasterizedField<Field extends ImageryField = ImageryField> = Omit<
  Field,
  'footprint'
> & {
  footprint: Footprint;
};

/** Fields with their encoded footprint, which is null until `rasterizeFields` stores it. */
export function selectImageryFields(db: Database) {
  return db
    .selectFrom('fields')
    .innerJoin('fieldImagery', 'fieldImagery.fieldId', 'fields.id')
    .select(['fields.id', 'fields.boundaryVersion', 'fieldImagery.footprint']);
}

/**
 * Decodes each field's footprint. A field without one gets it permanently, on the best UTM grid
 * among `tiles`, and is left out when no tile touches it.
 */
export async function rasterizeFields<Field extends ImageryField>(
  db: Database,
  fields: Field[],
  tiles: PixelWindow[],
): Promise<RasterizedField<Field>[]> {
  const distinctTiles = uniqBy(tiles, (tile) => JSON.stringify(tile));
  const newFields = fields.filter(({ footprint }) => footprint === null);
  const newFootprints = new Map<string, Buffer | null>();
  for (const batch of chunk(newFields, MAX_FIELDS_PER_TRANSACTION)) {
    await db.transaction().execute((trx) => storeFootprints(trx, batch, distinctTiles));
    // Read back, because another job may have stored a footprint on another grid first.
    const rows = await selectImageryFields(db)
      .where('fields.id', '=', sql<string>`any(${batch.map(({ id }) => id)})`)
      .execute();
    for (const { id, footprint } of rows) newFootprints.set(id, footprint);
  }

  return fields.flatMap(({ footprint, ...field }) => {
    const stored = footprint ?? newFootprints.get(field.id);
    return stored ? [{ ...field, footprint: decodeFootprint(stored) }] : [];
  });
}

/** Leaves out a field that was redrawn meanwhile, because `tiles` were found for its old boundary. */
async function storeFootprints(
  trx: DatabaseTransaction,
  batch: ImageryField[],
  tiles: PixelWindow[],
) {
  const fieldIds = batch.map(({ id }) => id);
  const versions = batch.map(({ boundaryVersion }) => boundaryVersion);
  await lockFields(trx, fieldIds);
  const fields = await selectImageryFields(trx)
    .select([sql<Polygon>`polygon`.as('polygon'), 'epsg'])
    .where('fields.id', '=', sql<string>`any(${fieldIds})`)
    .where('fields.boundaryVersion', '=', sql<number>`any(${versions})`)
    .where('footprint', 'is', null)
    .execute();
  const choices = fields.flatMap(({ id, polygon, epsg }) => {
    const footprint =
      epsg === null ? chooseFootprint(polygon, tiles) : computeFootprint(polygon, epsg);
    return footprint ? [{ id, footprint }] : [];
  });

  const chosenIds = choices.map(({ id }) => id);
  const footprints = choices.map(({ footprint }) => footprint);
  await sql`
    update field_imagery
    set epsg = choice.epsg, pixel_count = choice.pixel_count, raster_corners = choice.corners,
      footprint = choice.footprint
    from unnest(
      ${chosenIds}::uuid[],
      ${footprints.map(({ window }) => window.epsg)}::integer[],
      ${footprints.map(({ pixelCount }) => pixelCount)}::integer[],
      ${footprints.map(({ window }) => JSON.stringify(getWindowCorners(window)))}::jsonb[],
      ${footprints.map(encodeFootprint)}::bytea[]
    ) as choice (field_id, epsg, pixel_count, corners, footprint)
    where field_imagery.field_id = choice.field_id
  `.execute(trx);
  await bumpLockedFieldRevisions(trx, chosenIds);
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
