import { z } from 'zod';

import { idSchema } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { pointsSummarySchema } from '../score/schemas';
import { tierSchema } from '../score/score-rules';
import { createTextSchema } from '../text/text-schema';
import { applicantSchema, applicationSchema } from './schemas';
import { type ApplicationStatus, applicationStatusSchema } from './status-rules';

const MAX_SEARCH_LENGTH = 254;
const MAX_REASON_LENGTH = 500;

export const queueFilterSchema = z.object({
  /** The starts of words in a name, or a whole phone, e-mail, reference number or national ID. */
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  status: applicationStatusSchema.exclude(['draft']).optional(),
  campaignId: idSchema.optional(),
  submittedFrom: calendarDateSchema.optional(),
  /** Includes its day. */
  submittedTo: calendarDateSchema.optional(),
  /** By the time of submission. */
  order: z.enum(['asc', 'desc']).default('desc'),
});

export type QueueFilter = z.infer<typeof queueFilterSchema>;

/** `applicant` and `tier` are as they were at submission. */
export const queueEntrySchema = applicationSchema
  .pick({
    id: true,
    referenceNumber: true,
    campaignId: true,
    campaignTitle: true,
    amount: true,
    termMonths: true,
    status: true,
  })
  .extend({ submittedAt: z.string(), applicant: applicantSchema, tier: tierSchema });

export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** `applicant` and `score` are current, and `submission` holds them as they were. */
export const staffApplicationSchema = applicationSchema.omit({ nationalId: true }).extend({
  /** Masked. Like `declaredBankCustomer`, it is the applicant's word and is not verified. */
  declaredNationalId: z.string(),
  submittedAt: z.string(),
  submission: applicationSchema.shape.submission.unwrap(),
  applicant: applicantSchema,
  score: z.object({ points: z.number(), tier: tierSchema, summary: pointsSummarySchema }),
});

export type StaffApplication = z.infer<typeof staffApplicationSchema>;

export function isReasonRequired(status: ApplicationStatus): boolean {
  return status === 'rejected' || status === 'withdrawn';
}

export const statusMoveSchema = z
  .object({
    status: applicationStatusSchema,
    /** The applicant reads it. */
    reason: createTextSchema(MAX_REASON_LENGTH).default(''),
  })
  .refine(({ status, reason }) => reason !== '' || !isReasonRequired(status), {
    error: 'required',
    path: ['reason'],
  });

export type StatusMove = z.infer<typeof statusMoveSchema>;
