import { vi } from 'vitest';

import { countBlockedQueries } from './blocked-queries';
import type { TestServer } from './test-server';

/** Resolves once `queryCount` queries on the server's database are waiting for a lock. */
export async function waitForBlockedQuery({ services: { db } }: TestServer, queryCount = 1) {
  const isReached = async () => (await countBlockedQueries(db)) >= queryCount;
  await vi.waitUntil(isReached, { timeout: 20_000 });
}
