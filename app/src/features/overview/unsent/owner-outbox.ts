import type { ProducerApi } from '@farm/core/api/route-table';
import type { Query } from '@tanstack/react-query';

import { refreshQueries } from '../../../api/query-client';
import type { OfflineCache } from '../../../offline/offline-cache';
import { openOutbox } from '../../../offline/outbox/outbox';
import type { OwnerStore } from '../../../offline/owner-store';
import type { Ids } from '../../../services/ids';
import { createActivitySenders } from '../../activities/sync/activity-senders';
import { FIELD_LIST_KEY, parseFieldId } from '../../fields/field-queries';
import { refreshScore } from '../../score/score-queries';
import { createZoneSenders } from '../../zones/sync/zone-senders';

interface OwnerOutboxOptions {
  api: ProducerApi;
  cache: OfflineCache;
  ownerStore: OwnerStore;
  ids: Ids;
}

/** The outbox with the senders of every feature. */
export function openOwnerOutbox({ api, cache, ownerStore, ids }: OwnerOutboxOptions) {
  return openOutbox({
    ownerStore,
    ids,
    senders: { ...createActivitySenders(api, cache), ...createZoneSenders(api, cache) },
    // A write raises its field's revision, and a final harvest also ends the field's season.
    onWritesSent: () => {
      void refreshQueries(cache.queryClient, { queryKey: FIELD_LIST_KEY });
      void refreshQueries(cache.queryClient, { predicate: isSingleFieldQuery });
      void refreshScore(cache.queryClient);
    },
  });
}

function isSingleFieldQuery({ queryKey }: Query): boolean {
  const fieldId = parseFieldId(queryKey);
  return fieldId !== undefined && queryKey.at(-1) === fieldId;
}
