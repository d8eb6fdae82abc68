import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createSession } from './session';

const MINUTE_MS = 60_000;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] }));
afterEach(() => void vi.useRealTimers());

function createAccount(memberId: string = crypto.randomUUID()) {
  const member = {
    id: memberId,
    email: 'editor@bank.example',
    role: 'editor',
    status: 'active',
    createdAt: '2026-06-15T09:00:00.000Z',
  };
  return { token: crypto.randomUUID(), member };
}

function startSession() {
  const storedItems = new Map<string, string>();
  const account = createAccount();
  const fetch = vi.fn(async () => Response.json({ ...account.member, timeZone: 'UTC' }));
  const session = createSession({
    baseUrl: 'https://bank.example',
    fetch,
    storage: {
      getItem: (key) => storedItems.get(key) ?? null,
      setItem: (key, value) => storedItems.set(key, value),
      removeItem: (key) => storedItems.delete(key),
    },
  });
  session.saveAccount(account);
  const sendRequest = () => session.callApi((api) => api.getCurrentStaffMember());
  return { session, account, fetch, sendRequest };
}

test('the account expires 30 minutes after the last request', async () => {
  const { session, sendRequest } = startSession();
  await sendRequest();

  vi.advanceTimersByTime(30 * MINUTE_MS);

  expect(session.getAccount()).toBeUndefined();
});

test('a keep-alive restarts the idle timeout', async () => {
  const { session, sendRequest } = startSession();
  await sendRequest();
  vi.advanceTimersByTime(29 * MINUTE_MS);

  await session.sendKeepAlive();
  vi.advanceTimersByTime(29 * MINUTE_MS);

  expect(session.getAccount()).toBeDefined();
});

test('no keep-alive is sent within a minute of a request', async () => {
  const { session, fetch, sendRequest } = startSession();
  await sendRequest();
  vi.advanceTimersByTime(MINUTE_MS - 1);

  await session.sendKeepAlive();

  expect(fetch).toHaveBeenCalledOnce();
});

test('a late 401 for an earlier token does not expire the next sign-in', async () => {
  const { session, account, fetch, sendRequest } = startSession();
  const problem = { status: 401, code: 'unauthenticated', title: 'Unauthorized', detail: '' };
  fetch.mockResolvedValue(Response.json(problem, { status: 401 }));

  const request = sendRequest();
  session.saveAccount(createAccount(account.member.id));

  await expect(request).rejects.toThrow('unauthenticated');
  expect(session.getAccount()).toBeDefined();
});
