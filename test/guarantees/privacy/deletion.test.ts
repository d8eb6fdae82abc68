import { computeKeyedHash } from '@farm/server/db/keyed-hash';
import { enqueueFieldJob } from '@farm/server/features/fields/field-jobs';
import { lockFields } from '@farm/server/features/fields/field-revisions';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { waitForBlockedQuery } from '../../support/database-locks';
import { readOwnedRows } from '../../support/owned-rows';
import { addTestPhoto, createTestActivity } from '../../support/test-activities';
import { createTestField } from '../../support/test-fields';
import { APPROVAL } from '../../support/test-notifications';
import { addPassesWithDrop } from '../../support/test-scenes';
import { startTestServer, type TestServer } from '../../support/test-server';
import { type CompleteAccount, createCompleteAccount } from './complete-account';
import { dumpStorage, findValues } from './dump-storage';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  addPassesWithDrop(server);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

describe('an account with every kind of record', () => {
  let account: CompleteAccount;
  let otherAccount: CompleteAccount;
  let ownedRows: Record<string, string[]>;
  let otherRows: Record<string, string[]>;
  let dumpBeforeDeletion: Record<string, string>;

  beforeAll(async () => {
    otherAccount = await createCompleteAccount(server);
    account = await createCompleteAccount(server);
    for (const fieldIds of [[account.field.id], [account.field.id, otherAccount.field.id]]) {
      await server.services.db
        .transaction()
        .execute((trx) => enqueueFieldJob(trx, 'updateZones', fieldIds, { delaySeconds: 3600 }));
    }
    ownedRows = await readOwnedRows(server, account.profile.id);
    otherRows = await readOwnedRows(server, otherAccount.profile.id);
    dumpBeforeDeletion = await dumpStorage(server);

    await account.api.deleteAccount();
    await server.settle();
  });

  function listIdsAndTexts() {
    const { contact, profile, pushToken, texts } = account;
    const ids = new Set(JSON.stringify(ownedRows).match(UUID_PATTERN));
    // Both accounts were sent the notice that holds this id.
    ids.delete(APPROVAL.applicationId);
    const hashes = [contact, profile.id].map((value) =>
      computeKeyedHash(server.services.settings, value),
    );
    return [...ids, ...hashes, ...Object.values(texts), contact.slice(-10), pushToken];
  }

  test('has a row in every owned table', () => {
    expect(Object.keys(ownedRows).filter((table) => ownedRows[table].length === 0)).toEqual([]);
  });

  test('is also found where no owner id is stored', () => {
    const matches = findValues(dumpBeforeDeletion, listIdsAndTexts());

    expect(matches.map(({ location }) => location)).toEqual(
      expect.arrayContaining([
        'fileStore',
        'public.field_batches',
        'public.push_tickets',
        'public.rate_limits',
        'public.sign_in_codes',
      ]),
    );
  });

  test('leaves nothing after its deletion', async () => {
    expect(findValues(await dumpStorage(server), listIdsAndTexts())).toEqual([]);
  });

  test("is deleted without a change to another account's rows", async () => {
    expect(await readOwnedRows(server, otherAccount.profile.id)).toEqual(otherRows);
  });

  test("is deleted without another account's photo", async () => {
    const photo = await otherAccount.api.getActivityPhoto({ params: otherAccount.activity });

    expect(photo.length).toBeGreaterThan(0);
  });

  test("is deleted without another account's part of a shared job", async () => {
    const dump = await dumpStorage(server);

    expect(dump['public.field_batches']).toContain(otherAccount.field.id);
  });
});

test('a photo that is being uploaded during the deletion is refused and leaves no file', async () => {
  const producer = await server.signUp();
  const activity = await createTestActivity(producer, (await createTestField(producer)).id);
  const { putFile } = server.services.fileStore;
  vi.spyOn(server.services.fileStore, 'putFile').mockImplementation(async (key, bytes) => {
    await producer.api.deleteAccount();
    await putFile(key, bytes);
  });

  await expect(addTestPhoto(producer, activity)).rejects.toMatchObject({
    problem: { status: 401 },
  });

  await server.settle();
  expect(findValues(await dumpStorage(server), [producer.profile.id])).toEqual([]);
});

test.each([
  ['POST', '/score/open', undefined],
  ['PATCH', '/me', { region: 'Konya' }],
  ['DELETE', '/me', undefined],
])('%s %s gets a 401 when it has waited for the deletion to commit', async (method, path, body) => {
  const { db } = server.services;
  const { profile, token } = await server.signUp();
  const deletion = await db.startTransaction().execute();
  await deletion.deleteFrom('profiles').where('id', '=', profile.id).execute();

  const response = server.sendRequest(method, path, { token, body });
  await waitForBlockedQuery(server);
  await deletion.commit().execute();

  expect(await (await response).json()).toMatchObject({ status: 401, code: 'unauthenticated' });
});

test('a sign-in by code during the deletion does not deadlock with it', async () => {
  const producer = await server.signUp();
  const { contact } = producer;
  const field = await createTestField(producer);
  // The field's own jobs would otherwise count as the blocked queries.
  await server.settle();
  await producer.api.requestCode({ body: { contact } });
  const imageryBatch = await server.services.db.startTransaction().execute();
  await lockFields(imageryBatch, [field.id]);

  const deletion = server.sendRequest('DELETE', '/me', producer);
  await waitForBlockedQuery(server);
  const signIn = producer.api.verifyCode({ body: { contact, code: server.readCode(contact) } });
  await waitForBlockedQuery(server, 2);
  await imageryBatch.commit().execute();

  expect(await Promise.all([deletion, signIn])).toMatchObject([
    { status: 204 },
    { token: expect.any(String) },
  ]);
});

test('the contact of a deleted account can sign up as a new account', async () => {
  const { api, contact, profile } = await server.signUp();
  await api.deleteAccount();

  const newAccount = await server.signUp({ contact });

  expect(newAccount.profile.id).not.toBe(profile.id);
});
