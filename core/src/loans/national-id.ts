import { z } from 'zod';

export const NATIONAL_ID_LENGTH = 11;
const VISIBLE_DIGIT_COUNT = 2;

/** A T.C. Kimlik No. Passing the checksum proves nobody's identity. */
export const nationalIdSchema = z
  .string('required')
  .trim()
  .min(1, { error: 'required', abort: true })
  .refine(isValidNationalId, 'invalidNationalId');

export function isValidNationalId(text: string): boolean {
  if (!/^[1-9]\d{10}$/.test(text)) return false;
  const sumDigits = (indexes: number[]) =>
    indexes.reduce((sum, index) => sum + Number(text[index]), 0);
  const oddSum = sumDigits([0, 2, 4, 6, 8]);
  const evenSum = sumDigits([1, 3, 5, 7]);
  // The difference can be negative, and % keeps its sign.
  const tenthDigit = (((7 * oddSum - evenSum) % 10) + 10) % 10;
  const eleventhDigit = (oddSum + evenSum + tenthDigit) % 10;
  return text.endsWith(`${tenthDigit}${eleventhDigit}`);
}

export function maskNationalId(nationalId: string): string {
  return nationalId.slice(-VISIBLE_DIGIT_COUNT).padStart(NATIONAL_ID_LENGTH, '*');
}
