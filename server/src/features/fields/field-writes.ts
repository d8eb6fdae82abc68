import type { IdentifiedField } from '@farm/core/fields/field-batch';
import type { FieldUpdate, NewSeason } from '@farm/core/fields/schemas';
import { getCurrentRecord } from '@farm/core/fields/season';
import { planNewSeason, planSeasonEdit } from '@farm/core/fields/season-edit';
import { isSamePolygon } from '@farm/core/geometry/polygon';
import { sql, type UpdateObject } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { DB } from '../../db/tables';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import { enqueueJob } from '../../jobs/enqueue-job';
import { reversePoints } from '../score/ledger';
import { buildBoundaryColumns } from './boundary-columns';
import { enqueueFieldJob } from './field-jobs';
import { lockFields } from './field-revisions';
import { readOwnedFields, type StoredField } from './field-store';
import { assertHoldingLimits, awardFieldPoints } from './holdings';
import { savePastArea } from './past-areas';
import { saveSeason } from './save-season';
import type { WriteContext } from './write-runner';

/** Inserts the fields whose ids are new, and updates the others. */
export async function saveFields(context: WriteContext, fields: IdentifiedField[]): Promise<void> {
  const ids = fields.map(({ id }) => id);
  const storedFields = await readOwnedFields(context.trx, context.ownerId, ids);
  const storedFieldsById = new Map(storedFields.map((field) => [field.id, field]));
  // The updates below would lock in the request's order, and deadlock with an imagery batch.
  await lockFields(context.trx, [...storedFieldsById.keys()]);
  for (const field of fields) {
    const storedField = storedFieldsById.get(field.id);
    // After a lost reply, the form may have been edited before it is saved again.
    if (storedField) await updateField(context, storedField, field);
  }
  const newFields = fields.filter(({ id }) => !storedFieldsById.has(id));
  if (newFields.length > 0) await insertFields(context, newFields);
}

async function insertFields(
  { trx, ownerId, clock }: WriteContext,
  fields: IdentifiedField[],
): Promise<void> {
  const now = clock.now();
  const insertedRows = await trx
    .insertInto('fields')
    .values(
      fields.map(({ id, name, irrigated, polygon }) => ({
        id,
        ownerId,
        name,
        irrigated,
        ...buildBoundaryColumns(polygon),
        createdAt: now,
        updatedAt: now,
      })),
    )
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  const insertedIds = new Set(insertedRows.map(({ id }) => id));
  const takenId = fields.find(({ id }) => !insertedIds.has(id))?.id;
  if (takenId) {
    throw new ProblemError('notFound', `Field id ${takenId} is not available; send a new id`);
  }
  await assertHoldingLimits(trx, ownerId);
  for (const { id, crop, sowingDate = null } of fields) {
    const firstSeason = planSeasonEdit([], { crop, sowingDate }, clock.getToday());
    await saveSeason(trx, { id, ownerId, seasons: [] }, firstSeason);
  }
  await awardFieldPoints(trx, ownerId, now);
  await enqueueHistoryRead(trx);
}

/** Writes nothing when `update` matches what is stored. */
export async function updateField(
  { trx, ownerId, clock }: WriteContext,
  field: StoredField,
  update: FieldUpdate,
): Promise<void> {
  const season = getCurrentRecord(field.seasons);
  const { name = field.name, irrigated = field.irrigated, polygon = field.polygon } = update;
  const { crop = season.crop, sowingDate = season.sowingDate } = update;
  const isRedrawn = !isSamePolygon(polygon, field.polygon);
  const isSeasonChanged = crop !== season.crop || sowingDate !== season.sowingDate;
  const isSownEarlier = sowingDate !== null && sowingDate < season.startDate;
  const areZonesAffected = isRedrawn || isSeasonChanged || irrigated !== field.irrigated;
  if (!areZonesAffected && name === field.name) return;

  await updateFieldRow({ trx, ownerId, clock }, field.id, {
    name,
    irrigated,
    ...(isRedrawn && {
      ...buildBoundaryColumns(polygon),
      boundaryVersion: sql<number>`default`,
    }),
  });
  if (isRedrawn) {
    await assertHoldingLimits(trx, ownerId);
    await savePastArea(trx, field, clock.getToday());
  }
  if (isSeasonChanged) {
    const edit = planSeasonEdit(field.seasons, { crop, sowingDate }, clock.getToday());
    await saveSeason(trx, field, edit);
  }
  if (areZonesAffected) await enqueueFieldJob(trx, 'updateZones', [field.id]);
  if (isRedrawn || isSownEarlier) await enqueueHistoryRead(trx);
}

/** Writes nothing when the field already has `season`. */
export async function startSeason(
  { trx, ownerId, clock }: WriteContext,
  field: StoredField,
  season: NewSeason,
): Promise<void> {
  const isRepeat = field.seasons.some(
    ({ crop, sowingDate }) => crop === season.crop && sowingDate === season.sowingDate,
  );
  if (isRepeat) return;
  await updateFieldRow({ trx, ownerId, clock }, field.id);
  await saveSeason(trx, field, planNewSeason(field.seasons, season, clock.getToday()));
  await enqueueFieldJob(trx, 'updateZones', [field.id]);
}

export async function deleteField(
  { trx, ownerId, clock }: WriteContext,
  id: string,
): Promise<void> {
  // A photo's request names only its activity, whose tombstone must give the reason.
  await sql`
    insert into deleted_activities (owner_id, id, is_deleted_with_field)
    select owner_id, id, true from activities where owner_id = ${ownerId} and field_id = ${id}
  `.execute(trx);
  await trx
    .deleteFrom('fields')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('field', id));
  await trx
    .insertInto('deletedFields')
    .values({ ownerId, id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await enqueueJob(trx, 'purgeOrphanFiles', {});
  await reversePoints(trx, { ownerId, fieldId: id }, clock.now());
  await awardFieldPoints(trx, ownerId, clock.now());
}

// All owners share this job's row and lock it until they commit, so it is a transaction's last write.
function enqueueHistoryRead(trx: DatabaseTransaction): Promise<void> {
  return enqueueJob(trx, 'readFieldHistories', {}, { key: 'readFieldHistories' });
}

/** Sets `columns`, and records the edit in `revision` and `updatedAt`. */
async function updateFieldRow(
  { trx, ownerId, clock }: WriteContext,
  fieldId: string,
  columns: UpdateObject<DB, 'fields'> = {},
) {
  await trx
    .updateTable('fields')
    .set((eb) => ({ ...columns, revision: eb('revision', '+', 1), updatedAt: clock.now() }))
    .where('ownerId', '=', ownerId)
    .where('id', '=', fieldId)
    .execute();
}
