import pg from 'pg';

import type { TestServer } from './test-server';

/** The profile and every row with that `owner_id`, as sorted text by table. */
export async function readOwnedRows({ services: { pool } }: TestServer, ownerId: string) {
  const { rows: ownerColumns } = await pool.query(
    `select table_name, column_name from information_schema.columns
     where table_schema = 'public'
       and (column_name = 'owner_id' or (table_name, column_name) = ('profiles', 'id'))`,
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { table_name: table, column_name: column } of ownerColumns) {
    const { rows } = await pool.query(
      `select owned::text from ${pg.escapeIdentifier(table)} owned where ${column} = $1 order by 1`,
      [ownerId],
    );
    rowsByTable[table] = rows.map((row) => row.owned);
  }
  return rowsByTable;
}
