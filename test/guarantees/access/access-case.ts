import type { StaffRole } from '@farm/core/staff/roles';

import type { TestServer } from '../../support/test-server';
import type { TestStaff } from '../../support/test-staff';
import type { OwnedRecords } from './owned-records';

/** Returns valid input, which may refer to the owner's records or to records that it creates. */
type InputBuilder = (
  records: OwnedRecords & { admin: TestStaff },
  server: TestServer,
  callerToken?: string,
) => unknown;

export interface AccessCase {
  /**
   * What the route must do, stated apart from the route table.
   * - `public`: answers anyone.
   * - `signedIn`: answers any producer, with nothing of another's.
   * - `owned`: names a record, and answers 404 to everyone but its owner.
   */
  scope: 'public' | 'signedIn' | 'owned';
  /** The code of an `owned` route's 404, where it is not `notFound`. */
  notFoundCode?: string;
  buildInput?: InputBuilder;
}

export interface StaffAccessCase {
  /** Who the route must answer: anyone, every staff role, or the given role and an admin. */
  scope: 'public' | 'staff' | StaffRole;
  buildInput?: InputBuilder;
}

/** By route name. */
export type AccessCases = Record<string, AccessCase>;
export type StaffAccessCases = Record<string, StaffAccessCase>;

export const fieldCase: AccessCase = {
  scope: 'owned',
  buildInput: ({ field }) => ({ params: { id: field.id } }),
};
