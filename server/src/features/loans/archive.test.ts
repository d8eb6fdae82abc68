import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { LoanApplication } from '@farm/core/loans/schemas';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import {
  listTestApplications,
  NATIONAL_ID,
  saveTestDraft,
  setApplicationStatus,
  submitTestApplication,
} from '../../../../test/support/test-applications';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { decryptNationalId } from './national-id-cipher';

let archiveDirectory: string;
let server: TestServer;
let producer: TestProducer;
let draft: LoanApplication;
let exportDirectory: string;

beforeAll(async () => {
  archiveDirectory = await mkdtemp(join(tmpdir(), 'farm-archive-'));
  server = await startTestServer({ environment: { ARCHIVE_DIRECTORY: archiveDirectory } });
});
beforeEach(async () => {
  producer = await server.signUp();
  draft = await saveTestDraft(producer);
  exportDirectory = join(archiveDirectory, String(draft.referenceNumber));
});
afterAll(async () => {
  await server.stop();
  await rm(archiveDirectory, { recursive: true });
});

async function listExportedStatuses(directory = exportDirectory) {
  return (await readdir(directory)).map((fileName) => fileName.split('-')[0]).sort();
}

async function readExportFiles(status: string) {
  const fileName = (await readdir(exportDirectory)).find((name) => name.startsWith(status));
  return unzipSync(await readFile(join(exportDirectory, fileName)));
}

async function readExport(status: string) {
  const files = await readExportFiles(status);
  return JSON.parse(new TextDecoder().decode(files['application.json']));
}

async function submitAndApprove() {
  const submitted = await producer.api.submitApplication({ params: draft });
  await setApplicationStatus(server, draft.id, 'underReview');
  await setApplicationStatus(server, draft.id, 'approved');
  await server.settle();
  return submitted;
}

test('the consent text names the archive in both languages', () => {
  expect(draft.consentText).toEqual({
    en: expect.stringContaining('archive'),
    tr: expect.stringContaining('arşiv'),
  });
});

test('the submission and the decision each write an export', async () => {
  await submitAndApprove();

  expect(await listExportedStatuses()).toEqual(['approved', 'submitted']);
});

test('a reference number that a restored database gives out again overwrites no export', async () => {
  server.clock.set(new Date('2026-06-16T10:00:00Z'));
  await producer.api.submitApplication({ params: draft });
  await server.settle();
  await sql`
    delete from applications;
    alter table applications alter reference_number restart with ${sql.lit(draft.referenceNumber)}
  `.execute(server.services.db);

  server.clock.set(new Date('2026-06-17T10:00:00Z'));
  await submitTestApplication(await server.signUp());
  await server.settle();

  expect((await readdir(exportDirectory)).sort()).toEqual([
    expect.stringMatching(/^submitted-20260616T10\d{4}Z\.zip$/),
    expect.stringMatching(/^submitted-20260617T10\d{4}Z\.zip$/),
  ]);
});

test('an export holds the application and the PDF of its records', async () => {
  await submitAndApprove();

  expect(Object.keys(await readExportFiles('submitted'))).toEqual([
    'application.json',
    'record.pdf',
  ]);
});

test('a withdrawn draft writes no export', async () => {
  await producer.api.withdrawApplication({ params: draft });
  await server.runJob('archiveApplications');

  await expect(readdir(exportDirectory)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('an export holds the national ID only in encrypted form', async () => {
  await submitAndApprove();

  const exported = await readExport('approved');
  const encrypted = Buffer.from(exported.encryptedNationalId, 'base64');
  expect(JSON.stringify(exported)).not.toContain(NATIONAL_ID);
  expect(decryptNationalId(server.services.settings, exported.id, encrypted)).toBe(NATIONAL_ID);
});

test('an account is not deleted while the export of a decision made meanwhile is pending', async () => {
  const putFile = vi.spyOn(server.services.archive, 'putFile');
  onTestFinished(() => putFile.mockRestore());
  putFile.mockRejectedValue(new Error('The store is unavailable'));
  await producer.api.submitApplication({ params: draft });
  await server.settle();
  putFile.mockImplementationOnce(async () => {
    await setApplicationStatus(server, draft.id, 'approved');
  });

  expect((await server.sendRequest('DELETE', '/me', producer)).status).toBe(503);
  expect(await listTestApplications(producer)).toMatchObject([{ status: 'approved' }]);
});

describe('when the store fails during the submission and the decision', () => {
  let submitted: LoanApplication;
  const repairStore = () => rm(exportDirectory, { recursive: true });

  beforeEach(async () => {
    // A file in the directory's place makes every write of this application fail.
    await writeFile(exportDirectory, '');
    submitted = await submitAndApprove();
    return repairStore;
  });

  test('a later run writes the application as it stood at each event', async () => {
    await repairStore();
    await server.runJob('archiveApplications');

    expect(await readExport('submitted')).toMatchObject(submitted);
    expect(await readExport('approved')).toMatchObject({ status: 'approved' });
  });

  test("another application's export is still written", async () => {
    const { referenceNumber } = await submitTestApplication(await server.signUp());
    await server.settle();

    expect(await listExportedStatuses(join(archiveDirectory, String(referenceNumber)))).toEqual([
      'submitted',
    ]);
  });

  test('deleting the account writes the pending exports first', async () => {
    await repairStore();
    await server.sendRequest('DELETE', '/me', producer);

    expect(await listExportedStatuses()).toEqual(['approved', 'submitted']);
  });

  test('the account is not deleted while the store still fails', async () => {
    expect((await server.sendRequest('DELETE', '/me', producer)).status).toBe(503);
    expect(await listTestApplications(producer)).toHaveLength(1);
  });
});
