import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import { type Price, PRICE_HISTORY_DAYS, type StaffPrice } from '@farm/core/prices/schemas';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/problem-error';

/** The latest price, and the one that its change is measured against. */
const MIN_PRICES_PER_SERIES = 2;

// The column has 11 digits, and a double holds any decimal of up to 15.
const pricePerKg = sql<number>`price_per_kg::float8`.as('pricePerKg');

export const STAFF_PRICE_COLUMNS = [
  'prices.id',
  'version',
  'crop',
  'market',
  'grade',
  'date',
  pricePerKg,
] as const;

export function listRecentPrices(db: Database, crop: Crop, today: CalendarDate): Promise<Price[]> {
  const seriesPrices = sql`
    select date, price_per_kg from prices where series_id = price_series.id and date <= ${today}`;
  const recentPrices = sql<{ date: CalendarDate }>`(
    (${seriesPrices} and date >= ${addDays(today, -PRICE_HISTORY_DAYS)})
    union
    (${seriesPrices} order by date desc limit ${MIN_PRICES_PER_SERIES})
  )`;
  return db
    .selectFrom('priceSeries')
    .crossJoinLateral(recentPrices.as('recentPrices'))
    .select(['crop', 'market', 'grade', 'date', pricePerKg, sql.lit('TRY' as const).as('currency')])
    .where('crop', '=', crop)
    .orderBy('date', 'desc')
    .orderBy('marketKey')
    .orderBy('gradeKey')
    .execute();
}

export function readPrice(db: Database, id: string): Promise<StaffPrice> {
  return db
    .selectFrom('prices')
    .innerJoin('priceSeries', 'priceSeries.id', 'seriesId')
    .select(STAFF_PRICE_COLUMNS)
    .where('prices.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('price', id));
}
