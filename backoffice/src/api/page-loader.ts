import type { Page } from '@farm/core/api/route';

/** Serves react-admin's page numbers from the API's cursors. */
export function createPageLoader() {
  // Element N is the cursor of page N + 2. The first page has none.
  const cursorsByListKey = new Map<string, string[]>();

  /** Reads forward from the nearest known cursor, which after a reload is the first page. */
  return async function loadPage<Item>(
    listKey: string,
    pageNumber: number,
    fetchPage: (cursor?: string) => Promise<Page<Item>>,
  ): Promise<Page<Item>> {
    const cursors = cursorsByListKey.get(listKey)?.slice(0, pageNumber - 1) ?? [];
    cursorsByListKey.set(listKey, cursors);
    for (;;) {
      const isRequestedPage = cursors.length + 1 >= pageNumber;
      const page = await fetchPage(cursors.at(-1));
      if (page.nextCursor !== null) cursors.push(page.nextCursor);
      if (isRequestedPage) return page;
      if (page.nextCursor === null) return { items: [], nextCursor: null };
    }
  };
}
