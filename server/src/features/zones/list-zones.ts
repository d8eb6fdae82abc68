import { idSchema, type Page, type PageQuery } from '@farm/core/api/route';
import { calendarDateSchema } from '@farm/core/calendar/calendar-date';
import type { Coordinates, Polygon } from '@farm/core/geometry/polygon';
import type { Zone, ZoneEvidence } from '@farm/core/zones/schemas';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { createPage, parseCursor } from '../../http/pagination';
import { createNotFoundError } from '../../http/problem-error';
import type { SoilMoisture } from '../analysis/soil-moisture';
import { readOwnedField } from '../fields/field-store';
import { inferLikelyCause } from './likely-cause';
import { readEvidence } from './zone-evidence';

type ZoneRow = InferResult<ReturnType<typeof selectOwnedZones>>[number];

const sortKeySchema = z.tuple([calendarDateSchema, idSchema]);

/** Newest first. Throws `notFound` unless the field belongs to `ownerId`. */
export async function listZones(
  db: Database,
  ownerId: string,
  fieldId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Zone>> {
  await readOwnedField(db, ownerId, fieldId);
  const after = parseCursor(cursor, sortKeySchema);
  let query = selectOwnedZones(db, ownerId)
    .where('zones.fieldId', '=', fieldId)
    .orderBy('firstSeen', 'desc')
    .orderBy('zones.id', 'desc')
    .limit(limit + 1);
  if (after)
    query = query.where((eb) => eb(eb.refTuple('firstSeen', 'zones.id'), '<', eb.tuple(...after)));

  const rows = await query.execute();
  const evidenceByZoneId = await readEvidence(db, ownerId, fieldId, rows);
  const zones = rows.map((row) => toZone(row, evidenceByZoneId));
  return createPage(zones, limit, ({ firstSeen, id }) => [firstSeen, id]);
}

export async function readOwnedZone(db: Database, ownerId: string, id: string): Promise<Zone> {
  const row = await selectOwnedZones(db, ownerId)
    .where('zones.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('zone', id));
  return toZone(row, await readEvidence(db, ownerId, row.fieldId, [row]));
}

function selectOwnedZones(db: Database, ownerId: string) {
  return db
    .selectFrom('zones')
    .innerJoin('fields', 'fields.id', 'zones.fieldId')
    .leftJoin('scenes', (join) =>
      join.onRef('scenes.fieldId', '=', 'zones.fieldId').onRef('capturedAt', '=', 'firstSeen'),
    )
    .select([
      'zones.id',
      'zones.fieldId',
      'scenes.id as sceneId',
      'irrigated',
      'zones.areaHa',
      'firstSeen',
      'lastSeen',
      'expiresOn',
      'state',
      'closedBy',
      'closedOn',
      'closedReason',
      'finding',
      sql<Polygon>`zones.polygon`.as('polygon'),
      sql<Coordinates>`centroid`.as('centroid'),
      sql<SoilMoisture | null>`soil_moisture`.as('soilMoisture'),
    ])
    .where('zones.ownerId', '=', ownerId);
}

function toZone(
  { irrigated, soilMoisture, ...zone }: ZoneRow,
  evidenceByZoneId: Map<string, ZoneEvidence>,
): Zone {
  const evidence = evidenceByZoneId.get(zone.id) ?? null;
  return { ...zone, ...inferLikelyCause(irrigated, soilMoisture), evidence };
}
