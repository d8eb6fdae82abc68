import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { readOwnedRows } from '../../support/owned-rows';
import { NATIONAL_ID } from '../../support/test-applications';
import { createTestField } from '../../support/test-fields';
import { addPassesWithDrop } from '../../support/test-scenes';
import { startTestServer, type TestProducer, type TestServer } from '../../support/test-server';
import { type CompleteAccount, createCompleteAccount } from './complete-account';

const REASONS_BY_TABLE_WITHOUT_FILE = {
  activity_writes: 'Idempotency keys',
  application_events: 'The history column of applications.csv',
  deleted_activities: 'Tombstones',
  deleted_fields: 'Tombstones',
  field_imagery: 'The progress of the imagery jobs',
  push_tokens: 'Credentials',
  pushes: 'The delivery state of exported notifications',
};

let server: TestServer;
let account: CompleteAccount;
let archive: Awaited<ReturnType<typeof downloadArchive>>;

beforeAll(async () => {
  server = await startTestServer();
  addPassesWithDrop(server);
  await createCompleteAccount(server);
  account = await createCompleteAccount(server);
  archive = await downloadArchive(account);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

async function downloadArchive({ api }: TestProducer) {
  const files = unzipSync(await api.exportAccount());
  const readText = (path: string) => new TextDecoder().decode(files[path]);
  const readRows = (path: string) =>
    Papa.parse(readText(path), { header: true, delimiter: ';' }).data;
  const paths = Object.keys(files);
  return { files, paths, readText, readRows, readAllText: () => paths.map(readText).join('\n') };
}

test("each owned table has a file with exactly the owner's number of rows", async () => {
  const tables = Object.entries(await readOwnedRows(server, account.profile.id)).filter(
    ([table]) => !(table in REASONS_BY_TABLE_WITHOUT_FILE),
  );

  for (const [table, rows] of tables) {
    const name = table === 'profiles' ? 'profile' : table.replaceAll('_', '-');
    expect.soft(archive.readRows(`${name}.csv`), table).toHaveLength(rows.length);
  }
});

test.each(['displayName', 'fieldName', 'note', 'purpose', 'reason'] as const)(
  'the archive holds the typed %s',
  (name) => {
    expect(archive.readAllText()).toContain(account.texts[name]);
  },
);

test('the archive holds no password hash or unmasked national ID', () => {
  expect(archive.readAllText()).not.toMatch(new RegExp(`argon2|${NATIONAL_ID}`));
});

test("an activity's row has its date and figures as a spreadsheet reads them", () => {
  expect(archive.readRows('activities.csv')).toMatchObject([
    { date: '2026-06-10', qty: '12,5', costLira: '1250,5' },
  ]);
});

test("an activity's row names the file of its photo", async () => {
  const [{ photo: path }] = archive.readRows('activities.csv');

  expect(archive.files[path]).toEqual(
    await account.api.getActivityPhoto({ params: account.activity }),
  );
});

test('the archive holds the records that an application froze', async () => {
  const { application: params, api } = account;

  const text = archive.readText(`submitted-records/${params.referenceNumber}.json`);

  expect(JSON.parse(text)).toEqual((await api.getSubmission({ params })).records);
});

test('the README describes every table', () => {
  const describedPaths = archive.readText('README.txt').match(/\S+\.csv/g);

  expect(describedPaths.sort()).toEqual(
    archive.paths.filter((path) => path.endsWith('.csv')).sort(),
  );
});

test('a name that reads as a formula stays text', async () => {
  const producer = await server.signUp();
  await createTestField(producer, { name: '=1+1' });

  expect((await downloadArchive(producer)).readRows('fields.csv')).toMatchObject([
    { name: "'=1+1" },
  ]);
});

test('a failure of the file store aborts the download instead of omitting a photo', async () => {
  vi.spyOn(server.services.fileStore, 'getFile').mockRejectedValue(new Error('EIO'));

  await expect(account.api.exportAccount()).rejects.toThrow('GET /me/export failed');
});

test('an account with 500 fields and 1,000 photos is exported whole', async () => {
  const producer = await server.signUp();
  await server.settle();
  await server.services.pool.query(
    `with copies as (
       insert into fields (owner_id, name, irrigated, polygon, area_ha, bounds, center_latitude,
         center_longitude, created_at, updated_at)
       select $1, name, irrigated, polygon, area_ha, bounds, center_latitude, center_longitude,
         created_at, updated_at
       from fields, generate_series(1, 500) where id = $2
       returning id
     )
     insert into activities
       (id, owner_id, field_id, type, date, is_final_harvest, photo_id, photo_key, entered_at)
     select gen_random_uuid(), $1, copies.id, type, date, false, photo_id, photo_key, entered_at
     from copies, generate_series(1, 2), activities where field_id = $2`,
    [producer.profile.id, account.field.id],
  );

  const { paths, readRows } = await downloadArchive(producer);

  expect(readRows('fields.csv')).toHaveLength(500);
  expect(readRows('activities.csv')).toHaveLength(1000);
  expect(paths.filter((path) => path.startsWith('photos/'))).toHaveLength(1000);
});
