import { DAY_MS, MINUTE_MS } from '@farm/core/calendar/durations';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { MAX_RECEIPTS_PER_REQUEST, type PushTicket } from './push-sender';
import { handlePushFailures } from './push-tokens';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
/** The push service deletes a receipt after this long. */
const RECEIPT_LIFETIME_MS = DAY_MS;

interface StoredTicket {
  id: string;
  token: string;
  sentAt: Date;
}

export async function saveTickets(
  db: Database,
  results: { token: string; outcome: PushTicket }[],
  sentAt: Date,
): Promise<void> {
  const tickets = results.flatMap(({ token, outcome }) =>
    outcome.status === 'accepted' ? [{ id: outcome.id, token }] : [],
  );
  // The join omits a token whose session ended during the request, or is ending.
  await sql`
    insert into push_tickets (id, token, sent_at)
    select id, token, ${sentAt}
    from unnest(
      ${tickets.map(({ id }) => id)}::text[],
      ${tickets.map(({ token }) => token)}::text[]
    ) as ticket (id, token)
    join push_tokens using (token)
    for key share of push_tokens skip locked`.execute(db);
}

/** A ticket whose receipt is not ready stays for the next run. */
export async function checkPushReceipts(
  services: Pick<Services, 'db' | 'clock' | 'log' | 'push'>,
): Promise<void> {
  const { db, clock, push } = services;
  const nowMs = clock.now().getTime();
  await db
    .deleteFrom('pushTickets')
    .where('sentAt', '<', new Date(nowMs - RECEIPT_LIFETIME_MS))
    .execute();

  const sentBefore = new Date(nowMs - RECEIPT_DELAY_MS);
  let tickets = await listTickets(db, sentBefore);
  while (tickets.length > 0) {
    const receipts = await push.fetchReceipts(tickets.map(({ id }) => id));
    const results = tickets.flatMap(({ id, token }) => {
      const outcome = receipts.get(id);
      return outcome ? [{ token, outcome }] : [];
    });
    await handlePushFailures(services, results);
    await sql`delete from push_tickets where id = any(${[...receipts.keys()]})`.execute(db);
    tickets = await listTickets(db, sentBefore, tickets.at(-1));
  }
}

function listTickets(
  db: Database,
  sentBefore: Date,
  after?: StoredTicket,
): Promise<StoredTicket[]> {
  let query = db
    .selectFrom('pushTickets')
    .selectAll()
    .where('sentAt', '<=', sentBefore)
    .orderBy('sentAt')
    .orderBy('id')
    .limit(MAX_RECEIPTS_PER_REQUEST);
  if (after) query = query.where(sql<boolean>`(sent_at, id) > (${after.sentAt}, ${after.id})`);
  return query.execute();
}
