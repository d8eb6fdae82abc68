import fc from 'fast-check';
import { expect, test } from 'vitest';

import { liraSchema, toKurus, toLira } from './money';

test.each([
  [19.99, 1999],
  [1250.5, 125_050],
  [999_999_999.99, 99_999_999_999],
])('%d lira is %d kuruş', (lira, expected) => {
  expect(toKurus(lira)).toBe(expected);
});

test('every amount of kuruş survives a round trip through JSON lira', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e11 }), (kurus) => {
      const lira = liraSchema.parse(JSON.parse(JSON.stringify(toLira(kurus))));
      expect(toKurus(lira)).toBe(kurus);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('converting a fraction of a kuruş throws', () => {
  expect(() => toKurus(1.005)).toThrow(RangeError);
  expect(() => toLira(100.5)).toThrow(RangeError);
});

test.each([
  [1.005, 'fractionOfKurus'],
  [0.1 + 0.2, 'fractionOfKurus'],
  [-1, 'negativeAmount'],
  [1_000_000_000.01, 'amountTooLarge'],
])('the lira schema refuses %d as %s', (lira, expected) => {
  expect(liraSchema.safeParse(lira).error.issues).toMatchObject([{ message: expected }]);
});
