import type { Page, PageQuery } from '@farm/core/api/route';
import type { StaffRole } from '@farm/core/staff/roles';
import type { StaffMember } from '@farm/core/staff/schemas';
import { z } from 'zod';

import type { Database, DatabaseTransaction } from '../../db/database';
import type { StaffCaller } from '../../http/handlers';
import { createPage, parseCursor } from '../../http/pagination';
import { createNotFoundError, ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { recordAuditEntry } from './audit-log';
import { endStaffSessions } from './staff-sessions';

export const MEMBER_COLUMNS = ['id', 'email', 'role', 'status'] as const;

export function selectMember(db: Database, id: string) {
  return db.selectFrom('staffMembers').select(MEMBER_COLUMNS).where('id', '=', id);
}

export function selectActiveAdmins(db: Database) {
  return db
    .selectFrom('staffMembers')
    .select('id')
    .where('role', '=', 'admin')
    .where('status', '=', 'active');
}

export async function listMembers(
  db: Database,
  { limit, cursor }: PageQuery,
): Promise<Page<StaffMember>> {
  const [previousEmail] = parseCursor(cursor, z.tuple([z.email()])) ?? [''];
  const members = await db
    .selectFrom('staffMembers')
    .select(MEMBER_COLUMNS)
    .where('email', '>', previousEmail)
    .orderBy('email')
    .limit(limit + 1)
    .execute();
  return createPage(members, limit, ({ email }) => [email]);
}

/** Locks a member whose access is about to change. Throws for the last active admin. */
export async function lockRemovableMember(
  trx: DatabaseTransaction,
  id: string,
): Promise<StaffMember> {
  // Locking every admin keeps two of them from removing each other at the same time.
  const admins = await selectActiveAdmins(trx).orderBy('id').forNoKeyUpdate().execute();
  // The list lacks an admin who was promoted during the wait, so it can be empty.
  if (admins.every((admin) => admin.id === id)) {
    throw new ProblemError('lastAdmin', 'At least one active admin must remain');
  }
  const member = await selectMember(trx, id).forNoKeyUpdate().executeTakeFirst();
  if (!member) throw createNotFoundError('staff member', id);
  return member;
}

export function changeRole(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { staffId }: StaffCaller,
  id: string,
  role: StaffRole,
): Promise<StaffMember> {
  return db.transaction().execute(async (trx) => {
    const unchangedMember = await selectMember(trx, id).where('role', '=', role).executeTakeFirst();
    if (unchangedMember) return unchangedMember;

    const member = await lockRemovableMember(trx, id);
    await trx.updateTable('staffMembers').set({ role }).where('id', '=', id).execute();
    const details = { email: member.email, from: member.role, to: role };
    await recordAuditEntry(
      trx,
      { staffId, action: 'staffRoleChanged', targetId: id, details },
      clock.now(),
    );
    return { ...member, role };
  });
}

export function deactivateMember(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { staffId }: StaffCaller,
  id: string,
): Promise<StaffMember> {
  return db.transaction().execute(async (trx) => {
    const member = await lockRemovableMember(trx, id);
    if (member.status === 'deactivated') return member;

    await trx
      .updateTable('staffMembers')
      .set({ status: 'deactivated', passwordHash: null, invitationTokenHash: null })
      .where('id', '=', id)
      .execute();
    await endStaffSessions(trx, id);
    await recordAuditEntry(
      trx,
      { staffId, action: 'staffDeactivated', targetId: id, details: { email: member.email } },
      clock.now(),
    );
    return { ...member, status: 'deactivated' };
  });
}
