import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasProblemCode } from './request-error';
import type { Session } from './session';

// A failure is shown at once. By default it is retried, or paused silently while offline.
const REQUEST_OPTIONS = { retry: false, networkMode: 'always' } as const;
/** react-admin opens the sign-in page when this query fails. */
const CHECK_AUTH_QUERY_KEY = ['auth', 'checkAuth'];

/** A 401 from any query or mutation signs out. */
export function createQueryClient(session: Session): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
    queryCache: new QueryCache({ onError: signOutIfUnauthenticated }),
    mutationCache: new MutationCache({ onError: signOutIfUnauthenticated }),
  });

  function signOutIfUnauthenticated(error: unknown): void {
    if (!hasProblemCode(error, 'unauthenticated') || !session.getAccount()) return;
    session.expireAccount();
    void queryClient.invalidateQueries({ queryKey: CHECK_AUTH_QUERY_KEY });
  }

  return queryClient;
}
