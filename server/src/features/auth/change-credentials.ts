import { getProfileContact } from '@farm/core/auth/contact';
import type { contactChangeSchema } from '@farm/core/auth/schemas';
import type { Profile } from '@farm/core/profile/schemas';
import type { Updateable } from 'kysely';
import pg from 'pg';
import type { z } from 'zod';

import type { DatabaseTransaction } from '../../db/database';
import type { Profiles } from '../../db/tables';
import type { ProducerCaller } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import { resetRateLimit } from '../../http/rate-limits';
import { redeemCode } from './codes';
import { type NoticeServices, notifyPreviousContact } from './contact-change-notice';
import { hashPassword } from './passwords';
import { readProfileRow, toProfile } from './profile-row';
import { endOtherSessions } from './sessions';
import { LOGINS_PER_CONTACT, type SignInServices } from './sign-in';

const UNIQUE_VIOLATION = '23505';

type ContactChange = z.output<typeof contactChangeSchema>;

export async function changeContact(
  services: SignInServices & NoticeServices,
  caller: ProducerCaller,
  change: ContactChange,
): Promise<Profile> {
  const previousProfile = await readProfileRow(services.db, caller.ownerId);
  const profile = await replaceContact(services, caller, change);
  if (getProfileContact(previousProfile).address !== change.contact.address) {
    await notifyPreviousContact(services, previousProfile);
  }
  return profile;
}

/** Only a caller who has the new contact's code learns that it belongs to another account. */
async function replaceContact(
  services: SignInServices,
  caller: ProducerCaller,
  change: ContactChange,
): Promise<Profile> {
  const columns = { phone: null, email: null, [change.contact.kind]: change.contact.address };
  try {
    return await redeemCode(services, change, (trx) => replaceCredentials(trx, caller, columns));
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) {
      throw new ProblemError('contactInUse', 'The contact belongs to another account');
    }
    throw error;
  }
}

export async function changePassword(
  services: SignInServices,
  caller: ProducerCaller,
  password: string,
): Promise<Profile> {
  const passwordHash = await hashPassword(password);
  const profile = await services.db
    .transaction()
    .execute((trx) => replaceCredentials(trx, caller, { passwordHash }));
  await resetRateLimit(services, LOGINS_PER_CONTACT, getProfileContact(profile).address);
  return profile;
}

async function replaceCredentials(
  trx: DatabaseTransaction,
  caller: ProducerCaller,
  columns: Updateable<Profiles>,
): Promise<Profile> {
  // First, because a new contact waits for notifying jobs, which lock the sessions' push tokens.
  const row = await trx
    .updateTable('profiles')
    .set(columns)
    .where('id', '=', caller.ownerId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await endOtherSessions(trx, caller);
  return toProfile(row);
}
