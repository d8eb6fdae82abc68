import { MINUTE_MS } from '@farm/core/calendar/durations';
import { once } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { redeemCode } from './codes';

const PASSWORD = 'correct horse';

let server: TestServer;
let contactCount = 0;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.standIns.sms.setFault(undefined));
afterAll(() => server.stop());

const createContact = () => `producer${++contactCount}@farm.example`;
const withProblem = (code: string) => ({ problem: { code } });

async function requestCode(contact: string) {
  await server.createClient().requestCode({ body: { contact } });
  return server.readCode();
}

function verifyCode(contact: string, code: string) {
  return server.createClient().verifyCode({ body: { contact, code } });
}

function logIn(contact: string, password: string) {
  return server.createClient().logIn({ body: { contact, password } });
}

function repeatConcurrently<Result>(count: number, action: () => Promise<Result>) {
  return Promise.allSettled(Array.from({ length: count }, action));
}

const createWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('sign-in by code', () => {
  test('creates the account with the given name', async () => {
    const { profile } = await server.signUp({ displayName: 'Producer A' });
    expect(profile).toMatchObject({ displayName: 'Producer A', hasPassword: false });
  });

  test('treats null for an optional property as absent', async () => {
    const contact = createContact();
    const body = { contact, code: await requestCode(contact), displayName: null, password: null };
    const { profile } = await server.createClient().verifyCode({ body });
    expect(profile).toMatchObject({ displayName: '', hasPassword: false });
  });

  test('creates no account before the code is verified', async () => {
    const contact = createContact();
    await requestCode(contact);
    const query = server.services.db
      .selectFrom('profiles')
      .selectAll()
      .where('email', '=', contact);
    expect(await query.execute()).toEqual([]);
  });

  test.each([
    ['0532 111 22 33', '+905321112233'],
    [' Grower@Farm.Example', 'grower@farm.example'],
  ])('treats "%s" and "%s" as one account', async (typed, canonical) => {
    const first = await verifyCode(typed, await requestCode(typed));
    const second = await verifyCode(canonical, await requestCode(canonical));
    expect(second.profile.id).toBe(first.profile.id);
  });

  test('keeps the name of an existing account', async () => {
    const { contact } = await server.signUp({ displayName: 'Producer A' });
    const { profile } = await server.signUp({ contact, displayName: 'Producer B' });
    expect(profile.displayName).toBe('Producer A');
  });

  test('sends an SMS with its Turkish letters intact', async () => {
    await server.createClient().requestCode({ body: { contact: '05321110001', language: 'tr' } });
    expect(server.messages[0]).toEqual({
      channel: 'sms',
      to: '+905321110001',
      text: expect.stringContaining('paylaşmayın'),
    });
  });

  test('refuses an SMS to a country outside the settings', async () => {
    await expect(requestCode('+447400123456')).rejects.toMatchObject(
      withProblem('smsCountryUnsupported'),
    );
  });

  test('reports a gateway that refuses the SMS', async () => {
    server.standIns.sms.setFault({ kind: 'status', status: 403 });
    await expect(requestCode('05321110002')).rejects.toMatchObject(
      withProblem('codeDeliveryFailed'),
    );
  });

  test('refuses a wrong code', async () => {
    const contact = createContact();
    const wrongCode = createWrongCode(await requestCode(contact));
    await expect(verifyCode(contact, wrongCode)).rejects.toMatchObject(withProblem('invalidCode'));
  });

  test("refuses another contact's code", async () => {
    const code = await requestCode(createContact());
    await expect(verifyCode(createContact(), code)).rejects.toMatchObject(
      withProblem('invalidCode'),
    );
  });

  test('accepts a code once, also from concurrent requests', async () => {
    const contact = createContact();
    const code = await requestCode(contact);
    const results = await repeatConcurrently(4, () => verifyCode(contact, code));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('accepts a code after 4 minutes', async () => {
    const contact = createContact();
    const code = await requestCode(contact);
    server.advanceClock(4 * MINUTE_MS);
    await expect(verifyCode(contact, code)).resolves.toHaveProperty('token');
  });

  test('refuses a code after 5 minutes', async () => {
    const contact = createContact();
    const code = await requestCode(contact);
    server.advanceClock(5 * MINUTE_MS);
    await expect(verifyCode(contact, code)).rejects.toMatchObject(withProblem('expiredCode'));
  });

  test('accepts the right code at the fifth attempt', async () => {
    const contact = createContact();
    const code = await requestCode(contact);
    await repeatConcurrently(4, () => verifyCode(contact, createWrongCode(code)));
    await expect(verifyCode(contact, code)).resolves.toHaveProperty('token');
  });

  test('refuses the right code at the sixth attempt', async () => {
    const contact = createContact();
    const code = await requestCode(contact);
    await repeatConcurrently(5, () => verifyCode(contact, createWrongCode(code)));
    await expect(verifyCode(contact, code)).rejects.toMatchObject(
      withProblem('tooManyCodeAttempts'),
    );
  });

  test('refuses a code that is inserted after the attempt count is updated', async () => {
    const { db } = server.services;
    const address = createContact();
    const code = await requestCode(address);
    const rows = await db.deleteFrom('signInCodes').returningAll().execute();
    const issueCode = once(() => db.insertInto('signInCodes').values(rows).execute());
    const dbWithLateCode = db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: ({ result }) => issueCode().then(() => result),
    });

    const attempt = redeemCode(
      { ...server.services, db: dbWithLateCode },
      { contact: { address }, code },
      () => Promise.resolve(),
    );

    await expect(attempt).rejects.toMatchObject({ code: 'invalidCode' });
  });

  test('sends five codes an hour to one contact', async () => {
    const contact = createContact();
    await repeatConcurrently(7, () => requestCode(contact));
    expect(server.messages.filter(({ to }) => to === contact)).toHaveLength(5);
  });
});

