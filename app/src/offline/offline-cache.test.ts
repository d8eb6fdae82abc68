import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { failCacheWrites, openTestDatabase } from '../../test/test-database';
import { createOfflineCache, MEMORY_ONLY, type OfflineCache } from './offline-cache';
import type { OwnerStore } from './owner-store';

const queryKey = ['notes'];
const appendNote = (notes: string[]) => [...notes, 'new'];
const fetchOldNotesSlowly = () => new Promise((resolve) => setTimeout(resolve, 1000, ['old']));
const failConnection = () => Promise.reject(new Error('offline'));

let store: OwnerStore;
let cache: OfflineCache;

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date('2026-06-15') });
  store = { database: await openTestDatabase(), ownerId: 'a' };
  cache = createOfflineCache(store);
});

afterEach(() => vi.useRealTimers());

async function fetchNotes(options = {}) {
  await cache.queryClient.query({ queryKey, queryFn: () => ['old'], ...options });
  await vi.advanceTimersByTimeAsync(1);
}

function readAfterOfflineRestart() {
  return createOfflineCache(store).queryClient.query({ queryKey, queryFn: failConnection });
}

test('fetched data is available offline after a restart a year later', async () => {
  await fetchNotes();

  vi.setSystemTime('2027-06-15');

  expect(await readAfterOfflineRestart()).toEqual(['old']);
});

test('data given to setQueryData is stored', async () => {
  cache.queryClient.setQueryData(queryKey, ['edited']);
  await vi.advanceTimersByTimeAsync(1);

  expect(await readAfterOfflineRestart()).toEqual(['edited']);
});

test('a memory-only query is never stored', async () => {
  await fetchNotes({ meta: MEMORY_ONLY });
  cache.queryClient.setQueryData(queryKey, ['edited']);
  await vi.advanceTimersByTimeAsync(1);

  expect(await cache.listEntries()).toEqual([]);
});

test('a destroyed cache stores nothing more', async () => {
  await cache.destroy();

  await fetchNotes();

  expect(await cache.listEntries()).toEqual([]);
});

test('updateData changes stored data that is not in memory', async () => {
  await fetchNotes();

  await createOfflineCache(store).updateData(queryKey, appendNote);

  expect(await readAfterOfflineRestart()).toEqual(['old', 'new']);
});

test('a response requested before updateData does not undo it', async () => {
  await fetchNotes();
  const queryFn = vi.fn(failConnection).mockImplementationOnce(fetchOldNotesSlowly);
  void Promise.allSettled([cache.queryClient.query({ queryKey, queryFn, staleTime: 0 })]);

  await cache.updateData(queryKey, appendNote);
  await vi.advanceTimersByTimeAsync(2000);

  expect(await readAfterOfflineRestart()).toEqual(['old', 'new']);
});

test('a read of the stored row that began before updateData does not undo it', async () => {
  await fetchNotes();
  cache = createOfflineCache(store);

  await Promise.allSettled([
    cache.updateData(queryKey, appendNote),
    cache.queryClient.query({ queryKey, queryFn: failConnection }),
  ]);

  expect(cache.queryClient.getQueryData(queryKey)).toEqual(['old', 'new']);
});

test('updateData succeeds in memory when the disk is full', async () => {
  await fetchNotes();
  await failCacheWrites(store.database);

  await cache.updateData(queryKey, appendNote);

  expect(cache.queryClient.getQueryData(queryKey)).toEqual(['old', 'new']);
});

test('prefetchQuery sends its own request after one that was already in flight', async () => {
  await fetchNotes();
  void cache.queryClient.query({ queryKey, queryFn: fetchOldNotesSlowly, staleTime: 0 });

  const prefetch = cache.prefetchQuery({ queryKey, queryFn: () => ['new'], staleTime: 0 });
  await vi.advanceTimersByTimeAsync(2000);
  await prefetch;

  expect(await readAfterOfflineRestart()).toEqual(['new']);
});
