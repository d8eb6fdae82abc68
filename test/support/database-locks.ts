import { vi } from 'vitest';

import type { TestServer } from './test-server';

const BLOCKED_QUERIES = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once a query on the server's database is waiting for a lock. */
export async function waitForBlockedQuery({ services: { pool } }: TestServer) {
  await vi.waitUntil(async () => (await pool.query(BLOCKED_QUERIES)).rowCount, { timeout: 20_000 });
}
