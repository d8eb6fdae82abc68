import { ApiError } from '@farm/core/api/client-errors';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '../services/network';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  // A phone can report itself offline when it is not, so no request waits for its report.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && !isClientError(error),
      },
      mutations: { networkMode },
    },
  });
}

function isClientError(error: Error): boolean {
  return error instanceof ApiError && error.problem.status < 500;
}

/** Makes stale queries refetch when the connection returns or the app comes to the foreground. */
export function connectQueriesToDevice(network: Network): void {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
