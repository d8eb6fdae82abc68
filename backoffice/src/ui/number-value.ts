import { createTypedNumberSchema, toNumberText } from '@farm/core/numbers/parse-number';
import type { Language } from '@farm/core/text/language';
import { z } from 'zod';

/** A `TypedNumberInput`'s form value: the record's number until it is edited, and then the text. */
export type NumberValue = number | string | null | undefined;

export function toInputText(value: NumberValue, language: Language): string {
  return typeof value === 'string' ? value : toNumberText(value, language);
}

/** Gives null for a blank input. */
export function createNumberValueSchema(language: Language) {
  return z.preprocess(
    (value: NumberValue) => toInputText(value, language),
    createTypedNumberSchema(language),
  );
}
