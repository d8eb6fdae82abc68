import { useQuery } from '@tanstack/react-query';

import { useApi } from './api-context';

const STALE_TIME_MS = 60 * 60_000;

export function useAppConfig() {
  const api = useApi();
  return useQuery({
    queryKey: ['config'],
    queryFn: () => api.getAppConfig(),
    staleTime: STALE_TIME_MS,
  });
}
