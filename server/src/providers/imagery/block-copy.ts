import type { BandAsset } from '../../features/imagery/imagery-provider';
import { getSpan } from '../../raster/footprint';
import { getCellIndex } from '../../raster/pixel-window';
import { NO_DATA, type SceneGrid } from '../../raster/scene-grid';
import type { DecodedBlock } from './geotiff-block';

/** A saturated pixel is stored as 65,535, which would wrap around in a grid's int16. */
const MAX_REFLECTANCE = 32_767;

/**
 * Copies the field's pixels that lie in `block`, and removes the band's offset. Returns how many
 * of them have no data.
 */
export function copyBand(
  { getSamples, extent, needed }: DecodedBlock,
  grid: SceneGrid,
  { name, offset }: BandAsset,
): number {
  const { footprint } = grid;
  const band = grid[name];
  const samples = getSamples(footprint.window);
  let noDataCount = 0;
  for (let spanIndex = 0; spanIndex < footprint.spanCount; spanIndex++) {
    const { row, startColumn, endColumn, firstIndex } = getSpan(footprint, spanIndex);
    if (row < needed.row || row >= needed.row + needed.height) continue;
    const source = getCellIndex(extent, 0, row);
    const target = firstIndex - startColumn;
    const end = Math.min(endColumn, needed.column + needed.width);
    for (let column = Math.max(startColumn, needed.column); column < end; column++) {
      const stored = samples[source + column] ?? 0;
      const hasData = stored !== 0;
      band[target + column] = hasData ? Math.min(stored + offset, MAX_REFLECTANCE) : NO_DATA;
      if (!hasData) noDataCount++;
    }
  }
  return noDataCount;
}
