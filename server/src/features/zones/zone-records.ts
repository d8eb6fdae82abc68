import { randomUUID } from 'node:crypto';

import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { SeasonRecord } from '@farm/core/fields/season';
import { groupBy, isEqual, keyBy, pick, sortBy } from 'es-toolkit';

import { compareScenes, type Drop, type ReadyScene } from './drops';
import { computeExpiryDate, type LastingZone } from './lasting-zone';
import { mergeOutlines, type ZoneShape } from './patch-geometry';
import { reconcileZones } from './reconcile-zones';

export type ZoneRecord = Omit<LastingZone, 'outlines' | 'drops'> &
  ZoneShape & { expiresOn: CalendarDate };

export type DropRecord = Drop & { zoneId: string | null };

/** One field's zones and drops, as they are stored. */
export interface ZoneRecords {
  zones: ZoneRecord[];
  drops: DropRecord[];
}

interface FieldHistory {
  /** The first day whose scene may have changed. */
  startDate: CalendarDate;
  /** The last ready scene before `startDate` and all later ones, in date order. */
  scenes: ReadyScene[];
  seasons: SeasonRecord[];
  epsg: number;
}

/** The records that replace `stored`, which need not hold what ended before `history.startDate`. */
export function recomputeRecords(stored: ZoneRecords, history: FieldHistory): ZoneRecords {
  const scenes = compareScenes(history.scenes, history.seasons);
  const zones = reconcileZones(toLastingZones(stored), {
    ...history,
    scenes,
    createId: randomUUID,
  });

  const storedZonesById = keyBy(stored.zones, ({ id }) => id);
  const redDrops = zones.flatMap(({ id, drops }) => drops.map((drop) => ({ ...drop, zoneId: id })));
  const explainedDrops = scenes
    .flatMap(({ drops }) => drops.filter(({ explanation }) => explanation !== null))
    .map((drop) => ({ ...drop, zoneId: null }));
  return {
    zones: zones.map((zone) => toZoneRecord(zone, storedZonesById[zone.id], history)),
    drops: [...redDrops, ...explainedDrops],
  };
}

export function areRecordsEqual(first: ZoneRecords, second: ZoneRecords): boolean {
  return isEqual(sortRecords(first), sortRecords(second));
}

function sortRecords({ zones, drops }: ZoneRecords): ZoneRecords {
  return { zones: sortBy(zones, ['id']), drops: sortBy(drops, ['sceneId', 'patchIndex']) };
}

function toLastingZones({ zones, drops }: ZoneRecords): LastingZone[] {
  const dropsByZoneId = groupBy(drops, ({ zoneId }) => zoneId ?? '');
  return zones.map((zone) => ({
    ...zone,
    outlines: [zone.polygon],
    drops: dropsByZoneId[zone.id] ?? [],
  }));
}

function toZoneRecord(
  { outlines, drops, ...zone }: LastingZone,
  storedZone: ZoneRecord | undefined,
  { seasons, epsg }: FieldHistory,
): ZoneRecord {
  // Most zones come through a pass unchanged, and tracing is the costly step.
  const isShapeUnchanged =
    storedZone && outlines.every((outline) => outline === storedZone.polygon);
  const shape = isShapeUnchanged
    ? pick(storedZone, ['polygon', 'areaHa', 'centroid'])
    : mergeOutlines(outlines, epsg);
  return { ...zone, ...shape, expiresOn: computeExpiryDate(zone.firstSeen, seasons) };
}
