import type { Jobs } from '../../jobs/job';
import type { Services } from '../../services';
import { archivePendingApplications } from './archive';

export function createLoanJobs(
  services: Pick<Services, 'db' | 'archive'>,
): Jobs<'archiveApplications'> {
  return {
    archiveApplications: {
      pool: 'general',
      // Covers an outage of the store that outlasts the job's retries.
      schedule: '*/15 * * * *',
      run: () => archivePendingApplications(services),
    },
  };
}
