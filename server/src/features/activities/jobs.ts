import type { Jobs } from '../../jobs/job';
import type { Services } from '../../services';
import { purgeOrphanFiles } from './orphan-files';

export function createActivityJobs(
  services: Pick<Services, 'db' | 'fileStore'>,
): Jobs<'purgeOrphanFiles'> {
  return {
    purgeOrphanFiles: {
      pool: 'general',
      schedule: '*/15 * * * *',
      run: () => purgeOrphanFiles(services),
    },
  };
}
