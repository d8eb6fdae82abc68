import type { Page } from '@farm/core/api/route';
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

const sortKeySchema = z.tuple([calendarDateSchema, z.int()]);

// The column has 11 digits, and a double holds any decimal of up to 15.
const pricePerKg = sql<number>`price_per_kg::float8`.as('pricePerKg');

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
  { crop, date, search, limit, cursor }: PriceFilter & { limit: number; cursor?: string },
): Promise<Page<StaffPrice>> {
  let query = selectPrices(db)
    .select('sequenceNumber')
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  if (crop) query = query.where('crop', '=', crop);
  if (date) query = query.where('date', '=', date);
  if (search)
    query = query.where(sql`strpos(market_key || ' ' || grade_key, ${foldText(search)})`, '>', 0);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) query = query.where(sql<boolean>`(date, sequence_number) < (${sql.join(sortKey)})`);

  return createPage(await query.execute(), limit, (row) => [row.date, row.sequenceNumber]);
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
    .select(['prices.id', 'version', 'crop', 'market', 'grade', 'date', pricePerKg]);
}
