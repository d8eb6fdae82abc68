import { Decimal } from 'decimal.js';

import type { CalendarDate } from '../calendar/calendar-date';
import { isTierAtLeast, type Tier, tierSchema } from '../score/score-rules';
import type { Campaign, CampaignPhase } from './schemas';

type Validity = Pick<Campaign, 'validFrom' | 'validTo'>;

/** The phase of a published campaign. It takes applications only while `active`. */
export function getPublishedPhase({ validFrom, validTo }: Validity, today: CalendarDate) {
  if (today > validTo) return 'ended';
  return today < validFrom ? 'comingSoon' : 'active';
}

export function getCampaignPhase(
  campaign: Validity & { publishAt: Date | null },
  now: Date,
  today: CalendarDate,
): CampaignPhase {
  if (campaign.publishAt === null) return 'draft';
  return campaign.publishAt > now ? 'scheduled' : getPublishedPhase(campaign, today);
}

export function isPublished(phase: CampaignPhase): boolean {
  return phase !== 'draft' && phase !== 'scheduled';
}

/** The monthly rate after the discount of `tier`, or null when the campaign has no rate. */
export function getMonthlyRatePct(
  { monthlyRatePct, discountPctByTier }: Pick<Campaign, 'monthlyRatePct' | 'discountPctByTier'>,
  tier: Tier,
): number | null {
  if (monthlyRatePct === null) return null;
  return new Decimal(monthlyRatePct).minus(discountPctByTier[tier]).toNumber();
}

/** The rate of each tier that may apply. Empty when they all pay the same, or there is no rate. */
export function listTierRates(
  campaign: Pick<Campaign, 'monthlyRatePct' | 'discountPctByTier' | 'minTier'>,
): { tier: Tier; ratePct: number }[] {
  const rates = tierSchema.options.flatMap((tier) => {
    const ratePct = getMonthlyRatePct(campaign, tier);
    return ratePct !== null && isTierAtLeast(tier, campaign.minTier) ? { tier, ratePct } : [];
  });
  return new Set(rates.map(({ ratePct }) => ratePct)).size > 1 ? rates : [];
}
