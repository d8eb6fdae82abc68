import type { ActivityWrite } from '@farm/core/activities/schemas';
import { toKurus } from '@farm/core/money/money';
import { clamp } from 'es-toolkit';
import type { Updateable } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { Activities } from '../../db/tables';
import {
  createInvalidInputError,
  createNotFoundError,
  ProblemError,
} from '../../http/problem-error';
import { enqueueJob } from '../../jobs/enqueue-job';
import { enqueueFieldJob } from '../fields/field-jobs';
import { bumpFieldRevisions } from '../fields/field-revisions';
import { selectOwnedField } from '../fields/field-store';
import type { WriteContext } from '../fields/write-runner';
import { awardActivityPoints, reverseActivityPoints } from './activity-points';
import { findActivityTombstone, findOwnedActivity, type StoredActivity } from './activity-store';

// Each write increments the field's revision first, which takes the lock that the zone jobs use.

/** Returns the stored activity unchanged if `write.writeId` was applied before. */
export async function saveActivity(
  context: WriteContext,
  id: string,
  write: ActivityWrite,
  timeZone: string,
): Promise<StoredActivity> {
  const previous = await findOwnedActivity(context.trx, context.ownerId, id);
  if (!previous) return insertActivity(context, id, write, timeZone);

  if (previous.fieldId !== write.fieldId) {
    await readTargetField(context, write.fieldId);
    throw createInvalidInputError([
      {
        path: 'fieldId',
        message: `Expected ${previous.fieldId}, as an activity cannot change field`,
      },
    ]);
  }
  if (write.writeId && !(await claimWriteId(context, id, write.writeId))) return previous;
  const saved = await updateActivity(context, previous, toColumns(write));
  await enqueueZoneJobs(context.trx, saved.fieldId, [previous, saved]);
  return saved;
}

/** Leaves a tombstone also for an unknown id, whose creation may still be on its way. */
export async function deleteActivity(context: WriteContext, id: string): Promise<void> {
  const { trx, ownerId } = context;
  if (await findActivityTombstone(trx, ownerId, id)) return;
  await trx.insertInto('deletedActivities').values({ ownerId, id }).execute();

  // Not filtered by owner, because another owner's id is a 404 and an unknown id is not.
  const activity = await trx
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!activity) return;
  if (activity.ownerId !== ownerId) throw createNotFoundError('activity', id);

  await bumpFieldRevisions(trx, [activity.fieldId]);
  await trx.deleteFrom('activities').where('ownerId', '=', ownerId).where('id', '=', id).execute();
  await reverseActivityPoints(context, id);
  await enqueueZoneJobs(trx, activity.fieldId, [activity]);
  if (activity.photoKey) await enqueueJob(trx, 'purgeOrphanFiles', {});
}

/** Records `writeId` as applied. Returns false if it already was. */
export async function claimWriteId(
  { trx, ownerId }: WriteContext,
  activityId: string,
  writeId: string,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('activityWrites')
    .values({ activityId, writeId, ownerId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updateActivity(
  { trx, ownerId }: WriteContext,
  { id, fieldId }: StoredActivity,
  columns: Updateable<Activities>,
): Promise<StoredActivity> {
  await bumpFieldRevisions(trx, [fieldId]);
  return trx
    .updateTable('activities')
    .set(columns)
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function insertActivity(
  context: WriteContext,
  id: string,
  write: ActivityWrite,
  timeZone: string,
) {
  const { trx, ownerId, clock } = context;
  const { id: fieldId, createdAt } = await readTargetField(context, write.fieldId);
  const nowMs = clock.now().getTime();
  const reportedMs = write.enteredAt ? Date.parse(write.enteredAt) : nowMs;
  const enteredAt = new Date(clamp(reportedMs, createdAt.getTime(), nowMs));

  await bumpFieldRevisions(trx, [fieldId]);
  const scoredOn = await awardActivityPoints(context, { id, fieldId, enteredAt }, timeZone);
  const activity = await trx
    .insertInto('activities')
    .values({ ...toColumns(write), id, ownerId, fieldId, enteredAt, scoredOn })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('activity', id));
  if (write.writeId) await claimWriteId(context, id, write.writeId);
  await enqueueZoneJobs(trx, fieldId, [activity]);
  return activity;
}

async function readTargetField({ trx, ownerId }: WriteContext, id: string) {
  const field = await selectOwnedField(trx, ownerId, id).executeTakeFirst();
  if (field) return field;
  const tombstone = await trx
    .selectFrom('deletedFields')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (tombstone) throw new ProblemError('fieldDeleted', `Field ${id} was deleted`);
  throw createNotFoundError('field', id);
}

function toColumns({ type, date, qty, unit, cost, note, isFinalHarvest }: ActivityWrite) {
  return {
    type,
    date,
    qty,
    unit,
    costKurus: cost === null ? null : toKurus(cost),
    note,
    isFinalHarvest: isFinalHarvest && type === 'harvest',
  };
}

/** `versions` are the activity before and after the write. */
async function enqueueZoneJobs(
  trx: DatabaseTransaction,
  fieldId: string,
  versions: StoredActivity[],
) {
  if (versions.some(({ isFinalHarvest }) => isFinalHarvest)) {
    await enqueueFieldJob(trx, 'updateZones', [fieldId]);
  }
  if (versions.some(({ type }) => type === 'irrigation')) {
    await enqueueFieldJob(trx, 'updateZoneCauses', [fieldId]);
  }
}
