import type { Zone } from '@farm/core/zones/schemas';

import type { Write } from '../../../offline/outbox/write';
import { type ZoneChange, zoneWriteKind } from './zone-writes';

export interface LocalZone extends Zone {
  syncState: 'local' | 'synced';
}

/** `zones` as they will be once the server has `writes`. */
export function overlayZoneWrites(zones: Zone[], writes: Write[]): LocalZone[] {
  const changes = zoneWriteKind.selectWrites(writes).map(({ payload }) => payload);
  return zones.map((zone) =>
    changes
      .filter(({ zoneId }) => zoneId === zone.id)
      .reduce<LocalZone>(applyChange, { ...zone, syncState: 'synced' }),
  );
}

function applyChange(zone: LocalZone, { update, enteredOn }: ZoneChange): LocalZone {
  if (update.state === 'visited') {
    return zone.state === 'open' ? { ...zone, state: 'visited', syncState: 'local' } : zone;
  }
  return {
    ...zone,
    state: 'resolved',
    closedBy: 'owner',
    closedOn: zone.closedBy === 'owner' ? zone.closedOn : enteredOn,
    closedReason: null,
    finding: zone.finding ?? update.finding ?? null,
    syncState: 'local',
  };
}

export function countRedZones(zones: Zone[]): number {
  return zones.filter(({ state }) => state !== 'resolved').length;
}
