import { Decimal } from 'decimal.js';
import { z } from 'zod';

const KURUS_PER_LIRA = 100;

/** Keeps a sum of 90,000 amounts within the integers that a number holds exactly. */
const MAX_LIRA = 1_000_000_000;

/** An amount as the API carries it. Storage and sums use whole kuruş: see `toKurus`. */
export const liraSchema = z
  .number('required')
  .min(0, 'negativeAmount')
  .max(MAX_LIRA, 'amountTooLarge')
  .refine((lira) => scaleToKurus(lira).isInteger(), 'fractionOfKurus');

/** Throws on a fraction of a kuruş, and never rounds. */
export function toKurus(lira: number): number {
  const kurus = scaleToKurus(lira);
  if (!kurus.isInteger()) throw new RangeError(`lira must be whole kuruş, but is ${lira}`);
  return kurus.toNumber();
}

export function toLira(kurus: number): number {
  if (!Number.isInteger(kurus)) throw new RangeError(`kurus must be an integer, but is ${kurus}`);
  return kurus / KURUS_PER_LIRA;
}

// In binary floating point, 19.99 * 100 is 1998.9999999999998.
function scaleToKurus(lira: number): Decimal {
  return new Decimal(lira).times(KURUS_PER_LIRA);
}
