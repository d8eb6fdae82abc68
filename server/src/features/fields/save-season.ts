import { getCurrentRecord } from '@farm/core/fields/season';
import type { SeasonColumns, SeasonEdit } from '@farm/core/fields/season-edit';

import type { DatabaseTransaction } from '../../db/database';
import { createInvalidInputError } from '../../http/problem-error';
import type { StoredField } from './field-store';

/** Corrects the field's current season, or opens a new one. */
export async function saveSeason(
  trx: DatabaseTransaction,
  { id: fieldId, ownerId, seasons }: Pick<StoredField, 'id' | 'ownerId' | 'seasons'>,
  edit: SeasonEdit,
): Promise<void> {
  const updateCurrentSeason = (columns: Partial<SeasonColumns>) =>
    trx
      .updateTable('seasons')
      .set(columns)
      .where('ownerId', '=', ownerId)
      .where('fieldId', '=', fieldId)
      .where('startDate', '=', getCurrentRecord(seasons).startDate)
      .execute();

  switch (edit.action) {
    case 'reject':
      throw createInvalidInputError([{ path: 'sowingDate', message: edit.problem }]);
    case 'correct':
      await updateCurrentSeason(edit.record);
      return;
    case 'open':
      if (edit.previousEndDate) await updateCurrentSeason({ endDate: edit.previousEndDate });
      await trx
        .insertInto('seasons')
        .values({ ...edit.record, ownerId, fieldId })
        .execute();
  }
}
