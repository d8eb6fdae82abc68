import { POINTS_BY_REASON, type ScoreReason } from '@farm/core/score/score-rules';

import type { Database, DatabaseTransaction } from '../../db/database';

interface AwardSource {
  reason: ScoreReason;
  /** Identifies the source record among the owner's records of this `reason`: an id or a day. */
  sourceKey: string;
}

interface Award extends AwardSource {
  ownerId: string;
  /** The field whose deletion reverses the award. */
  fieldId?: string;
}

type AwardFilter = { ownerId: string } & (AwardSource | { fieldId: string });

/** Skips each source that already has an award, even a reversed one. */
export async function awardPoints(
  trx: DatabaseTransaction,
  awards: Award[],
  at: Date,
): Promise<void> {
  if (awards.length === 0) return;
  await trx
    .insertInto('scoreEvents')
    .values(awards.map((award) => ({ ...award, points: POINTS_BY_REASON[award.reason], at })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Appends the exact negative of each matching award that has no reversal yet. */
export async function reversePoints(
  trx: DatabaseTransaction,
  filter: AwardFilter,
  at: Date,
): Promise<void> {
  const reversals = trx
    .selectFrom('scoreEvents')
    .select(['ownerId', 'reason', 'sourceKey', 'fieldId'])
    .select((eb) => [eb.neg('points').as('points'), eb.val(at).as('at')])
    .where((eb) => eb.and(filter))
    .where('points', '>', 0);
  await trx
    .insertInto('scoreEvents')
    .columns(['ownerId', 'reason', 'sourceKey', 'fieldId', 'points', 'at'])
    .expression(reversals)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function sumPoints(db: Database, ownerId: string): Promise<number> {
  const { points } = await db
    .selectFrom('scoreEvents')
    .select((eb) => eb.fn.sum<number | null>('points').as('points'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return points ?? 0;
}
