import { type RawBuilder, sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { BankContent } from './notification-content';
import { enqueuePushJob } from './send-pushes';

/**
 * Stores the rows that `source` selects as `(owner_id, field_id, event_key, content)`, except those
 * whose event is stored already. Queues one push for each phone and enabled kind, which sums up the
 * new rows of that owner.
 */
export async function addNotifications(
  trx: DatabaseTransaction,
  source: RawBuilder<unknown>,
  now: Date,
): Promise<void> {
  // The locks skip a profile or token that is being deleted, which would violate a foreign key.
  // Tokens are deleted in another order, so waiting for one could deadlock.
  // The profile's lock is in a subquery, as a plain join is planned as a scan of every profile.
  const { numAffectedRows: pushCount } = await sql`
    with added as (
      insert into notifications (owner_id, field_id, event_key, content, kind, at)
      select source.*, (content ->> 'kind')::notification_kind, ${now}
      from (${source}) as source (owner_id, field_id, event_key, content)
      cross join lateral (select from profiles where id = owner_id for key share) as profile
      on conflict do nothing
      returning id, owner_id, kind
    ), summaries as (
      select owner_id, kind, array_agg(id) as notification_ids from added group by owner_id, kind
    )
    insert into pushes (token, owner_id, kind, notification_ids)
    select token, owner_id, kind, notification_ids
    from summaries join push_toggles using (owner_id, kind) join push_tokens using (owner_id)
    where is_enabled
    for key share of push_tokens skip locked
  `.execute(trx);
  if (pushCount) await enqueuePushJob(trx);
}

/**
 * Notifies each of `ownerIds` at most once for `eventKey`. For a large audience, call it with a few
 * thousand owners in each transaction.
 */
export function notifyOwners(
  trx: DatabaseTransaction,
  { ownerIds, eventKey, content }: { ownerIds: string[]; eventKey: string; content: BankContent },
  now: Date,
): Promise<void> {
  const source = sql`
    select owner_id, null::uuid, ${eventKey}::text, ${JSON.stringify(content)}::jsonb
    from unnest(${ownerIds}::uuid[]) as owner_id`;
  return addNotifications(trx, source, now);
}