describe('sign-in by password', () => {
  test('accepts the password that was set with a code', async () => {
    const { contact, profile } = await server.signUp({ password: PASSWORD });
    expect((await logIn(contact, PASSWORD)).profile.id).toBe(profile.id);
  });

  test('answers the same for a wrong password and an unknown contact', async () => {
    const { contact } = await server.signUp({ password: PASSWORD });
    const [known, unknown] = await Promise.all(
      [contact, createContact()].map((address) => logIn(address, 'wrong').catch((error) => error)),
    );
    expect(known.problem.code).toBe('invalidCredentials');
    expect(unknown.problem).toEqual(known.problem);
  });

  test('refuses the previous password after a reset by code', async () => {
    const { contact } = await server.signUp({ password: PASSWORD });
    await server.signUp({ contact, password: 'another password' });
    await expect(logIn(contact, PASSWORD)).rejects.toMatchObject(withProblem('invalidCredentials'));
  });

  test('keeps the password after a sign-in by code alone', async () => {
    const { contact } = await server.signUp({ password: PASSWORD });
    await server.signUp({ contact });
    await expect(logIn(contact, PASSWORD)).resolves.toHaveProperty('token');
  });

  test('refuses the right password after ten wrong ones', async () => {
    const { contact } = await server.signUp({ password: PASSWORD });
    await repeatConcurrently(10, () => logIn(contact, 'wrong'));
    await expect(logIn(contact, PASSWORD)).rejects.toMatchObject(withProblem('rateLimited'));
  });

  test('accepts a password that was reset after ten wrong ones', async () => {
    const { contact } = await server.signUp({ password: 'forgotten password' });
    await repeatConcurrently(10, () => logIn(contact, 'wrong'));
    await server.signUp({ contact, password: PASSWORD });
    await expect(logIn(contact, PASSWORD)).resolves.toHaveProperty('token');
  });
});
