import type { Logger } from 'pino';
import { type Dispatcher, request } from 'undici';
import { z } from 'zod';

import type { ImageryItem, ItemQuery } from '../../features/imagery/imagery-provider';
import { stacItemSchema } from './stac-item';

/** An item is about 21 kB, and the catalogue fails on a response above 6 MB. */
const PAGE_SIZE = 100;
const ERROR_BODY_LENGTH = 200;

const pageSchema = z.object({
  features: z.array(z.looseObject({ id: z.string() })),
  numberMatched: z.int().nullish(),
  links: z.array(z.object({ rel: z.string(), href: z.string(), body: z.unknown().optional() })),
});

interface Catalog {
  url: string;
  collection: string;
  dispatcher: Dispatcher;
  log: Logger;
}

interface PageLink {
  href: string;
  body?: unknown;
}

export async function searchCatalog(catalog: Catalog, { bbox, from, to }: ItemQuery) {
  const items: ImageryItem[] = [];
  const datetime = `${from.toISOString()}/${to.toISOString()}`;
  let link: PageLink | undefined = {
    href: `${catalog.url}/search`,
    body: { collections: [catalog.collection], bbox, datetime, limit: PAGE_SIZE },
  };
  let featureCount = 0;

  while (link) {
    const page = await fetchPage(catalog.dispatcher, link);
    for (const feature of page.features) {
      const result = stacItemSchema.safeParse(feature);
      if (result.success) {
        items.push(result.data);
      } else {
        const reason = z.prettifyError(result.error);
        catalog.log.warn({ itemId: feature.id, reason }, 'Skipped an unreadable STAC item');
      }
    }
    featureCount += page.features.length;
    // Earth Search links to a next page even from the last one.
    const hasMore = page.features.length > 0 && featureCount < (page.numberMatched ?? Infinity);
    link = hasMore ? page.links.find(({ rel }) => rel === 'next') : undefined;
  }
  return items.sort((a, b) => b.capturedAt.getTime() - a.capturedAt.getTime());
}

async function fetchPage(
  dispatcher: Dispatcher,
  link: PageLink,
): Promise<z.infer<typeof pageSchema>> {
  try {
    const { statusCode, body } = await request(link.href, {
      dispatcher,
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(link.body),
    });
    const text = await body.text();
    if (statusCode !== 200)
      throw new Error(`HTTP ${statusCode} ${text.slice(0, ERROR_BODY_LENGTH)}`);
    return pageSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new Error(`STAC search at ${link.href} failed: ${String(error)}`, { cause: error });
  }
}
