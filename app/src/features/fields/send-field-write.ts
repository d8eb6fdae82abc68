import type { OfflineCache } from '../../offline/offline-cache';
import { type FieldQuery, getFieldDataKey } from './field-data';

/** Lower than the revision of any field that has been written to. */
const UNKNOWN_REVISION = 0;

interface FieldWrite<Data extends object> {
  fieldId: string;
  fieldQuery: FieldQuery<Data>;
  /** Sends the write, and resolves to the function that applies its reply to the cached data. */
  send: () => Promise<(data: Data) => Data>;
  /** What the reply is applied to when nothing is cached. Without it, the cache stays empty. */
  emptyData?: Data;
}

/** Resolves once the server has the write and the stored data of `fieldQuery` shows it. */
export async function sendFieldWrite<Data extends object>(
  cache: OfflineCache,
  { fieldId, fieldQuery, send, emptyData }: FieldWrite<Data>,
): Promise<void> {
  const queryKey = getFieldDataKey(fieldQuery, fieldId);
  // A slow reply can be older than data fetched meanwhile. The earlier revision has it refetched.
  const { revision = UNKNOWN_REVISION } =
    cache.queryClient.getQueryData<{ revision: number }>(queryKey) ?? {};
  const applyReply = await send();
  await cache.updateData<Data>(queryKey, (data) => ({ ...applyReply(data), revision }), emptyData);
}
