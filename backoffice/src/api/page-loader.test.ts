import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';

import { createPageLoader } from './page-loader';

/** A list with one item a page, whose cursor is the next item. */
function createPageFetcher(items: string[]) {
  return vi.fn(async (cursor = items[0]) => ({
    items: [cursor],
    nextCursor: items[items.indexOf(cursor) + 1] ?? null,
  }));
}

test('paging forward and back costs one request a page', async () => {
  const loadPage = createPageLoader(new QueryClient());
  const fetchPage = createPageFetcher(['a', 'b', 'c']);

  for (const pageNumber of [1, 2, 3, 2]) await loadPage('list', pageNumber, fetchPage);

  expect(fetchPage.mock.calls).toEqual([[undefined], ['b'], ['c'], ['b']]);
});

test('a page with no known cursor is reached from the first page', async () => {
  const page = await createPageLoader(new QueryClient())(
    'list',
    3,
    createPageFetcher(['a', 'b', 'c', 'd']),
  );

  expect(page).toEqual({ items: ['c'], nextCursor: 'd' });
});

test('a page beyond the last is empty', async () => {
  const page = await createPageLoader(new QueryClient())('list', 5, createPageFetcher(['a', 'b']));

  expect(page).toEqual({ items: [], nextCursor: null });
});

test("a list never uses another list's cursor", async () => {
  const loadPage = createPageLoader(new QueryClient());
  await loadPage('unfiltered', 1, createPageFetcher(['a', 'b']));

  const page = await loadPage('filtered', 2, createPageFetcher(['x', 'y']));

  expect(page.items).toEqual(['y']);
});
