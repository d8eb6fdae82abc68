import type { SeasonRecord } from '@farm/core/fields/season';
import { type RawBuilder, sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { selectFields } from '../fields/field-store';
import type { ReadyScene } from './drops';
import type { OutdatedField } from './outdated-fields';
import type { DropRecord, ZoneRecord, ZoneRecords } from './zone-records';

type EncodedScene = Omit<ReadyScene, 'grid'> & { grid: Buffer };

export interface ReplayInput {
  field: OutdatedField;
  scenes: EncodedScene[];
  stored: ZoneRecords;
}

type FieldRow<Row> = Row & { fieldId: string };

/** Reads only what a replay from each field's `startDate` can touch: two grids, for a new pass. */
export async function readReplayInputs(
  trx: DatabaseTransaction,
  fields: OutdatedField[],
): Promise<ReplayInput[]> {
  if (fields.length === 0) return [];
  const fieldIds = fields.map(({ fieldId }) => fieldId);
  const startDates = fields.map(({ startDate }) => startDate);
  const replays = sql`unnest(${fieldIds}::uuid[], ${startDates}::date[]) as replays (field_id, start_date)`;

  const zones = await readZones(trx, replays);
  const zoneIds = zones.map(({ id }) => id);
  const zonesByFieldId = groupByFieldId(zones);
  const dropsByFieldId = groupByFieldId(await readDrops(trx, replays, zoneIds));
  const scenesByFieldId = groupByFieldId(await readScenes(trx, replays));
  return fields.map((field) => ({
    field,
    scenes: scenesByFieldId.get(field.fieldId) ?? [],
    stored: {
      zones: zonesByFieldId.get(field.fieldId) ?? [],
      drops: dropsByFieldId.get(field.fieldId) ?? [],
    },
  }));
}

/** Leaves out a field's only grid, which has nothing to be compared with. */
async function readScenes(trx: DatabaseTransaction, replays: RawBuilder<unknown>) {
  const { rows } = await sql<FieldRow<EncodedScene>>`
    select field_id, id, captured_at, grid
    from ${replays}, lateral (
      select *, count(*) over () as grid_count from (
        (
          select id, captured_at, grid from scenes
          where field_id = replays.field_id and captured_at < start_date and grid is not null
          order by captured_at desc limit 1
        ) union all (
          select id, captured_at, grid from scenes
          where field_id = replays.field_id and captured_at >= start_date and grid is not null
        )
      ) as reached
    ) as grids
    where grid_count > 1
    order by captured_at
  `.execute(trx);
  return rows;
}

async function readZones(trx: DatabaseTransaction, replays: RawBuilder<unknown>) {
  const { rows } = await sql<FieldRow<ZoneRecord>>`
    select field_id, id, polygon, area_ha, centroid, baseline_date, first_seen, last_seen,
      expires_on, closed_by, closed_on, closed_reason, is_protected
    from ${replays} join zones using (field_id)
    where closed_on is null or greatest(closed_on, last_seen) >= start_date
  `.execute(trx);
  return rows;
}

/** Every drop of the zones, and the explained drops of the replayed scenes. */
async function readDrops(
  trx: DatabaseTransaction,
  replays: RawBuilder<unknown>,
  zoneIds: string[],
) {
  const { rows } = await sql<FieldRow<DropRecord>>`
    with reached as (
      select drops.*, field_id, captured_at from drops join scenes on scenes.id = scene_id
      where zone_id = any(${zoneIds})
      union all
      select drops.*, field_id, captured_at
      from ${replays} join scenes using (field_id) join drops on scene_id = scenes.id
      where captured_at >= start_date and zone_id is null
    )
    select field_id, scene_id, captured_at, patch_index, baseline_date, baseline_ndvi, ndvi,
      rest_ndvi_fall, polygon, area_ha, explanation, explanation_detail, zone_id
    from reached
    order by captured_at, patch_index
  `.execute(trx);
  return rows;
}

export async function readSeasonsByFieldId(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<Map<string, SeasonRecord[]>> {
  if (fieldIds.length === 0) return new Map();
  const rows = await trx
    .selectFrom(selectFields(trx).as('fields'))
    .select(['id', 'seasons'])
    .where('id', '=', sql<string>`any(${fieldIds})`)
    .execute();
  return new Map(rows.map(({ id, seasons }) => [id, seasons]));
}

function groupByFieldId<Row extends { fieldId: string }>(rows: Row[]) {
  const groups = new Map<string, Omit<Row, 'fieldId'>[]>();
  for (const { fieldId, ...record } of rows) {
    const group = groups.get(fieldId) ?? [];
    group.push(record);
    groups.set(fieldId, group);
  }
  return groups;
}
