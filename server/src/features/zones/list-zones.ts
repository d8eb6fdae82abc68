import { idSchema, type Page, type pageQuerySchema } from '@farm/core/api/route';
import { calendarDateSchema } from '@farm/core/calendar/calendar-date';
import type { Coordinates, Polygon } from '@farm/core/geometry/polygon';
import type { Zone } from '@farm/core/zones/schemas';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { createPage, parseCursor } from '../../http/pagination';
import type { SoilMoisture } from '../analysis/soil-moisture';
import { readOwnedField } from '../fields/field-store';
import { inferLikelyCause } from './likely-cause';

const sortKeySchema = z.tuple([calendarDateSchema, idSchema]);

/** Newest first. Throws `notFound` unless the field belongs to `ownerId`. */
export async function listZones(
  db: Database,
  ownerId: string,
  fieldId: string,
  { limit, cursor }: z.infer<typeof pageQuerySchema>,
): Promise<Page<Zone>> {
  const { irrigated } = await readOwnedField(db, ownerId, fieldId);
  const after = parseCursor(cursor, sortKeySchema);
  let query = db
    .selectFrom('zones')
    .leftJoin('scenes', (join) =>
      join.onRef('scenes.fieldId', '=', 'zones.fieldId').onRef('capturedAt', '=', 'firstSeen'),
    )
    .select([
      'zones.id',
      'zones.fieldId',
      'scenes.id as sceneId',
      'areaHa',
      'firstSeen',
      'lastSeen',
      'state',
      'closedBy',
      'closedOn',
      'closedReason',
      'finding',
      sql<Polygon>`polygon`.as('polygon'),
      sql<Coordinates>`centroid`.as('centroid'),
      sql<SoilMoisture | null>`soil_moisture`.as('soilMoisture'),
    ])
    .where('zones.ownerId', '=', ownerId)
    .where('zones.fieldId', '=', fieldId)
    .orderBy('firstSeen', 'desc')
    .orderBy('zones.id', 'desc')
    .limit(limit + 1);
  if (after)
    query = query.where((eb) => eb(eb.refTuple('firstSeen', 'zones.id'), '<', eb.tuple(...after)));

  const zones = (await query.execute()).map(({ soilMoisture, ...zone }) => ({
    ...zone,
    ...inferLikelyCause(irrigated, soilMoisture),
  }));
  return createPage(zones, limit, ({ firstSeen, id }) => [firstSeen, id]);
}
