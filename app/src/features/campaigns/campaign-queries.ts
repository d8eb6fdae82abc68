import type { ProducerApi } from '@farm/core/api/route-table';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { PREFETCH_OPTIONS, REFETCH_ON_NOTIFICATION } from '../../offline/background-task';

function buildListOptions(api: ProducerApi) {
  return queryOptions({
    queryKey: ['campaigns'],
    queryFn: () => api.listCampaigns({ query: {} }),
    // A notification can name a campaign that was published after the last fetch.
    staleTime: 0,
    meta: REFETCH_ON_NOTIFICATION,
  });
}

export function useCampaigns() {
  return useQuery(buildListOptions(useApi()));
}

/** Stores the campaigns before their screen is first opened. */
export function useCampaignPrefetch(): void {
  useQuery({ ...buildListOptions(useApi()), ...PREFETCH_OPTIONS });
}

/** Succeeds with no data when the campaign has ended or was unpublished. */
export function useCampaign(campaignId: string) {
  return useQuery({
    ...buildListOptions(useApi()),
    select: (campaigns) => campaigns.find(({ id }) => id === campaignId),
  });
}
