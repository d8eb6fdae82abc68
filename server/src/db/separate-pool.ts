import type { Services } from '../services';
import { createDatabase, createPool } from './database';

/**
 * `services` on a new connection pool, so that neither its users nor those of the original pool can
 * use up the others' connections. The caller ends the returned `pool`.
 */
export function withSeparatePool(services: Services, maxConnections: number): Services {
  const pool = createPool(services.settings.DATABASE_URL, maxConnections, services.log);
  return { ...services, pool, db: createDatabase(pool) };
}
