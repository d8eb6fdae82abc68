import { Decimal } from 'decimal.js';
import { z } from 'zod';

import type { Language } from '../text/language';

/** A number holds any decimal of this many digits without changing one of them. */
const MAX_DIGIT_COUNT = 15;

const CURRENCY_MARK = /^(₺|TL|TRY)|(₺|TL\.?|TRY|lira)$/i;

const notations = {
  tr: { decimalMark: ',', pattern: /^(\d*|[1-9]\d{0,2}((\.\d{3})+|(\s\d{3})+))(,\d+)?$/ },
  en: { decimalMark: '.', pattern: /^(\d*|[1-9]\d{0,2}((,\d{3})+|(\s\d{3})+))(\.\d+)?$/ },
} satisfies Record<Language, unknown>;

/** `1250.000` in Turkish is either 1250 with an English point, or 1.250.000 with a mark missing. */
const LONE_MARK_BEFORE_THREE_DIGITS = /^[1-9][\d\s]*[.,]\d{3}$/;

type ParsedNumber = { value: number } | { problem: 'invalidNumber' | 'ambiguousNumber' };

/**
 * Reads a non-negative number in the notation of `language`, or else in the other language's.
 *
 * | `text`     | Turkish | English |
 * | ---------- | ------- | ------- |
 * | `1.250,50` | 1250.5  | 1250.5  |
 * | `1,250.50` | 1250.5  | 1250.5  |
 * | `250.000`  | 250000  | 250     |
 */
export function parseNumber(text: string, language: Language): ParsedNumber {
  const ownValue = parseNumberInNotation(text, language);
  if (ownValue !== null) return { value: ownValue };

  const value = parseNumberInNotation(text, language === 'tr' ? 'en' : 'tr');
  if (value === null) return { problem: 'invalidNumber' };
  const isAmbiguous = LONE_MARK_BEFORE_THREE_DIGITS.test(removeCurrencyMark(text));
  return isAmbiguous ? { problem: 'ambiguousNumber' } : { value };
}

/** Null when `text` is not a non-negative number in the notation of `language`. */
export function parseNumberInNotation(text: string, language: Language): number | null {
  const { pattern, decimalMark } = notations[language];
  const numeral = removeCurrencyMark(text);
  const digitCount = keepDigits(numeral).length;
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT || !pattern.test(numeral)) return null;
  return Number(numeral.split(decimalMark).map(keepDigits).join('.'));
}

/** `value` with the decimal mark of `language` and no group marks, as `parseNumber` reads it back. */
export function toNumberText(value: number | null | undefined, language: Language): string {
  if (value === null || value === undefined) return '';
  return new Decimal(value).toFixed().replace('.', notations[language].decimalMark);
}

/** Turns typed text into a number, or into null when it is blank. Pipe it into the value's rules. */
export function createTypedNumberSchema(language: Language) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const parsed = parseNumber(text, language);
    if ('value' in parsed) return parsed.value;
    context.addIssue(parsed.problem);
    return null;
  });
}

function removeCurrencyMark(text: string): string {
  return text.trim().replace(CURRENCY_MARK, '').trim();
}

function keepDigits(text: string): string {
  return text.replace(/\D/g, '');
}
