import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { openTestDatabase } from '../../test/test-database';
import { createOfflineCache, MEMORY_ONLY, type OfflineCache } from './offline-cache';
import type { OwnerStore } from './owner-store';

const queryKey = ['notes'];
const appendNote = (notes: string[]) => [...notes, 'new'];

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
  const queryFn = () => Promise.reject(new Error('offline'));
  return createOfflineCache(store).queryClient.query({ queryKey, queryFn });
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
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 1000, ['old']));
  void cache.queryClient.query({ queryKey, queryFn, staleTime: 0 });

  await cache.updateData(queryKey, appendNote);
  await vi.advanceTimersByTimeAsync(2000);

  expect(await readAfterOfflineRestart()).toEqual(['old', 'new']);
});
