import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Polygon } from '@farm/core/geometry/polygon';
import type { SceneWithDrops } from '@farm/core/zones/schemas';
import { group, sum } from 'd3-array';

import type { LocalZone } from './sync/local-zone';

/** A zone as it is drawn on one date. */
export interface VisibleZone {
  zone: LocalZone;
  outlines: Polygon[];
  /** The parts of `outlines` whose index fell on this date. */
  innerPatches: Polygon[];
  areaHa: number;
}

/**
 * Each unresolved zone first seen by the date of `scene`, largest first. A past scene also shows
 * its own patches, even those of zones that have been resolved since.
 */
export function listVisibleZones(
  zones: LocalZone[],
  scene: SceneWithDrops,
  latestClearDate: CalendarDate | undefined,
): VisibleZone[] {
  const isPastScene = latestClearDate !== undefined && scene.capturedAt < latestClearDate;
  const patchesByZoneId = group(isPastScene ? scene.zones : [], ({ id }) => id);
  return zones
    .map((zone) => {
      const patches = patchesByZoneId.get(zone.id) ?? [];
      const polygons = patches.map(({ polygon }) => polygon);
      return zone.state !== 'resolved' && zone.firstSeen <= scene.capturedAt
        ? { zone, outlines: [zone.polygon], innerPatches: polygons, areaHa: zone.areaHa }
        : {
            zone,
            outlines: polygons,
            innerPatches: [],
            areaHa: sum(patches, ({ areaHa }) => areaHa),
          };
    })
    .filter(({ outlines }) => outlines.length > 0)
    .sort((first, second) => second.areaHa - first.areaHa);
}
