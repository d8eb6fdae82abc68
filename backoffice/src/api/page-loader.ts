import type { Page } from '@farm/core/api/route';
import type { QueryClient } from '@tanstack/react-query';

const CURSORS_QUERY_NAME = 'pageCursors';

/**
 * Serves react-admin's page numbers from the API's cursors. They are kept in `queryClient`, which
 * a sign-out clears, because a `listKey` can hold a search for a name or a national ID.
 */
export function createPageLoader(queryClient: QueryClient) {
  queryClient.setQueryDefaults([CURSORS_QUERY_NAME], { gcTime: Infinity });

  /** Reads forward from the nearest known cursor, which after a reload is the first page. */
  return async function loadPage<Item>(
    listKey: string,
    pageNumber: number,
    fetchPage: (cursor?: string) => Promise<Page<Item>>,
  ): Promise<Page<Item>> {
    const queryKey = [CURSORS_QUERY_NAME, listKey];
    // Element N is the cursor of page N + 2. The first page has none.
    const cursors = queryClient.getQueryData<string[]>(queryKey)?.slice(0, pageNumber - 1) ?? [];
    for (;;) {
      const isRequestedPage = cursors.length + 1 >= pageNumber;
      const page = await fetchPage(cursors.at(-1));
      if (page.nextCursor !== null) cursors.push(page.nextCursor);
      queryClient.setQueryData(queryKey, [...cursors]);
      if (isRequestedPage) return page;
      if (page.nextCursor === null) return { items: [], nextCursor: null };
    }
  };
}
