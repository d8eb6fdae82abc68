import { activityRoutes } from '../activities/routes';
import { analysisRoutes } from '../analysis/routes';
import { authRoutes } from '../auth/routes';
import { boundaryRoutes } from '../boundaries/routes';
import { campaignRoutes } from '../campaigns/routes';
import { fieldRoutes } from '../fields/routes';
import { imageryRoutes } from '../imagery/routes';
import { loanRoutes } from '../loans/routes';
import { notificationRoutes } from '../notifications/routes';
import { overviewRoutes } from '../overview/routes';
import { priceRoutes } from '../prices/routes';
import { profileRoutes } from '../profile/routes';
import { recordRoutes } from '../record/routes';
import { scoreRoutes } from '../score/routes';
import { soilRoutes } from '../soil/routes';
import { systemRoutes } from '../system/routes';
import { weatherRoutes } from '../weather/routes';
import { zoneRoutes } from '../zones/routes';
import type { ApiClient } from './client';

/** The source of the server's validation, the typed client, the OpenAPI document and the access test. */
export const producerRoutes = {
  ...systemRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...scoreRoutes,
  ...fieldRoutes,
  ...boundaryRoutes,
  ...activityRoutes,
  ...soilRoutes,
  ...imageryRoutes,
  ...zoneRoutes,
  ...notificationRoutes,
  ...weatherRoutes,
  ...analysisRoutes,
  ...campaignRoutes,
  ...priceRoutes,
  ...recordRoutes,
  ...loanRoutes,
  ...overviewRoutes,
};

export type ProducerApi = ApiClient<typeof producerRoutes>;
