import { HOUR_MS } from '@farm/core/calendar/durations';
import type { QueryStatus } from '@tanstack/react-query';

const RETRY_INTERVAL_MS = 30_000;
const PREFETCH_STALE_TIME_MS = 12 * HOUR_MS;

/**
 * Options for a query that works in the background. After a failure it runs again on reconnect,
 * on foreground, and on a timer for when the phone reports neither.
 */
export const BACKGROUND_TASK_OPTIONS = {
  refetchInterval: ({ state }: { state: { status: QueryStatus } }) =>
    state.status === 'error' && RETRY_INTERVAL_MS,
  retry: false,
};

/** For the prefetch of data that its screen refetches, so that not every launch downloads it. */
export const PREFETCH_OPTIONS = { ...BACKGROUND_TASK_OPTIONS, staleTime: PREFETCH_STALE_TIME_MS };

/** The `meta` of a query that is refetched when the count of unread notifications changes. */
export const REFETCH_ON_NOTIFICATION = { refetchesOnNotification: true };
