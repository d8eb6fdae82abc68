import type { TestServer } from '../../support/test-server';
import type { OwnedRecords } from './owned-records';

export interface AccessCase {
  /**
   * What the route must do, stated apart from the route table.
   * - `public`: answers anyone.
   * - `signedIn`: answers any producer, with nothing of another's.
   * - `owned`: names a record, and answers 404 to everyone but its owner.
   */
  scope: 'public' | 'signedIn' | 'owned';
  /** Valid input that refers to the owner's records. */
  buildInput?: (records: OwnedRecords, server: TestServer) => unknown;
}

/** By route name. */
export type AccessCases = Record<string, AccessCase>;

export const fieldCase: AccessCase = {
  scope: 'owned',
  buildInput: ({ field }) => ({ params: { id: field.id } }),
};
