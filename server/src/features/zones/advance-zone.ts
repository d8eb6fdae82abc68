import type { ZoneUpdate } from '@farm/core/zones/schemas';

import { bumpFieldRevisions, lockFields } from '../fields/field-revisions';
import type { WriteContext } from '../fields/write-runner';
import { createNotFoundError } from '../../http/problem-error';
import { awardPoints } from '../score/ledger';

/** Applies the owner's visit or resolution. A repeated or outdated `update` changes nothing. */
export async function advanceZone(
  context: WriteContext,
  id: string,
  update: ZoneUpdate,
): Promise<void> {
  const { trx, ownerId, clock } = context;
  const { fieldId } = await readProgress(context, id);
  await lockFields(trx, [fieldId]);
  // A recomputation may have changed or deleted the zone before the lock was taken.
  const changes = planChanges(context, await readProgress(context, id), update);
  if (!changes) return;

  await trx
    .updateTable('zones')
    .set(changes)
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();
  await bumpFieldRevisions(trx, [fieldId]);
  if (update.state === 'resolved') {
    await awardPoints(
      trx,
      [{ ownerId, fieldId, reason: 'zoneResolved', sourceKey: id }],
      clock.now(),
    );
  }
}

function planChanges(
  { clock }: WriteContext,
  zone: Awaited<ReturnType<typeof readProgress>>,
  { state, finding = null }: ZoneUpdate,
) {
  if (zone.closedBy === 'owner') return finding && !zone.finding ? { finding } : null;
  if (state === 'visited') return zone.visitedAt ? null : { visitedAt: clock.now() };
  return { closedBy: 'owner' as const, closedOn: clock.getToday(), closedReason: null, finding };
}

function readProgress({ trx, ownerId }: WriteContext, id: string) {
  return trx
    .selectFrom('zones')
    .select(['fieldId', 'visitedAt', 'closedBy', 'finding'])
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('zone', id));
}
