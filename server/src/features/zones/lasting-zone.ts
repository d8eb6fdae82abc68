import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import { findSeasonOn, type SeasonRecord } from '@farm/core/fields/season';
import type { Polygon } from '@farm/core/geometry/polygon';
import type { Zone } from '@farm/core/zones/schemas';

import { type Drop, hasRecovered, type ReadyScene } from './drops';
import { areOverlapping } from './patch-geometry';

const MAX_OUT_OF_SEASON_AGE_DAYS = 30;

type Closure = Pick<Zone, 'closedBy' | 'closedOn' | 'closedReason'>;

export const NOT_CLOSED: Closure = { closedBy: null, closedOn: null, closedReason: null };

export interface LastingZone extends Closure {
  id: string;
  /** The zone is their union. */
  outlines: Polygon[];
  /** The loss happened after this day, and no later than `lastSeen`. */
  baselineDate: CalendarDate;
  firstSeen: CalendarDate;
  lastSeen: CalendarDate;
  /** Its owner visited or resolved it. */
  isProtected: boolean;
  /** In date order. A redraw deletes them along with the old boundary's scenes. */
  drops: Drop[];
}

export function raiseZone(id: string, drop: Drop): LastingZone {
  return {
    id,
    outlines: [drop.polygon],
    baselineDate: drop.baselineDate,
    firstSeen: drop.capturedAt,
    lastSeen: drop.capturedAt,
    isProtected: false,
    drops: [drop],
    ...NOT_CLOSED,
  };
}

/** A closed zone records the drop, and keeps its outline and `firstSeen`. */
export function addDrop(zone: LastingZone, drop: Drop): LastingZone {
  const drops = [...zone.drops, drop];
  const lastSeen = drop.capturedAt > zone.lastSeen ? drop.capturedAt : zone.lastSeen;
  if (zone.closedOn !== null) return { ...zone, drops, lastSeen };
  return {
    ...zone,
    drops,
    outlines: [...zone.outlines, drop.polygon],
    baselineDate: drop.baselineDate < zone.baselineDate ? drop.baselineDate : zone.baselineDate,
    firstSeen: drop.capturedAt < zone.firstSeen ? drop.capturedAt : zone.firstSeen,
    lastSeen,
  };
}

/** The stored zone whose loss `drop` measures again: they share a pixel, and their periods a day. */
export function findStoredZone(
  storedZones: LastingZone[],
  drop: Drop,
  epsg: number,
): LastingZone | undefined {
  const isConcurrent = (baselineDate: CalendarDate, endDate: CalendarDate) =>
    baselineDate < drop.capturedAt && drop.baselineDate < endDate;
  const isSameDrop = (other: Drop) =>
    isConcurrent(other.baselineDate, other.capturedAt) &&
    areOverlapping(other.polygon, drop.polygon, epsg);

  // There are several where one zone grew over another.
  const candidates = storedZones.filter(
    (zone) => isConcurrent(zone.baselineDate, zone.lastSeen) && hasSharedPixel(zone, drop, epsg),
  );
  return (
    candidates.find((zone) => zone.drops.some(isSameDrop)) ??
    candidates.find((zone) => zone.isProtected) ??
    candidates.find((zone) => zone.firstSeen === drop.capturedAt) ??
    candidates[0]
  );
}

export function isExtendedBy(zone: LastingZone, drop: Drop, epsg: number): boolean {
  return (
    zone.closedOn === null && zone.lastSeen <= drop.capturedAt && hasSharedPixel(zone, drop, epsg)
  );
}

function hasSharedPixel(zone: LastingZone, drop: Drop, epsg: number): boolean {
  return zone.outlines.some((outline) => areOverlapping(outline, drop.polygon, epsg));
}

/** Closes a zone that expired by the day of `scene`, or whose every drop has recovered in it. */
export function closeZoneIfOver(
  zone: LastingZone,
  scene: ReadyScene,
  seasons: SeasonRecord[],
): LastingZone {
  if (zone.closedOn !== null || scene.capturedAt <= zone.lastSeen) return zone;

  const expiresOn = computeExpiryDate(zone.firstSeen, seasons);
  if (expiresOn <= scene.capturedAt) {
    return { ...zone, closedBy: 'server', closedOn: expiresOn, closedReason: 'expired' };
  }
  if (zone.drops.length > 0 && zone.drops.every((drop) => hasRecovered(drop, scene.grid))) {
    return { ...zone, closedBy: 'server', closedOn: scene.capturedAt, closedReason: 'recovered' };
  }
  return zone;
}

/** The first day on which a zone is both over 30 days old and outside the running season. */
export function computeExpiryDate(firstSeen: CalendarDate, seasons: SeasonRecord[]): CalendarDate {
  const lastDayByAge = addDays(firstSeen, MAX_OUT_OF_SEASON_AGE_DAYS);
  const season = findSeasonOn(seasons, firstSeen);
  return addDays(season && season.end > lastDayByAge ? season.end : lastDayByAge, 1);
}
