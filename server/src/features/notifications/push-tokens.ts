import { countBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Services } from '../../services';
import type { PushReceipt, PushTicket } from './push-sender';

/** The token's previous row is deleted, not updated, so that its waiting pushes go with it. */
export function registerPushToken(db: Database, sessionId: string, token: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Before the token, which is the order in which a sign-out locks them.
    await sql`select from sessions where id = ${sessionId} for key share`.execute(trx);
    await sql`
      delete from push_tokens
      where (token = ${token} and session_id <> ${sessionId})
        or (session_id = ${sessionId} and token <> ${token})`.execute(trx);
    await sql`
      insert into push_tokens (token, session_id, owner_id)
      select ${token}, id, owner_id from sessions where id = ${sessionId}
      on conflict do nothing`.execute(trx);
  });
}

/** Logs the failures among tickets or receipts, and deletes the tokens that they report as dead. */
export async function handlePushFailures(
  { db, log }: Pick<Services, 'db' | 'log'>,
  results: { token: string; outcome: PushTicket | PushReceipt }[],
): Promise<void> {
  const failures = results.flatMap(({ token, outcome }) =>
    'errorCode' in outcome ? [{ token, ...outcome }] : [],
  );
  if (failures.length === 0) return;
  log.warn({ errorCounts: countBy(failures, ({ errorCode }) => errorCode) }, 'Pushes failed');

  const deadTokens = failures
    .filter(({ status }) => status === 'deadToken')
    .map(({ token }) => token);
  await sql`delete from push_tokens where token = any(${deadTokens})`.execute(db);
}
