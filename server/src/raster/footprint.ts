import type { Polygon } from '@farm/core/geometry/polygon';
import { range } from 'es-toolkit';

import { type GridPoint, type PixelWindow, projectToPixelGrid } from './pixel-window';
import { allocateArray } from './slab';

const VALUES_PER_SPAN = 4;

/** A run of a field's pixels in one grid row. `endColumn` is exclusive. */
interface PixelSpan {
  row: number;
  startColumn: number;
  endColumn: number;
  /** The pixel index of the span's first pixel. */
  firstIndex: number;
}

/**
 * The pixels whose centres lie inside a boundary. They are numbered from 0 in row-major order,
 * and that pixel index addresses every per-pixel array of a scene grid.
 */
export interface Footprint {
  /** Encloses the whole boundary, also when `pixelCount` is 0. */
  window: PixelWindow;
  /** One array, since a pass has hundreds of thousands of spans. Read it with `getSpan`. */
  packedSpans: Int32Array;
  spanCount: number;
  pixelCount: number;
}

export interface FootprintPixel extends GridPoint {
  index: number;
}

/** A centre exactly on an edge belongs to the field on its east or south side, never to both. */
export function computeFootprint(boundary: Polygon, epsg: number): Footprint {
  const rings = boundary.coordinates.map((ring) =>
    ring.map(([longitude, latitude]) => projectToPixelGrid(epsg, longitude, latitude)),
  );
  const window = encloseRing(rings[0] ?? [], epsg);
  const spans = [];
  const columns: number[] = [];

  for (let row = window.row; row < window.row + window.height; row++) {
    const crossingCount = writeCrossingColumns(columns, rings, row);
    // Even-odd rule: crossings alternate between entering and leaving, which also cuts out holes.
    for (let index = 0; index < crossingCount; index += 2) {
      const startColumn = columns[index] ?? 0;
      const endColumn = columns[index + 1] ?? 0;
      if (startColumn < endColumn) spans.push({ row, startColumn, endColumn });
    }
  }
  return createFootprint(window, spans);
}

/** `spans` must be in row-major order. */
export function createFootprint(
  window: PixelWindow,
  spans: Omit<PixelSpan, 'firstIndex'>[],
): Footprint {
  const packedSpans = allocateArray(Int32Array, spans.length * VALUES_PER_SPAN);
  let offset = 0;
  let pixelCount = 0;
  for (const { row, startColumn, endColumn } of spans) {
    packedSpans[offset++] = row;
    packedSpans[offset++] = startColumn;
    packedSpans[offset++] = endColumn;
    packedSpans[offset++] = pixelCount;
    pixelCount += endColumn - startColumn;
  }
  return { window, packedSpans, spanCount: spans.length, pixelCount };
}

export function getSpan({ packedSpans }: Footprint, spanIndex: number): PixelSpan {
  const offset = spanIndex * VALUES_PER_SPAN;
  return {
    row: packedSpans[offset] ?? 0,
    startColumn: packedSpans[offset + 1] ?? 0,
    endColumn: packedSpans[offset + 2] ?? 0,
    firstIndex: packedSpans[offset + 3] ?? 0,
  };
}

export function listSpans(footprint: Footprint): PixelSpan[] {
  return range(footprint.spanCount).map((spanIndex) => getSpan(footprint, spanIndex));
}

/** The pixels whose index satisfies `isSelected`, in index order. */
export function selectPixels(footprint: Footprint, isSelected: (index: number) => boolean) {
  const pixels: FootprintPixel[] = [];
  for (let spanIndex = 0; spanIndex < footprint.spanCount; spanIndex++) {
    const { row, startColumn, endColumn, firstIndex } = getSpan(footprint, spanIndex);
    for (let column = startColumn, index = firstIndex; column < endColumn; column++, index++) {
      if (isSelected(index)) pixels.push({ index, column, row });
    }
  }
  return pixels;
}

function encloseRing(ring: GridPoint[], epsg: number): PixelWindow {
  let west = Infinity;
  let east = -Infinity;
  let north = Infinity;
  let south = -Infinity;
  for (const point of ring) {
    west = Math.min(west, point.column);
    east = Math.max(east, point.column);
    north = Math.min(north, point.row);
    south = Math.max(south, point.row);
  }
  const column = Math.floor(west);
  const row = Math.floor(north);
  return { epsg, column, row, width: Math.ceil(east) - column, height: Math.ceil(south) - row };
}

/**
 * For each edge that crosses the centres of `row`, writes the first column with its centre east of
 * it to the start of `columns`, in ascending order. Returns their count.
 */
function writeCrossingColumns(columns: number[], rings: GridPoint[][], row: number) {
  const scanRow = row + 0.5;
  let count = 0;
  for (const ring of rings) {
    let from: GridPoint | undefined;
    for (const to of ring) {
      if (from && from.row <= scanRow !== to.row <= scanRow) {
        const fraction = (scanRow - from.row) / (to.row - from.row);
        const column = Math.ceil(from.column + fraction * (to.column - from.column) - 0.5);
        insertSorted(columns, count++, column);
      }
      from = to;
    }
  }
  return count;
}

/** A row usually has two crossings, for which `Array.sort`'s setup dominates the scan. */
function insertSorted(values: number[], sortedCount: number, value: number) {
  let index = sortedCount;
  for (; index > 0 && (values[index - 1] ?? 0) > value; index--) {
    values[index] = values[index - 1] ?? 0;
  }
  values[index] = value;
}
