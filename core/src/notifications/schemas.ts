import { z } from 'zod';

import { idSchema, MAX_PAGE_SIZE } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { hazardSchema } from '../weather/hazards';

/** Each kind is also the id of the Android channel that its pushes use. */
export const notificationKindSchema = z.enum(['climate', 'zone', 'campaign', 'application']);

export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** What a tap opens. */
const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('weather'), fieldId: idSchema }),
  z.object({ type: z.literal('satellite'), fieldId: idSchema }),
  z.object({ type: z.literal('zone'), fieldId: idSchema, zoneId: idSchema }),
  z.object({ type: z.literal('campaign'), campaignId: idSchema }),
  z.object({ type: z.literal('application'), applicationId: idSchema }),
  z.object({ type: z.literal('inbox') }),
]);

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  at: z.iso.datetime(),
  read: z.boolean(),
  target: notificationTargetSchema,
  /** Set for the kind `climate`. The inbox groups the alerts that share `day` and `hazard`. */
  alert: z
    .object({
      day: calendarDateSchema,
      hazard: hazardSchema,
      hazardDates: z.array(calendarDateSchema),
      fieldName: z.string(),
    })
    .nullable(),
});

export type Notification = z.infer<typeof notificationSchema>;

/** A push's `data`. `notificationId` is absent when the push sums up several notifications. */
export const pushDataSchema = z.object({
  target: notificationTargetSchema,
  notificationId: idSchema.optional(),
});

export type PushData = z.infer<typeof pushDataSchema>;

/** A day's alerts of one hazard count once, as the inbox shows them. */
export const unreadCountSchema = z.object({ unreadCount: z.number().int() });

export const markReadSchema = z.union([
  z.strictObject({ ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE) }),
  z.strictObject({ all: z.literal(true) }),
]);

export const pushTogglesSchema = z.record(notificationKindSchema, z.boolean());

export type PushToggles = z.infer<typeof pushTogglesSchema>;

export const pushTogglesUpdateSchema = z.partialRecord(notificationKindSchema, z.boolean());

export const pushTokenSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[\w+/=-]{1,200}\]$/, 'invalidPushToken'),
});
