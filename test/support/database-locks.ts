import { vi } from 'vitest';

import type { TestServer } from './test-server';

const BLOCKED_QUERIES = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once `queryCount` queries on the server's database are waiting for a lock. */
export async function waitForBlockedQuery({ services: { pool } }: TestServer, queryCount = 1) {
  const isReached = async () => (await pool.query(BLOCKED_QUERIES)).rows.length >= queryCount;
  await vi.waitUntil(isReached, { timeout: 20_000 });
}
