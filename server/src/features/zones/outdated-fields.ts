import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';

export interface OutdatedField {
  fieldId: string;
  ownerId: string;
  epsg: number;
  /** The first day whose drops and zones must be computed again. */
  startDate: CalendarDate;
  /** The day of the newest ready scene at the previous replay. Null before the first. */
  comparedThrough: CalendarDate | null;
}

/**
 * A history step stores its scenes in any order, and a comparison across a gap can delete a true
 * zone or permanently extend a visited one. So the replay of an incomplete history starts after the
 * oldest grid of its completed steps. Infinity when they have none, and null for a complete history.
 */
const EARLIEST_START_DATE = sql`
  case when history_due_at is not null then (
    select coalesce(min(captured_at) + 1, 'infinity') from scenes
    where field_id = field_imagery.field_id and captured_at >= history_read_from and grid is not null
  ) end`;

/**
 * Those of the locked fields that need a replay. Their marks are cleared in `trx`, so a failed
 * job leaves them in place, and a concurrent one waits and then finds nothing to do.
 */
export async function claimOutdatedFields(
  trx: DatabaseTransaction,
  fieldIds: string[],
  editedFieldIds: string[],
): Promise<OutdatedField[]> {
  // An edited field starts after its oldest grid, as the baseline of that scene may be purged.
  const { rows } = await sql<OutdatedField>`
    with cleared as (
      update field_imagery set scenes_changed_from = null, compared_through = (
        select max(captured_at) from scenes
        where field_id = field_imagery.field_id and status = 'ready'
      )
      where field_id = any(${fieldIds}) and scenes_changed_from is not null
    ), edits as (
      select field_id, min(captured_at) + 1 as start_date
      from scenes
      where field_id = any(${editedFieldIds}) and grid is not null
      group by field_id
    ), replays as (
      select field_id, owner_id, epsg, compared_through,
        greatest(least(scenes_changed_from, start_date), ${EARLIEST_START_DATE}) as start_date
      from field_imagery left join edits using (field_id)
      where field_id = any(${fieldIds}) and least(scenes_changed_from, start_date) is not null
    )
    select * from replays where isfinite(start_date)
  `.execute(trx);
  return rows;
}

/** Those of the locked fields whose boundary, seasons or irrigation changed. Clears their marks. */
export async function claimEditedFields(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<string[]> {
  const rows = await trx
    .deleteFrom('zoneRebuilds')
    .where('fieldId', '=', sql<string>`any(${fieldIds})`)
    .returning('fieldId')
    .execute();
  return rows.map(({ fieldId }) => fieldId);
}

/** Up to `limit` fields for each kind of work. Each branch reads an index of waiting rows only. */
export async function findFieldsAwaitingUpdate(
  db: Database,
  today: CalendarDate,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ fieldId: string }>`
    (
      select field_id from field_imagery where scenes_changed_from is not null
      order by field_id limit ${limit}
    ) union (
      select field_id from zone_rebuilds limit ${limit}
    ) union (
      select field_id from zones where state <> 'resolved' and expires_on <= ${today}
      order by expires_on limit ${limit}
    )
  `.execute(db);
  return rows.map(({ fieldId }) => fieldId);
}

export async function findFieldsAwaitingCause(db: Database, limit: number): Promise<string[]> {
  const rows = await db
    .selectFrom('zones')
    .select('fieldId')
    .where('moistureRequestId', 'is not', null)
    .groupBy('fieldId')
    // Random, so that fields whose weather stays missing cannot starve the others.
    .orderBy(sql`random()`)
    .limit(limit)
    .execute();
  return rows.map(({ fieldId }) => fieldId);
}
