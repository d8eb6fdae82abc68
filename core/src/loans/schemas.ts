import { z } from 'zod';

import { campaignSchema } from '../campaigns/schemas';
import { profileSchema } from '../profile/schemas';
import { fieldRecordSchema, recordedFieldSchema } from '../record/schemas';
import { tierSchema } from '../score/score-rules';
import { localizedTextSchema } from '../text/language';
import { repaymentPlanSchema } from './repayment';
import { applicationStatusSchema } from './status-rules';

/** What the form needs from the server's settings. */
export const loanConfigSchema = z.object({
  consentText: localizedTextSchema,
  bsmvPct: z.number(),
  kkdfPct: z.number(),
});

export type LoanConfig = z.infer<typeof loanConfigSchema>;

export const applicantSchema = profileSchema
  .pick({ displayName: true, phone: true, email: true, region: true, language: true })
  .extend({ declaredBankCustomer: z.boolean() });

export type Applicant = z.infer<typeof applicantSchema>;

/** The copy that submission freezes. No later edit or deletion of its sources changes it. */
const submissionSchema = z.object({
  applicant: applicantSchema,
  points: z.number(),
  tier: tierSchema,
  fields: z.array(recordedFieldSchema.omit({ seasonRecords: true })),
  /** Null without a campaign. `monthlyRatePct` is after the discount of `tier`. */
  terms: campaignSchema
    .pick({ kind: true, texts: true, monthlyRatePct: true })
    .extend({ bsmvPct: z.number(), kkdfPct: z.number() })
    .nullable(),
});

export type Submission = z.infer<typeof submissionSchema>;

/** Everything that submission freezes. The records are kept apart, so that lists stay small. */
export const fullSubmissionSchema = z.object({
  submission: submissionSchema,
  /** One for each of `submission.fields`, in the same order. */
  records: z.array(fieldRecordSchema),
});

export type FullSubmission = z.infer<typeof fullSubmissionSchema>;

export const applicationSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** The number that the applicant quotes to the bank. */
  referenceNumber: z.number(),
  campaignId: z.string().nullable(),
  /** As it was at submission, once there is one. */
  campaignTitle: localizedTextSchema.nullable(),
  amount: z.number(),
  purpose: z.string(),
  termMonths: z.number(),
  repaymentPlan: repaymentPlanSchema.nullable(),
  /** May name a field that has since been deleted. */
  fieldIds: z.array(z.string()),
  /** Masked, as `*********46`. */
  nationalId: z.string(),
  consentText: localizedTextSchema,
  consentAt: z.string(),
  status: applicationStatusSchema,
  /** Oldest first, from `draft` on. `reason` is the bank's. */
  history: z.array(
    z.object({ status: applicationStatusSchema, at: z.string(), reason: z.string().nullable() }),
  ),
  submittedAt: z.string().nullable(),
  submission: submissionSchema.nullable(),
  updatedAt: z.string(),
});

export type LoanApplication = z.infer<typeof applicationSchema>;
