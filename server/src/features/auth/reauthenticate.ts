import { getProfileContact } from '@farm/core/auth/contact';
import type { Reauthentication } from '@farm/core/auth/schemas';

import type { Database } from '../../db/database';
import type { ProducerCaller } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import { consumeRateLimit, resetRateLimit } from '../../http/rate-limits';
import { redeemCode } from './codes';
import { verifyPassword } from './passwords';
import { readProfileRow } from './profile-row';
import { LOGINS_PER_CONTACT, type SignInServices } from './sign-in';

/** Makes the caller's session recent again. Its token, and so its push token, stay the same. */
export async function reauthenticate(
  services: SignInServices,
  caller: ProducerCaller,
  proof: Reauthentication,
): Promise<void> {
  const { db, clock } = services;
  const profile = await readProfileRow(db, caller.ownerId);
  const contact = getProfileContact(profile);

  if ('code' in proof) {
    return redeemCode(services, { contact, code: proof.code }, (trx) =>
      markReauthenticated(trx, caller, clock.now()),
    );
  }
  await consumeRateLimit(services, LOGINS_PER_CONTACT, contact.address);
  if (!(await verifyPassword(proof.password, profile.passwordHash))) {
    throw new ProblemError('wrongPassword', 'The password is wrong');
  }
  await resetRateLimit(services, LOGINS_PER_CONTACT, contact.address);
  await markReauthenticated(db, caller, clock.now());
}

async function markReauthenticated(db: Database, caller: ProducerCaller, now: Date) {
  await db
    .updateTable('sessions')
    .set({ reauthenticatedAt: now })
    .where('ownerId', '=', caller.ownerId)
    .where('id', '=', caller.sessionId)
    .execute();
}
