import { afterAll, beforeAll, expect, test } from 'vitest';

import { NATIONAL_ID, saveTestDraft } from '../../support/test-applications';
import { addPassesWithDrop } from '../../support/test-scenes';
import { startTestServer, type TestServer } from '../../support/test-server';
import { inviteStaff, signInStaff, STAFF_PASSWORD } from '../../support/test-staff';
import { type CompleteAccount, createCompleteAccount } from './complete-account';
import { dumpStorage, findValues } from './dump-storage';

let server: TestServer;
let account: CompleteAccount;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'debug' } });
  addPassesWithDrop(server);
  // The digits of the default number occur by chance in a logged time, such as 8.1235550000001.
  account = await createCompleteAccount(server, '+905327481936');
});
afterAll(() => server.stop());

async function dumpStorageAndLogs() {
  return { ...(await dumpStorage(server)), logs: server.logLines.join('') };
}

test('the dump covers the tables and the logs', async () => {
  const matches = findValues(await dumpStorageAndLogs(), [account.application.id]);

  expect(matches.map(({ location }) => location)).toEqual(
    expect.arrayContaining(['public.applications', 'logs']),
  );
});

test('no national ID is in clear, whether it was saved, revealed or refused', async () => {
  await expect(saveTestDraft(account, { amount: -1 })).rejects.toThrow('invalidInput');

  expect(findValues(await dumpStorageAndLogs(), [NATIONAL_ID])).toEqual([]);
});

test('no code is in clear, whether used or not', async () => {
  const codes = server.messages.flatMap(({ text }) => /\b\d{6}\b/.exec(text) ?? []);
  // Six digits also occur by chance inside ids, hashes and fractions.
  const codePattern = new RegExp(`(?<![\\w.-])(${codes.join('|')})(?![\\w-])`);

  const text = Object.values(await dumpStorageAndLogs()).join('\n');

  expect(codes).toHaveLength(2);
  expect(codePattern.exec(text)?.[0]).toBeUndefined();
});

test("no producer's token or password is in clear", async () => {
  const secrets = [account.token, account.texts.password];

  expect(findValues(await dumpStorageAndLogs(), secrets)).toEqual([]);
});

test("no staff member's token, invitation, TOTP secret or password is in clear", async () => {
  const { token, totpSecret } = await signInStaff(server);
  const invitation = await inviteStaff(server);
  const secrets = [token, totpSecret, invitation.token, STAFF_PASSWORD];

  expect(findValues(await dumpStorageAndLogs(), secrets)).toEqual([]);
});

test('the logs hold no contact, push token or typed text', () => {
  const values = [account.contact.slice(-10), account.pushToken, ...Object.values(account.texts)];

  expect(findValues({ logs: server.logLines.join('') }, values)).toEqual([]);
});
