import { randomBytes } from 'node:crypto';

import { migrateDatabase } from '@farm/server/db/migrate';
import { createPool } from '@farm/server/db/database';
import { createLogger } from '@farm/server/entry/create-logger';
import pg from 'pg';

import { explainDatabaseError } from './connection-help';
import { getDatabaseName, withDatabaseName } from './database-url';

const UNDEFINED_DATABASE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates the database that `url` names, unless it exists. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runStatement(url, 'select');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE;
    if (!isMissing) throw explainDatabaseError(url, error);
    await createDatabase(url, 'template0');
  }
}

export async function migrateDatabaseAt(url: string): Promise<void> {
  const pool = createPool(url, 2, createLogger('warn'));
  try {
    await migrateDatabase(pool);
  } finally {
    await pool.end();
  }
}

/** Creates a database with a random name on the server of `serverUrl`: empty, or a template's copy. */
export async function createTemporaryDatabase(
  serverUrl: string,
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `farm_temporary_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(serverUrl, name);
  await createDatabase(url, templateName);
  return { url, drop: () => dropDatabase(url) };
}

/** Not `with (force)`, which needs a superuser whenever autovacuum is working in the database. */
async function dropDatabase(url: string): Promise<void> {
  const name = getDatabaseName(url);
  const identifier = pg.escapeIdentifier(name);
  await runMaintenanceStatement(url, `alter database ${identifier} allow_connections false`);
  await runMaintenanceStatement(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(name)} and usename = current_user`,
  );
  await runMaintenanceStatement(url, `drop database ${identifier}`);
}

function createDatabase(url: string, templateName: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(url));
  const template = pg.escapeIdentifier(templateName);
  return runMaintenanceStatement(url, `create database ${name} template ${template} encoding UTF8`);
}

async function runMaintenanceStatement(url: string, statement: string): Promise<void> {
  try {
    await runStatement(withDatabaseName(url, 'postgres'), statement);
  } catch (error) {
    throw explainDatabaseError(url, error);
  }
}

/** Runs one statement on a connection of its own. */
export async function runStatement<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}
