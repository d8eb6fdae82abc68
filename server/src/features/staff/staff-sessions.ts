import { HOUR_MS } from '@farm/core/calendar/durations';
import { STAFF_IDLE_TIMEOUT_MS } from '@farm/core/staff/idle-timeout';

import type { Database } from '../../db/database';
import type { StaffCaller } from '../../http/handlers';
import { generateToken, hashToken } from '../auth/tokens';

const MAX_LIFETIME_MS = 10 * HOUR_MS;

/** Returns the bearer token, of which only the hash is stored. Purges the member's old sessions. */
export async function createStaffSession(db: Database, staffId: string): Promise<string> {
  const now = new Date();
  await db
    .deleteFrom('staffSessions')
    .where('staffId', '=', staffId)
    .where('signedInAt', '<=', new Date(now.getTime() - MAX_LIFETIME_MS))
    .execute();

  const token = generateToken();
  await db
    .insertInto('staffSessions')
    .values({ staffId, tokenHash: hashToken(token), signedInAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** The token's caller unless the session has expired. Restarts its idle timeout. */
export function resumeStaffSession(db: Database, token: string): Promise<StaffCaller | undefined> {
  const now = new Date();
  return db
    .updateTable('staffSessions')
    .from('staffMembers')
    .set({ lastUsedAt: now })
    .whereRef('staffMembers.id', '=', 'staffId')
    .where('tokenHash', '=', hashToken(token))
    .where('lastUsedAt', '>', new Date(now.getTime() - STAFF_IDLE_TIMEOUT_MS))
    .where('signedInAt', '>', new Date(now.getTime() - MAX_LIFETIME_MS))
    .returning(['staffSessions.id as sessionId', 'staffId', 'role'])
    .executeTakeFirst();
}

export async function endStaffSessions(db: Database, staffId: string): Promise<void> {
  await db.deleteFrom('staffSessions').where('staffId', '=', staffId).execute();
}
