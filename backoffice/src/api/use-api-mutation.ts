import type { StaffApi } from '@farm/core/api/staff-route-table';
import { useMutation } from '@tanstack/react-query';
import { useLogoutIfAccessDenied } from 'react-admin';

import { useSession } from './session-context';

/** An API call that is no plain save. Its input and result are dropped when the component unmounts. */
export function useApiMutation<Result, Input = void>(
  sendRequest: (api: StaffApi, input: Input) => Promise<Result>,
) {
  const session = useSession();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  return useMutation({
    mutationFn: (input: Input) => session.callApi((api) => sendRequest(api, input)),
    onError: (error) => logoutIfAccessDenied(error),
    gcTime: 0,
  });
}
