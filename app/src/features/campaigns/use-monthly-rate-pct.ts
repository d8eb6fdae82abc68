import { getMonthlyRatePct } from '@farm/core/campaigns/campaign-rules';
import type { Campaign } from '@farm/core/campaigns/schemas';
import { isTierAtLeast } from '@farm/core/score/score-rules';

import { useScore } from '../score/score-queries';

/** The rate of the user's tier, or of `minTier` while theirs is lower or unknown. Null if none. */
export function useMonthlyRatePct(campaign: Campaign | null): number | null {
  const tier = useScore().data?.tier;
  if (!campaign) return null;
  const isEligible = tier !== undefined && isTierAtLeast(tier, campaign.minTier);
  return getMonthlyRatePct(campaign, isEligible ? tier : campaign.minTier);
}
