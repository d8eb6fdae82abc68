import { expect, test } from 'vitest';

import { addDecisions, getDecision } from './price-decisions';

const price = { key: 'wheat 2026-06-15', pricePerKg: 95 };
const decisions = addDecisions({}, [price], 'accept');

test('a decision holds for the same price in a later preview', () => {
  expect(getDecision(decisions, { ...price })).toBe('accept');
});

test('another amount for the same series and day needs a new decision', () => {
  expect(getDecision(decisions, { ...price, pricePerKg: 9500 })).toBeUndefined();
});
