import initSqlite from '@sqlite.org/sqlite-wasm';

import { openDatabase } from '../src/offline/open-database';
import type { DatabaseConnection } from '../src/services/database';
import { createMemoryDatabase } from './memory-database';

const sqlite3 = await initSqlite();

/** An empty Database service, for Vitest. */
export function createTestDatabase() {
  return createMemoryDatabase(sqlite3);
}

/** A connection to a new, migrated database, for Vitest. */
export function openTestDatabase() {
  return openDatabase(createTestDatabase());
}

/** Makes every later insert into `cached_queries` fail, as it does on a full disk. */
export async function failCacheWrites(database: DatabaseConnection) {
  await database.execute(`
    create trigger fail_cache_writes before insert on cached_queries
    begin select raise(abort, 'database or disk is full'); end`);
}
