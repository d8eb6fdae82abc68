import { z } from 'zod';

import { idSchema } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { liraSchema } from '../money/money';
import { createDecimalSchema } from '../numbers/decimal-schema';
import { tierSchema } from '../score/score-rules';
import { languageSchema } from '../text/language';
import { createRequiredTextSchema } from '../text/text-schema';
import { getLoanLimits, GLOBAL_LIMITS } from './campaign-limits';

const MAX_TITLE_LENGTH = 80;
const MAX_SUMMARY_LENGTH = 300;
const MAX_TERMS_LENGTH = 10_000;
/** Low enough to catch a yearly rate that is typed as a monthly one. */
export const MAX_MONTHLY_RATE_PCT = 15;

export const campaignKindSchema = z.enum(['loan', 'inputCard'], 'required');

const campaignPhaseSchema = z.enum(['draft', 'scheduled', 'comingSoon', 'active', 'ended']);

export type CampaignPhase = z.infer<typeof campaignPhaseSchema>;

const campaignTextSchema = z.object({
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  summary: createRequiredTextSchema(MAX_SUMMARY_LENGTH),
  terms: createRequiredTextSchema(MAX_TERMS_LENGTH),
});

const ratePctSchema = createDecimalSchema(2)
  .min(0, 'rateOutOfRange')
  .max(MAX_MONTHLY_RATE_PCT, 'rateOutOfRange');

const amountLimitSchema = liraSchema
  .min(GLOBAL_LIMITS.minAmount, 'amountOutOfRange')
  .max(GLOBAL_LIMITS.maxAmount, 'amountOutOfRange')
  .nullable();

const termLimitSchema = z
  .int('termOutOfRange')
  .min(GLOBAL_LIMITS.minTermMonths, 'termOutOfRange')
  .max(GLOBAL_LIMITS.maxTermMonths, 'termOutOfRange')
  .nullable();

const offerSchema = z.object({
  kind: campaignKindSchema,
  texts: z.record(languageSchema, campaignTextSchema),
  validFrom: calendarDateSchema,
  /** Includes its day. */
  validTo: calendarDateSchema,
  appOnly: z.boolean(),
  monthlyRatePct: ratePctSchema.nullable(),
  /** Percentage points off `monthlyRatePct`. */
  discountPctByTier: z.record(tierSchema, ratePctSchema),
  minTier: tierSchema,
  minAmount: amountLimitSchema,
  maxAmount: amountLimitSchema,
  minTermMonths: termLimitSchema,
  maxTermMonths: termLimitSchema,
});

/** `title`, `summary` and `terms` repeat one language of `texts`. */
export const campaignSchema = offerSchema.extend({ id: idSchema, ...campaignTextSchema.shape });

export type Campaign = z.infer<typeof campaignSchema>;

export const staffCampaignSchema = offerSchema.extend({
  id: idSchema,
  version: z.int32(),
  /** Null for a draft. */
  publishAt: z.iso.datetime().nullable(),
  phase: campaignPhaseSchema,
});

export type StaffCampaign = z.infer<typeof staffCampaignSchema>;

const instantSchema = z.iso
  .datetime()
  .refine((instant) => calendarDateSchema.safeParse(instant.slice(0, 10)).success, 'invalidDate');

export const campaignInputSchema = offerSchema
  .extend({
    /** Null keeps a draft, and `now` stands for the business clock's time. */
    publishAt: z.union([z.literal('now'), instantSchema], 'invalidDate').nullable(),
  })
  .superRefine((campaign, context) => {
    const addIssue = (message: string, ...path: string[]) =>
      context.addIssue({ code: 'custom', message, path });

    if (campaign.validTo < campaign.validFrom) addIssue('endBeforeStart', 'validTo');

    const limits = getLoanLimits(campaign);
    if (limits.maxAmount < limits.minAmount) addIssue('maxBelowMin', 'maxAmount');
    if (limits.maxTermMonths < limits.minTermMonths) addIssue('maxBelowMin', 'maxTermMonths');

    let lowerTierDiscountPct = 0;
    for (const tier of tierSchema.options) {
      const discountPct = campaign.discountPctByTier[tier];
      if (discountPct > (campaign.monthlyRatePct ?? 0)) {
        addIssue('discountAboveRate', 'discountPctByTier', tier);
      } else if (discountPct < lowerTierDiscountPct) {
        addIssue('discountBelowLowerTier', 'discountPctByTier', tier);
      } else {
        lowerTierDiscountPct = discountPct;
      }
    }
  });

export type CampaignInput = z.infer<typeof campaignInputSchema>;
