import type { Page, PageQuery } from '@farm/core/api/route';
import { addDays, type CalendarDate, calendarDateSchema } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import { type Price, PRICE_HISTORY_DAYS, type StaffPrice } from '@farm/core/prices/schemas';
import { foldText } from '@farm/core/text/fold-text';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { createPage, parseCursor } from '../../http/pagination';
import { createNotFoundError } from '../../http/problem-error';

/** The latest price, and the one that its change is measured against. */
const MIN_PRICES_PER_SERIES = 2;

const NEWEST_FIRST = sql`date desc, sequence_number desc`;
const sortKeySchema = z.tuple([calendarDateSchema, z.int()]);

// The column has 11 digits, and a double holds any decimal of up to 15.
const pricePerKg = sql<number>`price_per_kg::float8`.as('pricePerKg');

const STAFF_PRICE_COLUMNS = [
  'prices.id',
  'version',
  'crop',
  'market',
  'grade',
  'date',
  pricePerKg,
] as const;

interface PriceFilter {
  crop?: Crop;
  date?: CalendarDate;
  /** A part of the market's or the grade's name. */
  search?: string;
}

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

export async function listAllPrices(
  db: Database,
  { crop, date, search, limit, cursor }: PriceFilter & PageQuery,
): Promise<Page<StaffPrice>> {
  let prices = db
    .selectFrom('prices')
    .selectAll()
    .orderBy(NEWEST_FIRST)
    .limit(limit + 1);
  if (date) prices = prices.where('date', '=', date);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) {
    prices = prices.where(sql<boolean>`(date, sequence_number) < (${sql.join(sortKey)})`);
  }

  let series = db.selectFrom('priceSeries').selectAll('priceSeries');
  if (crop) series = series.where('crop', '=', crop);
  if (search) {
    series = series.where(sql`strpos(market_key || ' ' || grade_key, ${foldText(search)})`, '>', 0);
  }
  // Filtering the date index would scan every price for a series that is rare or has ended. So the
  // page is merged from the `limit + 1` matching series that have the newest prices.
  if (crop || search) {
    prices = prices.where(sql<boolean>`series_id = price_series.id`);
    series = series
      .crossJoinLateral(prices.limit(1).as('newestPrice'))
      .orderBy(NEWEST_FIRST)
      .limit(limit + 1);
  }

  const rows = await db
    .selectFrom(series.as('priceSeries'))
    .innerJoinLateral(prices.as('prices'), 'seriesId', 'priceSeries.id')
    .select([...STAFF_PRICE_COLUMNS, 'sequenceNumber'])
    .orderBy(NEWEST_FIRST)
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.date, row.sequenceNumber]);
}

export function readPrice(db: Database, id: string): Promise<StaffPrice> {
  return selectPrices(db)
    .where('prices.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('price', id));
}

function selectPrices(db: Database) {
  return db
    .selectFrom('prices')
    .innerJoin('priceSeries', 'priceSeries.id', 'seriesId')
    .select(STAFF_PRICE_COLUMNS);
}
