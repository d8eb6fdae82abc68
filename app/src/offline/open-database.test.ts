import { expect, test } from 'vitest';

import { createTestDatabase, openTestDatabase } from '../../test/test-database';
import { openDatabase } from './open-database';

const createNotes = ['create table notes (body text)', "insert into notes values ('first')"];
const addAuthor = ["alter table notes add author text default 'unknown'"];
const migratedNotes = [{ body: 'first', author: 'unknown' }];

test('an upgrade applies only the new migrations and keeps the rows', async () => {
  const database = createTestDatabase();
  await openDatabase(database, [createNotes]);

  const connection = await openDatabase(database, [createNotes, addAuthor]);

  expect(await connection.execute('select * from notes')).toEqual(migratedNotes);
});

test('a migration that fails halfway is rolled back, and runs again at the next start', async () => {
  const database = createTestDatabase();
  const failingMigration = [...addAuthor, 'drop table missing'];
  await expect(openDatabase(database, [createNotes, failingMigration])).rejects.toThrow('missing');

  const connection = await openDatabase(database, [createNotes, addAuthor]);

  expect(await connection.execute('select * from notes')).toEqual(migratedNotes);
});

test('every table of the app has an owner_id column', async () => {
  const connection = await openTestDatabase();

  const tables = await connection.execute(
    `select name, 'owner_id' in (select name from pragma_table_info(tables.name)) as hasOwnerId
     from sqlite_schema as tables where type = 'table' and name not like 'sqlite%' order by name`,
  );

  expect(tables).toEqual([
    { name: 'cached_queries', hasOwnerId: 1 },
    { name: 'drafts', hasOwnerId: 1 },
    { name: 'outbox', hasOwnerId: 1 },
  ]);
});
