import { createTemporaryDatabase, migrateDatabaseAt } from '../../dev/database/database-admin';
import { getDatabaseName, readDatabaseUrl } from '../../dev/database/database-url';

/** Global setup: migrates one database, which every test server then copies. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase(readDatabaseUrl());
  await migrateDatabaseAt(template.url);
  process.env.TEMPLATE_DATABASE_NAME = getDatabaseName(template.url);
  return template.drop;
}
