import type { Page, PageQuery } from '@farm/core/api/route';
import { type CalendarDate, calendarDateSchema } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import type { StaffPrice } from '@farm/core/prices/schemas';
import { foldText } from '@farm/core/text/fold-text';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { createPage, parseCursor } from '../../http/pagination';
import { STAFF_PRICE_COLUMNS } from './price-store';

/** A filter that matches fewer than one in this many prices is answered from its series instead. */
const MAX_SCANNED_PRICES_PER_ROW = 40;

const NEWEST_FIRST = sql`date desc, sequence_number desc`;
const PAGE_COLUMNS = [...STAFF_PRICE_COLUMNS, 'sequenceNumber'] as const;
const sortKeySchema = z.tuple([calendarDateSchema, z.int()]);

interface PriceQuery extends PageQuery {
  crop?: Crop;
  date?: CalendarDate;
  /** A part of the market's or the grade's name. */
  search?: string;
}

export async function listAllPrices(db: Database, query: PriceQuery): Promise<Page<StaffPrice>> {
  const rowCount = query.limit + 1;
  let rows = await scanNewestPrices(db, query, rowCount);
  if (rows.length < rowCount && (await hasUnscannedPrices(db, query, rowCount))) {
    rows = await mergeMatchingSeries(db, query, rowCount);
  }
  return createPage(rows, query.limit, (row) => [row.date, row.sequenceNumber]);
}

/** The scan is bounded, so it can miss the prices of a series that is rare or has ended. */
function scanNewestPrices(db: Database, query: PriceQuery, rowCount: number) {
  const prices = selectPrices(db, query).limit(rowCount * MAX_SCANNED_PRICES_PER_ROW);
  // The limit keeps the planner from reading every series for a hash join.
  const series = selectSeries(db, query)
    .where(sql<boolean>`id = series_id`)
    .limit(1);
  return db
    .selectFrom(prices.as('prices'))
    .crossJoinLateral(series.as('priceSeries'))
    .select(PAGE_COLUMNS)
    .orderBy(NEWEST_FIRST)
    .limit(rowCount)
    .execute();
}

/** When false, as on a day without prices, a merge would probe every series and add no row. */
async function hasUnscannedPrices(db: Database, query: PriceQuery, rowCount: number) {
  const price = await selectPrices(db, query)
    .offset(rowCount * MAX_SCANNED_PRICES_PER_ROW)
    .limit(1)
    .executeTakeFirst();
  return price !== undefined;
}

/** Only the `rowCount` series with the newest prices can have a price on the page. */
function mergeMatchingSeries(db: Database, query: PriceQuery, rowCount: number) {
  const prices = selectPrices(db, query).where(sql<boolean>`series_id = price_series.id`);
  const series = selectSeries(db, query)
    .crossJoinLateral(prices.limit(1).as('newestPrice'))
    .orderBy(NEWEST_FIRST)
    .limit(rowCount);
  return db
    .selectFrom(series.as('priceSeries'))
    .crossJoinLateral(prices.limit(rowCount).as('prices'))
    .select(PAGE_COLUMNS)
    .orderBy(NEWEST_FIRST)
    .limit(rowCount)
    .execute();
}

function selectPrices(db: Database, { date, cursor }: PriceQuery) {
  let prices = db.selectFrom('prices').selectAll().orderBy(NEWEST_FIRST);
  if (date) prices = prices.where('date', '=', date);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (!sortKey) return prices;
  return prices.where(sql<boolean>`(date, sequence_number) < (${sql.join(sortKey)})`);
}

function selectSeries(db: Database, { crop, search }: PriceQuery) {
  let series = db.selectFrom('priceSeries').select(['priceSeries.id', 'crop', 'market', 'grade']);
  if (crop) series = series.where('crop', '=', crop);
  if (!search) return series;
  const searchKey = foldText(search);
  return series
    .where(sql<boolean>`name_ngrams @> list_ngrams(${searchKey})`)
    .where(sql`strpos(market_key || ' ' || grade_key, ${searchKey})`, '>', 0);
}
