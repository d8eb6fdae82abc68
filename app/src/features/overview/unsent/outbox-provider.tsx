import { type PropsWithChildren, type ReactNode, useContext, useEffect, useState } from 'react';

import { useApi } from '../../../api/api-context';
import { useOfflineCache } from '../../../offline/offline-cache';
import type { Outbox } from '../../../offline/outbox/outbox';
import { OutboxContext } from '../../../offline/outbox/outbox-context';
import { OwnerStoreContext, useOwnerStore } from '../../../offline/owner-store';
import { useServices } from '../../../services/services';
import { openOwnerOutbox } from './owner-outbox';

interface OutboxProviderProps extends PropsWithChildren {
  /** Shown in place of `children` if the outbox cannot be read. */
  fallback: ReactNode;
}

/** Runs the outbox of whoever is signed in. */
export function OutboxProvider(props: OutboxProviderProps) {
  const isSignedIn = useContext(OwnerStoreContext) !== undefined;
  return isSignedIn ? <OwnerOutboxProvider {...props} /> : props.children;
}

function OwnerOutboxProvider({ fallback, children }: OutboxProviderProps) {
  const api = useApi();
  const cache = useOfflineCache();
  const ownerStore = useOwnerStore();
  const { ids } = useServices();
  const [outbox, setOutbox] = useState<Outbox>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    openOwnerOutbox({ api, cache, ownerStore, ids }).then(setOutbox, () => setHasFailed(true));
  }, [api, cache, ownerStore, ids]);

  useEffect(() => {
    outbox?.start();
    return outbox?.stop;
  }, [outbox]);

  if (hasFailed) return fallback;
  // No screen may show cached data before the unsent writes are applied to it.
  return outbox && <OutboxContext value={outbox}>{children}</OutboxContext>;
}
