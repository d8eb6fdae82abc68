import type { Page, PageQuery } from '@farm/core/api/route';
import { getCampaignPhase, isPublished } from '@farm/core/campaigns/campaign-rules';
import type { Campaign, StaffCampaign } from '@farm/core/campaigns/schemas';
import { toLira } from '@farm/core/money/money';
import { DEFAULT_LANGUAGE, type Language } from '@farm/core/text/language';
import { omit, pick } from 'es-toolkit';
import type { Selectable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import type { Campaigns } from '../../db/tables';
import { createPage, parseCursor } from '../../http/pagination';
import type { BankClock } from '../../services';

const sortKeySchema = z.tuple([z.int()]);

/** In any phase, so for staff only. */
export async function findCampaign(
  db: Database,
  id: string,
  clock: BankClock,
): Promise<StaffCampaign | undefined> {
  const row = await db.selectFrom('campaigns').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toStaffCampaign(row, clock);
}

/** Undefined also for a draft and a scheduled campaign. An ended one is found. */
export async function findPublishedCampaign(
  db: Database,
  id: string,
  clock: BankClock,
): Promise<Campaign | undefined> {
  const campaign = await findCampaign(db, id, clock);
  if (!campaign || !isPublished(campaign.phase)) return undefined;
  return toPublicCampaign(campaign, DEFAULT_LANGUAGE);
}

/** The campaigns that are published and have not ended. */
export function selectCurrentCampaigns(db: Database, clock: BankClock) {
  return db
    .selectFrom('campaigns')
    .where('publishAt', '<=', clock.now())
    .where('validTo', '>=', clock.getToday());
}

export async function listCurrentCampaigns(
  db: Database,
  language: Language,
  clock: BankClock,
): Promise<Campaign[]> {
  const rows = await selectCurrentCampaigns(db, clock)
    .selectAll()
    .orderBy('publishAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return rows.map((row) => toPublicCampaign(toStaffCampaign(row, clock), language));
}

export async function listAllCampaigns(
  db: Database,
  { limit, cursor }: PageQuery,
  clock: BankClock,
): Promise<Page<StaffCampaign>> {
  let query = db
    .selectFrom('campaigns')
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) query = query.where('sequenceNumber', '<', sortKey[0]);

  const page = createPage(await query.execute(), limit, (row) => [row.sequenceNumber]);
  return { ...page, items: page.items.map((row) => toStaffCampaign(row, clock)) };
}

export function toStaffCampaign(row: Selectable<Campaigns>, clock: BankClock): StaffCampaign {
  return {
    ...pick(row, ['id', 'version', 'kind', 'validFrom', 'validTo', 'appOnly', 'minTier']),
    texts: row.texts as Campaign['texts'],
    monthlyRatePct: row.monthlyRatePct === null ? null : Number(row.monthlyRatePct),
    discountPctByTier: row.discountPctByTier as Campaign['discountPctByTier'],
    minAmount: row.minAmountKurus === null ? null : toLira(row.minAmountKurus),
    maxAmount: row.maxAmountKurus === null ? null : toLira(row.maxAmountKurus),
    minTermMonths: row.minTermMonths,
    maxTermMonths: row.maxTermMonths,
    publishAt: row.publishAt?.toISOString() ?? null,
    phase: getCampaignPhase(row, clock.now(), clock.getToday()),
  };
}

function toPublicCampaign(campaign: StaffCampaign, language: Language): Campaign {
  return { ...omit(campaign, ['version', 'publishAt', 'phase']), ...campaign.texts[language] };
}
