import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** For a query whose key omits `currentVersion`, so that a new version alone starts no fetch. */
export function useRefetchIfOutdated(
  { refetch, dataUpdatedAt }: Pick<UseQueryResult, 'refetch' | 'dataUpdatedAt'>,
  { isOutdated, currentVersion }: { isOutdated: boolean; currentVersion: string | number },
) {
  // Runs after every fetch, because `refetch` may join a request made for an earlier version.
  useEffect(() => {
    if (isOutdated) void refetch({ cancelRefetch: false });
  }, [isOutdated, currentVersion, dataUpdatedAt, refetch]);
}
