import type { Page } from '@farm/core/api/route';
import type { ProducerApi } from '@farm/core/api/route-table';
import type { ScoreEvent } from '@farm/core/score/schemas';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { useApi } from '../../api/api-context';
import { refreshQueries } from '../../api/query-client';
import { BACKGROUND_TASK_OPTIONS, PREFETCH_OPTIONS } from '../../offline/background-task';

const HISTORY_PAGE_SIZE = 30;

const SCORE_KEY = ['score'];
const SUMMARY_KEY = [...SCORE_KEY, 'summary'];
const HISTORY_KEY = [...SCORE_KEY, 'history'];

type HistoryPages = InfiniteData<Page<ScoreEvent>>;

const selectEvents = ({ pages }: HistoryPages) => pages.flatMap(({ items }) => items);

export function useScore() {
  const api = useApi();
  return useQuery({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey: SUMMARY_KEY,
    queryFn: () => api.getScore(),
  });
}

function buildHistoryOptions(api: ProducerApi) {
  return infiniteQueryOptions({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey: HISTORY_KEY,
    queryFn: ({ pageParam }) =>
      api.listScoreEvents({ query: { cursor: pageParam ?? undefined, limit: HISTORY_PAGE_SIZE } }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectEvents,
  });
}

export function useScoreHistory() {
  return useInfiniteQuery(buildHistoryOptions(useApi()));
}

/** Stores the score and its history before their tab is first opened. */
export function useScorePrefetch(): void {
  useScore();
  useInfiniteQuery({ ...buildHistoryOptions(useApi()), ...PREFETCH_OPTIONS });
}

/** Call after every write that may earn or reverse points. */
export function refreshScore(queryClient: QueryClient) {
  return refreshQueries(queryClient, { queryKey: SCORE_KEY });
}

/** A refetch requests every loaded page, so older pages are kept only while they are shown. */
export function dropOlderHistoryPages(queryClient: QueryClient): void {
  const state = queryClient.getQueryState<HistoryPages>(HISTORY_KEY);
  if (!state?.data || state.data.pages.length === 1) return;
  const { pages, pageParams } = state.data;
  queryClient.setQueryData(
    HISTORY_KEY,
    { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) },
    { updatedAt: state.dataUpdatedAt },
  );
}
