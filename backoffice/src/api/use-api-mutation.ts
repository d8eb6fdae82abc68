import type { StaffApi } from '@farm/core/api/staff-route-table';
import { useMutation } from '@tanstack/react-query';

import { useSession } from './session-context';

/** An API call that is no plain save. Its input and result are dropped when the component unmounts. */
export function useApiMutation<Result, Input = void>(
  sendRequest: (api: StaffApi, input: Input) => Promise<Result>,
) {
  const session = useSession();
  return useMutation({
    mutationFn: (input: Input) => session.callApi((api) => sendRequest(api, input)),
    gcTime: 0,
  });
}
