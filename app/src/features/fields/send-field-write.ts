import type { OfflineCache } from '../../offline/offline-cache';
import { type FieldQuery, getFieldDataKey } from './field-data';

/** Lower than the revision of any field that has been written to. */
const UNKNOWN_REVISION = 0;

interface FieldWrite<Data extends object> {
  fieldId: string;
  fieldQuery: FieldQuery<Data>;
  /** Sends the write, and resolves to the function that applies its response to the cached data. */
  send: () => Promise<(data: Data) => Data>;
  /** What the response is applied to when nothing is cached. Without it, the cache stays empty. */
  emptyData?: Data;
}

/** Resolves once the server has the write and the stored data of `fieldQuery` shows it. */
export async function sendFieldWrite<Data extends object>(
  cache: OfflineCache,
  { fieldId, fieldQuery, send, emptyData }: FieldWrite<Data>,
): Promise<void> {
  const queryKey = getFieldDataKey(fieldQuery, fieldId);
  // A slow response can predate data fetched meanwhile, so the old revision forces a refetch.
  const { revision = UNKNOWN_REVISION } =
    cache.queryClient.getQueryData<{ revision: number }>(queryKey) ?? {};
  const applyResponse = await send();
  const { isStored } = await cache.updateData<Data>(
    queryKey,
    (data) => ({ ...applyResponse(data), revision }),
    emptyData,
  );
  if (!isStored) throw new Error(`Failed to store "${fieldQuery.name}" of field ${fieldId}`);
}
