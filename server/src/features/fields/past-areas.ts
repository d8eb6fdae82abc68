import type { CalendarDate } from '@farm/core/calendar/calendar-date';

import type { DatabaseTransaction } from '../../db/database';
import type { StoredField } from './field-store';

/** Stores the area that a redraw replaces. Of several redraws on one day, the first counts. */
export async function savePastArea(
  trx: DatabaseTransaction,
  { id: fieldId, ownerId, areaHa }: StoredField,
  replacedOn: CalendarDate,
): Promise<void> {
  const activity = await trx
    .selectFrom('activities')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('fieldId', '=', fieldId)
    .limit(1)
    .executeTakeFirst();
  // No figure depends on the old area yet, so the redraw corrects it for every season.
  if (!activity) return;

  await trx
    .insertInto('pastFieldAreas')
    .values({ fieldId, ownerId, areaHa, replacedOn })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
