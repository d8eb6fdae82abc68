import type { Zone } from '@farm/core/zones/schemas';
import { useMemo } from 'react';

import { useUnsentWrites } from '../../../offline/outbox/outbox-context';
import { type LocalZone, overlayZoneWrites } from './local-zone';

/** `zones` with their unsent visits and resolutions. */
export function useLocalZones(zones: Zone[]): LocalZone[] {
  const writes = useUnsentWrites();
  return useMemo(() => overlayZoneWrites(zones, writes), [zones, writes]);
}
