import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { Database } from '../src/services/database';

/** Real SQLite in memory. Every `open` reaches the same data, as it does after a restart. */
export function createMemoryDatabase(sqlite3: Sqlite3Static): Database {
  const db = new sqlite3.oo1.DB(':memory:');
  return {
    open: async () => ({
      execute: async (sql, bind) =>
        db.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }),
      executeBatch: async (statements) =>
        db.transaction(() => {
          for (const [sql, bind] of statements) db.exec({ sql, bind });
        }),
    }),
  };
}
