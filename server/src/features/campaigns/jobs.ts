import type { Jobs } from '../../jobs/job';
import type { Services } from '../../services';
import { announceNextBatch } from './announce-campaigns';

export function createCampaignJobs({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Jobs<'announceCampaigns'> {
  return {
    announceCampaigns: {
      pool: 'general',
      schedule: '* * * * *',
      run: () => db.transaction().execute((trx) => announceNextBatch(trx, clock)),
    },
  };
}
