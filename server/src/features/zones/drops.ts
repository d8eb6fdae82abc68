import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Polygon } from '@farm/core/geometry/polygon';
import type { DropExplanation } from '@farm/core/zones/schemas';
import { meanBy, round } from 'es-toolkit';

import { findDropPatches } from '../../raster/drop-patches';
import { traceOutline } from '../../raster/outline';
import type { SceneGrid } from '../../raster/scene-grid';
import { computeNdvi } from '../../raster/vegetation-index';
import { listPixelIndexes } from './patch-geometry';

/** A third of the smallest drop, so that noise between clear scenes does not keep a zone open. */
const MAX_RECOVERED_DEFICIT_NDVI = 0.05;

export interface ReadyScene {
  id: string;
  capturedAt: CalendarDate;
  grid: SceneGrid;
}

/** A patch whose index fell between a ready scene, the baseline, and the next one. */
export interface Drop {
  sceneId: string;
  capturedAt: CalendarDate;
  patchIndex: number;
  baselineDate: CalendarDate;
  baselineNdvi: number;
  polygon: Polygon;
  areaHa: number;
  /** Null for a red drop. */
  explanation: DropExplanation | null;
}

export interface ComparedScene extends ReadyScene {
  drops: Drop[];
}

/** `scenes` are in date order. The first serves only as a baseline, and is left out of the result. */
export function compareScenes(scenes: ReadyScene[]): ComparedScene[] {
  return scenes.flatMap((baseline, index) => {
    const scene = scenes[index + 1];
    return scene ? [{ ...scene, drops: findDrops(baseline, scene) }] : [];
  });
}

function findDrops(baseline: ReadyScene, scene: ReadyScene): Drop[] {
  return findDropPatches(baseline.grid, scene.grid).map(({ pixels, areaHa }, patchIndex) => ({
    sceneId: scene.id,
    capturedAt: scene.capturedAt,
    patchIndex,
    baselineDate: baseline.capturedAt,
    baselineNdvi: meanBy(pixels, ({ index }) => computeNdvi(baseline.grid, index)),
    polygon: traceOutline(pixels, scene.grid.footprint.window.epsg),
    areaHa,
    explanation: null,
  }));
}

/** Whether `grid` shows the whole patch, with its mean index back near the baseline. */
export function hasRecovered(drop: Drop, grid: SceneGrid): boolean {
  const indexes = listPixelIndexes(grid, drop.polygon);
  if (indexes.some((index) => grid.usable[index] === 0)) return false;
  const deficitNdvi = drop.baselineNdvi - meanBy(indexes, (index) => computeNdvi(grid, index));
  // Unrounded, 0.75 - 0.70 exceeds 0.05.
  return round(deficitNdvi, 3) <= MAX_RECOVERED_DEFICIT_NDVI;
}
