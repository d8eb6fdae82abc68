import type { AccessCases, StaffAccessCases } from './access-case';
import { accountCases } from './account-cases';
import { contentCases, contentStaffCases } from './content-cases';
import { loanCases, loanStaffCases } from './loan-cases';
import { producerCases } from './producer-cases';
import { staffAccountCases } from './staff-cases';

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
