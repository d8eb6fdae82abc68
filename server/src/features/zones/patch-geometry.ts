import type { Polygon } from '@farm/core/geometry/polygon';
import { SQUARE_METERS_PER_HECTARE } from '@farm/core/numbers/hectare';
import type { Zone } from '@farm/core/zones/schemas';
import { groupBy, meanBy, minBy, uniqBy } from 'es-toolkit';

import { computeFootprint, type Footprint, listSpans, selectPixels } from '../../raster/footprint';
import { traceOutline } from '../../raster/outline';
import {
  type GridPoint,
  intersectRectangles,
  PIXEL_SIZE_M,
  unprojectFromPixelGrid,
} from '../../raster/pixel-window';
import type { SceneGrid } from '../../raster/scene-grid';

export type ZoneShape = Pick<Zone, 'polygon' | 'areaHa' | 'centroid'>;

// An outline follows pixel edges, so rasterizing it gives back its pixels and they need no storage.
// Every drop is tested against every zone, hence the cache.
const footprintsByOutline = new WeakMap<Polygon, Footprint>();

/** Whether the outlines share a pixel of the grid `epsg`. A shared edge is not enough. */
export function areOverlapping(first: Polygon, second: Polygon, epsg: number): boolean {
  return listSharedIndexes(getFootprint(first, epsg), getFootprint(second, epsg)).length > 0;
}

/** The indexes of the pixels of `grid` that lie inside `outline`. */
export function listPixelIndexes({ footprint }: SceneGrid, outline: Polygon): number[] {
  return listSharedIndexes(footprint, getFootprint(outline, footprint.window.epsg));
}

/** `outlines` must together form one 4-connected area. */
export function mergeOutlines(outlines: Polygon[], epsg: number): ZoneShape {
  const pixels = uniqBy(
    outlines.flatMap((outline) => selectPixels(getFootprint(outline, epsg), () => true)),
    ({ column, row }) => `${column},${row}`,
  );
  const [longitude, latitude] = unprojectFromPixelGrid(epsg, findInteriorPoint(pixels));
  const onlyOutline = outlines.length === 1 ? outlines[0] : undefined;
  return {
    polygon: onlyOutline ?? traceOutline(pixels, epsg),
    areaHa: (pixels.length * PIXEL_SIZE_M ** 2) / SQUARE_METERS_PER_HECTARE,
    centroid: { latitude, longitude },
  };
}

/** The center of the pixel nearest to the mean, which itself may lie outside a concave shape. */
function findInteriorPoint(pixels: GridPoint[]): GridPoint {
  const meanColumn = meanBy(pixels, ({ column }) => column);
  const meanRow = meanBy(pixels, ({ row }) => row);
  // Sorted, so that a tie does not depend on the order in which outlines were merged.
  const nearest = minBy(
    pixels.toSorted((a, b) => a.row - b.row || a.column - b.column),
    ({ column, row }) => (column - meanColumn) ** 2 + (row - meanRow) ** 2,
  );
  if (!nearest) throw new RangeError('pixels is empty');
  return { column: nearest.column + 0.5, row: nearest.row + 0.5 };
}

function getFootprint(outline: Polygon, epsg: number): Footprint {
  const cached = footprintsByOutline.get(outline);
  if (cached?.window.epsg === epsg) return cached;
  const footprint = computeFootprint(outline, epsg);
  footprintsByOutline.set(outline, footprint);
  return footprint;
}

/** The indexes, in `footprint`, of the pixels that `other` has too. */
function listSharedIndexes(footprint: Footprint, other: Footprint): number[] {
  if (!intersectRectangles(footprint.window, other.window)) return [];
  const otherSpansByRow = groupBy(listSpans(other), ({ row }) => row);
  const indexes: number[] = [];
  for (const { row, startColumn, endColumn, firstIndex } of listSpans(footprint)) {
    for (const otherSpan of otherSpansByRow[row] ?? []) {
      const sharedStart = Math.max(startColumn, otherSpan.startColumn);
      const sharedEnd = Math.min(endColumn, otherSpan.endColumn);
      for (let column = sharedStart; column < sharedEnd; column++) {
        indexes.push(firstIndex + column - startColumn);
      }
    }
  }
  return indexes;
}
