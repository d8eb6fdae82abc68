import { execFileSync } from 'node:child_process';

import { createTemporaryDatabase, migrateDatabaseAt } from './database-admin';
import { readDatabaseUrl } from './database-url';

const OUTPUT_FILE = 'server/src/db/tables.ts';

const database = await createTemporaryDatabase(readDatabaseUrl());
try {
  await migrateDatabaseAt(database.url);
  execFileSync(
    'kysely-codegen',
    [
      '--dialect=postgres',
      `--out-file=${OUTPUT_FILE}`,
      '--include-pattern=public.*',
      '--camel-case',
      '--date-parser=string',
      '--type-mapping={"int8":"number"}',
      '--log-level=error',
      ...process.argv.slice(2),
    ],
    { stdio: 'inherit', env: { ...process.env, DATABASE_URL: database.url } },
  );
} finally {
  await database.drop();
}
