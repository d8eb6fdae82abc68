import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo, useState, useSyncExternalStore } from 'react';

import { ApiContext } from '../../api/api-context';
import { createQueryClient } from '../../api/query-client';
import { OfflineCacheContext } from '../../offline/offline-cache';
import { OwnerStoreContext } from '../../offline/owner-store';
import { useServices } from '../../services/services';
import { createRequiredContext } from '../../ui/required-context';
import type { OwnerData } from './owner-data';
import { createSessionApi } from './session-api';
import type { SessionState, SessionStore } from './session-store';

type SessionValue = SessionState &
  Pick<
    SessionStore,
    'startSession' | 'endSession' | 'listSignedOutTokens' | 'removeSignedOutToken'
  >;

const [SessionContext, useSession] = createRequiredContext<SessionValue>('SessionContext');

export { useSession };

interface SessionProviderProps extends PropsWithChildren {
  store: SessionStore;
  getOwnerData: () => OwnerData | undefined;
}

export function SessionProvider({ store, getOwnerData, children }: SessionProviderProps) {
  const services = useServices();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const ownerData = useSyncExternalStore(store.subscribe, getOwnerData);
  const [signedOutQueryClient] = useState(() => createQueryClient());
  const token = state.session?.token;
  const api = useMemo(() => createSessionApi(services, store, token), [services, store, token]);

  return (
    <SessionContext value={{ ...store, ...state }}>
      <ApiContext value={api}>
        {/* The key discards one owner's screens before the next owner sees them. */}
        <OwnerStoreContext key={ownerData?.store.ownerId} value={ownerData?.store}>
          <OfflineCacheContext value={ownerData?.cache}>
            <QueryClientProvider client={ownerData?.cache.queryClient ?? signedOutQueryClient}>
              {children}
            </QueryClientProvider>
          </OfflineCacheContext>
        </OwnerStoreContext>
      </ApiContext>
    </SessionContext>
  );
}
