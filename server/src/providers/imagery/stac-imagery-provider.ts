import type { Logger } from 'pino';
import { Agent } from 'undici';

import type { ImageryProvider } from '../../features/imagery/imagery-provider';
import type { Settings } from '../../settings';
import { createBufferPool } from './buffer-pool';
import { createRangeFetcher } from './byte-range';
import { readItem } from './item-reader';
import { searchCatalog } from './stac-search';

/** Each has a pooled buffer of about 2 MB. */
const MAX_CONCURRENT_BLOCKS = 32;
/** Enough to fetch the four headers of a year's passes in one round trip. */
const MAX_CONNECTIONS_PER_HOST = 300;
const DEFAULT_TIMEOUT_MS = 30_000;

/** `timeoutMs` limits the wait for a response's headers, and for each chunk of its body. */
export function createStacImageryProvider(
  settings: Pick<Settings, 'STAC_URL' | 'STAC_COLLECTION'>,
  log: Logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): ImageryProvider {
  const dispatcher = new Agent({
    connections: MAX_CONNECTIONS_PER_HOST,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const catalog = { url: settings.STAC_URL, collection: settings.STAC_COLLECTION, dispatcher, log };
  const access = {
    fetchRange: createRangeFetcher(dispatcher),
    borrowBuffer: createBufferPool(MAX_CONCURRENT_BLOCKS),
  };
  return {
    searchItems: (query) => searchCatalog(catalog, query),
    readItem: (item, targets) => readItem(access, item, targets),
  };
}
