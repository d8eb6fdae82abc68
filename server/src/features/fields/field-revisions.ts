import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';

/** Locks the rows until `trx` ends. The id order keeps overlapping batches from deadlocking. */
export async function lockFields(trx: DatabaseTransaction, fieldIds: string[]): Promise<void> {
  await sql`select from fields where id = any(${fieldIds}) order by id for no key update`.execute(
    trx,
  );
}

/** Tells clients that the fields' derived data changed. */
export async function bumpFieldRevisions(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<void> {
  await lockFields(trx, fieldIds);
  await bumpLockedFieldRevisions(trx, fieldIds);
}

/** Like `bumpFieldRevisions`, for fields that `trx` has locked already. */
export async function bumpLockedFieldRevisions(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<void> {
  await sql`update fields set revision = revision + 1 where id = any(${fieldIds})`.execute(trx);
}
