import type { CalendarDate } from '@farm/core/calendar/calendar-date';
import type { SeasonRecord } from '@farm/core/fields/season';
import type { Polygon } from '@farm/core/geometry/polygon';
import type { DropDetail, DropExplanation } from '@farm/core/zones/schemas';
import { meanBy, round } from 'es-toolkit';

import { findDropPatches } from '../../raster/drop-patches';
import { traceOutline } from '../../raster/outline';
import type { NdviGrid, SceneGrid } from '../../raster/scene-grid';
import { computeNdvi } from '../../raster/vegetation-index';
import { getCropPhase } from './explanations/crop-phase';
import { explainDrops, EXPLANATION_BY_DETAIL } from './explanations/explain-drops';
import { listPixelIndexes } from './patch-geometry';
import { computeRestNdviFalls } from './rest-of-field';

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
  ndvi: number;
  /** The median fall of the field's other pixels. Null when there are none. */
  restNdviFall: number | null;
  polygon: Polygon;
  areaHa: number;
  /** Like `explanationDetail`, null for a red drop. */
  explanation: DropExplanation | null;
  explanationDetail: DropDetail | null;
}

export interface ComparedScene extends ReadyScene {
  drops: Drop[];
}

/** `scenes` are in date order. The first serves only as a baseline, and is left out of the result. */
export function compareScenes(scenes: ReadyScene[], seasons: SeasonRecord[]): ComparedScene[] {
  return scenes.flatMap((baseline, index) => {
    const scene = scenes[index + 1];
    return scene ? [{ ...scene, drops: findDrops(baseline, scene, seasons) }] : [];
  });
}

/** Whether `compareScenes` would find a drop in `grids`, which does not depend on the seasons. */
export function hasAnyDrop(grids: NdviGrid[]): boolean {
  return grids.some((baseline, index) => {
    const grid = grids[index + 1];
    return grid !== undefined && findDropPatches(baseline, grid).length > 0;
  });
}

function findDrops(baseline: ReadyScene, scene: ReadyScene, seasons: SeasonRecord[]): Drop[] {
  const patches = findDropPatches(baseline.grid, scene.grid);
  if (patches.length === 0) return [];

  const grids = { before: baseline.grid, after: scene.grid };
  const phase = getCropPhase(seasons, baseline.capturedAt, scene.capturedAt);
  const details = explainDrops(patches, grids, phase);
  const restNdviFalls = computeRestNdviFalls(patches, grids);
  return patches.map(({ pixels, areaHa }, patchIndex) => {
    const detail = details[patchIndex] ?? null;
    return {
      sceneId: scene.id,
      capturedAt: scene.capturedAt,
      patchIndex,
      baselineDate: baseline.capturedAt,
      baselineNdvi: meanBy(pixels, ({ index }) => computeNdvi(baseline.grid, index)),
      ndvi: meanBy(pixels, ({ index }) => computeNdvi(scene.grid, index)),
      restNdviFall: restNdviFalls[patchIndex] ?? null,
      polygon: traceOutline(pixels, scene.grid.footprint.window.epsg),
      areaHa,
      explanation: detail && EXPLANATION_BY_DETAIL[detail],
      explanationDetail: detail,
    };
  });
}

/** Whether `grid` shows the whole patch, with its mean index back near the baseline. */
export function hasRecovered(
  drop: Pick<Drop, 'polygon' | 'baselineNdvi'>,
  grid: SceneGrid,
): boolean {
  const indexes = listPixelIndexes(grid, drop.polygon);
  if (indexes.some((index) => grid.usable[index] === 0)) return false;
  const deficitNdvi = drop.baselineNdvi - meanBy(indexes, (index) => computeNdvi(grid, index));
  // Unrounded, 0.75 - 0.70 exceeds 0.05.
  return round(deficitNdvi, 3) <= MAX_RECOVERED_DEFICIT_NDVI;
}
