import type { QueryStatus } from '@tanstack/react-query';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Options for a query that works in the background. After a failure it runs again on reconnect,
 * on foreground, and on a timer for when the phone reports neither.
 */
export const BACKGROUND_TASK_OPTIONS = {
  refetchInterval: ({ state }: { state: { status: QueryStatus } }) =>
    state.status === 'error' && RETRY_INTERVAL_MS,
  retry: false,
};

/** For the prefetch of data that changes about once a day, so not every foreground downloads it. */
export const HOURLY_PREFETCH_OPTIONS = { ...BACKGROUND_TASK_OPTIONS, staleTime: 60 * 60_000 };
