import type { Activity } from '@farm/core/activities/schemas';
import { idSchema, type Page, type PageQuery } from '@farm/core/api/route';
import { calendarDateSchema } from '@farm/core/calendar/calendar-date';
import { toLira } from '@farm/core/money/money';
import type { Selectable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import type { Activities } from '../../db/tables';
import { createPage, cursorInstantSchema, parseCursor } from '../../http/pagination';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { readOwnedField } from '../fields/field-store';

export type StoredActivity = Selectable<Activities>;

const sortKeySchema = z.tuple([calendarDateSchema, cursorInstantSchema, idSchema]);

/** Newest first. Throws `notFound` unless the field belongs to `ownerId`. */
export async function listActivities(
  db: Database,
  ownerId: string,
  fieldId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Activity>> {
  await readOwnedField(db, ownerId, fieldId);
  const after = parseCursor(cursor, sortKeySchema);
  let query = selectOwnedActivities(db, ownerId)
    .where('fieldId', '=', fieldId)
    .orderBy('date', 'desc')
    .orderBy('enteredAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (after) {
    query = query.where((eb) =>
      eb(eb.refTuple('date', 'enteredAt', 'id'), '<', eb.tuple(...after)),
    );
  }
  const activities = (await query.execute()).map(toActivity);
  return createPage(activities, limit, ({ date, enteredAt, id }) => [date, enteredAt, id]);
}

/** Throws `activityDeleted` or `fieldDeleted` if the owner deleted `id` or its field. */
export async function findOwnedActivity(
  db: Database,
  ownerId: string,
  id: string,
): Promise<StoredActivity | undefined> {
  const activity = await selectOwnedActivities(db, ownerId).where('id', '=', id).executeTakeFirst();
  if (activity) return activity;

  const tombstone = await findActivityTombstone(db, ownerId, id);
  if (!tombstone) return undefined;
  throw tombstone.isDeletedWithField
    ? new ProblemError('fieldDeleted', `The field of activity ${id} was deleted`)
    : new ProblemError('activityDeleted', `Activity ${id} was deleted`);
}

/** Like `findOwnedActivity`, but throws `notFound` for an unknown id or another owner's. */
export async function readOwnedActivity(
  db: Database,
  ownerId: string,
  id: string,
): Promise<StoredActivity> {
  const activity = await findOwnedActivity(db, ownerId, id);
  if (!activity) throw createNotFoundError('activity', id);
  return activity;
}

export function findActivityTombstone(db: Database, ownerId: string, id: string) {
  return db
    .selectFrom('deletedActivities')
    .select('isDeletedWithField')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function toActivity(activity: StoredActivity): Activity {
  const { id, fieldId, type, date, qty, unit, costKurus, note, isFinalHarvest, photoId } = activity;
  return {
    id,
    fieldId,
    type,
    date,
    qty: qty === null ? null : Number(qty),
    unit,
    cost: costKurus === null ? null : toLira(costKurus),
    note,
    isFinalHarvest,
    photoId,
    photoUri: photoId === null ? null : `/activities/${id}/photos/${photoId}`,
    enteredAt: activity.enteredAt.toISOString(),
    syncState: 'synced',
  };
}

function selectOwnedActivities(db: Database, ownerId: string) {
  return db.selectFrom('activities').selectAll().where('ownerId', '=', ownerId);
}
