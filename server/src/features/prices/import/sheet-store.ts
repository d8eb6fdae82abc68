import { sql } from 'kysely';

import type { Database } from '../../../db/database';
import { createNotFoundError } from '../../../http/problem-error';

const now = sql<Date>`now()`;

/** Also deletes the expired uploads, so the table holds no more than one day's files. */
export async function saveSheet(db: Database, staffId: string, bytes: Uint8Array) {
  await db.deleteFrom('priceSheets').where('expiresAt', '<=', now).execute();
  return db
    .insertInto('priceSheets')
    .values({ staffId, content: Buffer.from(bytes) })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function loadSheet(db: Database, staffId: string, id: string): Promise<Uint8Array> {
  const { content } = await db
    .selectFrom('priceSheets')
    .select('content')
    .where('id', '=', id)
    .where('staffId', '=', staffId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(() => createNotFoundError('price sheet', id));
  return content;
}
