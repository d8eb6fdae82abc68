import { Decimal } from 'decimal.js';

import { addDays, type CalendarDate } from '../calendar/calendar-date';
import { type Price, PRICE_HISTORY_DAYS } from './schemas';

/** One crop's prices in one market and grade. */
export interface PriceSeries {
  key: string;
  latest: Price;
  /** Newest first, starting with `latest`. */
  prices: Price[];
}

/** `prices` are newest first, so the most recently priced series is first. */
export function groupPriceSeries(prices: Price[]): PriceSeries[] {
  const seriesByKey = new Map<string, PriceSeries>();
  for (const price of prices) {
    const key = JSON.stringify([price.market, price.grade]);
    const series = seriesByKey.get(key);
    if (series) series.prices.push(price);
    else seriesByKey.set(key, { key, latest: price, prices: [price] });
  }
  return [...seriesByKey.values()];
}

/** `changePerKg` is exact, and `changePct` is rounded to two decimals. Null with only one price. */
export function computePriceChange({ latest, prices }: PriceSeries) {
  const previous = prices[1];
  if (!previous) return null;
  const change = new Decimal(latest.pricePerKg).minus(previous.pricePerKg);
  return {
    previous,
    changePerKg: change.toNumber(),
    changePct: change.times(100).dividedBy(previous.pricePerKg).toDecimalPlaces(2).toNumber(),
  };
}

/** The chart's period and its prices, oldest first. A phone's `today` may precede `latest`. */
export function getPriceHistory({ latest, prices }: PriceSeries, today: CalendarDate) {
  const end = latest.date > today ? latest.date : today;
  const start = addDays(end, -PRICE_HISTORY_DAYS);
  return { period: { start, end }, prices: prices.filter(({ date }) => date >= start).reverse() };
}

export type PriceHistory = ReturnType<typeof getPriceHistory>;
