import type { DatabaseTransaction } from '../../db/database';
import { selectLockedProfile } from '../../db/profile-lock';
import type { ProducerCaller } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';

/**
 * Locks and returns the caller's profile. The session is checked again under the lock, so of two
 * sessions that revoke each other at the same time, only the first succeeds.
 */
export async function lockAccount(
  trx: DatabaseTransaction,
  { ownerId, sessionId }: ProducerCaller,
) {
  const createError = () => new ProblemError('unauthenticated', 'The session has ended');
  const profile = await selectLockedProfile(trx, ownerId).executeTakeFirstOrThrow(createError);
  await trx
    .selectFrom('sessions')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(createError);
  return profile;
}
