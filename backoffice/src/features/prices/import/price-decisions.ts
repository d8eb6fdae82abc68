import type { PreviewPrice } from '@farm/core/prices/import-schemas';

export type PriceDecision = 'skip' | 'accept';

/** The editor's answers to the queried prices. */
export type PriceDecisions = Partial<Record<string, PriceDecision>>;

type QueriedPrice = Pick<PreviewPrice, 'key' | 'pricePerKg'>;

export function getDecision(decisions: PriceDecisions, price: QueriedPrice) {
  return decisions[getDecisionKey(price)];
}

export function addDecisions(
  decisions: PriceDecisions,
  prices: QueriedPrice[],
  decision: PriceDecision,
): PriceDecisions {
  return {
    ...decisions,
    ...Object.fromEntries(prices.map((price) => [getDecisionKey(price), decision])),
  };
}

/** Includes the amount, which a replaced file or another unit can change under the same `key`. */
function getDecisionKey({ key, pricePerKg }: QueriedPrice): string {
  return `${key} ${pricePerKg}`;
}
