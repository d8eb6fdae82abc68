import type { TestServer } from '../../support/test-server';
import {
  generateStaffEmail,
  generateTotpCode,
  inviteStaff,
  signInStaff,
  STAFF_PASSWORD,
} from '../../support/test-staff';
import type { StaffAccessCases } from './access-case';

async function buildMemberInput(_records: unknown, server: TestServer) {
  const { member } = await inviteStaff(server, 'creditOfficer');
  return { params: member, body: { role: 'editor' } };
}

export const staffAccountCases: StaffAccessCases = {
  readInvitation: {
    scope: 'public',
    buildInput: async (_records, server) => ({ body: await inviteStaff(server) }),
  },
  acceptInvitation: {
    scope: 'public',
    buildInput: async ({ admin }, server) => {
      const { token } = await inviteStaff(server);
      const { totpSecret } = await admin.api.readInvitation({ body: { token } });
      return { body: { token, password: STAFF_PASSWORD, code: generateTotpCode(totpSecret) } };
    },
  },
  logInStaff: {
    scope: 'public',
    buildInput: async (_records, server) => ({
      body: (await signInStaff(server)).getCredentials(),
    }),
  },
  logOutStaff: { scope: 'staff' },
  getCurrentStaffMember: { scope: 'staff' },

  listStaffMembers: { scope: 'admin' },
  inviteStaffMember: {
    scope: 'admin',
    buildInput: () => ({ body: { email: generateStaffEmail('editor'), role: 'editor' } }),
  },
  reinviteStaffMember: { scope: 'admin', buildInput: buildMemberInput },
  changeStaffRole: { scope: 'admin', buildInput: buildMemberInput },
  deactivateStaffMember: { scope: 'admin', buildInput: buildMemberInput },
  listAuditEntries: { scope: 'admin' },
};
