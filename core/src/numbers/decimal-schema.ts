import { Decimal } from 'decimal.js';
import { z } from 'zod';

/** A number that a `numeric` column of scale `maxDecimalCount` stores without rounding. */
export function createDecimalSchema(maxDecimalCount: number) {
  return z
    .number('required')
    .refine((value) => new Decimal(value).decimalPlaces() <= maxDecimalCount, 'tooManyDecimals');
}
