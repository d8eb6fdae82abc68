import { HOUR_MS } from '@farm/core/calendar/durations';
import { useQuery } from '@tanstack/react-query';

import { useApi } from './api-context';

const STALE_TIME_MS = HOUR_MS;

export function useAppConfig() {
  const api = useApi();
  return useQuery({
    queryKey: ['config'],
    queryFn: () => api.getAppConfig(),
    staleTime: STALE_TIME_MS,
  });
}
