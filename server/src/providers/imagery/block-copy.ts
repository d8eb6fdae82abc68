import type { BandAsset } from '../../features/imagery/imagery-provider';
import { forEachSpan } from '../../raster/footprint';
import { getCellIndex } from '../../raster/pixel-window';
import { NO_DATA, type SceneGrid } from '../../raster/scene-grid';
import type { DecodedBlock } from './geotiff-block';

const STORED_NO_DATA = 0;
/** A saturated pixel is stored as 65,535, which would wrap around in a grid's int16. */
const MAX_REFLECTANCE = 32_767;

/**
 * Copies the field's pixels that lie in `block`, and removes the band's offset. Returns how many
 * of them have no data.
 */
export function copyBand(
  { samples, extent, needed }: DecodedBlock,
  grid: SceneGrid,
  { name, offset }: BandAsset,
): number {
  const band = grid[name];
  let noDataCount = 0;
  forEachSpan(grid.footprint, (row, startColumn, endColumn, firstIndex) => {
    if (row < needed.row || row >= needed.row + needed.height) return;
    const source = getCellIndex(extent, 0, row);
    const target = firstIndex - startColumn;
    const end = Math.min(endColumn, needed.column + needed.width);
    for (let column = Math.max(startColumn, needed.column); column < end; column++) {
      const stored = samples[source + column] ?? 0;
      if (stored === STORED_NO_DATA) {
        band[target + column] = NO_DATA;
        noDataCount++;
      } else {
        band[target + column] = Math.min(stored + offset, MAX_REFLECTANCE);
      }
    }
  });
  return noDataCount;
}
