import pg from 'pg';

import { migrateDatabaseAt, runStatement, ensureDatabase } from './database-admin';
import { getDatabaseName, withDatabaseName } from './database-url';

/**
 * Creates and migrates the database for one data source, and returns its URL. Data sources never
 * share a database, so when the one at `url` belongs to another source, a sibling of it is used.
 */
export async function prepareDatabase(url: string, sourceName: string): Promise<string> {
  await ensureDatabase(url);
  const label = `Development data: ${sourceName}`;
  const name = getDatabaseName(url);
  const [current] = await runStatement<{ label: string | null }>(
    url,
    `select shobj_description(oid, 'pg_database') as label
     from pg_database where datname = current_database()`,
  );
  if (current?.label && current.label !== label) {
    const siblingName = `${sourceName.replace(/\W/g, '_')}_${name}`;
    return prepareDatabase(withDatabaseName(url, siblingName), sourceName);
  }
  await runStatement(
    url,
    `comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(label)}`,
  );
  await migrateDatabaseAt(url);
  return url;
}
