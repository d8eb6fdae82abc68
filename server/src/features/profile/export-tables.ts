import { sql } from 'kysely';

import type { Database } from '../../db/database';

export interface RowQuery {
  execute: () => Promise<object[]>;
}

/** Keyed by file name. */
type ExportTables<Args extends unknown[]> = Record<string, (...args: Args) => RowQuery>;

/** The path in the archive of an activity's photo. Null for an activity without one. */
export const photoPath = sql<string>`
  case when photo_key is not null then 'photos/' || date || '-' || activities.id || '.jpg' end`;

export const ownerTables: ExportTables<[db: Database, ownerId: string]> = {
  profile: (db, ownerId) =>
    db
      .selectFrom('profiles')
      .select(['id', 'displayName', 'phone', 'email', 'region', 'isBankCustomer'])
      .select(['language', 'createdAt'])
      .where('id', '=', ownerId),
  sessions: (db, ownerId) =>
    db
      .selectFrom('sessions')
      .select(['signedInAt', 'reauthenticatedAt', 'lastUsedAt'])
      .where('ownerId', '=', ownerId)
      .orderBy('signedInAt'),
  fields: (db, ownerId) =>
    db
      .selectFrom('fields')
      .select(['name', 'areaHa', 'irrigated', 'centerLatitude', 'centerLongitude'])
      .select(['createdAt', 'updatedAt', 'id', 'polygon'])
      .where('ownerId', '=', ownerId)
      .orderBy('sequenceNumber'),
  'score-events': (db, ownerId) =>
    db
      .selectFrom('scoreEvents')
      .select(['at', 'reason', 'points', 'fieldId'])
      .where('ownerId', '=', ownerId)
      .orderBy('sequenceNumber'),
  'push-toggles': (db, ownerId) =>
    db.selectFrom('pushToggles').select(['kind', 'isEnabled']).where('ownerId', '=', ownerId),
};

export function selectOwnedFields(db: Database, ownerId: string) {
  return db
    .selectFrom('fields')
    .select(['fields.name as fieldName', 'fields.id as fieldId'])
    .where('fields.ownerId', '=', ownerId)
    .orderBy('fields.sequenceNumber');
}

/** These grow with every field, so they are read for a few fields at a time. */
export const fieldTables: ExportTables<[fields: ReturnType<typeof selectOwnedFields>]> = {
  seasons: (fields) =>
    fields
      .innerJoin('seasons', 'seasons.fieldId', 'fields.id')
      .select(['crop', 'sowingDate', 'startDate', 'endDate'])
      .orderBy('startDate'),
  'past-field-areas': (fields) =>
    fields
      .innerJoin('pastFieldAreas', 'pastFieldAreas.fieldId', 'fields.id')
      .select(['pastFieldAreas.areaHa', 'replacedOn'])
      .orderBy('replacedOn'),
  activities: (fields) =>
    fields
      .innerJoin('activities', 'activities.fieldId', 'fields.id')
      .select(['date', 'type', sql`to_json(qty)`.as('qty'), 'unit'])
      .select([sql`to_json(cost_kurus / 100.0)`.as('costLira'), 'note', 'isFinalHarvest'])
      .select([photoPath.as('photo'), 'enteredAt', 'activities.id'])
      .orderBy('date'),
  scenes: (fields) =>
    fields
      .innerJoin('scenes', 'scenes.fieldId', 'fields.id')
      .select(['capturedAt', 'status', 'cloudPct', 'meanIndex', 'itemId'])
      .orderBy('capturedAt'),
  zones: (fields) =>
    fields
      .innerJoin('zones', 'zones.fieldId', 'fields.id')
      .select(['firstSeen', 'lastSeen', 'zones.areaHa', 'state', 'visitedAt', 'finding'])
      .select(['closedBy', 'closedOn', 'closedReason', 'soilMoisture', 'zones.id', 'zones.polygon'])
      .orderBy('firstSeen'),
  drops: (fields) =>
    fields
      .innerJoin('scenes', 'scenes.fieldId', 'fields.id')
      .innerJoin('drops', 'drops.sceneId', 'scenes.id')
      .select(['capturedAt', 'baselineDate', 'baselineNdvi', 'drops.areaHa', 'explanation'])
      .select(['explanationDetail', 'ndvi', 'restNdviFall', 'zoneId', 'drops.polygon'])
      .orderBy('capturedAt'),
};
