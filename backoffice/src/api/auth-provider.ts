import { canActAs } from '@farm/core/staff/roles';
import { staffLoginSchema } from '@farm/core/staff/schemas';
import type { AuthProvider } from 'react-admin';

import { hasProblemCode } from './request-error';
import type { Session } from './session';
import type { StaffResource } from './staff-resource';

export function createAuthProvider(session: Session, resources: StaffResource[]): AuthProvider {
  /** An admin can change a role during its session. */
  async function refreshMember(): Promise<void> {
    const { timeZone, ...member } = await session.callApi((api) => api.getCurrentStaffMember());
    const account = session.getAccount();
    if (account?.member.id === member.id) session.saveAccount({ ...account, member, timeZone });
  }

  function requireMember() {
    const account = session.getAccount();
    // With `message: false`, react-admin shows no error after a deliberate sign-out.
    if (!account) throw Object.defineProperty(new Error(), 'message', { value: false });
    return account.member;
  }

  return {
    login: async (credentials) => {
      const body = staffLoginSchema.parse(credentials);
      const account = await session.callApi((api) => api.logInStaff({ body }));
      const expiredMemberId = session.getExpiredMemberId();
      session.saveAccount(account);
      // By default react-admin returns to the last page, whoever had it open.
      const isOtherMember = expiredMemberId !== undefined && expiredMemberId !== account.member.id;
      return isOtherMember ? { redirectTo: '/' } : undefined;
    },
    logout: async () => {
      if (!session.getAccount()) return;
      const revocation = session.callApi((api) => api.logOutStaff());
      session.removeAccount();
      // The browser signs out also when the server is unreachable. The token then expires there.
      await Promise.allSettled([revocation]);
    },
    checkAuth: async () => {
      requireMember();
      await refreshMember().catch((error: unknown) => {
        // A rejection signs out, so a timeout or a server error must not cause one.
        if (hasProblemCode(error, 'unauthenticated')) throw error;
      });
    },
    // After a rejection, react-admin resolves the failed call. `session` handles a 401.
    checkError: () => Promise.resolve(),
    getIdentity: () => {
      const { id, email } = requireMember();
      return Promise.resolve({ id, fullName: email });
    },
    canAccess: ({ resource }) => {
      const role = session.getAccount()?.member.role;
      return Promise.resolve(
        role !== undefined &&
          resources.some(({ name, access }) => name === resource && canActAs(role, access)),
      );
    },
  };
}
