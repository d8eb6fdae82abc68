import { randomBytes } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { readOwnedRows } from '../../../../test/support/owned-rows';
import {
  listTestApplications,
  NATIONAL_ID,
  saveTestDraft,
  submitTestApplication,
} from '../../../../test/support/test-applications';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { signInStaff, type TestStaff } from '../../../../test/support/test-staff';
import { decryptNationalId, encryptNationalId } from './national-id-cipher';

let server: TestServer;
let admin: TestStaff;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'debug' } });
  admin = await signInStaff(server);
});
afterAll(() => server.stop());

test('no reply, error, row or log line holds the national ID', async () => {
  const producer = await server.signUp();
  const params = await saveTestDraft(producer);
  const outputs = [
    params,
    await saveTestDraft(producer).catch((error) => error.problem),
    await saveTestDraft(producer, { nationalId: `${NATIONAL_ID}0` }).catch(
      (error) => error.problem,
    ),
    await producer.api.submitApplication({ params }),
    await listTestApplications(producer),
    await admin.api.searchApplications({ query: {}, body: { search: NATIONAL_ID } }),
    await admin.api.getApplication({ params }),
    await admin.api.moveApplication({ params, body: { status: 'approved' } }),
    await readOwnedRows(server, producer.profile.id),
    server.logLines,
  ];

  expect(JSON.stringify(outputs)).not.toContain(NATIONAL_ID);
  expect(JSON.stringify(outputs)).not.toContain(Buffer.from(NATIONAL_ID).toString('hex'));
});

test.each([
  ['keeps its national ID when the edit has none', undefined, NATIONAL_ID],
  ['takes the national ID of an edit', '19090909018', '19090909018'],
])('a draft %s', async (_description, nationalId, expectedNationalId) => {
  const producer = await server.signUp();
  const params = await saveTestDraft(producer);

  await saveTestDraft(producer, { nationalId }, params.id);
  await producer.api.submitApplication({ params });

  expect(await admin.api.revealNationalId({ params })).toEqual({ nationalId: expectedNationalId });
});

test('each reveal is audited', async () => {
  const params = await submitTestApplication(await server.signUp());

  await admin.api.revealNationalId({ params });
  await admin.api.revealNationalId({ params });

  const { items } = await admin.api.listAuditEntries({
    query: { targetId: String(params.referenceNumber) },
  });
  const expectedEntry = { action: 'nationalIdRevealed', staffId: admin.member.id };
  expect(items).toMatchObject([expectedEntry, expectedEntry]);
});

describe('the cipher', () => {
  const [oldKey, newKey] = [randomBytes(32).toString('base64'), randomBytes(32).toString('base64')];
  const rotatedSettings = { NATIONAL_ID_KEYS: [newKey, oldKey] };

  test('decrypts with a key that is no longer the first', () => {
    const encrypted = encryptNationalId({ NATIONAL_ID_KEYS: [oldKey] }, 'first', NATIONAL_ID);

    expect(decryptNationalId(rotatedSettings, 'first', encrypted)).toBe(NATIONAL_ID);
  });

  test('encrypts with the first key', () => {
    const encrypted = encryptNationalId(rotatedSettings, 'first', NATIONAL_ID);

    expect(decryptNationalId({ NATIONAL_ID_KEYS: [newKey] }, 'first', encrypted)).toBe(NATIONAL_ID);
  });

  test("refuses another application's ciphertext", () => {
    const encrypted = encryptNationalId(rotatedSettings, 'first', NATIONAL_ID);

    expect(() => decryptNationalId(rotatedSettings, 'second', encrypted)).toThrow('No key');
  });
});
