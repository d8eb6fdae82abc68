import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import {
  hashKey,
  type Query,
  type QueryExecuteOptions,
  type QueryKey,
} from '@tanstack/react-query';

import { createQueryClient, restartFetch } from '../api/query-client';
import type { DatabaseConnection } from '../services/database';
import { createRequiredContext } from '../ui/required-context';
import { createJsonTable } from './json-table';
import type { OwnerStore } from './owner-store';

/** The `meta` of a query whose data must never be written to the database. */
export const MEMORY_ONLY = { isMemoryOnly: true };

/** A stored query, without its data. */
export interface CacheEntry {
  key: string;
  queryKey: QueryKey;
  /** The data's `revision` property, or 0 when it has none. */
  revision: number;
  /** The data's `version` property, or null when it has none. */
  version: string | null;
}

export type OfflineCache = ReturnType<typeof createOfflineCache>;

/** Provided only while someone is signed in. */
export const [OfflineCacheContext, useOfflineCache] =
  createRequiredContext<OfflineCache>('OfflineCacheContext');

const isPersisted = (query: Query) => query.meta?.isMemoryOnly !== true;

/**
 * A query client that writes each query to a row of its own, and reads that row when the query is
 * first used. Rows never expire, while unused queries leave memory as usual.
 */
export function createOfflineCache(store: OwnerStore) {
  const { database, ownerId } = store;
  const table = createJsonTable(store, 'cached_queries');
  let isDestroyed = false;
  /** Resolves to false if the write fails. */
  let lastManualWrite = Promise.resolve(true);

  const persister = experimental_createQueryPersister({
    storage: { ...table, setItem: (key, json) => (isDestroyed ? null : table.setItem(key, json)) },
    maxAge: Infinity,
    filters: { predicate: isPersisted },
  });
  const queryClient = createQueryClient(persister.persisterFn);
  const queryCache = queryClient.getQueryCache();

  // The persister itself writes only fetched data, and not that of `setQueryData`.
  queryCache.subscribe((event) => {
    const query = event.query as Query;
    const isManualUpdate =
      event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (!isManualUpdate || !isPersisted(query)) return;
    lastManualWrite = persister.persistQuery(query).then(
      () => true,
      () => false,
    );
  });

  /**
   * Applies a write that the server has confirmed, and resolves when the result is stored.
   * `fallbackData` is updated if the query was never fetched. A storage failure, as on a full
   * disk, is no failure of the write, so it resolves with `isStored` false.
   */
  async function updateData<Data>(
    queryKey: QueryKey,
    update: (data: Data) => Data,
    fallbackData?: Data,
  ) {
    const storedData =
      queryClient.getQueryData<Data>(queryKey) ??
      (await persister.retrieveQuery<Data>(hashKey(queryKey))) ??
      fallbackData;

    // A response that is in flight may predate the write.
    const fetchingQuery = queryCache.find({ queryKey, fetchStatus: 'fetching' });
    if (fetchingQuery) {
      // With no data in memory, the new fetch would resolve to the stored row.
      queryClient.setQueryData<Data>(queryKey, (data) => data ?? storedData);
      await restartFetch(fetchingQuery);
    }
    const updatedData = queryClient.setQueryData<Data>(queryKey, (data = storedData) =>
      data === undefined ? undefined : update(data),
    );
    return { isStored: updatedData === undefined || (await lastManualWrite) };
  }

  /** Stores a query's data, unless the stored data is fresh, and does not keep it in memory. */
  async function prefetchQuery<Data, Key extends QueryKey>(
    options: QueryExecuteOptions<Data, Error, Data, Data, Key>,
  ) {
    // A query's first fetch resolves to the stored data if there is any, however stale.
    await queryClient.query({ ...options, gcTime: 0, staleTime: 'static' });
    // A request in flight may be for an earlier revision, so the fetch below must not join it.
    const query = queryCache.find({ queryKey: options.queryKey });
    while (query?.promise) await Promise.allSettled([query.promise]);
    await queryClient.query({ ...options, gcTime: 0 });
    await persister.persistQueryByKey(options.queryKey, queryClient);
  }

  /** Most recently written first. */
  async function listEntries(): Promise<CacheEntry[]> {
    const rows = await database.execute<Omit<CacheEntry, 'queryKey'> & { queryKey: string }>(
      `select key, query_key as queryKey, coalesce(revision, 0) as revision, version
       from cached_queries where owner_id = ? order by rowid desc`,
      [ownerId],
    );
    return rows.map((row) => ({ ...row, queryKey: JSON.parse(row.queryKey) as QueryKey }));
  }

  async function evictEntries(entries: CacheEntry[]) {
    for (const { key } of entries) await table.removeItem(key);
  }

  /** Deletes the owner's cache. A response that arrives later is not stored. */
  async function destroy() {
    isDestroyed = true;
    queryClient.clear();
    await database.execute('delete from cached_queries where owner_id = ?', [ownerId]);
  }

  return { queryClient, updateData, prefetchQuery, listEntries, evictEntries, destroy };
}

/** With a null `ownerId`, deletes every owner's cache. */
export async function deleteOtherCaches(database: DatabaseConnection, ownerId: string | null) {
  await database.execute('delete from cached_queries where owner_id is not ?', [ownerId]);
}
