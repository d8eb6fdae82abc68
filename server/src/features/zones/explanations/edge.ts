import { groupBy, meanBy } from 'es-toolkit';

import type { Patch } from '../../../raster/drop-patches';
import { type Footprint, listSpans } from '../../../raster/footprint';
import type { GridPoint } from '../../../raster/pixel-window';
import { computeBandNdvi, computeNdvi } from '../../../raster/vegetation-index';
import { type Comparison, FIELD_VARIATION_NDVI } from './comparison';

/** A compact loss has half of its pixels on a straight boundary at most, and two thirds in a corner. */
const MIN_STRIP_OUTERMOST_SHARE = 0.75;

/**
 * Two passes are misaligned by up to a pixel, so a field's outermost pixels show a changing share
 * of the land outside it.
 */
export function explainEdge({ pixels }: Patch, { grids, field }: Comparison) {
  const isInterior = createInteriorTest(grids.after.footprint);
  const outermostPixels = pixels.filter((pixel) => !isInterior(pixel));
  const outermostShare = outermostPixels.length / pixels.length;
  if (outermostShare <= 1 / 2) return null;
  // Where a field is too narrow to have an interior, its outermost pixels are the crop itself.
  if (!outermostPixels.some((pixel) => listNeighbors(pixel).some(isInterior))) return null;
  if (outermostShare > MIN_STRIP_OUTERMOST_SHARE) return 'boundary';

  // What did not look like the crop before it fell is a verge or a hedge inside the drawn boundary.
  const baselineNdvi = meanBy(pixels, ({ index }) => computeNdvi(grids.before, index));
  const contrastNdvi = Math.abs(baselineNdvi - computeBandNdvi(field.before));
  return contrastNdvi > FIELD_VARIATION_NDVI ? 'boundary' : null;
}

function createInteriorTest(footprint: Footprint) {
  const { row: firstRow } = footprint.window;
  // Grid rows are negative, and as keys they would be converted to strings.
  const spansByRow = groupBy(listSpans(footprint), ({ row }) => row - firstRow);
  const isInField = ({ column, row }: GridPoint) =>
    (spansByRow[row - firstRow] ?? []).some(
      (span) => span.startColumn <= column && column < span.endColumn,
    );
  return (pixel: GridPoint) => isInField(pixel) && listNeighbors(pixel).every(isInField);
}

function listNeighbors({ column, row }: GridPoint): GridPoint[] {
  return [
    { column, row: row - 1 },
    { column: column - 1, row },
    { column: column + 1, row },
    { column, row: row + 1 },
  ];
}
