import { getLoanLimits } from '@farm/core/campaigns/campaign-limits';
import type { Campaign } from '@farm/core/campaigns/schemas';
import type { Field } from '@farm/core/fields/schemas';
import { createApplicationInputSchema } from '@farm/core/loans/application-input';
import type { RepaymentPlan } from '@farm/core/loans/repayment';
import type { LoanApplication } from '@farm/core/loans/schemas';
import { createTypedNumberSchema, toNumberText } from '@farm/core/numbers/parse-number';
import type { Language } from '@farm/core/text/language';
import { z } from 'zod';

const DEFAULT_TERM_MONTHS = 12;

export interface ApplicationFormContext {
  campaign: Campaign | null;
  /** The saved draft that the form continues. */
  draft: LoanApplication | undefined;
  /** All the user's fields. */
  fields: Field[];
}

/** `amount` and `termMonths` are the text as typed. Never store these values: see `nationalId`. */
interface ApplicationFormValues {
  amount: string;
  termMonths: string;
  repaymentPlan: RepaymentPlan;
  purpose: string;
  fieldIds: string[];
  /** Plain text. An empty string keeps the draft's stored ID. */
  nationalId: string;
  consent: boolean;
}

export function createInitialValues(
  { campaign, draft, fields }: ApplicationFormContext,
  language: Language,
): ApplicationFormValues {
  const { minTermMonths, maxTermMonths } = getLoanLimits(campaign);
  const defaultTermMonths = Math.min(Math.max(DEFAULT_TERM_MONTHS, minTermMonths), maxTermMonths);
  const defaultFieldIds = fields.length === 1 ? fields.map(({ id }) => id) : [];

  return {
    amount: toNumberText(draft?.amount ?? campaign?.minAmount, language),
    termMonths: toNumberText(draft?.termMonths ?? defaultTermMonths, language),
    repaymentPlan: draft?.repaymentPlan ?? 'monthly',
    purpose: draft?.purpose ?? campaign?.texts[language].title ?? '',
    fieldIds: draft?.fieldIds ?? defaultFieldIds,
    nationalId: '',
    // Every save records consent to the current text, so a draft asks for it again.
    consent: false,
  };
}

/** Turns the form's values into the request's, by the request's own rules. */
export function createApplicationFormSchema(
  { campaign, draft, fields }: ApplicationFormContext,
  language: Language,
) {
  const inputSchema = createApplicationInputSchema({
    campaign,
    hasStoredNationalId: draft !== undefined,
  });
  const { amount, termMonths, fieldIds, nationalId } = inputSchema.shape;
  const omitDeletedFields = (ids: string[]) =>
    ids.filter((id) => fields.some((field) => field.id === id));

  return inputSchema.extend({
    amount: createTypedNumberSchema(language).pipe(amount),
    termMonths: createTypedNumberSchema(language).pipe(termMonths),
    fieldIds: z.array(z.string()).transform(omitDeletedFields).pipe(fieldIds),
    nationalId: z.preprocess((text) => (text === '' ? undefined : text), nationalId),
  });
}
