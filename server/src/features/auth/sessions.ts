import { DAY_MS, HOUR_MS } from '@farm/core/calendar/durations';

import type { Database, DatabaseTransaction } from '../../db/database';
import type { ProducerCaller } from '../../http/handlers';
import type { Services } from '../../services';
import { lockAccount } from './account-lock';
import { createSessionLoader } from './session-loader';
import { generateToken, hashToken } from './tokens';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
const MAX_LIFETIME_MS = 365 * DAY_MS;

// Spares most requests a write, which also updates every index of the table.
const LAST_USE_RESOLUTION_MS = HOUR_MS;

/** Returns the session's bearer token, of which only the hash is stored. */
export async function createSession(db: Database, ownerId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({ ownerId, tokenHash: hashToken(token), signedInAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** The returned function finds a token's unexpired session, and restarts its idle timeout. */
export function createSessionResumer({ db, pool }: Pick<Services, 'db' | 'pool'>) {
  const sessionLoader = createSessionLoader({ db, pool });

  return async (token: string, now: Date) => {
    const session = await sessionLoader.load(hashToken(token));
    const { lastUseCutoff, signInCutoff } = getExpiryCutoffs(now);
    if (!session || session.lastUsedAt <= lastUseCutoff || session.signedInAt <= signInCutoff) {
      return undefined;
    }
    if (now.getTime() - session.lastUsedAt.getTime() > LAST_USE_RESOLUTION_MS) {
      await db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('id', '=', session.id)
        .execute();
    }
    return session;
  };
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
  const { lastUseCutoff, signInCutoff } = getExpiryCutoffs(now);
  await db
    .deleteFrom('sessions')
    .where((eb) => eb('lastUsedAt', '<=', lastUseCutoff).or('signedInAt', '<=', signInCutoff))
    .execute();
}

function getExpiryCutoffs(now: Date) {
  return {
    lastUseCutoff: new Date(now.getTime() - IDLE_TIMEOUT_MS),
    signInCutoff: new Date(now.getTime() - MAX_LIFETIME_MS),
  };
}
