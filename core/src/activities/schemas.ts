import { z } from 'zod';

import { idSchema } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { liraSchema } from '../money/money';
import { createTextSchema } from '../text/text-schema';

export const ACTIVITY_TYPES = [
  'sowing',
  'irrigation',
  'fertilising',
  'spraying',
  'harvest',
  'other',
] as const;

export type ActivityType = (typeof ACTIVITY_TYPES)[number];

const MAX_NOTE_LENGTH = 500;
const MAX_UNIT_LENGTH = 20;
const MAX_QUANTITY = 1_000_000_000;

const quantitySchema = z
  .number('required')
  .min(0, 'negativeAmount')
  .max(MAX_QUANTITY, 'amountTooLarge');

/** What a person enters. It replaces the whole activity, so an absent property is cleared. */
export const activityInputSchema = z.object({
  fieldId: idSchema,
  type: z.enum(ACTIVITY_TYPES, 'required'),
  date: calendarDateSchema,
  qty: quantitySchema.nullable().default(null),
  unit: createTextSchema(MAX_UNIT_LENGTH).nullable().default(null),
  cost: liraSchema.nullable().default(null),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
  /** Ends an annual crop's season on `date`. Ignored unless `type` is `harvest`. */
  isFinalHarvest: z.boolean().default(false),
});

export type ActivityInput = z.infer<typeof activityInputSchema>;

export const activityWriteSchema = activityInputSchema.extend({
  /** New for each edit and the same for its retries, so that the edit is applied once. */
  writeId: idSchema.optional(),
  /** When the activity was first entered on the phone. Only the write that creates it uses this. */
  enteredAt: z.iso.datetime({ offset: true }).optional(),
});

export type ActivityWrite = z.infer<typeof activityWriteSchema>;

export const activitySchema = z.object({
  id: z.string(),
  fieldId: z.string(),
  type: z.enum(ACTIVITY_TYPES),
  date: z.string(),
  qty: z.number().nullable(),
  unit: z.string().nullable(),
  cost: z.number().nullable(),
  note: z.string().nullable(),
  isFinalHarvest: z.boolean(),
  photoId: z.string().nullable(),
  /** The photo's path in the API, which requires the owner's token. */
  photoUri: z.string().nullable(),
  enteredAt: z.string(),
  /** Always `synced` in a reply. */
  syncState: z.enum(['local', 'synced']),
});

export type Activity = z.infer<typeof activitySchema>;
