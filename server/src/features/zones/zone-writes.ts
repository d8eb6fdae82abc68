import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { OutdatedField } from './outdated-fields';
import type { ZoneRecords } from './zone-records';

export interface Replacement extends OutdatedField {
  stored: ZoneRecords;
  recomputed: ZoneRecords;
}

export async function replaceRecords(
  trx: DatabaseTransaction,
  replacements: Replacement[],
): Promise<void> {
  if (replacements.length === 0) return;
  await deleteStoredRecords(trx, replacements);
  await upsertZones(trx, replacements);
  await insertDrops(trx, replacements);
}

async function deleteStoredRecords(trx: DatabaseTransaction, replacements: Replacement[]) {
  const drops = replacements.flatMap(({ stored }) => stored.drops);
  const sceneIds = drops.map(({ sceneId }) => sceneId);
  const patchIndexes = drops.map(({ patchIndex }) => patchIndex);
  await sql`
    delete from drops
    where (scene_id, patch_index) in (select * from unnest(${sceneIds}::uuid[], ${patchIndexes}::int[]))
  `.execute(trx);

  const obsoleteZoneIds = replacements
    .flatMap(({ stored, recomputed }) =>
      differenceBy(stored.zones, recomputed.zones, ({ id }) => id),
    )
    .map(({ id }) => id);
  await sql`delete from zones where id = any(${obsoleteZoneIds})`.execute(trx);
}

/** An irrigated field's zone gets a moisture request when it is new or its `firstSeen` moves. */
async function upsertZones(trx: DatabaseTransaction, replacements: Replacement[]) {
  const rows = replacements.flatMap(({ fieldId, recomputed }) =>
    recomputed.zones.map((zone) => ({ ...zone, fieldId })),
  );
  await sql`
    insert into zones (
      id, field_id, owner_id, polygon, area_ha, centroid, baseline_date, first_seen, last_seen,
      expires_on, closed_by, closed_on, closed_reason, moisture_request_id
    )
    select zone.id, "fieldId", owner_id, zone.polygon, "areaHa", centroid, "baselineDate",
      "firstSeen", "lastSeen", "expiresOn", "closedBy", "closedOn", "closedReason",
      case when irrigated then gen_random_uuid() end
    from jsonb_to_recordset(${JSON.stringify(rows)}) as zone (
      id uuid, "fieldId" uuid, polygon jsonb, "areaHa" float8, centroid jsonb, "baselineDate" date,
      "firstSeen" date, "lastSeen" date, "expiresOn" date, "closedBy" zone_closer, "closedOn" date,
      "closedReason" zone_closure_reason
    )
    join fields on fields.id = "fieldId"
    on conflict (id) do update set
      polygon = excluded.polygon, area_ha = excluded.area_ha, centroid = excluded.centroid,
      baseline_date = excluded.baseline_date, first_seen = excluded.first_seen,
      last_seen = excluded.last_seen, expires_on = excluded.expires_on,
      closed_by = excluded.closed_by, closed_on = excluded.closed_on,
      closed_reason = excluded.closed_reason,
      soil_moisture = case when zones.first_seen = excluded.first_seen then zones.soil_moisture end,
      moisture_request_id = case when zones.first_seen = excluded.first_seen
        then zones.moisture_request_id else excluded.moisture_request_id end
  `.execute(trx);
}

async function insertDrops(trx: DatabaseTransaction, replacements: Replacement[]) {
  const rows = replacements.flatMap(({ ownerId, recomputed }) =>
    recomputed.drops.map((drop) => ({ ...drop, ownerId })),
  );
  await sql`
    insert into drops (
      scene_id, patch_index, owner_id, baseline_date, baseline_ndvi, ndvi, rest_ndvi_fall, polygon,
      area_ha, explanation, explanation_detail, zone_id
    )
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as (
      "sceneId" uuid, "patchIndex" int, "ownerId" uuid, "baselineDate" date, "baselineNdvi" float8,
      ndvi float8, "restNdviFall" float8, polygon jsonb, "areaHa" float8,
      explanation drop_explanation, "explanationDetail" drop_explanation_detail, "zoneId" uuid
    )
  `.execute(trx);
}

/** Returns the ids of the fields that changed. */
export async function closeExpiredZones(
  trx: DatabaseTransaction,
  fieldIds: string[],
  today: CalendarDate,
): Promise<string[]> {
  const rows = await trx
    .updateTable('zones')
    .set((eb) => ({ closedBy: 'server', closedOn: eb.ref('expiresOn'), closedReason: 'expired' }))
    .where('fieldId', '=', sql<string>`any(${fieldIds})`)
    .where('state', '<>', 'resolved')
    .where('expiresOn', '<=', today)
    .returning('fieldId')
    .execute();
  return rows.map(({ fieldId }) => fieldId);
}

/**
 * After a redraw, these go at once instead of when the new boundary's history reaches them.
 * Returns the ids of the fields that changed.
 */
export async function deleteZonesOutOfBounds(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<string[]> {
  if (fieldIds.length === 0) return [];
  const { rows } = await sql<{ fieldId: string }>`
    delete from zones using fields
    where fields.id = any(${fieldIds}) and field_id = fields.id and not is_protected
      and not exists (select from drops where zone_id = zones.id)
      and not bounds @> point((centroid->'longitude')::float8, (centroid->'latitude')::float8)
    returning field_id
  `.execute(trx);
  return rows.map(({ fieldId }) => fieldId);
}
