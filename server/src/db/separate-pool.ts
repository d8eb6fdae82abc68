import type { Services } from '../services';
import { createDatabase, createPool } from './database';

/**
 * `services` on a new connection pool, so that neither its users nor those of the original pool can
 * use up the others' connections. `DATABASE_POOL_SIZE` caps it too. The caller ends the returned `pool`.
 */
export function withSeparatePool(services: Services, maxConnections: number): Services {
  const { DATABASE_URL, DATABASE_POOL_SIZE } = services.settings;
  const pool = createPool(DATABASE_URL, Math.min(maxConnections, DATABASE_POOL_SIZE), services.log);
  return { ...services, pool, db: createDatabase(pool) };
}
