import { z } from 'zod';

import { idSchema, pageQuerySchema } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { createTextSchema } from '../text/text-schema';

export const auditActionSchema = z.enum([
  'applicationStatusChanged',
  'applicationExported',
  'nationalIdRevealed',
  'campaignCreated',
  'campaignUpdated',
  'campaignDeleted',
  'benefitCreated',
  'benefitUpdated',
  'benefitDeleted',
  'priceCreated',
  'priceUpdated',
  'priceDeleted',
  'pricesImported',
  'staffInvited',
  'staffReinvited',
  'invitationAccepted',
  'staffRoleChanged',
  'staffDeactivated',
]);

export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: z.number().int(),
  at: z.iso.datetime(),
  /** Who acted. Both are null for a command run on the server. */
  staffId: idSchema.nullable(),
  staffEmail: z.string().nullable(),
  action: auditActionSchema,
  /** The id of the record that was changed or revealed. For an application, its reference number. */
  targetId: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  action: auditActionSchema.optional(),
  staffId: idSchema.optional(),
  targetId: createTextSchema(200).optional(),
  /** The first and the last day, in the bank's time zone. */
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
});
