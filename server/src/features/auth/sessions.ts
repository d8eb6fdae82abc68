import type { ExpressionBuilder } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import type { DB } from '../../db/tables';
import type { ProducerCaller } from '../../http/handlers';
import { lockAccount } from './account-lock';
import { generateToken, hashToken } from './tokens';

const DAY_MS = 24 * 60 * 60_000;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const MAX_LIFETIME_MS = 365 * DAY_MS;

// Spares most requests a write.
const LAST_USE_RESOLUTION_MS = 60_000;

/** Returns the session's bearer token, of which only the hash is stored. */
export async function createSession(db: Database, ownerId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({ ownerId, tokenHash: hashToken(token), signedInAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** The token's session unless it has expired. Restarts its idle timeout. */
export async function resumeSession(db: Database, token: string, now: Date) {
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'ownerId', 'signedInAt', 'reauthenticatedAt', 'lastUsedAt'])
    .where('tokenHash', '=', hashToken(token))
    .where((eb) => eb.not(isExpired(eb, now)))
    .executeTakeFirst();
  if (session && now.getTime() - session.lastUsedAt.getTime() > LAST_USE_RESOLUTION_MS) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', session.id)
      .execute();
  }
  return session;
}

/** The account stays locked until `trx` ends, so no sign-in can add a session before then. */
export async function endOtherSessions(
  trx: DatabaseTransaction,
  caller: ProducerCaller,
): Promise<void> {
  await lockAccount(trx, caller);
  await trx
    .deleteFrom('sessions')
    .where('ownerId', '=', caller.ownerId)
    .where('id', '!=', caller.sessionId)
    .execute();
}

export async function deleteExpiredSessions(db: Database, now: Date): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where((eb) => isExpired(eb, now))
    .execute();
}

function isExpired(eb: ExpressionBuilder<DB, 'sessions'>, now: Date) {
  return eb.or([
    eb('lastUsedAt', '<=', new Date(now.getTime() - IDLE_TIMEOUT_MS)),
    eb('signedInAt', '<=', new Date(now.getTime() - MAX_LIFETIME_MS)),
  ]);
}
