import { roundNumber } from '../numbers/round-number';

export interface Payment {
  /** Months after the loan is paid out. */
  month: number;
  /** In lira. */
  amount: number;
}

const BISECTION_STEP_COUNT = 60;

/** The monthly internal rate of return of `payments` on `receivedAmount`, compounded over a year. */
export function computeAnnualCostPct(receivedAmount: number, payments: Payment[]): number {
  const computePresentValue = (monthlyRate: number) =>
    payments.reduce((sum, { month, amount }) => sum + amount / (1 + monthlyRate) ** month, 0);

  let lowRate = 0;
  let highRate = computePresentValue(0) / receivedAmount;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middleRate = (lowRate + highRate) / 2;
    if (computePresentValue(middleRate) > receivedAmount) lowRate = middleRate;
    else highRate = middleRate;
  }
  return roundNumber(((1 + lowRate) ** 12 - 1) * 100, 4);
}
