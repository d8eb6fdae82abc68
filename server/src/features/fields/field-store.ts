import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Field } from '@farm/core/fields/schemas';
import { getCurrentRecord, getCurrentSeason, type SeasonRecord } from '@farm/core/fields/season';
import type { Coordinates, Polygon } from '@farm/core/geometry/polygon';
import { sql, type InferResult } from 'kysely';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/problem-error';

export type StoredField = InferResult<ReturnType<typeof selectFields>>[number];

/** Fields with their season records, oldest first. The caller adds the filter. */
export function selectFields(db: Database) {
  return db.selectFrom('fields').select([
    'fields.id',
    'fields.ownerId',
    'fields.name',
    'fields.irrigated',
    'fields.areaHa',
    'fields.centerLatitude',
    'fields.centerLongitude',
    'fields.revision',
    'fields.createdAt',
    'fields.updatedAt',
    sql<Polygon>`fields.polygon`.as('polygon'),
    sql<SeasonRecord[]>`(
        select json_agg(
          json_build_object(
            'crop', crop, 'sowingDate', sowing_date, 'startDate', start_date, 'endDate', end_date,
            'finalHarvestDates', array(
              select distinct date from activities
              where field_id = fields.id and is_final_harvest and date > start_date
              order by date
            )
          )
          order by start_date
        )
        from seasons
        where field_id = fields.id
      )`.as('seasons'),
    sql<Field['pastAreas']>`to_json(array(
        select json_build_object('areaHa', area_ha, 'replacedOn', replaced_on)
        from past_field_areas
        where field_id = fields.id
        order by replaced_on
      ))`.as('pastAreas'),
  ]);
}

/** For jobs, which serve every owner. A field that no longer exists is left out. */
export function readFields(db: Database, fieldIds: string[]): Promise<StoredField[]> {
  return selectFields(db)
    .where('fields.id', '=', sql<string>`any(${fieldIds})`)
    .execute();
}

/** Throws `notFound` unless the field exists and belongs to `ownerId`. */
export function readOwnedField(db: Database, ownerId: string, id: string): Promise<StoredField> {
  return selectOwnedField(db, ownerId, id).executeTakeFirstOrThrow(() =>
    createNotFoundError('field', id),
  );
}

/** In the order of `ids`. A field that is missing or belongs to another owner is left out. */
export function readOwnedFields(
  db: Database,
  ownerId: string,
  ids: string[],
): Promise<StoredField[]> {
  return selectFields(db)
    .where('fields.ownerId', '=', ownerId)
    .where('fields.id', '=', sql<string>`any(${ids})`)
    .orderBy(sql`array_position(${ids}::uuid[], fields.id)`)
    .execute();
}

export function selectOwnedField(db: Database, ownerId: string, id: string) {
  return selectFields(db).where('fields.ownerId', '=', ownerId).where('fields.id', '=', id);
}

export function getFieldCenter(field: StoredField): Coordinates {
  return { latitude: field.centerLatitude, longitude: field.centerLongitude };
}

export function toField(field: StoredField, today: CalendarDate): Field {
  const { id, ownerId, name, irrigated, polygon, areaHa, revision, seasons } = field;
  const { crop, sowingDate } = getCurrentRecord(seasons);
  return {
    id,
    ownerId,
    name,
    crop,
    sowingDate,
    irrigated,
    polygon,
    areaHa,
    pastAreas: field.pastAreas,
    center: getFieldCenter(field),
    season: getCurrentSeason(seasons, today),
    seasonRecords: seasons,
    revision,
    createdAt: field.createdAt.toISOString(),
    updatedAt: field.updatedAt.toISOString(),
  };
}
