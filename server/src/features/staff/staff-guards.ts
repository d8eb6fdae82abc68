import { canActAs, type StaffRole } from '@farm/core/staff/roles';

import type { AccessGuards } from '../../http/handlers';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { resumeStaffSession } from './staff-sessions';

export function createStaffGuards({
  db,
}: Pick<Services, 'db'>): Pick<AccessGuards, 'staff' | StaffRole> {
  async function authenticate(token: string) {
    const caller = await resumeStaffSession(db, token);
    if (!caller) throw new ProblemError('unauthenticated', 'The token is unknown or has expired');
    return caller;
  }

  function createRoleGuard(requiredRole: StaffRole) {
    return async (token: string) => {
      const caller = await authenticate(token);
      if (!canActAs(caller.role, requiredRole)) {
        throw new ProblemError('forbidden', `This route requires the role ${requiredRole}`);
      }
      return caller;
    };
  }

  return {
    staff: authenticate,
    admin: createRoleGuard('admin'),
    creditOfficer: createRoleGuard('creditOfficer'),
    editor: createRoleGuard('editor'),
  };
}
