import type { StaffApi } from '@farm/core/api/staff-route-table';
import { type QueryKey, useQuery } from '@tanstack/react-query';

import { useSession } from './session-context';

/** Data that is no resource's list or record, such as a filter's choices. */
export function useApiQuery<Result>(
  queryKey: QueryKey,
  sendRequest: (api: StaffApi) => Promise<Result>,
) {
  const session = useSession();
  return useQuery({
    queryKey,
    queryFn: () => session.callApi(sendRequest),
    refetchOnWindowFocus: false,
  });
}
