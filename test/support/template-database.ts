import { createTemporaryDatabase, migrateDatabaseAt } from '../../dev/database/database-admin';
import { getDatabaseName, readDatabaseUrl } from '../../dev/database/database-url';

/** A test server has three pools of this size, and 11 connections for the job queue. */
const TEST_POOL_SIZE = 6;

/** Global setup: migrates one database, which every test server then copies. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase(readDatabaseUrl());
  await migrateDatabaseAt(template.url);
  process.env.TEMPLATE_DATABASE_NAME = getDatabaseName(template.url);
  process.env.DATABASE_POOL_SIZE = String(TEST_POOL_SIZE);
  return template.drop;
}
