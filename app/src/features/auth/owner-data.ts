import {
  createOfflineCache,
  deleteOtherCaches,
  type OfflineCache,
} from '../../offline/offline-cache';
import type { OwnerStore } from '../../offline/owner-store';
import type { DatabaseConnection } from '../../services/database';
import type { SessionStore } from './session-store';

export interface OwnerData {
  store: OwnerStore;
  cache: OfflineCache;
}

/**
 * Resolves to a getter of the signed-in owner's data. The end of a session deletes its owner's
 * cache, and leaves their unsent work and drafts for their next sign-in.
 */
export async function trackOwnerData(database: DatabaseConnection, sessionStore: SessionStore) {
  const getOwnerId = () => sessionStore.getState().session?.ownerId;

  function createOwnerData(): OwnerData | undefined {
    const ownerId = getOwnerId();
    if (ownerId === undefined) return undefined;
    const store = { database, ownerId };
    return { store, cache: createOfflineCache(store) };
  }

  // The app may have been killed during a sign-out.
  await deleteOtherCaches(database, getOwnerId() ?? null);

  let ownerData = createOwnerData();
  sessionStore.subscribe(() => {
    if (getOwnerId() === ownerData?.store.ownerId) return;
    void ownerData?.cache.destroy();
    ownerData = createOwnerData();
  });
  return () => ownerData;
}
