import type { SeasonRecord } from '@farm/core/fields/season';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { readFields } from '../fields/field-store';
import type { ReadyScene } from './drops';
import type { OutdatedField } from './outdated-fields';
import type { DropRecord, ZoneRecord, ZoneRecords } from './zone-records';

type EncodedScene = Omit<ReadyScene, 'grid'> & { grid: Buffer };

export interface ReplayInput extends OutdatedField {
  scenes: EncodedScene[];
  seasons: SeasonRecord[];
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

  const scenes = await sql<FieldRow<EncodedScene>>`
    select replays.field_id, grids.*
    from ${replays}, lateral (
      (
        select id, captured_at, grid from scenes
        where field_id = replays.field_id and captured_at < start_date and grid is not null
        order by captured_at desc limit 1
      ) union all (
        select id, captured_at, grid from scenes
        where field_id = replays.field_id and captured_at >= start_date and grid is not null
      )
    ) as grids
    order by captured_at
  `.execute(trx);

  const zones = await sql<FieldRow<ZoneRecord>>`
    select field_id, id, polygon, area_ha, centroid, baseline_date, first_seen, last_seen,
      expires_on, closed_by, closed_on, closed_reason, is_protected
    from ${replays} join zones using (field_id)
    where closed_on is null or greatest(closed_on, last_seen) >= start_date
  `.execute(trx);

  const drops = await sql<FieldRow<DropRecord>>`
    with reached as (
      select drops.*, field_id, captured_at from drops join scenes on scenes.id = scene_id
      where zone_id = any(${zones.rows.map(({ id }) => id)})
      union all
      select drops.*, field_id, captured_at
      from ${replays} join scenes using (field_id) join drops on scene_id = scenes.id
      where captured_at >= start_date and zone_id is null
    )
    select field_id, scene_id, captured_at, patch_index, baseline_date, baseline_ndvi, polygon,
      area_ha, explanation, zone_id
    from reached
    order by captured_at, patch_index
  `.execute(trx);

  const seasonsByFieldId = new Map(
    (await readFields(trx, fieldIds)).map(({ id, seasons }) => [id, seasons]),
  );
  const scenesByFieldId = groupByFieldId(scenes.rows);
  const zonesByFieldId = groupByFieldId(zones.rows);
  const dropsByFieldId = groupByFieldId(drops.rows);
  return fields.map((field) => ({
    ...field,
    scenes: scenesByFieldId.get(field.fieldId) ?? [],
    seasons: seasonsByFieldId.get(field.fieldId) ?? [],
    stored: {
      zones: zonesByFieldId.get(field.fieldId) ?? [],
      drops: dropsByFieldId.get(field.fieldId) ?? [],
    },
  }));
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
