import type { BandAsset } from '../../features/imagery/imagery-provider';
import { type Footprint, getSpan } from '../../raster/footprint';
import { maskByClasses, type MaskCounts } from '../../raster/mask';
import { getCellIndex } from '../../raster/pixel-window';
import type { ClassRaster } from '../../raster/scene-classes';
import { createSceneGrid, NO_DATA, type SceneGrid } from '../../raster/scene-grid';
import { isCloudy } from '../../raster/scene-reading';
import type { DecodedRows } from './geotiff-block';

/** A saturated pixel is stored as 65,535, which would wrap around in a grid's int16. */
const MAX_REFLECTANCE = 32_767;

/** A grid that is masked by its scene classes, and whose bands are still being read. */
export interface PendingGrid {
  grid: SceneGrid;
  /** False when the scene classes alone make the field cloudy. */
  needsBands: boolean;
  /** Undefined once a band lacks data, which outdates the mask. */
  maskCounts: MaskCounts | undefined;
  /** The footprint's rows, repeated here so that skipping a grid costs no cache miss. */
  startRow: number;
  endRow: number;
}

export function createPendingGrid(footprint: Footprint, classes: ClassRaster): PendingGrid {
  const grid = createSceneGrid(footprint, classes);
  const maskCounts = maskByClasses(grid);
  const needsBands = !isCloudy(maskCounts.usablePixelCount, footprint.pixelCount);
  const { row, height } = footprint.window;
  return { grid, needsBands, maskCounts, startRow: row, endRow: row + height };
}

/** Gives each grid its pixels in `rows`, without the band's offset. */
export function fillBand(pendingGrids: PendingGrid[], asset: BandAsset, rows: DecodedRows): void {
  const { row, height } = rows.needed;
  for (const pending of pendingGrids) {
    if (pending.endRow <= row || pending.startRow >= row + height) continue;
    const noDataCount = copyPixels(pending.grid, asset, rows);
    if (noDataCount > 0) pending.maskCounts = undefined;
  }
}

/** Returns how many of the copied pixels have no data. */
function copyPixels(
  grid: SceneGrid,
  { name, offset }: BandAsset,
  { samples, extent, needed }: DecodedRows,
): number {
  const { footprint } = grid;
  const band = grid[name];
  let noDataCount = 0;
  for (let spanIndex = 0; spanIndex < footprint.spanCount; spanIndex++) {
    const span = getSpan(footprint, spanIndex);
    if (span.row < needed.row || span.row >= needed.row + needed.height) continue;
    const startColumn = Math.max(span.startColumn, needed.column);
    const endColumn = Math.min(span.endColumn, needed.column + needed.width);
    const start = getCellIndex(extent, startColumn, span.row);
    const end = start + endColumn - startColumn;
    let pixelIndex = span.firstIndex + startColumn - span.startColumn;
    for (let sampleIndex = start; sampleIndex < end; sampleIndex++, pixelIndex++) {
      const stored = samples[sampleIndex] ?? 0;
      if (stored === 0) {
        band[pixelIndex] = NO_DATA;
        noDataCount++;
      } else {
        band[pixelIndex] = Math.min(stored + offset, MAX_REFLECTANCE);
      }
    }
  }
  return noDataCount;
}
