import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { PriceInput, StaffPrice } from '@farm/core/prices/schemas';
import { foldText } from '@farm/core/text/fold-text';
import pg from 'pg';

import type { DatabaseTransaction } from '../../db/database';
import {
  createInvalidInputError,
  createNotFoundError,
  ProblemError,
} from '../../http/problem-error';
import { requireVersion } from '../../http/require-version';
import { lockMarket } from './import/market-store';
import { readPrice } from './price-store';

const ONE_PRICE_A_DAY_CONSTRAINT = 'prices_series_id_date_key';

export async function createPrice(
  trx: DatabaseTransaction,
  input: PriceInput,
  today: CalendarDate,
): Promise<StaffPrice> {
  validateDate(input.date, today);
  await lockMarket(trx, input.market);
  const seriesId = await findOrCreateSeries(trx, input);
  const { id } = await trx
    .insertInto('prices')
    .values({ seriesId, date: input.date, pricePerKg: input.pricePerKg })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(translateDuplicateError);
  return readPrice(trx, id);
}

/** A correction that only respells the market or the grade respells it for the whole series. */
export async function updatePrice(
  trx: DatabaseTransaction,
  id: string,
  input: PriceInput & { version: number },
  today: CalendarDate,
): Promise<StaffPrice> {
  const { market, grade, date, pricePerKg, version } = input;
  validateDate(date, today);
  await lockMarket(trx, input.market);
  const seriesId = await findOrCreateSeries(trx, input);
  const stored = await lockPrice(trx, id);
  requireVersion(stored, version);
  if (seriesId === stored.seriesId) {
    await trx
      .updateTable('priceSeries')
      .set({ market, grade })
      .where('id', '=', seriesId)
      .execute();
  }
  await trx
    .updateTable('prices')
    .set({ seriesId, date, pricePerKg, version: version + 1 })
    .where('id', '=', id)
    .execute()
    .catch(translateDuplicateError);
  return readPrice(trx, id);
}

export async function deletePrice(trx: DatabaseTransaction, id: string): Promise<StaffPrice> {
  await lockPrice(trx, id);
  const price = await readPrice(trx, id);
  await trx.deleteFrom('prices').where('id', '=', id).execute();
  return price;
}

function validateDate(date: CalendarDate, today: CalendarDate): void {
  if (date > today) throw createInvalidInputError([{ path: 'date', message: 'futureDate' }]);
}

export async function findOrCreateSeries(
  trx: DatabaseTransaction,
  { crop, market, grade }: Pick<PriceInput, 'crop' | 'market' | 'grade'>,
): Promise<number> {
  // The update changes nothing, but unlike `do nothing` it returns the existing row.
  const { id } = await trx
    .insertInto('priceSeries')
    .values({ crop, market, grade, marketKey: foldText(market), gradeKey: foldText(grade) })
    .onConflict((conflict) =>
      conflict.columns(['crop', 'marketKey', 'gradeKey']).doUpdateSet({ crop }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function lockPrice(trx: DatabaseTransaction, id: string) {
  return trx
    .selectFrom('prices')
    .select(['seriesId', 'version'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('price', id));
}

function translateDuplicateError(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === ONE_PRICE_A_DAY_CONSTRAINT) {
    throw new ProblemError(
      'duplicatePrice',
      'A price exists for this crop, market, grade and date',
    );
  }
  throw error;
}
