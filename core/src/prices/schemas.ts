import { z } from 'zod';

import { idSchema } from '../api/route';
import { calendarDateSchema } from '../calendar/calendar-date';
import { cropSchema, isSpecificCrop } from '../crops/crop';
import { createDecimalSchema } from '../numbers/decimal-schema';
import { createRequiredTextSchema, createTextSchema } from '../text/text-schema';

/** The history starts this many days before today. */
export const PRICE_HISTORY_DAYS = 90;
export const MAX_PRICE_DECIMAL_COUNT = 5;
export const MAX_PRICE_PER_KG = 100_000;
const MAX_NAME_LENGTH = 80;

export const priceInputSchema = z.object({
  crop: cropSchema.refine(isSpecificCrop, 'unknownCrop'),
  market: createRequiredTextSchema(MAX_NAME_LENGTH),
  /** Empty where the market names no grade. */
  grade: createTextSchema(MAX_NAME_LENGTH),
  date: calendarDateSchema,
  /** In lira. */
  pricePerKg: createDecimalSchema(MAX_PRICE_DECIMAL_COUNT)
    .positive('priceOutOfRange')
    .max(MAX_PRICE_PER_KG, 'priceOutOfRange'),
});

export type PriceInput = z.infer<typeof priceInputSchema>;

export const priceSchema = priceInputSchema.extend({ currency: z.literal('TRY') });

export type Price = z.infer<typeof priceSchema>;

export const staffPriceSchema = priceInputSchema.extend({ id: idSchema, version: z.int32() });

export type StaffPrice = z.infer<typeof staffPriceSchema>;
