import type { Jobs } from '../../jobs/job';
import { archivePendingApplications, type ArchiveServices } from './archive';

export function createLoanJobs(services: ArchiveServices): Jobs<'archiveApplications'> {
  return {
    archiveApplications: {
      pool: 'files',
      // Covers an outage of the store that outlasts the job's retries.
      schedule: '*/5 * * * *',
      run: () => archivePendingApplications(services),
    },
  };
}
