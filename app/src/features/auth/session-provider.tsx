import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { ApiContext } from '../../api/api-context';
import { createQueryClient } from '../../api/query-client';
import { useServices } from '../../services/services';
import { createRequiredContext } from '../../ui/required-context';
import { createSessionApi } from './session-api';
import type { SessionState, SessionStore } from './session-store';

type SessionValue = SessionState & Pick<SessionStore, 'startSession' | 'endSession'>;

const [SessionContext, useSession] = createRequiredContext<SessionValue>('SessionContext');

export { useSession };

export function SessionProvider({ store, children }: PropsWithChildren<{ store: SessionStore }>) {
  const services = useServices();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const token = state.session?.token;
  const api = useMemo(() => createSessionApi(services, store, token), [services, store, token]);

  return (
    <SessionContext value={{ ...store, ...state }}>
      <ApiContext value={api}>
        {/* The key discards one owner's cache and screens before the next owner sees them. */}
        <OwnerCache key={state.session?.ownerId}>{children}</OwnerCache>
      </ApiContext>
    </SessionContext>
  );
}

function OwnerCache({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
