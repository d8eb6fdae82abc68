import { Decimal } from 'decimal.js';
import { z } from 'zod';

import { computeAnnualCostPct, type Payment } from './annual-cost';

/** `yearly` is one payment a year, at harvest. */
export const repaymentPlanSchema = z.enum(['monthly', 'halfYearly', 'yearly']);

export type RepaymentPlan = z.infer<typeof repaymentPlanSchema>;

const PERIOD_MONTHS: Record<RepaymentPlan, number> = { monthly: 1, halfYearly: 6, yearly: 12 };

interface Loan {
  /** In lira. */
  amount: number;
  termMonths: number;
  plan: RepaymentPlan;
  monthlyRatePct: number;
  /** BSMV and KKDF are taxes on the interest. */
  bsmvPct: number;
  kkdfPct: number;
}

/** Amounts are in lira, and each is a whole number of kuruş. */
interface RepaymentEstimate {
  /** The amount of every payment, except that the last one takes up the rounding. */
  instalment: number;
  payments: Payment[];
  interest: number;
  bsmv: number;
  kkdf: number;
  /** Interest and taxes. */
  totalCost: number;
  /** The loan's amount and `totalCost`, which is the sum of `payments`. */
  totalRepayment: number;
  annualCostPct: number;
}

export function estimateRepayment(loan: Loan): RepaymentEstimate {
  const dueMonths = listDueMonths(loan);
  const exactInstalment = computeInstalment(loan, dueMonths);
  const instalment = roundToKurus(exactInstalment);

  // Banks publish monthly plans with identical payments: the last one's interest holds the rounding.
  const hasIdenticalPayments = loan.plan === 'monthly' && loan.monthlyRatePct > 0;
  const totalRepayment = hasIdenticalPayments
    ? instalment.times(dueMonths.length)
    : roundToKurus(exactInstalment.times(dueMonths.length));
  const lastAmount = totalRepayment.minus(instalment.times(dueMonths.length - 1));
  const payments = dueMonths.map((month) => ({
    month,
    amount: (month === loan.termMonths ? lastAmount : instalment).toNumber(),
  }));

  const totalCost = totalRepayment.minus(loan.amount);
  const exactInterest = totalCost.div(computeTaxFactor(loan));
  const bsmv = roundToKurus(exactInterest.times(loan.bsmvPct).div(100));
  const kkdf = roundToKurus(exactInterest.times(loan.kkdfPct).div(100));

  return {
    instalment: instalment.toNumber(),
    payments,
    interest: totalCost.minus(bsmv).minus(kkdf).toNumber(),
    bsmv: bsmv.toNumber(),
    kkdf: kkdf.toNumber(),
    totalCost: totalCost.toNumber(),
    totalRepayment: totalRepayment.toNumber(),
    annualCostPct: computeAnnualCostPct(loan.amount, payments),
  };
}

/** A term that is no multiple of the period ends with a shorter period. */
function listDueMonths({ termMonths, plan }: Loan): number[] {
  const periodMonths = PERIOD_MONTHS[plan];
  const length = Math.ceil(termMonths / periodMonths);
  return Array.from({ length }, (_item, index) => Math.min((index + 1) * periodMonths, termMonths));
}

/** The equal payment that repays the loan, with simple interest within each period. */
function computeInstalment(loan: Loan, dueMonths: number[]): Decimal {
  const taxedMonthlyRate = computeTaxFactor(loan).times(loan.monthlyRatePct).div(100);
  let discountFactor = new Decimal(1);
  let annuityFactor = new Decimal(0);
  let previousMonth = 0;
  for (const month of dueMonths) {
    discountFactor = discountFactor.div(taxedMonthlyRate.times(month - previousMonth).plus(1));
    annuityFactor = annuityFactor.plus(discountFactor);
    previousMonth = month;
  }
  return Decimal.div(loan.amount, annuityFactor);
}

function computeTaxFactor({ bsmvPct, kkdfPct }: Loan): Decimal {
  return Decimal.sum(100, bsmvPct, kkdfPct).div(100);
}

function roundToKurus(lira: Decimal): Decimal {
  return lira.toDecimalPlaces(2, Decimal.ROUND_HALF_UP);
}
