import DataLoader from 'dataloader';
import { type RawBuilder, sql } from 'kysely';

import { createPreparedQuery } from '../../db/prepared-query';
import type { Services } from '../../services';

const MAX_BATCH_SIZE = 100;

/**
 * Finds sessions by token hash, with one query for the requests that arrive in the same turn of the
 * event loop. Nothing is cached, so every request sees the revocations that preceded it.
 */
export function createSessionLoader({ db, pool }: Pick<Services, 'db' | 'pool'>) {
  const findSessions = createPreparedQuery(pool, 'findSessions', (hashes: RawBuilder<Buffer[]>) =>
    db
      .selectFrom('sessions')
      .select(['id', 'ownerId', 'tokenHash', 'signedInAt', 'reauthenticatedAt', 'lastUsedAt'])
      // The subquery hides the array's length, for which PostgreSQL would plan each call again.
      .where('tokenHash', '=', sql<Buffer>`any((select ${hashes}::bytea[])::bytea[])`),
  );

  async function loadSessions(hashes: readonly Buffer[]) {
    const sessions = await findSessions([...hashes]);
    return hashes.map((hash) => sessions.find(({ tokenHash }) => tokenHash.equals(hash)));
  }

  return new DataLoader(loadSessions, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });
}
