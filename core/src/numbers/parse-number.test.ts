import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createTypedNumberSchema, parseNumber, toNumberText } from './parse-number';

describe.each(['tr', 'en'] as const)('in %s', (language) => {
  test.each([
    ['1.250,50', 1250.5],
    ['1,250.50', 1250.5],
    ['1250,5', 1250.5],
    ['1250.5', 1250.5],
    ['1 250,50', 1250.5],
    ['1\u00A0250\u202F000', 1_250_000],
    ['1.250.000', 1_250_000],
    ['1,250,000', 1_250_000],
    ['0.250', 0.25],
    ['0,250', 0.25],
    [',5', 0.5],
    [' ₺1.250,50 ', 1250.5],
    ['1.250,50 ₺', 1250.5],
    ['750tl', 750],
    ['750 TL.', 750],
    ['TL 750', 750],
    ['750 lira', 750],
  ])('"%s" is %d', (text, expected) => {
    expect(parseNumber(text, language)).toEqual({ value: expected });
  });

  test.each([
    '',
    'TL',
    'abc',
    '-5',
    '1e3',
    '12,',
    '1..5',
    '1.25.000',
    '12 50',
    '1.250,50,1',
    '1,250.000,5',
    '5 TL 50',
    '250 bin',
    '1234567890123456',
  ])('"%s" is invalid', (text) => {
    expect(parseNumber(text, language)).toEqual({ problem: 'invalidNumber' });
  });

  test.each([
    ['Intl', new Intl.NumberFormat(language, { maximumFractionDigits: 3 }).format],
    ['toNumberText', (value: number) => toNumberText(value, language)],
  ])('a number that %s wrote is read back unchanged', (_name, formatNumber) => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 }), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseNumber(formatNumber(value), language)).toEqual({ value });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test.each([
  ['250.000', 'tr', 250_000],
  ['250.000', 'en', 250],
  ['250,000', 'tr', 250],
  ['250,000', 'en', 250_000],
] as const)('"%s" in %s is %d', (text, language, expected) => {
  expect(parseNumber(text, language)).toEqual({ value: expected });
});

test.each([
  ['1250.000', 'tr'],
  ['1 250.000', 'tr'],
  ['1250,000', 'en'],
] as const)('"%s" in %s is ambiguous', (text, language) => {
  expect(parseNumber(text, language)).toEqual({ problem: 'ambiguousNumber' });
});

test('the schema reads blank text as no number', () => {
  expect(createTypedNumberSchema('tr').parse('  ')).toBeNull();
});

test("the schema reports the parser's problem as its message", () => {
  const { error } = createTypedNumberSchema('tr').safeParse('1..5');

  expect(error.issues).toMatchObject([{ message: 'invalidNumber' }]);
});
