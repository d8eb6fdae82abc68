import { ApiError } from '@farm/core/api/client-errors';
import { QueryClient, type QueryPersister } from '@tanstack/react-query';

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
