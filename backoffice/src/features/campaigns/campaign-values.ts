import { toInstant, toLocalTime } from '@farm/core/calendar/local-time';
import { isPublished } from '@farm/core/campaigns/campaign-rules';
import { campaignInputSchema, type StaffCampaign } from '@farm/core/campaigns/schemas';
import { tierSchema } from '@farm/core/score/score-rules';
import type { Language } from '@farm/core/text/language';
import { z } from 'zod';

import { createNumberValueSchema } from '../../ui/number-value';

const EMPTY_TEXT = { title: '', summary: '', terms: '' };

export const NEW_CAMPAIGN_VALUES = {
  kind: 'loan',
  texts: { tr: EMPTY_TEXT, en: EMPTY_TEXT },
  appOnly: false,
  monthlyRatePct: null,
  discountPctByTier: { bronze: null, silver: null, gold: null },
  minTier: 'bronze',
  minAmount: null,
  maxAmount: null,
  minTermMonths: null,
  maxTermMonths: null,
  publication: 'draft',
  publishAt: null,
};

export const publicationSchema = z.enum(['draft', 'scheduled', 'published']);

const localTimeSchema = z.iso.datetime({ local: true });

/** In the form, `publishAt` is a local time in `timeZone`. */
export function toFormValues(campaign: StaffCampaign, timeZone: string) {
  return {
    ...campaign,
    publication: isPublished(campaign.phase) ? 'published' : campaign.phase,
    publishAt: campaign.publishAt && toLocalTime(campaign.publishAt, timeZone),
  };
}

/** Every typed number of the form, each read by `numberSchema`. A blank discount is 0. */
export function createNumberShape(numberSchema: z.ZodType<number | null>) {
  return {
    monthlyRatePct: numberSchema,
    discountPctByTier: z.record(
      tierSchema,
      numberSchema.transform((discountPct) => discountPct ?? 0),
    ),
    minAmount: numberSchema,
    maxAmount: numberSchema,
    minTermMonths: numberSchema,
    maxTermMonths: numberSchema,
  };
}

/** Turns the form's values into the API's input, and applies the API's rules to it. */
export function createFormSchema(language: Language, timeZone: string) {
  return z
    .looseObject({
      ...createNumberShape(createNumberValueSchema(language)),
      publication: publicationSchema,
      publishAt: localTimeSchema.catch(''),
    })
    .transform(({ publication, publishAt: localTime, ...values }): unknown => {
      const scheduled = localTime && toInstant(localTime, timeZone);
      return { ...values, publishAt: { draft: null, scheduled, published: 'now' }[publication] };
    })
    .pipe(campaignInputSchema);
}
