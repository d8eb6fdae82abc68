import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Zone, ZoneRecovery } from '@farm/core/zones/schemas';

import type { SceneGrid } from '../../raster/scene-grid';
import { type Drop, hasRecovered } from './drops';
import { listPixelIndexes } from './patch-geometry';

export interface RecoveringZone extends Pick<
  Zone,
  'lastSeen' | 'closedBy' | 'closedOn' | 'closedReason'
> {
  expiresOn: CalendarDate;
}

export interface LazyScene {
  capturedAt: CalendarDate;
  /** Resolves to null once the grid is purged. */
  readGrid: () => Promise<SceneGrid | null>;
}

/** `scenes` are ready ones, newest first. Null when a grid that would decide it is purged. */
export async function assessRecovery(
  zone: RecoveringZone,
  drops: Pick<Drop, 'polygon' | 'baselineNdvi'>[],
  scenes: LazyScene[],
): Promise<ZoneRecovery | null> {
  if (zone.closedReason === 'recovered' && zone.closedOn !== null) {
    return { status: 'recovered', capturedAt: zone.closedOn };
  }

  // From `expiresOn` on, green pixels would be the next crop.
  const laterScenes = scenes.filter(
    ({ capturedAt }) => capturedAt > zone.lastSeen && capturedAt < zone.expiresOn,
  );
  let latestResult: ZoneRecovery | undefined;
  for (const { capturedAt, readGrid } of laterScenes) {
    const grid = await readGrid();
    if (!grid) return latestResult ?? null;
    if (!drops.every(({ polygon }) => isClear(grid, polygon))) continue;
    if (drops.every((drop) => hasRecovered(drop, grid))) return { status: 'recovered', capturedAt };
    latestResult ??= { status: 'notRecovered', capturedAt };
    // The replay has tested the earlier scenes, except for a zone that its owner closed.
    if (zone.closedBy !== 'owner') break;
  }
  return latestResult ?? { status: 'noClearImage' };
}

function isClear(grid: SceneGrid, polygon: Drop['polygon']): boolean {
  return listPixelIndexes(grid, polygon).every((index) => grid.usable[index] === 1);
}
