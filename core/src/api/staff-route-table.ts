import { staffCampaignRoutes } from '../campaigns/staff-routes';
import { loanStaffRoutes } from '../loans/staff-routes';
import { staffPriceRoutes } from '../prices/staff-routes';
import { staffBenefitRoutes } from '../score/staff-routes';
import { staffAdminRoutes, staffAuthRoutes } from '../staff/staff-routes';
import type { ApiClient } from './client';

/** The back office's routes. They are a table of their own, so that the app bundles none of them. */
export const staffRoutes = {
  ...staffAuthRoutes,
  ...staffAdminRoutes,
  ...loanStaffRoutes,
  ...staffCampaignRoutes,
  ...staffPriceRoutes,
  ...staffBenefitRoutes,
};

export type StaffApi = ApiClient<typeof staffRoutes>;
