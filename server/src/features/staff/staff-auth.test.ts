import type { StaffApi } from '@farm/core/api/staff-route-table';
import { MINUTE_MS } from '@farm/core/calendar/durations';
import { Secret } from 'otpauth';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import {
  acceptStaffInvitation,
  createStaffClient,
  generateTotpCode,
  inviteStaff,
  signInStaff,
  STAFF_PASSWORD,
} from '../../../../test/support/test-staff';

let server: TestServer;
let client: StaffApi;

beforeAll(async () => {
  server = await startTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
  client = createStaffClient(server);
});
afterAll(() => server.stop());
// Staff credentials follow the system time, which stands still here unless a test advances it.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

function advanceMinutes(minutes: number) {
  vi.setSystemTime(Date.now() + minutes * MINUTE_MS);
}

async function expectProblem(request: Promise<unknown>, code: string) {
  await expect(request).rejects.toMatchObject({ problem: { code } });
}

async function countConcurrentSuccesses(sendRequest: () => Promise<unknown>) {
  const results = await Promise.allSettled(Array.from({ length: 5 }, sendRequest));
  return results.filter(({ status }) => status === 'fulfilled').length;
}

describe('an invitation', () => {
  async function prepareAcceptance() {
    const { token } = await inviteStaff(server, 'editor');
    const { totpSecret } = await client.readInvitation({ body: { token } });
    return { token, password: STAFF_PASSWORD, code: generateTotpCode(totpSecret) };
  }

  test('offers its TOTP secret in the URI that authenticators read', async () => {
    const { totpUri, totpSecret } = await client.readInvitation({
      body: await inviteStaff(server),
    });
    expect(totpSecret).toMatch(/^[A-Z2-7]{32}$/);
    expect(totpUri).toMatch(new RegExp(`^otpauth://totp/.+[?&]secret=${totpSecret}`));
  });

  test('signs its member in with the invited role', async () => {
    const { token } = await client.acceptInvitation({ body: await prepareAcceptance() });
    const member = await createStaffClient(server, token).getCurrentStaffMember();
    expect(member).toMatchObject({ role: 'editor', status: 'active' });
  });

  test('is accepted by only one of several concurrent requests', async () => {
    const body = await prepareAcceptance();
    expect(await countConcurrentSuccesses(() => client.acceptInvitation({ body }))).toBe(1);
  });

  test('no longer shows the TOTP secret once accepted', async () => {
    const body = await prepareAcceptance();
    await client.acceptInvitation({ body });
    await expectProblem(client.readInvitation({ body }), 'invalidInvitation');
  });

  test('expires after 48 hours', async () => {
    const body = await prepareAcceptance();
    advanceMinutes(48 * 60);
    await expectProblem(client.acceptInvitation({ body }), 'invalidInvitation');
  });

  test.each([
    ['a wrong code', { code: '000000' }, 'invalidCode'],
    ['a password of 11 characters', { password: 'x'.repeat(11) }, 'invalidInput'],
  ])('rejects %s and stays usable', async (_name, change, expectedCode) => {
    const body = await prepareAcceptance();
    await expectProblem(client.acceptInvitation({ body: { ...body, ...change } }), expectedCode);
    await expect(client.acceptInvitation({ body })).resolves.toHaveProperty('token');
  });
});

