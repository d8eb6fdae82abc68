import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import { getCurrentRecord } from '@farm/core/fields/season';
import { planSeasonEdit, type SeasonInput } from '@farm/core/fields/season-edit';

import type { DatabaseTransaction } from '../../db/database';
import { createInvalidInputError } from '../../http/problem-error';
import type { StoredField } from './field-store';

/** Corrects the field's current season, or opens a new one. */
export async function saveSeason(
  trx: DatabaseTransaction,
  { id: fieldId, ownerId, seasons }: Pick<StoredField, 'id' | 'ownerId' | 'seasons'>,
  input: SeasonInput,
  today: CalendarDate,
): Promise<void> {
  const edit = planSeasonEdit(seasons, input, today);
  switch (edit.action) {
    case 'reject':
      throw createInvalidInputError([{ path: 'sowingDate', message: edit.problem }]);
    case 'open':
      await trx
        .insertInto('seasons')
        .values({ ...edit.record, ownerId, fieldId })
        .execute();
      return;
    case 'correct':
      await trx
        .updateTable('seasons')
        .set(edit.record)
        .where('ownerId', '=', ownerId)
        .where('fieldId', '=', fieldId)
        .where('startDate', '=', getCurrentRecord(seasons).startDate)
        .execute();
  }
}
