import { type PropsWithChildren, useContext, useEffect, useState } from 'react';

import { useApi } from '../../../api/api-context';
import { useOfflineCache } from '../../../offline/offline-cache';
import type { Outbox } from '../../../offline/outbox/outbox';
import { OutboxContext } from '../../../offline/outbox/outbox-context';
import { OwnerStoreContext, useOwnerStore } from '../../../offline/owner-store';
import { useServices } from '../../../services/services';
import { openOwnerOutbox } from './owner-outbox';

/** Runs the outbox of whoever is signed in. */
export function OutboxProvider({ children }: PropsWithChildren) {
  const isSignedIn = useContext(OwnerStoreContext) !== undefined;
  return isSignedIn ? <OwnerOutboxProvider>{children}</OwnerOutboxProvider> : children;
}

function OwnerOutboxProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const cache = useOfflineCache();
  const ownerStore = useOwnerStore();
  const { ids } = useServices();
  const [outbox, setOutbox] = useState<Outbox>();

  useEffect(() => {
    void openOwnerOutbox({ api, cache, ownerStore, ids }).then(setOutbox);
  }, [api, cache, ownerStore, ids]);

  useEffect(() => {
    outbox?.start();
    return outbox?.stop;
  }, [outbox]);

  // No screen may show cached data before the unsent writes are laid over it.
  return outbox && <OutboxContext value={outbox}>{children}</OutboxContext>;
}
