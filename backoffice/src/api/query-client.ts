import { QueryClient } from '@tanstack/react-query';

import type { Session } from './session';

// A failure is shown at once. By default it is retried, or paused silently while offline.
const REQUEST_OPTIONS = { retry: false, networkMode: 'always' } as const;
/** When this query fails, react-admin unmounts the page, clears the cache and opens the sign-in. */
const CHECK_AUTH_QUERY_KEY = ['auth', 'checkAuth'];

export function createQueryClient(session: Session): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
  });
  session.addExpiryListener(
    () => void queryClient.invalidateQueries({ queryKey: CHECK_AUTH_QUERY_KEY }),
  );
  return queryClient;
}
