import { DAY_MS } from '@farm/core/calendar/durations';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { registerPhone } from '../../../../test/support/test-notifications';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { createSessionResumer } from './sessions';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function getProfileStatus(token: string) {
  return (await server.sendRequest('GET', '/me', { token })).status;
}

test('a token has 256 bits', async () => {
  const { token } = await server.signUp();
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
});

test('signing out ends only that session', async () => {
  const first = await server.signUp();
  const second = await server.signUp({ contact: first.contact });
  await first.api.logOut();
  expect([await getProfileStatus(first.token), await getProfileStatus(second.token)]).toEqual([
    401, 200,
  ]);
});

test('ending a session does not deadlock with the replacement of its push token', async () => {
  const producer = await server.signUp();
  await registerPhone(producer);

  const { replacement } = await server.services.db.transaction().execute(async (trx) => {
    await trx.selectFrom('sessions').select('id').forUpdate().execute();
    const replacement = registerPhone(producer);
    await waitForBlockedQuery(server);
    await trx.deleteFrom('sessions').execute();
    return { replacement };
  });

  await expect(replacement).resolves.toBeDefined();
});

test('tokens that are looked up together each resolve to their own session', async () => {
  const [first, signedOut, last] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  await signedOut.api.logOut();
  const resumeSession = createSessionResumer(server.services);

  const sessions = await Promise.all(
    [last, signedOut, first, last].map(({ token }) => resumeSession(token, server.clock.now())),
  );

  expect(sessions.map((session) => session?.ownerId)).toEqual([
    last.profile.id,
    undefined,
    first.profile.id,
    last.profile.id,
  ]);
});

test('a token in use fails as soon as another process revokes it', async () => {
  const { api, profile, token } = await server.signUp();
  await api.getProfile();

  await server.services.db.deleteFrom('sessions').where('ownerId', '=', profile.id).execute();

  expect(await getProfileStatus(token)).toBe(401);
});

test('setting a password ends the other sessions', async () => {
  const { contact, token } = await server.signUp();
  await server.signUp({ contact, password: 'correct horse' });
  expect(await getProfileStatus(token)).toBe(401);
});

test('a session expires 90 days after its last use', async () => {
  const { token } = await server.signUp();
  server.advanceClock(90 * DAY_MS);
  expect(await getProfileStatus(token)).toBe(401);
});

test('a session in use expires a year after its sign-in', async () => {
  const { token } = await server.signUp();
  const statuses = [];
  for (const days of [89, 89, 89, 89, 8, 1]) {
    server.advanceClock(days * DAY_MS);
    statuses.push(await getProfileStatus(token));
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 401]);
});

test('the purge deletes expired sessions and keeps live ones', async () => {
  await server.signUp();
  server.advanceClock(91 * DAY_MS);
  const { profile } = await server.signUp();
  await server.runJob('purgeExpiredCredentials');
  const sessions = await server.services.db.selectFrom('sessions').select('ownerId').execute();
  expect(sessions).toEqual([{ ownerId: profile.id }]);
});
