import type { Database, DatabaseConnection, SqlStatement } from '../services/database';
import { cacheAndDraftsMigration } from './migrations/0001-cache-and-drafts';
import { outboxMigration } from './migrations/0002-outbox';

/** Append only: the file's `user_version` is the number of migrations applied to it. */
const MIGRATIONS = [cacheAndDraftsMigration, outboxMigration];

/** Opens `database` and applies each pending migration in a transaction of its own. */
export async function openDatabase(
  database: Database,
  migrations = MIGRATIONS,
): Promise<DatabaseConnection> {
  const connection = await database.open();
  const [row] = await connection.execute<{ user_version: number }>('pragma user_version');
  let version = row?.user_version ?? 0;

  for (const migration of migrations.slice(version)) {
    version += 1;
    const statements = [...migration, `pragma user_version = ${version}`];
    await connection.executeBatch(statements.map((sql): SqlStatement => [sql]));
  }
  return connection;
}
