import { MAX_FIELD_COUNT } from '@farm/core/fields/field-batch';
import { MAX_TOTAL_AREA_HA } from '@farm/core/fields/total-area-limit';
import { MAX_SCORED_FIELDS } from '@farm/core/score/score-rules';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { ProblemError } from '../../http/problem-error';
import { awardPoints } from '../score/ledger';

/** Runs after the write, which the thrown error rolls back. */
export async function assertHoldingLimits(
  trx: DatabaseTransaction,
  ownerId: string,
): Promise<void> {
  const { fieldCount, totalAreaHa } = await trx
    .selectFrom('fields')
    .select((eb) => eb.fn.countAll<number>().as('fieldCount'))
    // Summed as decimals, so that a rounding error cannot exceed the limit.
    .select(sql<number>`sum(area_ha::numeric)::double precision`.as('totalAreaHa'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (fieldCount > MAX_FIELD_COUNT) {
    throw new ProblemError('tooManyFields', `An account holds at most ${MAX_FIELD_COUNT} fields`);
  }
  if (totalAreaHa > MAX_TOTAL_AREA_HA) {
    throw new ProblemError(
      'totalAreaTooLarge',
      `An account holds at most ${MAX_TOTAL_AREA_HA} ha, and the total would be ${totalAreaHa} ha`,
    );
  }
}

/** Gives an award to each of the owner's `MAX_SCORED_FIELDS` oldest fields that lacks one. */
export async function awardFieldPoints(
  trx: DatabaseTransaction,
  ownerId: string,
  at: Date,
): Promise<void> {
  const scoredFields = await trx
    .selectFrom('fields')
    .select(['id', 'sequenceNumber'])
    .where('ownerId', '=', ownerId)
    .orderBy('sequenceNumber')
    .limit(MAX_SCORED_FIELDS)
    .execute();
  const awards = scoredFields.map(({ id, sequenceNumber }) => ({
    ownerId,
    reason: 'fieldAdded' as const,
    // Not the id, which a client can use again after a deletion.
    sourceKey: String(sequenceNumber),
    fieldId: id,
  }));
  await awardPoints(trx, awards, at);
}
