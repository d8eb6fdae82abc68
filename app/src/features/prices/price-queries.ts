import type { ProducerApi } from '@farm/core/api/route-table';
import { type Crop, isSpecificCrop } from '@farm/core/crops/crop';
import { groupPriceSeries } from '@farm/core/prices/price-series';
import { queryOptions, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { PREFETCH_OPTIONS } from '../../offline/background-task';

export const PRICES_KEY = ['prices'];

function buildPriceOptions(api: ProducerApi, crop: Crop) {
  return queryOptions({
    queryKey: [...PRICES_KEY, crop],
    queryFn: () => api.listPrices({ query: { crop } }),
  });
}

export function usePriceSeries(crop: Crop) {
  return useQuery({ ...buildPriceOptions(useApi(), crop), select: groupPriceSeries });
}

/** Stores the prices of `crops`, with one request for each distinct crop. */
export function usePricePrefetch(crops: Crop[]): void {
  const api = useApi();
  useQueries({
    queries: [...new Set(crops)].filter(isSpecificCrop).map((crop) => ({
      ...buildPriceOptions(api, crop),
      ...PREFETCH_OPTIONS,
    })),
  });
}

/** The key of the series last chosen for `crop`, or null. The offline cache is its only store. */
export function useSeriesChoice(crop: Crop) {
  const queryClient = useQueryClient();
  const queryKey = ['priceSeriesChoice', crop];
  const { data: chosenKey, isPending } = useQuery<string | null>({
    queryKey,
    queryFn: () => null,
    staleTime: 'static',
  });

  function chooseSeries(key: string) {
    queryClient.setQueryData(queryKey, key);
  }

  return { chosenKey, isPending, chooseSeries };
}
