import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toKurus } from '../money/money';
import { computeAnnualCostPct } from './annual-cost';
import { estimateRepayment } from './repayment';

const FARM_LOAN = { amount: 100_000, termMonths: 12, monthlyRatePct: 3, bsmvPct: 5, kkdfPct: 0 };

// İşbank's published consumer loan examples of 2025-11-26.
describe.each([
  [12, 3.85, 11_285.72, 135_428.64, 81.8025],
  [24, 3.79, 7195.71, 172_697.04, 79.3015],
  [36, 3.69, 5886.72, 211_921.92, 76.3551],
])(
  '%i monthly payments',
  (termMonths, monthlyRatePct, instalment, totalRepayment, annualCostPct) => {
    const loan = { amount: 100_000, termMonths, monthlyRatePct, bsmvPct: 15, kkdfPct: 15 };
    const estimate = estimateRepayment({ ...loan, plan: 'monthly' });

    test('match the published instalment and total to the kuruş', () => {
      expect(estimate).toMatchObject({ instalment, totalRepayment });
    });

    test('match the published annual cost, which includes a fee of 575 TL', () => {
      expect(computeAnnualCostPct(100_000 - 575, estimate.payments)).toBeCloseTo(annualCostPct, 3);
    });
  },
);

test('a yearly plan charges simple interest and tax on it', () => {
  expect(estimateRepayment({ ...FARM_LOAN, plan: 'yearly' })).toEqual({
    instalment: 137_800,
    payments: [{ month: 12, amount: 137_800 }],
    interest: 36_000,
    bsmv: 1800,
    kkdf: 0,
    totalCost: 37_800,
    totalRepayment: 137_800,
    annualCostPct: 37.8,
  });
});

test('a half-yearly plan has two equal payments a year', () => {
  expect(estimateRepayment({ ...FARM_LOAN, plan: 'halfYearly' }).payments).toEqual([
    { month: 6, amount: 64_582.96 },
    { month: 12, amount: 64_582.96 },
  ]);
});

test('a term shorter than the period is paid at its end', () => {
  const { payments } = estimateRepayment({ ...FARM_LOAN, termMonths: 8, plan: 'yearly' });

  expect(payments).toEqual([{ month: 8, amount: 125_200 }]);
});

test('a term that is no multiple of the period ends with a shorter period', () => {
  const { payments } = estimateRepayment({ ...FARM_LOAN, termMonths: 18, plan: 'yearly' });

  // (137,800 − x) × 1.189 = x, so x = 74,848.8808.
  expect(payments).toEqual([
    { month: 12, amount: 74_848.88 },
    { month: 18, amount: 74_848.88 },
  ]);
});

test('at a zero rate the last payment takes up the rounding and the loan costs nothing', () => {
  const loan = { ...FARM_LOAN, amount: 1000, termMonths: 3, monthlyRatePct: 0 };

  expect(estimateRepayment({ ...loan, plan: 'monthly' })).toMatchObject({
    payments: [{ amount: 333.33 }, { amount: 333.33 }, { amount: 333.34 }],
    totalCost: 0,
    annualCostPct: 0,
  });
});

test('the payments of any loan sum to its amount, interest and taxes in whole kuruş', () => {
  const loans = fc.record({
    amount: fc.integer({ min: 100_000, max: 500_000_000 }).map((kurus) => kurus / 100),
    termMonths: fc.integer({ min: 3, max: 60 }),
    plan: fc.constantFrom('monthly', 'halfYearly', 'yearly'),
    monthlyRatePct: fc.nat(1500).map((basisPoints) => basisPoints / 100),
    bsmvPct: fc.nat(15),
    kkdfPct: fc.nat(15),
  });
  const sumKurus = (amounts: number[]) => amounts.reduce((sum, lira) => sum + toKurus(lira), 0);

  fc.assert(
    fc.property(loans, (loan) => {
      const { payments, interest, bsmv, kkdf } = estimateRepayment(loan);
      const paidKurus = sumKurus(payments.map(({ amount }) => amount));

      expect(paidKurus).toBe(sumKurus([loan.amount, interest, bsmv, kkdf]));
      expect(interest).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
