import { withSeparatePool } from './db/separate-pool';
import { createActivityJobs } from './features/activities/jobs';
import { createAlertJobs } from './features/alerts/jobs';
import { createAuthJobs } from './features/auth/jobs';
import { createCampaignJobs } from './features/campaigns/jobs';
import { createImageryJobs } from './features/imagery/jobs';
import { createLoanJobs } from './features/loans/jobs';
import { createNotificationJobs } from './features/notifications/jobs';
import { createZoneJobs } from './features/zones/jobs';
import { createQueueJobs } from './jobs/abandoned-jobs';
import type { Jobs } from './jobs/job';
import { type JobRunner, startJobRunner } from './jobs/job-runner';
import type { Services } from './services';

/** As many as the imagery and zone jobs of one process can use at once. */
const IMAGERY_CONNECTION_COUNT = 20;

/** Runs every job. Imagery has its own connections, so that its backlog delays nothing else. */
export async function startWorker(
  services: Services,
  adaptJobs = (jobs: Jobs) => jobs,
): Promise<JobRunner> {
  const imageryServices = withSeparatePool(services, IMAGERY_CONNECTION_COUNT);
  const jobs = adaptJobs(createWorkerJobs(services, imageryServices));
  const runner = await startJobRunner(services, jobs);
  return {
    stop: async () => {
      await runner.stop();
      await imageryServices.pool.end();
    },
  };
}

/** Every feature's jobs. */
export function createWorkerJobs(services: Services, imageryServices = services): Jobs {
  return {
    ...createQueueJobs(services.db),
    ...createAuthJobs(services),
    ...createActivityJobs(services),
    ...createImageryJobs(imageryServices),
    ...createZoneJobs(imageryServices),
    ...createNotificationJobs(services),
    ...createAlertJobs(services),
    ...createCampaignJobs(services),
    ...createLoanJobs(services),
  };
}
