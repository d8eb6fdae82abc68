import type { Jobs } from '../../jobs/job';
import { archivePendingApplications, type ArchiveServices } from './archive';

export function createLoanJobs(services: ArchiveServices): Jobs<'archiveApplications'> {
  return {
    archiveApplications: {
      pool: 'general',
      // Covers an outage of the store that outlasts the job's retries.
      schedule: '*/15 * * * *',
      run: () => archivePendingApplications(services),
    },
  };
}
