import { readdir } from 'node:fs/promises';

import type { TestServer } from '../../support/test-server';

/** The text of every table, the job queue's included, and of the file store's paths. */
export async function dumpStorage({ services: { pool, settings } }: TestServer) {
  const paths = await readdir(settings.FILE_STORE_DIRECTORY, { recursive: true });
  const textByLocation: Record<string, string> = { fileStore: paths.join('\n') };
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  for (const { name } of tables) {
    const { rows } = await pool.query(`select stored::text from ${name} stored`);
    textByLocation[name] = rows.map(({ stored }) => stored).join('\n');
  }
  return textByLocation;
}

/** Also finds a value inside a `bytea` column, which is dumped in hexadecimal. */
export function findValues(textByLocation: Record<string, string>, values: string[]) {
  return Object.entries(textByLocation).flatMap(([location, text]) =>
    values
      .filter((value) => text.includes(value) || text.includes(Buffer.from(value).toString('hex')))
      .map((value) => ({ location, value })),
  );
}
