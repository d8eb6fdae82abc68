import type { FieldOverview } from '@farm/core/overview/schemas';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { useTodayGetter } from '../../api/use-today';
import { BACKGROUND_TASK_OPTIONS } from '../../offline/background-task';
import { MEMORY_ONLY, useOfflineCache } from '../../offline/offline-cache';
import { useFields } from '../fields/field-queries';
import { usePricePrefetch } from '../prices/price-queries';
import { useWeatherSource } from '../weather/use-weather-source';
import { prefetchDailyData } from './prefetch-daily-data';
import { prefetchFields } from './prefetch-fields';

/** Prefetches at launch, whenever the listed revisions change, and on a new day's first foreground. */
export function useFieldPrefetch(): void {
  const api = useApi();
  const cache = useOfflineCache();
  const weatherSource = useWeatherSource();
  const getToday = useTodayGetter();
  const listedFields = useFields().data;
  usePricePrefetch(listedFields?.map(({ crop }) => crop) ?? []);

  async function runPrefetch(fields: FieldOverview[], signal: AbortSignal) {
    const context = { api, cache, weatherSource, signal, today: getToday() };
    try {
      await prefetchFields(context, fields);
    } finally {
      // One field's failure above must not leave every field without its weather.
      await prefetchDailyData(context, fields);
    }
    return { prefetchedOn: context.today };
  }

  useQuery({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey: ['fieldPrefetch', listedFields?.map(({ id, revision }) => [id, revision])],
    queryFn: listedFields ? ({ signal }) => runPrefetch(listedFields, signal) : skipToken,
    staleTime: ({ state }) => (state.data?.prefetchedOn === getToday() ? Infinity : 0),
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}
