import type { StaffCampaign } from '@farm/core/campaigns/schemas';
import type { staffCampaignRoutes } from '@farm/core/campaigns/staff-routes';
import { pick } from 'es-toolkit';

import type { Handlers } from '../../http/handlers';
import { createNotFoundError } from '../../http/problem-error';
import type { Services } from '../../services';
import { findCampaign, listAllCampaigns } from '../campaigns/campaign-store';
import {
  createCampaign,
  deleteCampaign,
  updateCampaign,
  validateSchedule,
} from '../campaigns/campaign-writes';
import { createAuditedWriter } from './audited-write';

export function createStaffCampaignHandlers({
  db,
  clock,
  settings,
}: Pick<Services, 'db' | 'clock' | 'settings'>): Handlers<typeof staffCampaignRoutes> {
  const runWrite = createAuditedWriter({ db, clock }, getAuditDetails);

  return {
    listAllCampaigns: ({ query }) => listAllCampaigns(db, query, clock),

    getCampaign: async ({ params }) => {
      const campaign = await findCampaign(db, params.id, clock);
      if (!campaign) throw createNotFoundError('campaign', params.id);
      return campaign;
    },

    createCampaign: ({ caller, body }) => {
      validateSchedule(body, settings.TIME_ZONE);
      return runWrite(caller, 'campaignCreated', (trx) => createCampaign(trx, body, clock));
    },

    updateCampaign: ({ caller, params: { id }, body }) => {
      validateSchedule(body, settings.TIME_ZONE);
      return runWrite(caller, 'campaignUpdated', (trx) => updateCampaign(trx, id, body, clock));
    },

    deleteCampaign: async ({ caller, params: { id } }) => {
      await runWrite(caller, 'campaignDeleted', (trx) => deleteCampaign(trx, id, clock));
    },
  };
}

function getAuditDetails(campaign: StaffCampaign) {
  return {
    title: campaign.texts.tr.title,
    ...pick(campaign, ['validFrom', 'validTo', 'monthlyRatePct', 'publishAt']),
  };
}
