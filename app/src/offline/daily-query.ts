import { HOUR_MS } from '@farm/core/calendar/durations';
import { type QueryKey, type QueryMeta, queryOptions, useQuery } from '@tanstack/react-query';

import { useRefetchIfOutdated } from './use-refetch-if-outdated';

const STALE_TIME_MS = HOUR_MS;

/** A query on data that follows the weather, and so changes with no new revision. */
export interface DailyQuery<Data extends object> {
  queryKey: QueryKey;
  /**
   * Today's date and every other input of the data. It is not in the key, so that the previous
   * data stays when a refetch fails.
   */
  version: string;
  /** `isPartial` marks data that the server built while a provider was failing. */
  fetchData: () => Promise<Data & { isPartial: boolean }>;
  meta?: QueryMeta;
}

export function buildDailyOptions<Data extends object>(dailyQuery: DailyQuery<Data>) {
  const { queryKey, version, fetchData, meta } = dailyQuery;
  return queryOptions({
    queryKey,
    queryFn: async () => ({ ...(await fetchData()), version }),
    staleTime: ({ state: { data } }) =>
      data?.version === version && !data.isPartial ? STALE_TIME_MS : 0,
    meta,
  });
}

export function useDailyQuery<Data extends object>(dailyQuery: DailyQuery<Data>, isEnabled = true) {
  const query = useQuery({ ...buildDailyOptions(dailyQuery), enabled: isEnabled });

  const { version } = dailyQuery;
  const fetchedVersion = query.data?.version ?? version;
  const isOutdated = isEnabled && fetchedVersion !== version;
  useRefetchIfOutdated(query, { isOutdated, currentVersion: version });

  return query;
}
