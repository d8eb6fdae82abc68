import type { Invitation, StaffMember } from '@farm/core/staff/schemas';

import type { DatabaseTransaction } from '../../db/database';
import type { StaffCaller } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { generateToken, hashToken } from '../auth/tokens';
import { recordAuditEntry } from './audit-log';
import { lockRemovableMember, MEMBER_COLUMNS } from './members';
import { endStaffSessions } from './staff-sessions';

const INVITATION_LIFETIME_MS = 48 * 60 * 60_000;

type InvitationServices = Pick<Services, 'db' | 'clock'>;
type Invitee = Pick<StaffMember, 'email' | 'role'>;

interface InvitationRequest extends Invitee {
  /** The inviting admin, or null for the server command. */
  staffId: string | null;
  action: 'staffInvited' | 'staffReinvited';
  /** What happens to an account that already has `email`. */
  onExisting: 'reject' | 'reset';
}

export function inviteMember(
  { db, clock }: InvitationServices,
  { staffId }: StaffCaller,
  invitee: Invitee,
): Promise<Invitation> {
  const request = { ...invitee, staffId, action: 'staffInvited', onExisting: 'reject' } as const;
  return db.transaction().execute((trx) => issueInvitation(trx, request, clock.now()));
}

export function reinviteMember(
  { db, clock }: InvitationServices,
  { staffId }: StaffCaller,
  id: string,
): Promise<Invitation> {
  return db.transaction().execute(async (trx) => {
    const member = await lockRemovableMember(trx, id);
    const request = { ...member, staffId, action: 'staffReinvited', onExisting: 'reset' } as const;
    return issueInvitation(trx, request, clock.now());
  });
}

/** For the server command: creates the first admin, or recovers one who is locked out. */
export function inviteAdmin({ db, clock }: InvitationServices, email: string): Promise<Invitation> {
  const request: InvitationRequest = {
    email,
    role: 'admin',
    staffId: null,
    action: 'staffInvited',
    onExisting: 'reset',
  };
  return db.transaction().execute((trx) => issueInvitation(trx, request, clock.now()));
}

async function issueInvitation(
  trx: DatabaseTransaction,
  { email, role, staffId, action, onExisting }: InvitationRequest,
  now: Date,
): Promise<Invitation> {
  const token = generateToken();
  const row = {
    email,
    role,
    status: 'invited' as const,
    passwordHash: null,
    totpSeed: generateToken(),
    lastTotpStep: 0,
    invitationTokenHash: hashToken(token),
    invitationExpiresAt: new Date(Date.now() + INVITATION_LIFETIME_MS),
  };
  const member = await trx
    .insertInto('staffMembers')
    .values(row)
    .onConflict((conflict) =>
      onExisting === 'reset' ? conflict.column('email').doUpdateSet(row) : conflict.doNothing(),
    )
    .returning(MEMBER_COLUMNS)
    .executeTakeFirst();
  if (!member) throw new ProblemError('staffEmailTaken', 'A staff member has this e-mail address');

  await endStaffSessions(trx, member.id);
  const details = { email, role };
  await recordAuditEntry(trx, { staffId, action, targetId: member.id, details }, now);
  return { member, token, expiresAt: row.invitationExpiresAt.toISOString() };
}
