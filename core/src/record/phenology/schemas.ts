import { z } from 'zod';

import { calendarDateSchema } from '../../calendar/calendar-date';
import { REASONS, type Reason } from './reasons';

export const verdictSchema = z.enum(['seen', 'notSeen', 'cannotTell']);

export type Verdict = z.infer<typeof verdictSchema>;

export const reasonSchema = z.enum(Object.keys(REASONS) as Reason[]);

export const checkSchema = z.object({ verdict: verdictSchema, reason: reasonSchema });

export type Check = z.infer<typeof checkSchema>;

/** Each is null when the clear scenes do not show it. */
export const phenologySchema = z.object({
  greenUp: calendarDateSchema.nullable(),
  peak: z.object({ date: calendarDateSchema, index: z.number() }).nullable(),
  harvestWindow: z.object({ start: calendarDateSchema, end: calendarDateSchema }).nullable(),
});

export type Phenology = z.infer<typeof phenologySchema>;
