import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import type { Services } from '../../services';

const PURGE_BATCH_SIZE = 100;

/** Committed before the file is written, so that the purge finds the file after a crash. */
export async function reserveFileKey(db: Database, key: string): Promise<void> {
  await db
    .insertInto('orphanFiles')
    .values({ key, deleteAfter: sql`now() + interval '1 hour'` })
    .execute();
}

/** For the transaction that stores `key` in a record. Throws if the file was already purged. */
export async function keepFile(trx: DatabaseTransaction, key: string): Promise<void> {
  await trx
    .deleteFrom('orphanFiles')
    .where('key', '=', key)
    .returning('key')
    .executeTakeFirstOrThrow(() => new Error(`The reservation of file key ${key} expired`));
}

/** Makes a reserved file due for the next purge. */
export async function discardFile(db: Database, key: string): Promise<void> {
  await db
    .updateTable('orphanFiles')
    .set({ deleteAfter: sql`now()` })
    .where('key', '=', key)
    .execute();
}

export async function purgeOrphanFiles({
  db,
  fileStore,
}: Pick<Services, 'db' | 'fileStore'>): Promise<void> {
  let purgedCount;
  do {
    // The rows' deletion commits only once their files are gone.
    purgedCount = await db.transaction().execute(async (trx) => {
      const { rows } = await sql<{ key: string }>`
        delete from orphan_files
        where key = any(array(
          select key from orphan_files where delete_after <= now()
          limit ${PURGE_BATCH_SIZE} for update skip locked
        ))
        returning key
      `.execute(trx);
      await Promise.all(rows.map(({ key }) => fileStore.deleteFile(key)));
      return rows.length;
    });
  } while (purgedCount === PURGE_BATCH_SIZE);
}
