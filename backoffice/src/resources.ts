import type { StaffResource } from './api/staff-resource';
import { benefitResource } from './features/benefits/benefit-resource';
import { campaignResource } from './features/campaigns/campaign-resource';
import { applicationResource } from './features/loans/application-resource';
import { priceResource } from './features/prices/price-resource';
import { auditResource } from './features/staff/audit-resource';
import { memberResource } from './features/staff/member-resource';

/** In the menu's order. After sign-in, a role lands on the first one that it may use. */
export const resources: StaffResource[] = [
  applicationResource,
  campaignResource,
  priceResource,
  benefitResource,
  memberResource,
  auditResource,
];
