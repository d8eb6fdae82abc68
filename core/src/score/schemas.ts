import { z } from 'zod';

import { idSchema } from '../api/route';
import { languageSchema } from '../text/language';
import { createRequiredTextSchema } from '../text/text-schema';
import { scoreReasonSchema, tierSchema } from './score-rules';

const MAX_BENEFIT_LENGTH = 200;

export const benefitInputSchema = z.object({
  /** The lowest tier that has the benefit. */
  tier: tierSchema,
  text: z.record(languageSchema, createRequiredTextSchema(MAX_BENEFIT_LENGTH)),
});

export type BenefitInput = z.infer<typeof benefitInputSchema>;

const benefitSchema = benefitInputSchema.extend({ id: idSchema });

export type Benefit = z.infer<typeof benefitSchema>;

export const staffBenefitSchema = benefitSchema.extend({ version: z.int32() });

export type StaffBenefit = z.infer<typeof staffBenefitSchema>;

export const scoreSchema = z.object({
  points: z.number(),
  tier: tierSchema,
  /** Those of `tier` and the tiers below it, lowest tier first. */
  benefits: z.array(benefitSchema),
  benefitsAhead: z.array(benefitSchema),
});

export type Score = z.infer<typeof scoreSchema>;

export const scoreEventSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  reason: scoreReasonSchema,
  /** Negative for a reversal. */
  points: z.int(),
  at: z.iso.datetime(),
});

export type ScoreEvent = z.infer<typeof scoreEventSchema>;

/** One row for each reason, net of reversals. */
export const pointsSummarySchema = z.array(
  z.object({ reason: scoreReasonSchema, awardCount: z.int(), points: z.int() }),
);

export type PointsSummary = z.infer<typeof pointsSummarySchema>;
