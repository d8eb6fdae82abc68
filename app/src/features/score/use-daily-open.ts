import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { useTodayGetter } from '../../api/use-today';
import { BACKGROUND_TASK_OPTIONS } from '../../offline/background-task';
import { refreshScore } from './score-queries';

/** Reports the first launch or foreground of each day. The query's data is the day last reported. */
export function useDailyOpen(): void {
  const api = useApi();
  const getToday = useTodayGetter();

  useQuery({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey: ['dailyOpen'],
    queryFn: async ({ client }) => {
      const today = getToday();
      await api.recordDailyOpen();
      void refreshScore(client);
      return today;
    },
    staleTime: ({ state }) => (state.data === getToday() ? Infinity : 0),
  });
}
