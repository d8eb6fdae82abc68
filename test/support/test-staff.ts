import { randomUUID } from 'node:crypto';

import { createApiClient } from '@farm/core/api/client';
import { staffRoutes } from '@farm/core/api/staff-route-table';
import type { StaffRole } from '@farm/core/staff/roles';
import { inviteAdmin } from '@farm/server/features/staff/invitations';
import { TOTP } from 'otpauth';

import { REQUEST_TIMEOUT_MS, type TestServer } from './test-server';

export const STAFF_PASSWORD = 'correct horse battery';
const TOTP_STEP_MS = 30_000;

export type TestStaff = Awaited<ReturnType<typeof signInStaff>>;

export function createStaffClient({ apiUrl }: TestServer, token?: string) {
  const options = { baseUrl: apiUrl, fetch, token, timeoutMs: REQUEST_TIMEOUT_MS };
  return createApiClient(staffRoutes, options);
}

export function generateStaffEmail(role: StaffRole): string {
  return `${role.toLowerCase()}-${randomUUID().slice(0, 8)}@bank.example`;
}

/** What an authenticator shows `stepOffset` time steps from now. */
export function generateTotpCode(totpSecret: string, stepOffset = 0): string {
  const timestamp = Date.now() + stepOffset * TOTP_STEP_MS;
  return new TOTP({ secret: totpSecret }).generate({ timestamp });
}

/** A pending invitation that needed no admin to issue it. */
export async function inviteStaff({ services }: TestServer, role: StaffRole = 'admin') {
  const { token, member } = await inviteAdmin(services, generateStaffEmail(role));
  await services.db.updateTable('staffMembers').set({ role }).where('id', '=', member.id).execute();
  return { token, member: { ...member, role } };
}

export async function acceptStaffInvitation(server: TestServer, invitationToken: string) {
  const client = createStaffClient(server);
  const { totpSecret } = await client.readInvitation({ body: { token: invitationToken } });
  const { token, member } = await client.acceptInvitation({
    body: { token: invitationToken, password: STAFF_PASSWORD, code: generateTotpCode(totpSecret) },
  });
  return {
    member,
    token,
    totpSecret,
    api: createStaffClient(server, token),
    /** Valid for one sign-in. The code is the next step's, since the enrolment used this step's. */
    getCredentials: () => ({
      email: member.email,
      password: STAFF_PASSWORD,
      code: generateTotpCode(totpSecret, 1),
    }),
  };
}

/** A new staff member of `role`, signed in. */
export async function signInStaff(server: TestServer, role: StaffRole = 'admin') {
  const { token } = await inviteStaff(server, role);
  return acceptStaffInvitation(server, token);
}
