import type { Jobs } from '../../jobs/job';
import type { Services } from '../../services';
import { purgeOrphanFiles } from './orphan-files';

export function createActivityJobs(
  services: Pick<Services, 'db' | 'fileStore'>,
): Jobs<'purgeOrphanFiles'> {
  return {
    purgeOrphanFiles: {
      pool: 'files',
      schedule: '*/5 * * * *',
      run: () => purgeOrphanFiles(services),
    },
  };
}
