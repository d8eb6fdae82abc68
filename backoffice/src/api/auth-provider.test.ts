import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '../../../test/support/test-server';
import { createStaffClient, signInStaff, type TestStaff } from '../../../test/support/test-staff';
import { createAuthProvider } from './auth-provider';
import { createSession } from './session';

const RESOURCES = [{ name: 'applications', access: 'creditOfficer' }];

let server: TestServer;
let admin: TestStaff;

beforeAll(async () => {
  server = await startTestServer();
  admin = await signInStaff(server, 'admin');
});
afterAll(() => server.stop());

async function signInOfficer() {
  const storedItems = new Map<string, string>();
  const fetchSpy = vi.fn(fetch);
  const session = createSession({
    baseUrl: server.apiUrl,
    fetch: fetchSpy,
    storage: {
      getItem: (key) => storedItems.get(key) ?? null,
      setItem: (key, value) => storedItems.set(key, value),
      removeItem: (key) => storedItems.delete(key),
    },
  });
  const authProvider = createAuthProvider(session, RESOURCES);
  const { member, getCredentials } = await signInStaff(server, 'creditOfficer');
  await authProvider.login(getCredentials());
  return { authProvider, session, fetchSpy, params: { id: member.id } };
}

test('a changed role applies without a new sign-in', async () => {
  const { authProvider, params } = await signInOfficer();
  expect(await authProvider.canAccess({ resource: 'applications' })).toBe(true);

  await admin.api.changeStaffRole({ params, body: { role: 'editor' } });
  await authProvider.checkAuth({});

  expect(await authProvider.canAccess({ resource: 'applications' })).toBe(false);
});

test('a deactivated account is signed out', async () => {
  const { authProvider, params } = await signInOfficer();

  await admin.api.deactivateStaffMember({ params });

  await expect(authProvider.checkAuth({})).rejects.toThrow('unauthenticated');
});

test('an unreachable server signs nobody out', async () => {
  const { authProvider, fetchSpy } = await signInOfficer();

  fetchSpy.mockRejectedValue(new TypeError('fetch failed'));

  await expect(authProvider.checkAuth({})).resolves.toBeUndefined();
});

test('sign-out revokes the token on the server', async () => {
  const { authProvider, session } = await signInOfficer();
  const client = createStaffClient(server, session.getAccount().token);

  await authProvider.logout({});

  await expect(client.getCurrentStaffMember()).rejects.toThrow('401');
});

test('sign-out removes the token also when the server is unreachable', async () => {
  const { authProvider, session, fetchSpy } = await signInOfficer();
  fetchSpy.mockRejectedValue(new TypeError('fetch failed'));

  await authProvider.logout({});

  expect(session.getAccount()).toBeUndefined();
});
