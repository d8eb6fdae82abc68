import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Database } from './database';

// Longer than any provider's timeout, so only the lease of a killed process expires.
const LEASE_SECONDS = 60;
const POLL_INTERVAL_MS = 100;

export interface Deadline {
  /** The `performance.now()` at which to stop waiting for other callers' fetches. */
  deadlineMs?: number;
}

/**
 * Calls `fetchAndStore` with the items whose keys no other caller, in any process, is fetching, then
 * waits until the others' fetches have ended. Those may have failed, and a claimed item may have
 * been stored a moment ago, so read the stored state both in `fetchAndStore` and afterwards.
 *
 * It uses lease rows rather than locks, because a slow provider must not hold pool connections.
 * `db` must not be a transaction.
 */
export async function runSingleFlight<Item>(
  db: Database,
  itemsByKey: Map<string, Item>,
  fetchAndStore: (claimedItems: Item[]) => Promise<void>,
  { deadlineMs = Infinity }: Deadline = {},
): Promise<void> {
  const keys = [...itemsByKey.keys()];
  const claimedKeys = await claimLeases(db, keys);
  if (claimedKeys.length > 0) {
    const claimedEntries = [...itemsByKey].filter(([key]) => claimedKeys.includes(key));
    try {
      await fetchAndStore(claimedEntries.map(([, item]) => item));
    } finally {
      await db.deleteFrom('fetchLeases').where('key', 'in', claimedKeys).execute();
    }
  }
  await waitForLeases(
    db,
    keys.filter((key) => !claimedKeys.includes(key)),
    // During an outage new callers keep claiming the same key, so every wait needs a deadline.
    Math.min(deadlineMs, performance.now() + LEASE_SECONDS * 1000),
  );
}

async function claimLeases(db: Database, keys: string[]): Promise<string[]> {
  await db
    .deleteFrom('fetchLeases')
    .where('expiresAt', '<=', sql<Date>`now()`)
    .execute();
  // Inserting in key order prevents a deadlock between callers with overlapping keys.
  const { rows } = await sql<{ key: string }>`
    insert into fetch_leases (key, expires_at)
    select key, now() + make_interval(secs => ${LEASE_SECONDS})
    from unnest(${keys}::text[]) as key
    order by key
    on conflict do nothing
    returning key`.execute(db);
  return rows.map(({ key }) => key);
}

async function waitForLeases(db: Database, keys: string[], deadlineMs: number): Promise<void> {
  let heldKeys = keys;
  while (heldKeys.length > 0 && performance.now() < deadlineMs) {
    await sleep(POLL_INTERVAL_MS);
    const leases = await db
      .selectFrom('fetchLeases')
      .select('key')
      .where('key', 'in', heldKeys)
      .where('expiresAt', '>', sql<Date>`now()`)
      .execute();
    heldKeys = leases.map(({ key }) => key);
  }
}
