import { z } from 'zod';

import { cropSchema } from '../crops/crop';
import { fieldSoilSchema } from '../soil/schemas';

const adviceBasisSchema = z.object({
  crop: cropSchema,
  /** Today's Kc. */
  cropCoefficient: z.number(),
  rootDepthM: z.number(),
  /** The crops that supply the figures which FAO-56 lacks for this one. */
  borrowedFrom: z.array(cropSchema),
  /** Null where loam is assumed. */
  soilTexture: fieldSoilSchema.shape.texture,
  /** The soil provider has not answered, so a null `soilTexture` may still get a value. */
  isSoilPending: z.boolean(),
  /** The sums below start here: at the last irrigation with no amount, else the season's start. */
  sinceDate: z.string(),
  rainMm: z.number(),
  et0Mm: z.number(),
  irrigationCount: z.number(),
  irrigationMm: z.number(),
  lastIrrigationDate: z.string().nullable(),
});

export type AdviceBasis = z.infer<typeof adviceBasisSchema>;

const noAdviceReasonSchema = z.enum([
  'notIrrigated',
  'rice',
  /** The crop is `fallow` or `other`. */
  'noSpecificCrop',
  'betweenSeasons',
  /** An annual is past its usual length, or a perennial is dormant. */
  'growthFinished',
  'weatherMissing',
]);

export type NoAdviceReason = z.infer<typeof noAdviceReasonSchema>;

export const irrigationAdviceSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('none'), reason: noAdviceReasonSchema }),
  z.object({
    status: z.literal('advised'),
    /** The available water left in the root zone at the end of today. */
    remainingMm: z.number(),
    /** The available water of a full root zone. */
    capacityMm: z.number(),
    /** The crop runs short when `remainingMm` falls below this. */
    stressThresholdMm: z.number(),
    /** The first day from today on which water is short, with the net amount that refills it. */
    shortage: z.object({ date: z.string(), amountMm: z.number(), amountM3: z.number() }).nullable(),
    /** The last day of the balance. A null `shortage` says nothing about later days. */
    throughDate: z.string(),
    /** A provider failed, so loam or outdated weather was used. */
    isProvisional: z.boolean(),
    basis: adviceBasisSchema,
  }),
]);

export type IrrigationAdvice = z.infer<typeof irrigationAdviceSchema>;
