import { expect, test } from 'vitest';

import { profile, respondWithProblem } from '../../../test/api-responses';
import { createMemorySecrets } from '../../../test/memory-secrets';
import { createSessionApi } from './session-api';
import { loadSessionStore } from './session-store';

async function createSignedInApi(fetch: () => Promise<Response>) {
  const secrets = createMemorySecrets();
  const store = await loadSessionStore(secrets);
  await store.startSession({ token: 'first', profile });
  const api = createSessionApi({ apiUrl: 'https://api.example.org', fetch }, store, 'first');
  return { api, store, secrets };
}

function createProblemFetch(status: number, code: string) {
  return async () => respondWithProblem(status, code);
}

test('a 401 ends the session and deletes its token', async () => {
  const { api, store, secrets } = await createSignedInApi(
    createProblemFetch(401, 'unauthenticated'),
  );

  await expect(api.getProfile()).rejects.toThrow('401');

  expect(store.getState()).toEqual({ session: null, endReason: 'revoked' });
  expect(await secrets.read('session')).toBeNull();
});

test.each([
  ['a 403', createProblemFetch(403, 'recentSignInRequired')],
  ['a 500', createProblemFetch(500, 'internalError')],
  ['a timeout', () => Promise.reject(new DOMException('Aborted', 'AbortError'))],
])('%s keeps the session', async (_name, fetch) => {
  const { api, store } = await createSignedInApi(fetch);

  await expect(api.getProfile()).rejects.toThrow();

  expect(store.getState().session?.token).toBe('first');
});

test('a wrong password keeps the session', async () => {
  const { api, store } = await createSignedInApi(createProblemFetch(401, 'invalidCredentials'));

  await expect(api.logIn({ body: { contact: profile.phone, password: 'wrong' } })).rejects.toThrow(
    '401',
  );

  expect(store.getState().session?.token).toBe('first');
});

test('a late 401 for an earlier token keeps the new session', async () => {
  const { api, store } = await createSignedInApi(createProblemFetch(401, 'unauthenticated'));
  await store.startSession({ token: 'second', profile });

  await expect(api.getProfile()).rejects.toThrow('401');

  expect(store.getState().session?.token).toBe('second');
});
