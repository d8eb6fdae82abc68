import type { CampaignInput } from '@farm/core/campaigns/schemas';
import { createCampaign } from '@farm/server/features/campaigns/campaign-writes';

import type { TestServer } from './test-server';

/** Published at once, and active on the test server's default day. */
export function buildCampaignInput(overrides: Partial<CampaignInput> = {}): CampaignInput {
  return {
    kind: 'loan',
    texts: {
      en: { title: 'Harvest loan', summary: 'Pay at harvest.', terms: 'For farming costs only.' },
      tr: {
        title: 'Hasat kredisi',
        summary: 'Hasatta ödeyin.',
        terms: 'Yalnızca tarım giderleri için.',
      },
    },
    validFrom: '2026-06-01',
    validTo: '2026-12-31',
    appOnly: false,
    monthlyRatePct: 3,
    discountPctByTier: { bronze: 0, silver: 0, gold: 0 },
    minTier: 'bronze',
    minAmount: null,
    maxAmount: null,
    minTermMonths: null,
    maxTermMonths: null,
    publishAt: 'now',
    ...overrides,
  };
}

export function createTestCampaign(
  { services }: Pick<TestServer, 'services'>,
  overrides: Partial<CampaignInput> = {},
) {
  const input = buildCampaignInput(overrides);
  return services.db.transaction().execute((trx) => createCampaign(trx, input, services.clock));
}
