import { HOUR_MS } from '@farm/core/calendar/durations';
import type { Invitation, StaffMember } from '@farm/core/staff/schemas';

import type { DatabaseTransaction } from '../../db/database';
import type { StaffCaller } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { generateToken, hashToken } from '../auth/tokens';
import { recordAuditEntry } from './audit-log';
import { lockRemovableMember, MEMBER_COLUMNS } from './members';
import { endStaffSessions } from './staff-sessions';
import { generateTotpSeed } from './totp-seed';

const INVITATION_LIFETIME_MS = 48 * HOUR_MS;

type InvitationServices = Pick<Services, 'db' | 'clock' | 'settings'>;
type Invitee = Pick<StaffMember, 'email' | 'role'>;

interface InvitationRequest extends Invitee {
  /** The inviting admin, or null for the server command. */
  staffId: string | null;
  action: 'staffInvited' | 'staffReinvited';
  /** What happens to an account that already has `email`. */
  onExisting: 'reject' | 'reset';
}

export function inviteMember(
  services: InvitationServices,
  { staffId }: StaffCaller,
  invitee: Invitee,
): Promise<Invitation> {
  const request = { ...invitee, staffId, action: 'staffInvited', onExisting: 'reject' } as const;
  return services.db.transaction().execute((trx) => issueInvitation(services, trx, request));
}

export function reinviteMember(
  services: InvitationServices,
  { staffId }: StaffCaller,
  id: string,
): Promise<Invitation> {
  return services.db.transaction().execute(async (trx) => {
    const member = await lockRemovableMember(trx, id);
    const request = { ...member, staffId, action: 'staffReinvited', onExisting: 'reset' } as const;
    return issueInvitation(services, trx, request);
  });
}

/** For the server command: creates the first admin, or recovers one who is locked out. */
export function inviteAdmin(services: InvitationServices, email: string): Promise<Invitation> {
  const request: InvitationRequest = {
    email,
    role: 'admin',
    staffId: null,
    action: 'staffInvited',
    onExisting: 'reset',
  };
  return services.db.transaction().execute((trx) => issueInvitation(services, trx, request));
}

async function issueInvitation(
  { clock, settings }: InvitationServices,
  trx: DatabaseTransaction,
  { email, role, staffId, action, onExisting }: InvitationRequest,
): Promise<Invitation> {
  const token = generateToken();
  const row = {
    email,
    role,
    status: 'invited' as const,
    passwordHash: null,
    totpSeed: generateTotpSeed(settings),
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
  await recordAuditEntry(trx, { staffId, action, targetId: member.id, details }, clock.now());
  return { member, token, expiresAt: row.invitationExpiresAt.toISOString() };
}
