import type { Page } from '@farm/core/api/route';
import type { ProducerApi } from '@farm/core/api/route-table';
import type { markReadSchema, Notification } from '@farm/core/notifications/schemas';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';

import { useApi } from '../../api/api-context';
import {
  BACKGROUND_TASK_OPTIONS,
  PREFETCH_OPTIONS,
  REFETCH_ON_NOTIFICATION,
} from '../../offline/background-task';
import { useOfflineCache } from '../../offline/offline-cache';
import { useServices } from '../../services/services';
import { groupNotifications } from './inbox-entries';

const POLL_INTERVAL_MS = 60_000;

const INBOX_KEY = ['inbox'];
const PAGES_KEY = [...INBOX_KEY, 'pages'];
const UNREAD_COUNT_KEY = [...INBOX_KEY, 'unreadCount'];

type InboxPages = InfiniteData<Page<Notification>>;
type ReadSelection = z.infer<typeof markReadSchema>;

const selectEntries = ({ pages }: InboxPages) =>
  groupNotifications(pages.flatMap(({ items }) => items));

function buildInboxOptions(api: ProducerApi) {
  return infiniteQueryOptions({
    ...BACKGROUND_TASK_OPTIONS,
    queryKey: PAGES_KEY,
    queryFn: ({ pageParam }) =>
      api.listNotifications({ query: { cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectEntries,
    meta: REFETCH_ON_NOTIFICATION,
  });
}

export function useInbox() {
  return useInfiniteQuery(buildInboxOptions(useApi()));
}

/** Only the count is polled. The much larger inbox is refetched when the count changes. */
export function useUnreadCount(): number {
  const api = useApi();
  const { data = 0 } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: async ({ client }) => {
      const { unreadCount } = await api.getUnreadCount();
      const previousCount = client.getQueryData<number>(UNREAD_COUNT_KEY) ?? unreadCount;
      if (unreadCount !== previousCount) {
        void client.invalidateQueries(
          { predicate: ({ meta }) => meta?.refetchesOnNotification === true },
          { cancelRefetch: false },
        );
      }
      return unreadCount;
    },
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
  return data;
}

export function refreshInbox(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}

/** Stores the inbox before its tab is first opened, and refreshes it when a push arrives. */
export function useInboxSync(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  useInfiniteQuery({ ...buildInboxOptions(useApi()), ...PREFETCH_OPTIONS });

  useEffect(
    () =>
      push.watchArrivals(() => {
        void refreshInbox(queryClient);
        // Covers the record that the push is about.
        void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
      }),
    [push, queryClient],
  );
}

export function useMarkRead() {
  const api = useApi();
  const cache = useOfflineCache();
  return useMutation({
    // Requests in one scope run in order, so the last response has the newest count.
    scope: { id: 'inbox' },
    mutationFn: (body: ReadSelection) => api.markNotificationsRead({ body }),
    onSuccess: async ({ unreadCount }, selection) => {
      await cache.updateData<InboxPages>(PAGES_KEY, (data) => markPagesRead(data, selection));
      await cache.updateData(UNREAD_COUNT_KEY, () => unreadCount);
    },
  });
}

function markPagesRead(data: InboxPages, selection: ReadSelection): InboxPages {
  const markItem = (item: Notification) =>
    'all' in selection || selection.ids.includes(item.id) ? { ...item, read: true } : item;
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(markItem) })),
  };
}
