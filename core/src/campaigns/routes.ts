import { z } from 'zod';

import type { RouteTable } from '../api/route';
import { DEFAULT_LANGUAGE, languageSchema } from '../text/language';
import { campaignSchema } from './schemas';

export const campaignRoutes = {
  listCampaigns: {
    method: 'GET',
    path: '/campaigns',
    summary: 'The published campaigns that have not ended, newest first',
    access: 'public',
    query: z.object({ language: languageSchema.default(DEFAULT_LANGUAGE) }),
    response: { kind: 'json', schema: z.array(campaignSchema) },
  },
} as const satisfies RouteTable;
