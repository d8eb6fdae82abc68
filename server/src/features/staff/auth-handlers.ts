import type { staffAuthRoutes } from '@farm/core/staff/staff-routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { acceptInvitation, readInvitation } from './enrolment';
import { selectMember } from './members';
import { signInStaffMember } from './staff-sign-in';

export function createStaffAuthHandlers(
  services: Pick<Services, 'db' | 'pool' | 'clock' | 'settings'>,
): Handlers<typeof staffAuthRoutes> {
  const { db, settings } = services;
  return {
    readInvitation: ({ body }) => readInvitation(services, body.token),
    acceptInvitation: ({ body }) => acceptInvitation(services, body),
    logInStaff: ({ body, clientAddress }) => signInStaffMember(services, body, clientAddress),
    logOutStaff: async ({ caller }) => {
      await db.deleteFrom('staffSessions').where('id', '=', caller.sessionId).execute();
    },
    getCurrentStaffMember: async ({ caller }) => {
      const member = await selectMember(db, caller.staffId).executeTakeFirstOrThrow();
      return {
        ...member,
        timeZone: settings.TIME_ZONE,
        mapStyleUrl: settings.MAP_STYLE_URL ?? null,
      };
    },
  };
}
