import type { RouteTable } from '@farm/core/api/route';
import { producerRoutes } from '@farm/core/api/route-table';

import type { AccessCases, StaffAccessCases } from './access-case';
import { accountCases } from './account-cases';
import { contentCases, contentStaffCases } from './content-cases';
import { loanCases, loanStaffCases } from './loan-cases';
import { producerCases } from './producer-cases';
import { staffAccountCases } from './staff-cases';

const IRREVERSIBLE_ROUTES = [
  'logOut',
  'startSeason',
  'saveActivityPhoto',
  'getSubmission',
  'submitApplication',
  'withdrawApplication',
];

export const allProducerCases: AccessCases = {
  ...producerCases,
  ...accountCases,
  ...contentCases,
  ...loanCases,
};

export const allStaffCases: StaffAccessCases = {
  ...staffAccountCases,
  ...contentStaffCases,
  ...loanStaffCases,
};

/** Whether the route's case leaves the owner's records unusable for another call. */
export function isIrreversibleRoute(routeName: string): boolean {
  const routes: RouteTable = producerRoutes;
  return routes[routeName]?.method === 'DELETE' || IRREVERSIBLE_ROUTES.includes(routeName);
}
