import type { ProducerApi } from '@farm/core/api/route-table';
import type { LoanApplication } from '@farm/core/loans/schemas';
import { isOpenStatus } from '@farm/core/loans/status-rules';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { fetchAllPages } from '../../api/fetch-all-pages';
import { PREFETCH_OPTIONS, REFETCH_ON_NOTIFICATION } from '../../offline/background-task';

export const APPLICATIONS_KEY = ['applications'];

function buildListOptions(api: ProducerApi) {
  return queryOptions({
    queryKey: APPLICATIONS_KEY,
    queryFn: () => fetchAllPages((query) => api.listApplications({ query })),
    // A notification can announce a status that was set after the last fetch.
    staleTime: 0,
    meta: REFETCH_ON_NOTIFICATION,
  });
}

export function useApplications() {
  return useQuery(buildListOptions(useApi()));
}

/** Stores the applications before their screen is first opened. */
export function useApplicationPrefetch(): void {
  useQuery({ ...buildListOptions(useApi()), ...PREFETCH_OPTIONS });
}

export function useApplication(applicationId: string) {
  return useQuery({
    ...buildListOptions(useApi()),
    select: (applications) => applications.find(({ id }) => id === applicationId),
  });
}

export function findOpenApplication(applications: LoanApplication[], campaignId: string | null) {
  return applications.find(
    (application) => application.campaignId === campaignId && isOpenStatus(application.status),
  );
}

/** Refetched for every form, as the server records its own current consent text. */
export function useLoanConfig() {
  const api = useApi();
  return useQuery({ queryKey: ['loanConfig'], queryFn: () => api.getLoanConfig(), staleTime: 0 });
}
