import { openAsync, type Scalar } from '@op-engineering/op-sqlite';

import type { DatabaseConnection, SqlValue } from '../services/database';

/** `directory` is an absolute path. It defaults to the platform's directory for databases. */
export async function openOpSqlite(directory?: string): Promise<DatabaseConnection> {
  // The native side reads `location` as a string whenever the property is present.
  const db = await openAsync({ name: 'farm.sqlite', ...(directory && { location: directory }) });

  return {
    execute: async <Row>(sql: string, params?: SqlValue[]) => {
      const { rows } = await db.execute(sql, params);
      return rows.map(convertBlobs) as Row[];
    },
    executeBatch: async (statements) => {
      // The native side rejects an empty batch.
      if (statements.length === 0) return;
      // It takes parameters that start with a blob for a list of rows, so it always gets that list.
      await db.executeBatch(statements.map(([sql, params = []]) => [sql, [params]]));
    },
  };
}

/** The native side returns a blob as an ArrayBuffer. */
function convertBlobs(row: Record<string, Scalar>): Record<string, Scalar> {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof ArrayBuffer ? new Uint8Array(value) : value,
    ]),
  );
}
