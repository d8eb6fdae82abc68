import { removeFloatError } from '@farm/core/numbers/round-number';
import type { PreviewPrice } from '@farm/core/prices/import-schemas';
import { sortBy, union } from 'es-toolkit';

import type { SheetPrice } from '../sheet/series-collector';

/** Below the factor of 10 of a misplaced decimal mark, and above the seasonal swing of vegetables. */
const QUERY_FACTOR = 5;
const OPENING_PRICE_COUNT = 3;

export type DatedPrice = Pick<PreviewPrice, 'date' | 'pricePerKg'>;

type ComparedPrice = { price: SheetPrice } & Pick<PreviewPrice, 'storedPricePerKg' | 'reference'>;

/**
 * Compares each price with the one stored for its day, else with the last one before it. A queried
 * price is never that last one, so a run of wrong prices is queried to its end.
 * Both lists are oldest first.
 */
export function compareSeries(prices: SheetPrice[], storedPrices: DatedPrice[]): ComparedPrice[] {
  const priceByDate = new Map(prices.map((price) => [price.date, price]));
  const storedByDate = new Map(storedPrices.map((price) => [price.date, price]));
  const compared: ComparedPrice[] = [];
  // Prices that this sheet could have stored are excluded, so that the import is idempotent.
  const firstIndependentPrice = storedPrices.find((stored) => {
    const price = priceByDate.get(stored.date);
    return !price || isFarApart(price, stored);
  });
  let last = firstIndependentPrice ?? getOpeningMedian(prices);

  for (const date of union([...priceByDate.keys()], [...storedByDate.keys()]).sort()) {
    const price = priceByDate.get(date);
    const stored = storedByDate.get(date);
    last = stored ?? last;
    if (!price) continue;

    const reference = last && isFarApart(price, last) ? last : null;
    compared.push({ price, storedPricePerKg: stored?.pricePerKg ?? null, reference });
    if (!reference) last = price;
  }
  return compared;
}

/** A new series has no last price, and its first row may be the wrong one. */
function getOpeningMedian(prices: DatedPrice[]): DatedPrice | undefined {
  const opening = sortBy(prices.slice(0, OPENING_PRICE_COUNT), ['pricePerKg']);
  return opening[Math.floor((opening.length - 1) / 2)];
}

function isFarApart({ pricePerKg: left }: DatedPrice, { pricePerKg: right }: DatedPrice): boolean {
  return removeFloatError(Math.max(left / right, right / left)) >= QUERY_FACTOR;
}