describe('sign-in', () => {
  test('accepts an e-mail address in Turkish capitals', async () => {
    const { member, getCredentials } = await signInStaff(server);
    const email = member.email.toLocaleUpperCase('tr');
    const signIn = await client.logInStaff({ body: { ...getCredentials(), email } });
    expect(signIn.member).toEqual(member);
  });

  test('gives one answer, whichever credential is wrong', async () => {
    const credentials = (await signInStaff(server)).getCredentials();
    const changes = [{ email: 'nobody@bank.example' }, { password: 'wrong' }, { code: '000000' }];
    const answers = new Set<string>();
    for (const change of changes) {
      const body = { ...credentials, ...change };
      answers.add(await (await server.sendRequest('POST', '/staff/api/login', { body })).text());
    }
    expect([...answers]).toEqual([expect.stringContaining('invalidCredentials')]);
  });

  test('accepts a code from only one of several concurrent requests', async () => {
    const body = (await signInStaff(server)).getCredentials();
    expect(await countConcurrentSuccesses(() => client.logInStaff({ body }))).toBe(1);
  });

  test('rejects the code that proved the enrolment', async () => {
    const { getCredentials, totpSecret } = await signInStaff(server);
    const body = { ...getCredentials(), code: generateTotpCode(totpSecret) };
    await expectProblem(client.logInStaff({ body }), 'invalidCredentials');
  });

  test.each([
    [-2, 401],
    [-1, 200],
    [1, 200],
    [2, 401],
  ])('answers a code that is %i steps off with %i', async (stepOffset, expectedStatus) => {
    const { getCredentials, totpSecret } = await signInStaff(server);
    advanceMinutes(5);
    const body = { ...getCredentials(), code: generateTotpCode(totpSecret, stepOffset) };
    const { status } = await server.sendRequest('POST', '/staff/api/login', { body });
    expect(status).toBe(expectedStatus);
  });

  test('rejects correct credentials after 10 failures', async () => {
    const body = (await signInStaff(server)).getCredentials();
    const wrongBody = { ...body, code: '000000' };
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await expectProblem(client.logInStaff({ body: wrongBody }), 'invalidCredentials');
    }
    await expectProblem(client.logInStaff({ body }), 'rateLimited');
  });

  test('accepts the credentials of a new invitation after 10 failures with the old ones', async () => {
    const admin = await signInStaff(server);
    const { member, getCredentials } = await signInStaff(server, 'editor');
    const wrongBody = { ...getCredentials(), password: 'a forgotten password' };
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await expectProblem(client.logInStaff({ body: wrongBody }), 'invalidCredentials');
    }

    const { token } = await admin.api.reinviteStaffMember({ params: member });
    const body = (await acceptStaffInvitation(server, token)).getCredentials();

    expect(await client.logInStaff({ body })).toMatchObject({ member });
  });

  test('succeeds behind a proxy that adds the port to X-Forwarded-For', async () => {
    const { status } = await fetch(`${server.apiUrl}/staff/api/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': '192.0.2.1:51234' },
      body: JSON.stringify((await signInStaff(server)).getCredentials()),
    });
    expect(status).toBe(200);
  });
});

describe('a session', () => {
  test('ends at sign-out', async () => {
    const { api } = await signInStaff(server);
    await api.logOutStaff();
    await expectProblem(api.getCurrentStaffMember(), 'unauthenticated');
  });

  test('ends after 30 idle minutes', async () => {
    const { api } = await signInStaff(server);
    advanceMinutes(30);
    await expectProblem(api.getCurrentStaffMember(), 'unauthenticated');
  });

  test('ends after 10 hours of steady use', async () => {
    const { api } = await signInStaff(server);
    for (let elapsedMinutes = 0; elapsedMinutes < 600; elapsedMinutes += 25) {
      await api.getCurrentStaffMember();
      advanceMinutes(25);
    }
    await expectProblem(api.getCurrentStaffMember(), 'unauthenticated');
  });
});

test('the staff tables and the log hold no token, password or TOTP secret', async () => {
  const invitation = await inviteStaff(server);
  const pendingInvitation = await inviteStaff(server);
  const { token, totpSecret } = await acceptStaffInvitation(server, invitation.token);
  const secretBytes = Buffer.from(Secret.fromBase32(totpSecret).bytes);
  const { rows } = await server.services.pool.query(`
    select t::text from staff_members t
    union all select t::text from staff_sessions t
    union all select t::text from audit_entries t`);

  const storedText = JSON.stringify([rows, server.logLines]);
  const secrets = [invitation.token, pendingInvitation.token, token, STAFF_PASSWORD, totpSecret];
  secrets.push(secretBytes.toString('hex'), secretBytes.toString('base64url'));
  expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
});
