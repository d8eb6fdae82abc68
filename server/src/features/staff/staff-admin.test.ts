import type { StaffApi } from '@farm/core/api/staff-route-table';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import {
  acceptStaffInvitation,
  generateStaffEmail,
  inviteStaff,
  signInStaff,
  type TestStaff,
} from '../../../../test/support/test-staff';
import { inviteAdmin } from './invitations';

type MemberAction = (api: StaffApi, params: { id: string }) => Promise<unknown>;

const REVOCATIONS: [string, MemberAction][] = [
  ['deactivation', (api, params) => api.deactivateStaffMember({ params })],
  ['a new invitation', (api, params) => api.reinviteStaffMember({ params })],
];
const demoteMember: MemberAction = (api, params) =>
  api.changeStaffRole({ params, body: { role: 'editor' } });

let server: TestServer;
/** The only admin at the start of each test. */
let admin: TestStaff;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.services.db.updateTable('staffMembers').set({ role: 'editor' }).execute();
  admin = await signInStaff(server);
});
afterAll(() => server.stop());

function inviteEditor(email = generateStaffEmail('editor')) {
  return admin.api.inviteStaffMember({ body: { email, role: 'editor' } });
}

test('an invitation to an address that has an account changes nothing', async () => {
  await expect(inviteEditor(admin.member.email)).rejects.toThrow('409 staffEmailTaken');
  expect(await admin.api.getCurrentStaffMember()).toMatchObject(admin.member);
});

test('the list of members continues on the next page', async () => {
  await inviteEditor();
  const first = await admin.api.listStaffMembers({ query: { limit: 1 } });
  const rest = await admin.api.listStaffMembers({ query: { cursor: first.nextCursor } });
  const all = await admin.api.listStaffMembers({ query: {} });
  expect([...first.items, ...rest.items]).toEqual(all.items);
});

test('a role change applies to an open session', async () => {
  const { api, member } = await signInStaff(server, 'admin');
  await demoteMember(admin.api, member);
  await expect(api.listStaffMembers({ query: {} })).rejects.toThrow('403 forbidden');
});

test('a new invitation restores a deactivated member, with another TOTP secret', async () => {
  const { member, totpSecret } = await signInStaff(server, 'editor');
  await admin.api.deactivateStaffMember({ params: member });
  const { token } = await admin.api.reinviteStaffMember({ params: member });
  const restored = await acceptStaffInvitation(server, token);
  expect(restored.member).toEqual(member);
  expect(restored.totpSecret).not.toBe(totpSecret);
});

test('the server command recovers the last admin', async () => {
  const { token } = await inviteAdmin(server.services, admin.member.email);
  expect((await acceptStaffInvitation(server, token)).member).toEqual(admin.member);
});

describe.each(REVOCATIONS)('%s', (_name, revokeAccess) => {
  test("ends the member's sessions", async () => {
    const { api, member } = await signInStaff(server);
    await revokeAccess(admin.api, member);
    await expect(api.getCurrentStaffMember()).rejects.toThrow('401 unauthenticated');
  });

  test("revokes the member's credentials", async () => {
    const { api, member, getCredentials } = await signInStaff(server);
    await revokeAccess(admin.api, member);
    await expect(api.logInStaff({ body: getCredentials() })).rejects.toThrow('invalidCredentials');
  });

  test('revokes a pending invitation', async () => {
    const { token, member } = await inviteStaff(server);
    await revokeAccess(admin.api, member);
    await expect(acceptStaffInvitation(server, token)).rejects.toThrow('400 invalidInvitation');
  });
});

describe.each([...REVOCATIONS, ['demotion', demoteMember]])('%s', (_name, removeAdmin) => {
  test('is refused for the last active admin', async () => {
    await inviteStaff(server, 'admin');
    await expect(removeAdmin(admin.api, admin.member)).rejects.toThrow('409 lastAdmin');
  });

  test('succeeds for only one of two admins who remove each other concurrently', async () => {
    const other = await signInStaff(server, 'admin');
    const results = await Promise.allSettled([
      removeAdmin(admin.api, other.member),
      removeAdmin(other.api, admin.member),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

test('a member who became the last admin during the wait for the lock is not deactivated', async () => {
  const { member } = await signInStaff(server, 'editor');
  const trx = await server.services.db.startTransaction().execute();
  await trx.updateTable('staffMembers').set({ role: 'editor' }).execute();
  await trx
    .updateTable('staffMembers')
    .set({ role: 'admin' })
    .where('id', '=', member.id)
    .execute();

  const deactivation = admin.api.deactivateStaffMember({ params: member });
  await waitForBlockedQuery(server);

  await Promise.all([
    expect(deactivation).rejects.toThrow('409 lastAdmin'),
    trx.commit().execute(),
  ]);
});

describe('the audit log', () => {
  test('lists every change to an account with its author, newest first', async () => {
    const { token, member } = await inviteEditor();
    await acceptStaffInvitation(server, token);
    await admin.api.changeStaffRole({ params: member, body: { role: 'creditOfficer' } });
    await admin.api.deactivateStaffMember({ params: member });
    await admin.api.reinviteStaffMember({ params: member });

    const { items } = await admin.api.listAuditEntries({ query: { targetId: member.id } });

    const staffEmail = admin.member.email;
    expect(items).toMatchObject([
      { action: 'staffReinvited', staffEmail },
      { action: 'staffDeactivated', staffEmail },
      { action: 'staffRoleChanged', staffEmail, details: { from: 'editor', to: 'creditOfficer' } },
      { action: 'invitationAccepted', staffEmail: member.email },
      { action: 'staffInvited', staffEmail },
    ]);
  });

  test('keeps its filters by author and action across pages', async () => {
    const older = await inviteEditor();
    const newer = await inviteEditor();
    const query = { staffId: admin.member.id, action: 'staffInvited', limit: 1 };

    const first = await admin.api.listAuditEntries({ query });
    const cursor = first.nextCursor;
    const second = await admin.api.listAuditEntries({ query: { ...query, cursor } });

    expect(first.items).toMatchObject([{ targetId: newer.member.id }]);
    expect(second).toMatchObject({ items: [{ targetId: older.member.id }], nextCursor: null });
  });

  test("filters by the day in the bank's time zone", async () => {
    for (const localTime of ['01T23:59', '02T00:00', '02T23:59', '03T00:00']) {
      server.clock.set(`2026-07-${localTime}:00+03:00`);
      await inviteEditor();
    }
    const query = { from: '2026-07-02', to: '2026-07-02' };
    const { items } = await admin.api.listAuditEntries({ query });
    expect(items.map(({ at }) => at.slice(0, 16))).toEqual([
      '2026-07-02T20:59',
      '2026-07-01T21:00',
    ]);
  });

  test.each([
    'update audit_entries set staff_id = null',
    'delete from audit_entries',
    'truncate audit_entries',
  ])('rejects "%s"', async (statement) => {
    await expect(server.services.pool.query(statement)).rejects.toThrow('append-only');
  });
});
