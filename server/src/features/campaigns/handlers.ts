import type { campaignRoutes } from '@farm/core/campaigns/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { listCurrentCampaigns } from './campaign-store';

export function createCampaignHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof campaignRoutes> {
  return { listCampaigns: ({ query }) => listCurrentCampaigns(db, query.language, clock) };
}
