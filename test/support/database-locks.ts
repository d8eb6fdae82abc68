import { sql } from 'kysely';

import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

const BLOCKED_QUERIES = sql`
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once `minCount` queries on the server's database are waiting for a lock. */
export function waitForBlockedQuery({ services }: Pick<TestServer, 'services'>, minCount = 1) {
  return waitUntil(
    `${minCount} queries wait for a lock`,
    async () => (await BLOCKED_QUERIES.execute(services.db)).rows.length >= minCount,
  );
}
