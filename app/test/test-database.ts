import initSqlite from '@sqlite.org/sqlite-wasm';

import { openDatabase } from '../src/offline/open-database';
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
