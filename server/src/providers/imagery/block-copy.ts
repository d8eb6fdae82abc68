import type { BandAsset } from '../../features/imagery/imagery-provider';
import { intersectRectangles } from '../../raster/pixel-window';
import { NO_DATA, type SceneGrid } from '../../raster/scene-grid';
import type { DecodedBlock } from './geotiff-block';

const STORED_NO_DATA = 0;
/** A saturated pixel is stored as 65,535, which would wrap around in a grid's int16. */
const MAX_REFLECTANCE = 32_767;

/** Copies the part of the grid's class window that lies in `block`. */
export function copySceneClasses({ samples, extent, needed }: DecodedBlock, grid: SceneGrid) {
  const { classWindow, sceneClasses } = grid;
  const overlap = intersectRectangles(classWindow, needed);
  if (!overlap) return;
  const { column, width } = overlap;
  for (let row = overlap.row; row < overlap.row + overlap.height; row++) {
    const source = (row - extent.row) * extent.width + column - extent.column;
    const target = (row - classWindow.row) * classWindow.width + column - classWindow.column;
    for (let step = 0; step < width; step++)
      sceneClasses[target + step] = samples[source + step] ?? 0;
  }
}

/** Copies the field's pixels that lie in `block`, and removes the band's offset. */
export function copyBand(
  { samples, extent, needed }: DecodedBlock,
  grid: SceneGrid,
  { name, offset }: BandAsset,
) {
  const band = grid[name];
  for (const { row, startColumn, endColumn, firstIndex } of grid.footprint.spans) {
    if (row < needed.row || row >= needed.row + needed.height) continue;
    const source = (row - extent.row) * extent.width - extent.column;
    const target = firstIndex - startColumn;
    const end = Math.min(endColumn, needed.column + needed.width);
    for (let column = Math.max(startColumn, needed.column); column < end; column++) {
      const stored = samples[source + column] ?? STORED_NO_DATA;
      band[target + column] =
        stored === STORED_NO_DATA ? NO_DATA : Math.min(stored + offset, MAX_REFLECTANCE);
    }
  }
}
