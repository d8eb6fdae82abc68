import { z } from 'zod';

import { idParamsSchema, pageQuerySchema, type RouteTable } from '../api/route';
import { campaignInputSchema, staffCampaignSchema } from './schemas';

export const staffCampaignRoutes = {
  listAllCampaigns: {
    method: 'GET',
    path: '/staff/api/campaigns',
    summary: 'Campaigns in every phase, newest first',
    // Credit officers filter the application queue by campaign.
    access: 'staff',
    query: pageQuerySchema,
    response: { kind: 'page', itemSchema: staffCampaignSchema },
  },
  getCampaign: {
    method: 'GET',
    path: '/staff/api/campaigns/:id',
    summary: 'One campaign',
    access: 'editor',
    params: idParamsSchema,
    response: { kind: 'json', schema: staffCampaignSchema },
  },
  createCampaign: {
    method: 'POST',
    path: '/staff/api/campaigns',
    summary: 'Creates a campaign',
    access: 'editor',
    body: campaignInputSchema,
    response: { kind: 'json', schema: staffCampaignSchema, status: 201 },
  },
  updateCampaign: {
    method: 'PUT',
    path: '/staff/api/campaigns/:id',
    summary: 'Replaces a campaign that is still at `version`',
    access: 'editor',
    params: idParamsSchema,
    body: campaignInputSchema.safeExtend({ version: z.int32() }),
    response: { kind: 'json', schema: staffCampaignSchema },
  },
  deleteCampaign: {
    method: 'DELETE',
    path: '/staff/api/campaigns/:id',
    summary: 'Deletes a campaign that was never published',
    access: 'editor',
    params: idParamsSchema,
    response: { kind: 'empty', status: 204 },
  },
} as const satisfies RouteTable;
