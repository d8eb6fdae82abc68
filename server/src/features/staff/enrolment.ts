import type { Enrolment, invitationAcceptanceSchema, StaffSignIn } from '@farm/core/staff/schemas';
import { pick } from 'es-toolkit';
import type { z } from 'zod';

import type { Database } from '../../db/database';
import { ProblemError } from '../../http/problem-error';
import { resetRateLimit } from '../../http/rate-limits';
import type { Services } from '../../services';
import { hashPassword } from '../auth/passwords';
import { hashToken } from '../auth/tokens';
import { recordAuditEntry } from './audit-log';
import { MEMBER_COLUMNS } from './members';
import { createStaffSession } from './staff-sessions';
import { LOGINS_PER_EMAIL } from './staff-sign-in';
import { createTotp, findUnusedTotpStep } from './totp';

export async function readInvitation(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  token: string,
): Promise<Enrolment> {
  const row = await lockInvitedMember(db, token);
  const totp = createTotp(settings, row);
  return {
    member: pick(row, MEMBER_COLUMNS),
    totpUri: totp.toString(),
    totpSecret: totp.secret.base32,
  };
}

export async function acceptInvitation(
  { db, pool, clock, settings }: Pick<Services, 'db' | 'pool' | 'clock' | 'settings'>,
  { token, password, code }: z.output<typeof invitationAcceptanceSchema>,
): Promise<StaffSignIn> {
  const signIn = await db.transaction().execute(async (trx) => {
    const row = await lockInvitedMember(trx, token);
    const lastTotpStep = findUnusedTotpStep(settings, row, code);
    if (lastTotpStep === undefined) throw new ProblemError('invalidCode', 'The TOTP code is wrong');

    const { id, email } = row;
    const passwordHash = await hashPassword(password);
    const member = await trx
      .updateTable('staffMembers')
      .set({ status: 'active', passwordHash, lastTotpStep, invitationTokenHash: null })
      .where('id', '=', id)
      .returning(MEMBER_COLUMNS)
      .executeTakeFirstOrThrow();
    await recordAuditEntry(
      trx,
      { staffId: id, action: 'invitationAccepted', targetId: id, details: { email } },
      clock.now(),
    );
    return { token: await createStaffSession(trx, id), member };
  });
  // Failed attempts at a forgotten password must not lock out its replacement.
  await resetRateLimit({ pool, settings }, LOGINS_PER_EMAIL, signIn.member.email);
  return signIn;
}

/** In a transaction, the lock lets only one of several concurrent requests use the token. */
function lockInvitedMember(db: Database, token: string) {
  return db
    .selectFrom('staffMembers')
    .selectAll()
    .where('invitationTokenHash', '=', hashToken(token))
    .where('invitationExpiresAt', '>', new Date())
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ProblemError('invalidInvitation', 'The invitation is unknown, used or expired'),
    );
}
