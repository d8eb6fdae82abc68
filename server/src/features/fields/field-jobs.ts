import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import { enqueueJob, type EnqueueOptions } from '../../jobs/enqueue-job';
import type { FieldBatchPayload } from '../../jobs/job-payloads';

// A job's field ids are kept in `field_batches`, because an account's deletion must remove them and
// the queue has no supported way to search or edit payloads.

/** Far longer than a job's retries, which end after about 3.5 hours. */
const BATCH_RETENTION_HOURS = 24;

export type FieldJobName = 'updateZones' | 'updateZoneCauses';

export async function enqueueFieldJob(
  trx: DatabaseTransaction,
  name: FieldJobName,
  fieldIds: string[],
  options: EnqueueOptions = {},
): Promise<void> {
  const batch = await trx
    .insertInto('fieldBatches')
    .values({ jobKey: options.key ?? null, fieldIds })
    // The id changes too, so that a replaced job that is already running cannot delete the batch.
    .onConflict((conflict) =>
      conflict.column('jobKey').doUpdateSet((eb) => ({
        id: eb.ref('excluded.id'),
        fieldIds: eb.ref('excluded.fieldIds'),
        queuedAt: eb.ref('excluded.queuedAt'),
      })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(trx, name, { batchId: batch.id }, options);
}

/** Keeps the batch until `processFields` succeeds, for the job's retries. */
export async function runFieldJob(
  db: Database,
  { batchId }: FieldBatchPayload,
  processFields: (fieldIds: string[]) => Promise<void>,
): Promise<void> {
  const batch = await db
    .selectFrom('fieldBatches')
    .select('fieldIds')
    .where('id', '=', batchId)
    .executeTakeFirst();
  if (!batch) return;
  await processFields(batch.fieldIds);
  await db.deleteFrom('fieldBatches').where('id', '=', batchId).execute();
}

/** Deletes the batches of jobs that never succeeded. It skips locked rows, so it cannot deadlock. */
export async function purgeAbandonedBatches(db: Database): Promise<void> {
  await sql`
    delete from field_batches
    where id in (
      select id from field_batches
      where queued_at < now() - make_interval(hours => ${BATCH_RETENTION_HOURS})
      for update skip locked
    )
  `.execute(db);
}

export async function removeFieldsFromJobs(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<void> {
  await sql`
    update field_batches
    set field_ids = array(select unnest(field_ids) except select unnest(${fieldIds}::uuid[]))
    where id in (select id from field_batches where field_ids && ${fieldIds} order by id for update)
  `.execute(trx);
}
