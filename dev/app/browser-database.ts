import { openOpSqlite } from '@farm/app/src/device/op-sqlite';
import type { Database } from '@farm/app/src/services/database';

export const browserDatabase: Database = {
  async open() {
    const connection = await openOpSqlite();
    // In a private window, each file operation is a round trip to the browser's main process.
    await connection.execute('pragma locking_mode = exclusive');
    // For the browser's console and the browser tests.
    Object.assign(globalThis, { database: connection });
    return connection;
  },
};
