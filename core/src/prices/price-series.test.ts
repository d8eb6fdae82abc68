import { expect, test } from 'vitest';

import { computePriceChange, getPriceHistory, groupPriceSeries } from './price-series';

function buildPrice(date: string, pricePerKg = 10, overrides = {}) {
  return { crop: 'wheat', market: 'Market A', grade: 'Grade 1', date, pricePerKg, ...overrides };
}

function buildSeries(...prices) {
  return groupPriceSeries(prices)[0];
}

test('the change is against the previous record of the same market and grade', () => {
  const series = buildSeries(
    buildPrice('2026-06-12', 11),
    buildPrice('2026-06-11', 20, { market: 'Market B' }),
    buildPrice('2026-06-10', 30, { grade: 'Grade 2' }),
    buildPrice('2026-06-09', 10),
    buildPrice('2026-06-08', 40),
  );

  expect(computePriceChange(series)).toMatchObject({ changePerKg: 1, changePct: 10 });
});

test.each([
  [9.2, 9.35, 0.15, 1.63],
  [13.4567, 13.45669, -0.00001, -0],
  [8, 7.99, -0.01, -0.13],
  [12.5, 12.5, 0, 0],
])('from %d to %d is a change of exactly %d', (previous, latest, changePerKg, changePct) => {
  const series = buildSeries(buildPrice('2026-06-12', latest), buildPrice('2026-06-11', previous));

  expect(computePriceChange(series)).toMatchObject({ changePerKg, changePct });
});

test('a single record has no change', () => {
  expect(computePriceChange(buildSeries(buildPrice('2026-06-12')))).toBeNull();
});

test('the history starts 90 days before today', () => {
  const dates = ['2026-06-12', '2026-03-17', '2026-03-16'];
  const series = buildSeries(...dates.map((date) => buildPrice(date)));

  const { prices } = getPriceHistory(series, '2026-06-15');

  expect(prices.map(({ date }) => date)).toEqual(['2026-03-17', '2026-06-12']);
});

test("the period includes a price that is dated after the phone's today", () => {
  const { period } = getPriceHistory(buildSeries(buildPrice('2026-06-16')), '2026-06-15');

  expect(period.end).toBe('2026-06-16');
});
