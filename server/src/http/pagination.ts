import type { Page } from '@farm/core/api/route';
import { z } from 'zod';

import { createInvalidInputError } from './problem-error';

/** An instant in a sort key, which the cursor holds as ISO text. */
export const cursorInstantSchema = z.iso.datetime().transform((text) => new Date(text));

/**
 * Builds a page from a query that fetched `limit + 1` rows. The extra row shows that a next page
 * exists, and `getSortKey` gives the values after which that page starts.
 */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => (string | number)[],
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}

/** The sort key inside a cursor from `createPage`, or undefined for the first page. */
export function parseCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createInvalidInputError([{ path: 'cursor', message: 'Not a cursor of this list' }]);
  }
}
