import { ApiError } from '@farm/core/api/client-errors';
import {
  type Query,
  QueryClient,
  type QueryFilters,
  type QueryPersister,
} from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(persister?: QueryPersister): QueryClient {
  // A phone can report itself offline when it is not, so no request waits for its report.
  const networkMode = 'always';

  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode,
        persister,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        // A timeout is not retried, as that would double the wait for the retry button.
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isServerError(error),
      },
      mutations: { networkMode },
    },
  });
}

function isServerError(error: Error): boolean {
  return error instanceof ApiError && error.problem.status >= 500;
}

/** Call after a write. Invalidation alone would reuse a query's first request, which may predate it. */
export async function refreshQueries(queryClient: QueryClient, filters: QueryFilters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/**
 * Replaces the request that `query` has in flight, and gives its callers the new response.
 * Resolves once the replaced request can no longer change the data.
 */
export function restartFetch(query: Query): Promise<void> {
  const cancellation = query.cancel({ silent: true });
  // The query's state reports a failure.
  query.fetch().catch(() => undefined);
  return cancellation;
}
