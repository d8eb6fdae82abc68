import type { codeVerificationSchema, passwordLoginSchema, SignIn } from '@farm/core/auth/schemas';
import { DEFAULT_LANGUAGE } from '@farm/core/text/language';
import { sql } from 'kysely';
import type { z } from 'zod';

import { ProblemError } from '../../http/problem-error';
import {
  consumeRateLimit,
  getClientNetwork,
  type RateLimit,
  resetRateLimit,
} from '../../http/rate-limits';
import type { Services } from '../../services';
import { redeemCode } from './codes';
import { hashPassword, verifyPassword } from './passwords';
import { toProfile } from './profile-row';
import { createSession } from './sessions';

export const LOGINS_PER_CONTACT: RateLimit = {
  name: 'loginsPerContact',
  maxPerHour: 10,
  problemCode: 'rateLimited',
};

const LOGINS_PER_ADDRESS: RateLimit = {
  name: 'loginsPerAddress',
  maxPerHour: 600,
  problemCode: 'rateLimited',
};

export type SignInServices = Pick<Services, 'db' | 'pool' | 'clock' | 'settings'>;

export async function signInWithCode(
  services: SignInServices,
  input: z.output<typeof codeVerificationSchema>,
): Promise<SignIn> {
  const { contact, displayName, password, language } = input;
  const now = services.clock.now();

  const signIn = await redeemCode(services, input, async (trx) => {
    const passwordHash = password ? await hashPassword(password) : undefined;
    const row = await trx
      .insertInto('profiles')
      .values({
        [contact.kind]: contact.address,
        displayName: displayName ?? '',
        passwordHash,
        language: language ?? DEFAULT_LANGUAGE,
        createdAt: now,
      })
      .onConflict((conflict) =>
        conflict.column(contact.kind).doUpdateSet({
          displayName: sql`coalesce(nullif(profiles.display_name, ''), excluded.display_name)`,
          passwordHash,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (passwordHash) await trx.deleteFrom('sessions').where('ownerId', '=', row.id).execute();
    return { token: await createSession(trx, row.id, now), profile: toProfile(row) };
  });
  // Failed attempts at a forgotten password must not lock out its replacement.
  if (password) await resetRateLimit(services, LOGINS_PER_CONTACT, contact.address);
  return signIn;
}

export async function signInWithPassword(
  services: SignInServices,
  { contact, password }: z.output<typeof passwordLoginSchema>,
  clientAddress: string,
): Promise<SignIn> {
  await consumeRateLimit(services, LOGINS_PER_ADDRESS, getClientNetwork(clientAddress));
  await consumeRateLimit(services, LOGINS_PER_CONTACT, contact.address);

  const signIn = await services.db.transaction().execute(async (trx) => {
    // The lock keeps a concurrent password change from missing the session created here.
    const row = await trx
      .selectFrom('profiles')
      .selectAll()
      .where(contact.kind, '=', contact.address)
      .forShare()
      .executeTakeFirst();
    const isPasswordCorrect = await verifyPassword(password, row?.passwordHash);
    if (!row || !isPasswordCorrect) {
      throw new ProblemError('invalidCredentials', 'The contact or the password is wrong');
    }
    const token = await createSession(trx, row.id, services.clock.now());
    return { token, profile: toProfile(row) };
  });
  await resetRateLimit(services, LOGINS_PER_CONTACT, contact.address);
  return signIn;
}
