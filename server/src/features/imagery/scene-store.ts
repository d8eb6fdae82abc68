import { createHash } from 'node:crypto';

import { addMonths, type CalendarDate } from '@farm/core/calendar/calendar-date';
import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import type { SceneOrigin } from '../../db/tables';
import { enqueueJob } from '../../jobs/enqueue-job';
import { encodeSceneGrid } from '../../raster/scene-grid-codec';
import { bumpFieldRevisions, lockFields } from '../fields/field-revisions';
import type { ImageryField } from './field-grids';
import type { ImageryItem, ReadingBatch } from './imagery-provider';

const GRID_RETENTION_MONTHS = 24;
/** Bounds how long an owner's edit can wait for a field's row lock. */
const MAX_FIELDS_PER_TRANSACTION = 1000;

interface SceneSource {
  item: ImageryItem;
  day: CalendarDate;
  origin: SceneOrigin;
  /** If true, the caller queues `updateZones`. Should it fail to, `sweepZones` does. */
  isZoneUpdateDeferred: boolean;
}

type FieldReadings = ReadingBatch<ImageryField>['readings'];

/** Stores each reading that beats the field's scene of that day, and queues `updateZones`. */
export async function storeScenes(
  db: Database,
  source: SceneSource,
  readings: FieldReadings,
): Promise<void> {
  for (let start = 0; start < readings.length; start += MAX_FIELDS_PER_TRANSACTION) {
    const batch = readings.slice(start, start + MAX_FIELDS_PER_TRANSACTION);
    const upsert = buildSceneUpsert(source, batch);
    await db.transaction().execute(async (trx) => {
      await lockFields(
        trx,
        batch.map(({ target }) => target.id),
      );
      const { rows } = await upsert.execute(trx);
      const changedFieldIds = rows.map((row) => row.fieldId);
      if (changedFieldIds.length === 0) return;
      await markScenesChanged(trx, changedFieldIds, source.day);
      if (!source.isZoneUpdateDeferred) await enqueueZoneUpdate(trx, changedFieldIds);
    });
  }
}

/** Drops the pixels of scenes beyond the retention period. Their figures stay. */
export async function purgeExpiredGrids(db: Database, today: CalendarDate): Promise<void> {
  const expiredScenes = db
    .selectFrom('scenes')
    .select(['id', 'fieldId'])
    .where('grid', 'is not', null)
    .where('capturedAt', '<', addMonths(today, -GRID_RETENTION_MONTHS))
    .limit(MAX_FIELDS_PER_TRANSACTION);

  for (;;) {
    const scenes = await expiredScenes.execute();
    if (scenes.length === 0) return;
    await db.transaction().execute(async (trx) => {
      const sceneIds = scenes.map((scene) => scene.id);
      await bumpFieldRevisions(
        trx,
        scenes.map((scene) => scene.fieldId),
      );
      await trx.updateTable('scenes').set({ grid: null }).where('id', 'in', sceneIds).execute();
    });
  }
}

/**
 * The join drops the readings of a field that was redrawn or deleted while it was read. The
 * conflict clause orders items totally, so the result does not depend on the order of arrival.
 */
function buildSceneUpsert({ item, day, origin }: SceneSource, batch: FieldReadings) {
  const readings = batch.map(({ reading }) => reading);
  const readyReadings = readings.map((reading) => (reading.status === 'ready' ? reading : null));
  return sql<{ fieldId: string }>`
    insert into scenes (
      field_id, owner_id, captured_at, origin, item_id, item_generated_at,
      usable_pixel_count, status, cloud_pct, mean_index, grid
    )
    select
      field_id, owner_id, ${day}, ${origin}, ${item.id}, ${item.generatedAt},
      usable_pixel_count, status, cloud_pct, mean_index, grid
    from unnest(
      ${batch.map(({ target }) => target.id)}::uuid[],
      ${batch.map(({ target }) => target.boundaryVersion)}::integer[],
      ${readings.map((reading) => reading.usablePixelCount)}::integer[],
      ${readings.map((reading) => reading.status)}::scene_status[],
      ${readings.map((reading) => reading.cloudPct)}::double precision[],
      ${readyReadings.map((reading) => reading?.meanIndex)}::double precision[],
      ${readyReadings.map((reading) => reading && encodeSceneGrid(reading.grid))}::bytea[]
    ) as reading (field_id, boundary_version, usable_pixel_count, status, cloud_pct, mean_index, grid)
    join field_imagery using (field_id, boundary_version)
    on conflict (field_id, captured_at) do update set
      version = scenes.version + 1,
      origin = greatest(scenes.origin, excluded.origin),
      item_id = excluded.item_id,
      item_generated_at = excluded.item_generated_at,
      usable_pixel_count = excluded.usable_pixel_count,
      status = excluded.status,
      cloud_pct = excluded.cloud_pct,
      mean_index = excluded.mean_index,
      grid = excluded.grid
    where (excluded.usable_pixel_count, excluded.item_generated_at, excluded.item_id)
      > (scenes.usable_pixel_count, scenes.item_generated_at, scenes.item_id)
    returning field_id`;
}

async function markScenesChanged(trx: DatabaseTransaction, fieldIds: string[], day: CalendarDate) {
  await trx
    .updateTable('fieldImagery')
    .set({ scenesChangedFrom: sql`least(scenes_changed_from, ${day})` })
    .where('fieldId', '=', sql<string>`any(${fieldIds})`)
    .execute();
  await bumpFieldRevisions(trx, fieldIds);
}

/** The key merges the waiting jobs of scenes that are stored for the same fields. */
export async function enqueueZoneUpdate(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<void> {
  const digest = createHash('sha256').update(fieldIds.join()).digest('base64url');
  await enqueueJob(trx, 'updateZones', { fieldIds }, { key: `updateZones:${digest}` });
}
