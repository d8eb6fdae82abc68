import { toCalendarDate, type CalendarDate } from '@farm/core/calendar/calendar-date';
import { MAX_SCORED_ACTIVITIES_PER_DAY } from '@farm/core/score/score-rules';

import type { WriteContext } from '../fields/write-runner';
import { awardPoints, reversePoints } from '../score/ledger';
import type { StoredActivity } from './activity-store';

/**
 * Returns the new activity's `scoredOn`: its entry day, or null if that day's cap is reached.
 * The profile lock of `WriteContext` keeps the count valid until the commit.
 */
export async function awardActivityPoints(
  { trx, ownerId, clock }: WriteContext,
  { id, fieldId, enteredAt }: Pick<StoredActivity, 'id' | 'fieldId' | 'enteredAt'>,
  timeZone: string,
): Promise<CalendarDate | null> {
  const entryDay = toCalendarDate(enteredAt, timeZone);
  const { scoredCount } = await trx
    .selectFrom('activities')
    .select((eb) => eb.fn.countAll<number>().as('scoredCount'))
    .where('ownerId', '=', ownerId)
    .where('scoredOn', '=', entryDay)
    .executeTakeFirstOrThrow();
  if (scoredCount >= MAX_SCORED_ACTIVITIES_PER_DAY) return null;
  await awardPoints(
    trx,
    [{ ownerId, fieldId, reason: 'activityLogged', sourceKey: id }],
    clock.now(),
  );
  return entryDay;
}

export function reverseActivityPoints(
  { trx, ownerId, clock }: WriteContext,
  id: string,
): Promise<void> {
  return reversePoints(trx, { ownerId, reason: 'activityLogged', sourceKey: id }, clock.now());
}
