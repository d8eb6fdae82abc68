import { readdir, readFile } from 'node:fs/promises';

import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';

import { createDatabase } from './database';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

/** Brings the job queue's schema and the product's up to date. Safe to run from several processes. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  await runMigrations({ pgPool: pool });
  const { error, results } = await createMigrator(pool).migrateToLatest();
  if (error) {
    const failed = results?.find((result) => result.status === 'Error');
    throw new Error(`Migration ${failed?.migrationName ?? 'setup'} failed`, { cause: error });
  }
}

export function createMigrator(pool: Pool): Migrator {
  return new Migrator({ db: createDatabase(pool), provider: { getMigrations } });
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}
