import { foldText } from '@farm/core/text/fold-text';
import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../db/database';
import { findOrCreateSeries } from '../price-writes';
import type { SheetSeries } from '../sheet/series-collector';
import type { DatedPrice } from './compare-series';

/** The stored prices in the sheet's period and the nearest one on each side of it, oldest first. */
export async function listStoredPrices(
  db: Database,
  market: string,
  { crop, grade, prices }: SheetSeries,
): Promise<DatedPrice[]> {
  const firstDate = prices[0]?.date;
  const lastDate = prices.at(-1)?.date;
  const seriesPrices = sql`
    select date, price_per_kg::float8 from prices where series_id = (select id from series)`;
  const { rows } = await sql<DatedPrice>`
    with series as (
      select id from price_series
      where crop = ${crop} and market_key = ${foldText(market)} and grade_key = ${foldText(grade)}
    )
    (${seriesPrices} and date < ${firstDate} order by date desc limit 1)
    union all (${seriesPrices} and date between ${firstDate} and ${lastDate})
    union all (${seriesPrices} and date > ${lastDate} order by date limit 1)
    order by date`.execute(db);
  return rows;
}

export async function saveSeriesPrices(
  trx: DatabaseTransaction,
  market: string,
  { crop, grade, prices }: SheetSeries,
): Promise<void> {
  const seriesId = await findOrCreateSeries(trx, { crop, market, grade });
  const dates = prices.map(({ date }) => date);
  const pricesPerKg = prices.map(({ pricePerKg }) => pricePerKg);
  await sql`
    insert into prices (series_id, date, price_per_kg)
    select ${seriesId}, * from unnest(${dates}::date[], ${pricesPerKg}::numeric[])
    on conflict (series_id, date)
    do update set price_per_kg = excluded.price_per_kg, version = prices.version + 1`.execute(trx);
}
