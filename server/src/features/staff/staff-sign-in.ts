import type { staffLoginSchema, StaffSignIn } from '@farm/core/staff/schemas';
import { pick } from 'es-toolkit';
import type { z } from 'zod';

import { ProblemError } from '../../http/problem-error';
import {
  consumeRateLimit,
  getClientNetwork,
  type RateLimit,
  resetRateLimit,
} from '../../http/rate-limits';
import type { Services } from '../../services';
import { verifyPassword } from '../auth/passwords';
import { MEMBER_COLUMNS } from './members';
import { createStaffSession } from './staff-sessions';
import { findUnusedTotpStep } from './totp';

export const LOGINS_PER_EMAIL: RateLimit = {
  name: 'staffLoginsPerEmail',
  maxPerHour: 10,
  problemCode: 'rateLimited',
};

// A whole office signs in from one address in the morning.
const LOGINS_PER_ADDRESS: RateLimit = {
  name: 'staffLoginsPerAddress',
  maxPerHour: 600,
  problemCode: 'rateLimited',
};

export async function signInStaffMember(
  services: Pick<Services, 'db' | 'pool' | 'settings'>,
  { email, password, code }: z.output<typeof staffLoginSchema>,
  clientAddress: string,
): Promise<StaffSignIn> {
  await consumeRateLimit(services, LOGINS_PER_ADDRESS, getClientNetwork(clientAddress));
  await consumeRateLimit(services, LOGINS_PER_EMAIL, email);

  const signIn = await services.db.transaction().execute(async (trx) => {
    // The lock makes a code work once, and keeps a deactivation from missing the new session.
    const row = await trx
      .selectFrom('staffMembers')
      .selectAll()
      .where('email', '=', email)
      .where('status', '=', 'active')
      .forNoKeyUpdate()
      .executeTakeFirst();
    const isPasswordCorrect = await verifyPassword(password, row?.passwordHash);
    const lastTotpStep = row && findUnusedTotpStep(services.settings, row, code);
    if (!row || !isPasswordCorrect || lastTotpStep === undefined) {
      throw new ProblemError('invalidCredentials', 'The e-mail address, password or code is wrong');
    }
    await trx.updateTable('staffMembers').set({ lastTotpStep }).where('id', '=', row.id).execute();
    return { token: await createStaffSession(trx, row.id), member: pick(row, MEMBER_COLUMNS) };
  });
  await resetRateLimit(services, LOGINS_PER_EMAIL, email);
  return signIn;
}
