import { createActivityJobs } from './features/activities/jobs';
import { createAlertJobs } from './features/alerts/jobs';
import { createAuthJobs } from './features/auth/jobs';
import { createCampaignJobs } from './features/campaigns/jobs';
import { createImageryJobs } from './features/imagery/jobs';
import { createLoanJobs } from './features/loans/jobs';
import { createNotificationJobs } from './features/notifications/jobs';
import { createZoneJobs } from './features/zones/jobs';
import type { Jobs } from './jobs/job';
import type { Services } from './services';

/** Every feature's jobs, for `startJobRunner`. */
export function createWorkerJobs(services: Services): Jobs {
  return {
    ...createAuthJobs(services),
    ...createActivityJobs(services),
    ...createImageryJobs(services),
    ...createZoneJobs(services),
    ...createNotificationJobs(services),
    ...createAlertJobs(services),
    ...createCampaignJobs(services),
    ...createLoanJobs(services),
  };
}
