import type { staffAdminRoutes } from '@farm/core/staff/staff-routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { listAuditEntries } from './audit-log';
import { inviteMember, reinviteMember } from './invitations';
import { changeRole, deactivateMember, listMembers } from './members';

export function createStaffAdminHandlers(
  services: Pick<Services, 'db' | 'clock' | 'settings'>,
): Handlers<typeof staffAdminRoutes> {
  return {
    listStaffMembers: ({ query }) => listMembers(services.db, query),
    inviteStaffMember: ({ caller, body }) => inviteMember(services, caller, body),
    reinviteStaffMember: ({ caller, params }) => reinviteMember(services, caller, params.id),
    changeStaffRole: ({ caller, params, body }) =>
      changeRole(services, caller, params.id, body.role),
    deactivateStaffMember: ({ caller, params }) => deactivateMember(services, caller, params.id),
    listAuditEntries: ({ query }) => listAuditEntries(services, query),
  };
}
