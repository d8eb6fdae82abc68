import type { FieldOverview } from '@farm/core/overview/schemas';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../../api/api-context';
import { useUnsentWrites } from '../../../offline/outbox/outbox-context';
import { buildFieldDataOptions } from '../../fields/field-data';
import { scenesAndZonesQuery } from '../use-scenes-and-zones';
import { countRedZones, overlayZoneWrites } from './local-zone';
import { zoneWriteKind } from './zone-writes';

/** The field's red-zone count without the zones whose resolution is unsent. */
export function useRedZoneCount(field: FieldOverview): number {
  const writes = zoneWriteKind.selectWrites(useUnsentWrites());
  const hasUnsentWrite = writes.some(({ payload }) => payload.fieldId === field.id);
  // Subtracting would count a resolution twice when only its response was lost.
  const options = buildFieldDataOptions(useApi(), scenesAndZonesQuery, field);
  const { data } = useQuery({ ...options, enabled: hasUnsentWrite });
  return hasUnsentWrite && data
    ? countRedZones(overlayZoneWrites(data.zones, writes))
    : field.redZoneCount;
}
