import { z } from 'zod';

import { idSchema } from '../api/route';
import { getLoanLimits } from '../campaigns/campaign-limits';
import { getPublishedPhase } from '../campaigns/campaign-rules';
import type { Campaign } from '../campaigns/schemas';
import type { CalendarDate } from '../calendar/calendar-date';
import { liraSchema } from '../money/money';
import { isTierAtLeast, type Tier } from '../score/score-rules';
import { createRequiredTextSchema } from '../text/text-schema';
import { nationalIdSchema } from './national-id';
import { repaymentPlanSchema } from './repayment';

const MAX_PURPOSE_LENGTH = 500;

interface InputContext {
  /** Null applies the global limits. */
  campaign: Campaign | null;
  /** True for a saved draft, which keeps its national ID when the input has none. */
  hasStoredNationalId: boolean;
}

/** The rules of an application, for the form and the server alike. */
export function createApplicationInputSchema({ campaign, hasStoredNationalId }: InputContext) {
  const limits = getLoanLimits(campaign);
  return z.object({
    campaignId: idSchema.nullish(),
    amount: z
      .number('required')
      .min(limits.minAmount, 'amountBelowMinimum')
      .max(limits.maxAmount, 'amountAboveMaximum')
      .pipe(liraSchema),
    purpose: createRequiredTextSchema(MAX_PURPOSE_LENGTH),
    termMonths: z
      .number('required')
      .min(limits.minTermMonths, { error: 'termBelowMinimum', abort: true })
      .max(limits.maxTermMonths, { error: 'termAboveMaximum', abort: true })
      .int('fractionOfMonth'),
    /** The plan that the applicant prefers. */
    repaymentPlan: repaymentPlanSchema.nullish(),
    fieldIds: z
      .array(idSchema, 'noLinkedField')
      .min(1, 'noLinkedField')
      .overwrite((ids) => [...new Set(ids)]),
    nationalId: hasStoredNationalId ? nationalIdSchema.optional() : nationalIdSchema,
    consent: z.boolean('consentRequired').refine((isGiven) => isGiven, 'consentRequired'),
  });
}

export type ApplicationInput = z.infer<ReturnType<typeof createApplicationInputSchema>>;

/** Why a person of `tier` cannot apply to a published campaign today, or null if they can. */
export function findEligibilityProblem(campaign: Campaign, tier: Tier, today: CalendarDate) {
  const phase = getPublishedPhase(campaign, today);
  if (phase === 'ended') return 'campaignEnded';
  if (phase === 'comingSoon') return 'campaignNotStarted';
  return isTierAtLeast(tier, campaign.minTier) ? null : 'tierTooLow';
}
