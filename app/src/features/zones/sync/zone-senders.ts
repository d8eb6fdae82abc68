import type { ProducerApi } from '@farm/core/api/route-table';
import type { FieldOverview } from '@farm/core/overview/schemas';
import type { Zone } from '@farm/core/zones/schemas';

import type { OfflineCache } from '../../../offline/offline-cache';
import { getFieldDataKey } from '../../fields/field-data';
import { FIELD_LIST_KEY } from '../../fields/field-queries';
import { sendFieldWrite } from '../../fields/send-field-write';
import { scenesAndZonesQuery } from '../use-scenes-and-zones';
import { countRedZones } from './local-zone';
import { zoneWriteKind } from './zone-writes';

export function createZoneSenders(api: ProducerApi, cache: OfflineCache) {
  return zoneWriteKind.createSenders(async ({ payload: { fieldId, zoneId, update } }) => {
    await sendFieldWrite(cache, {
      fieldId,
      fieldQuery: scenesAndZonesQuery,
      send: async () => {
        const saved = await api.updateZone({ params: { id: zoneId }, body: update });
        return (data) => ({
          ...data,
          zones: data.zones.map((zone) => (zone.id === zoneId ? saved : zone)),
        });
      },
    });
    await updateListedZones(cache, fieldId);
  });
}

async function updateListedZones(cache: OfflineCache, fieldId: string) {
  const queryKey = getFieldDataKey(scenesAndZonesQuery, fieldId);
  const zones = cache.queryClient.getQueryData<{ zones: Zone[] }>(queryKey)?.zones;
  if (!zones) return;
  const redZoneCount = countRedZones(zones);
  const openZones = zones
    .filter(({ state }) => state === 'open')
    .map(({ id, firstSeen }) => ({ id, firstSeen }));
  await cache.updateData<FieldOverview[]>(FIELD_LIST_KEY, (fields) =>
    fields.map((field) => (field.id === fieldId ? { ...field, redZoneCount, openZones } : field)),
  );
}
