import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@farm/core/calendar/durations';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { APPROVAL, enablePushes, registerPhone } from '../../../../test/support/test-notifications';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { notifyOwners } from '../notifications/add-notifications';

const PASSWORD = 'first password';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const generateEmail = () => `${randomUUID()}@example.org`;

function expectProblem(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ problem: { code } });
}

async function requestCode(contact: string) {
  await server.createClient().requestCode({ body: { contact } });
  return server.readCode(contact);
}

async function createOldSession() {
  const producer = await server.signUp({ password: PASSWORD });
  server.advanceClock(11 * MINUTE_MS);
  return producer;
}

async function changeContact({ api }: TestProducer, contact = generateEmail()) {
  return api.changeContact({ body: { contact, code: await requestCode(contact) } });
}

function changePassword({ api }: TestProducer) {
  return api.changePassword({ body: { password: 'second password' } });
}

function logIn(contact: string, password: string) {
  return server.createClient().logIn({ body: { contact, password } });
}

test.each([
  ['PUT', '/me/contact'],
  ['PUT', '/me/password'],
  ['GET', '/me/export'],
  ['DELETE', '/me'],
])('%s %s refuses a sign-in that is 11 minutes old', async (method, path) => {
  const { token } = await createOldSession();

  const response = await server.sendRequest(method, path, { token });

  expect(await response.json()).toMatchObject({ status: 403, code: 'recentSignInRequired' });
});

describe('reauthentication', () => {
  test('by password makes the session recent', async () => {
    const { api } = await createOldSession();

    await api.reauthenticate({ body: { password: PASSWORD } });

    await expect(api.checkRecentSignIn()).resolves.toBeUndefined();
  });

  test('by code makes the session recent', async () => {
    const { api, contact } = await createOldSession();

    await api.reauthenticate({ body: { code: await requestCode(contact) } });

    await expect(api.checkRecentSignIn()).resolves.toBeUndefined();
  });

  test("refuses another contact's code", async () => {
    const { api } = await createOldSession();
    const code = await requestCode(generateEmail());

    await expectProblem(api.reauthenticate({ body: { code } }), 'invalidCode');
  });

  test('refuses the right password after ten wrong ones', async () => {
    const { api } = await createOldSession();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await expectProblem(api.reauthenticate({ body: { password: 'wrong' } }), 'wrongPassword');
    }

    await expectProblem(api.reauthenticate({ body: { password: PASSWORD } }), 'rateLimited');
  });

  test("does not make the account's other sessions recent", async () => {
    const oldSession = await createOldSession();
    const { api } = await server.signUp({ contact: oldSession.contact });

    await api.reauthenticate({ body: { password: PASSWORD } });

    await expectProblem(oldSession.api.checkRecentSignIn(), 'recentSignInRequired');
  });

  test('does not extend a session beyond a year', async () => {
    const { api } = await createOldSession();
    for (let elapsedDays = 0; elapsedDays < 360; elapsedDays += 60) {
      server.advanceClock(60 * DAY_MS);
      await api.reauthenticate({ body: { password: PASSWORD } });
    }

    server.advanceClock(6 * DAY_MS);

    await expectProblem(api.getProfile(), 'unauthenticated');
  });
});

describe('a contact change', () => {
  test('replaces the old contact', async () => {
    const email = generateEmail();

    const profile = await changeContact(await server.signUp(), email);

    expect(profile).toMatchObject({ email, phone: null });
  });

  test('is reported to the old contact', async () => {
    const producer = await server.signUp();
    await producer.api.updateProfile({ body: { language: 'en' } });

    await changeContact(producer);

    expect(server.messages[0]).toMatchObject({
      to: producer.contact,
      text: expect.stringContaining('If this was not you'),
    });
  });

  test('succeeds when the old contact is unreachable', async () => {
    const producer = await server.signUp();
    server.standIns.sms.setFault({ kind: 'status', status: 403 });
    onTestFinished(() => server.standIns.sms.setFault(undefined));

    await expect(changeContact(producer)).resolves.toMatchObject({ phone: null });
  });

  test('does not deadlock with a job that notifies its other phone', async () => {
    const producer = await server.signUp();
    await enablePushes(await server.signUp({ contact: producer.contact }), 'application');
    const event = { ownerIds: [producer.profile.id], eventKey: randomUUID(), content: APPROVAL };

    const { change } = await server.services.db.transaction().execute(async (trx) => {
      await trx.selectFrom('profiles').select('id').forKeyShare().execute();
      const change = changeContact(producer);
      await waitForBlockedQuery(server);
      await notifyOwners(trx, event, server.clock.now());
      return { change };
    });

    expect(await change).toMatchObject({ phone: null });
  });

  test("refuses the old contact's code", async () => {
    const { api, contact } = await server.signUp();
    const body = { contact: generateEmail(), code: await requestCode(contact) };

    await expectProblem(api.changeContact({ body }), 'invalidCode');
  });

  test('answers a wrong code alike for a contact with an account and one without', async () => {
    const { token } = await server.signUp();
    const sendWrongCode = async (contact: string) => {
      const body = { contact, code: '000000' };
      return (await server.sendRequest('PUT', '/me/contact', { token, body })).json();
    };

    const takenReply = await sendWrongCode((await server.signUp()).contact);

    expect(takenReply).toEqual(await sendWrongCode(generateEmail()));
  });

  test("refuses another account's contact once its code is given", async () => {
    const other = await server.signUp();

    await expectProblem(changeContact(await server.signUp(), other.contact), 'contactInUse');
  });
});

test('a password change replaces the old password', async () => {
  const producer = await server.signUp({ password: PASSWORD });

  await changePassword(producer);

  await expectProblem(logIn(producer.contact, PASSWORD), 'invalidCredentials');
  await expect(logIn(producer.contact, 'second password')).resolves.toHaveProperty('token');
});

test('of two sessions that change the password at once, one succeeds', async () => {
  const first = await server.signUp();
  const second = await server.signUp({ contact: first.contact });

  const results = await Promise.allSettled([changePassword(first), changePassword(second)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

describe.each([
  ['a contact change', changeContact],
  ['a password change', changePassword],
  ['signing out other phones', ({ api }: TestProducer) => api.logOutOthers()],
])('%s', (_name, applyChange) => {
  test('ends the other sessions', async () => {
    const caller = await server.signUp();
    const otherSession = await server.signUp({ contact: caller.contact });

    await applyChange(caller);

    await expectProblem(otherSession.api.getProfile(), 'unauthenticated');
  });

  test("keeps only the caller's push token", async () => {
    const caller = await server.signUp();
    const token = await registerPhone(caller);
    await registerPhone(await server.signUp({ contact: caller.contact }));

    await applyChange(caller);

    const query = server.services.db.selectFrom('pushTokens').select('token');
    expect(await query.where('ownerId', '=', caller.profile.id).execute()).toEqual([{ token }]);
  });
});
