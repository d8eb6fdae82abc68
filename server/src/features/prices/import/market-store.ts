import { type PriceMarket, priceMarketSchema } from '@farm/core/prices/mapping-schemas';
import { foldText } from '@farm/core/text/fold-text';
import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../../db/database';

export async function listMarkets(db: Database): Promise<PriceMarket[]> {
  const rows = await db
    .selectFrom('priceMarkets')
    .selectAll()
    .orderBy('importedAt', 'desc')
    .orderBy('marketKey')
    .execute();
  return rows.map(toMarket);
}

export async function findMarket(db: Database, market: string): Promise<PriceMarket | undefined> {
  const row = await db
    .selectFrom('priceMarkets')
    .selectAll()
    .where('marketKey', '=', foldText(market))
    .executeTakeFirst();
  return row && toMarket(row);
}

export async function saveMarket(
  trx: DatabaseTransaction,
  { market, mapping, importedAt }: PriceMarket,
): Promise<void> {
  const changes = { mapping: JSON.stringify(mapping), importedAt };
  await trx
    .insertInto('priceMarkets')
    .values({ marketKey: foldText(market), market, ...changes })
    .onConflict((conflict) => conflict.column('marketKey').doUpdateSet(changes))
    .execute();
}

/** Until `trx` ends, other imports, entries and corrections of the prices of `market` wait. */
export async function lockMarket(trx: DatabaseTransaction, market: string): Promise<void> {
  const marketKey = foldText(market);
  // A new market or series has no row to lock.
  await sql`select pg_advisory_xact_lock(hashtext('price_markets'), hashtext(${marketKey}))`.execute(
    trx,
  );
}

function toMarket(row: { market: string; mapping: unknown; importedAt: Date }): PriceMarket {
  return priceMarketSchema.parse({ ...row, importedAt: row.importedAt.toISOString() });
}
