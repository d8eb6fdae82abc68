import type { Activity } from '@farm/core/activities/schemas';
import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';
import type { Coordinates, Polygon } from '@farm/core/geometry/polygon';
import type { Scene } from '@farm/core/imagery/schemas';
import type { RecordedZone } from '@farm/core/record/schemas';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { toActivity } from '../activities/activity-store';
import type { SoilMoisture } from '../analysis/soil-moisture';
import { selectFields, toField } from '../fields/field-store';
import { inferLikelyCause } from '../zones/likely-cause';
import { describeLargestDrop, readDropsByZoneId } from '../zones/zone-evidence';

/** All that the database holds for a field's record. */
export interface RecordSource {
  field: Field;
  pixelCount: number | null;
  isReadingImagery: boolean;
  /** Oldest first. */
  scenes: Pick<Scene, 'capturedAt' | 'status' | 'meanIndex'>[];
  /** Like `zones`, newest first. */
  activities: Activity[];
  zones: RecordedZone[];
}

/** Oldest field first, in five queries. An id that `ownerId` does not hold is left out. */
export async function readRecordSources(
  db: Database,
  ownerId: string,
  fieldIds: string[],
  today: CalendarDate,
): Promise<RecordSource[]> {
  const anyFieldId = sql<string>`any(${fieldIds})`;
  const fields = await selectFields(db)
    .innerJoin('fieldImagery', 'fieldImagery.fieldId', 'fields.id')
    .select(['pixelCount', 'historyDueAt'])
    .where('fields.ownerId', '=', ownerId)
    .where('fields.id', '=', anyFieldId)
    .orderBy('fields.sequenceNumber')
    .execute();
  const scenes = await db
    .selectFrom('scenes')
    .select(['fieldId', 'capturedAt', 'status', 'meanIndex'])
    .where('ownerId', '=', ownerId)
    .where('fieldId', '=', anyFieldId)
    .orderBy('capturedAt')
    .execute();
  const activities = await db
    .selectFrom('activities')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('fieldId', '=', anyFieldId)
    .orderBy(sql`(date, entered_at, id)`, 'desc')
    .execute();
  const zones = await db
    .selectFrom('zones')
    .select(['id', 'fieldId', 'areaHa', 'firstSeen', 'lastSeen', 'state'])
    .select(['closedOn', 'closedReason', 'finding as declaredFinding'])
    .select([sql<Polygon>`polygon`.as('polygon'), sql<Coordinates>`centroid`.as('centroid')])
    .select(sql<SoilMoisture | null>`soil_moisture`.as('soilMoisture'))
    .where('ownerId', '=', ownerId)
    .where('fieldId', '=', anyFieldId)
    .orderBy(sql`(first_seen, id)`, 'desc')
    .execute();
  const dropsByZoneId = await readDropsByZoneId(db, ownerId, zones);

  const scenesByFieldId = groupBy(scenes, ({ fieldId }) => fieldId);
  const activitiesByFieldId = groupBy(activities.map(toActivity), ({ fieldId }) => fieldId);
  const zonesByFieldId = groupBy(zones, ({ fieldId }) => fieldId);
  return fields.map((field) => ({
    field: toField(field, today),
    pixelCount: field.pixelCount,
    isReadingImagery: field.historyDueAt !== null,
    scenes: scenesByFieldId[field.id] ?? [],
    activities: activitiesByFieldId[field.id] ?? [],
    zones: (zonesByFieldId[field.id] ?? []).map((zone) => ({
      ...zone,
      cause: inferLikelyCause(field.irrigated, zone.soilMoisture).cause,
      evidence: describeLargestDrop(dropsByZoneId[zone.id] ?? []),
    })),
  }));
}
