import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { profile } from '../../../test/api-responses';
import { createMemorySecrets } from '../../../test/memory-secrets';
import { openTestDatabase } from '../../../test/test-database';
import { createDraftStore } from '../../offline/draft-store';
import { trackOwnerData } from './owner-data';
import { loadSessionStore, type SessionStore } from './session-store';

async function signInAndStoreData() {
  const database = await openTestDatabase();
  const sessionStore = await loadSessionStore(createMemorySecrets());
  const files = { deleteCachedFiles: vi.fn() };
  const getOwnerData = await trackOwnerData(database, sessionStore, files);
  await sessionStore.startSession({ token: 'first', profile });
  await createDraftStore(getOwnerData().store).write('activity', { note: 'Urea' });
  return { database, files, sessionStore, getOwnerData };
}

test('a sign-in stores its profile for an offline restart', async () => {
  const { getOwnerData } = await signInAndStoreData();

  expect(await getOwnerData().cache.listEntries()).toMatchObject([{ queryKey: ['profile'] }]);
});

describe.each([
  ['a sign-out', (store: SessionStore) => store.endSession()],
  ['a 401', (store: SessionStore) => store.revokeToken('first')],
])('%s', (_name, endSession) => {
  test('deletes the cache', async () => {
    const { database, sessionStore } = await signInAndStoreData();

    await endSession(sessionStore);

    expect(await database.execute('select * from cached_queries')).toEqual([]);
  });

  test('deletes the cached files', async () => {
    const { files, sessionStore } = await signInAndStoreData();

    await endSession(sessionStore);

    await expect.poll(() => files.deleteCachedFiles).toHaveBeenCalledOnce();
  });

  test("keeps the drafts for their owner's next sign-in", async () => {
    const { sessionStore, getOwnerData } = await signInAndStoreData();

    await endSession(sessionStore);
    await sessionStore.startSession({ token: 'second', profile });

    const draft = await createDraftStore(getOwnerData().store).read('activity', z.unknown());
    expect(draft).toEqual({ note: 'Urea' });
  });
});

test('a start with no session deletes the cache that an interrupted sign-out left', async () => {
  const { database, files } = await signInAndStoreData();

  await trackOwnerData(database, await loadSessionStore(createMemorySecrets()), files);

  expect(await database.execute('select * from cached_queries')).toEqual([]);
});
