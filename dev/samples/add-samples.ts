import type { Database } from '@farm/server/db/database';
import { createCampaign } from '@farm/server/features/campaigns/campaign-writes';
import { findOrCreateSeries } from '@farm/server/features/prices/price-writes';
import { createBenefit } from '@farm/server/features/score/benefit-writes';
import type { Services } from '@farm/server/services';

import { SAMPLE_BENEFITS } from './sample-benefits';
import { buildSampleCampaigns } from './sample-campaigns';
import { buildSampleSeries } from './sample-prices';

/** Does nothing to a database that holds an account, a campaign, a benefit or a price. */
export function addSamples({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const today = clock.getToday();
  return db.transaction().execute(async (trx) => {
    if (!(await isDatabaseEmpty(trx))) return;
    for (const campaign of buildSampleCampaigns(today)) await createCampaign(trx, campaign, clock);
    for (const benefit of SAMPLE_BENEFITS) await createBenefit(trx, benefit);
    for (const series of buildSampleSeries(today)) {
      const seriesId = await findOrCreateSeries(trx, series);
      const rows = series.prices.map((price) => ({ ...price, seriesId }));
      await trx.insertInto('prices').values(rows).execute();
    }
  });
}

async function isDatabaseEmpty(db: Database): Promise<boolean> {
  for (const table of ['profiles', 'campaigns', 'tierBenefits', 'prices'] as const) {
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) return false;
  }
  return true;
}
