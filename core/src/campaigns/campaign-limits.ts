/** Amounts are in lira. Every bound is inclusive. */
export const GLOBAL_LIMITS = {
  minAmount: 1000,
  maxAmount: 5_000_000,
  minTermMonths: 3,
  maxTermMonths: 60,
};

export type LoanLimits = typeof GLOBAL_LIMITS;

/** A limit that `campaign` leaves null is the global one, as all are without a campaign. */
export function getLoanLimits(
  campaign?: Record<keyof LoanLimits, number | null> | null,
): LoanLimits {
  return {
    minAmount: campaign?.minAmount ?? GLOBAL_LIMITS.minAmount,
    maxAmount: campaign?.maxAmount ?? GLOBAL_LIMITS.maxAmount,
    minTermMonths: campaign?.minTermMonths ?? GLOBAL_LIMITS.minTermMonths,
    maxTermMonths: campaign?.maxTermMonths ?? GLOBAL_LIMITS.maxTermMonths,
  };
}
