import { z } from 'zod';

// PostgreSQL cannot store NUL in text, nor an unpaired surrogate in JSON.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Text that a person typed, trimmed. It may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string('required')
    .trim()
    .max(maxLength, 'tooLong')
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalidCharacter');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}
