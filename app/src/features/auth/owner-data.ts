import {
  createOfflineCache,
  deleteOtherCaches,
  type OfflineCache,
} from '../../offline/offline-cache';
import type { OwnerStore } from '../../offline/owner-store';
import type { DatabaseConnection } from '../../services/database';
import type { Files } from '../../services/files';
import type { SessionStore } from './session-store';

export const PROFILE_KEY = ['profile'];

export interface OwnerData {
  store: OwnerStore;
  cache: OfflineCache;
}

/**
 * Resolves to a getter of the signed-in owner's data. The end of a session deletes its owner's
 * cached queries and files, and leaves their unsent work and drafts for their next sign-in.
 */
export async function trackOwnerData(
  database: DatabaseConnection,
  sessionStore: SessionStore,
  files: Pick<Files, 'deleteCachedFiles'>,
) {
  const getOwnerId = () => sessionStore.getState().session?.ownerId;

  function createOwnerData(): OwnerData | undefined {
    const { session } = sessionStore.getState();
    if (!session) return undefined;
    const store = { database, ownerId: session.ownerId };
    const cache = createOfflineCache(store);
    if (session.initialProfile) cache.queryClient.setQueryData(PROFILE_KEY, session.initialProfile);
    return { store, cache };
  }

  // The app may have been killed during a sign-out.
  await deleteOtherCaches(database, getOwnerId() ?? null);

  let ownerData = createOwnerData();
  sessionStore.subscribe(() => {
    if (getOwnerId() === ownerData?.store.ownerId) return;
    void ownerData?.cache.destroy().finally(files.deleteCachedFiles);
    ownerData = createOwnerData();
  });
  return () => ownerData;
}
