import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { SeasonRecord } from '@farm/core/fields/season';
import { sortBy } from 'es-toolkit';

import type { ComparedScene, Drop } from './drops';
import {
  addDrop,
  closeZoneIfOver,
  findStoredZone,
  isExtendedBy,
  type LastingZone,
  NOT_CLOSED,
  raiseZone,
} from './lasting-zone';

interface Replay {
  startDate: CalendarDate;
  /** Every compared scene from `startDate` on, in date order. */
  scenes: ComparedScene[];
  seasons: SeasonRecord[];
  epsg: number;
  createId: () => string;
}

/**
 * Rewinds a field's zones to the day before `replay.startDate`, and applies the scenes from there
 * in date order. The result therefore does not depend on the order in which scenes arrived.
 * A stored zone that is absent from the result is to be deleted.
 */
export function reconcileZones(storedZones: LastingZone[], replay: Replay): LastingZone[] {
  const oldestFirst = sortByAge(storedZones);
  let zones = oldestFirst
    .filter((zone) => !isUndone(zone, replay))
    .map((zone) => rewindZone(zone, replay.startDate));

  for (const scene of replay.scenes) {
    zones = zones.map((zone) => closeZoneIfOver(zone, scene, replay.seasons));
    for (const drop of scene.drops.filter(({ explanation }) => explanation === null)) {
      zones = applyRedDrop(zones, drop, oldestFirst, replay);
    }
  }
  return restoreIds(zones, oldestFirst, replay.epsg);
}

/** The order in which a replay raises zones. */
function sortByAge(zones: LastingZone[]): LastingZone[] {
  return sortBy(zones, ['firstSeen', ({ drops }) => drops[0]?.patchIndex ?? 0]);
}

/** Whether the replay decides anew if the zone exists. */
function isUndone(zone: LastingZone, { startDate, scenes }: Replay): boolean {
  if (zone.isProtected) return false;
  const [firstDrop] = zone.drops;
  if (firstDrop) return firstDrop.capturedAt >= startDate;
  // A zone of an earlier boundary stands until the new boundary's history reaches back to it.
  return scenes.some(({ capturedAt }) => capturedAt <= zone.lastSeen);
}

/** Takes back what is dated `startDate` or later. A protected zone keeps its outline and closure. */
function rewindZone(zone: LastingZone, startDate: CalendarDate): LastingZone {
  const drops = zone.drops.filter(({ capturedAt }) => capturedAt < startDate);
  if (zone.isProtected) return { ...zone, drops };

  const [firstDrop, ...laterDrops] = drops;
  if (firstDrop && zone.lastSeen >= startDate) {
    return laterDrops.reduce(addDrop, raiseZone(zone.id, firstDrop));
  }
  return zone.closedOn !== null && zone.closedOn >= startDate ? { ...zone, ...NOT_CLOSED } : zone;
}

/** A drop that overlaps several unresolved zones extends the oldest. */
function applyRedDrop(
  zones: LastingZone[],
  drop: Drop,
  storedZones: LastingZone[],
  { epsg, createId }: Replay,
): LastingZone[] {
  const storedZone = findStoredZone(storedZones, drop, epsg);
  const target = storedZone?.isProtected
    ? zones.find((zone) => zone.id === storedZone.id)
    : zones.find((zone) => isExtendedBy(zone, drop, epsg));
  if (!target) return [...zones, raiseZone(createId(), drop)];
  return zones.with(zones.indexOf(target), addDrop(target, drop));
}

/** A zone that the replay raised again takes the id that it is stored under. */
function restoreIds(zones: LastingZone[], storedZones: LastingZone[], epsg: number): LastingZone[] {
  const storedIds = new Set(storedZones.map(({ id }) => id));
  const takenIds = new Set(zones.map(({ id }) => id));
  return zones.map((zone) => {
    if (storedIds.has(zone.id)) return zone;
    const predecessor = zone.drops
      .flatMap((drop) => findStoredZone(storedZones, drop, epsg) ?? [])
      .find(({ id }) => !takenIds.has(id));
    if (!predecessor) return zone;
    takenIds.add(predecessor.id);
    return { ...zone, id: predecessor.id };
  });
}
