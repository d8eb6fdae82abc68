import type { Polygon } from '@farm/core/geometry/polygon';

import { type GridPoint, type PixelWindow, projectToPixelGrid } from './pixel-window';
import { allocateArray } from './slab';

export const VALUES_PER_SPAN = 3;

/**
 * The pixels whose centres lie inside a boundary. They are numbered from 0 in row-major order,
 * and that pixel index addresses every per-pixel array of a scene grid.
 */
export interface Footprint {
  /** Encloses the whole boundary, also when `pixelCount` is 0. */
  window: PixelWindow;
  /** Row, start column and exclusive end column of each run of pixels. Read it with `forEachSpan`. */
  spans: Int32Array;
  pixelCount: number;
}

export interface FootprintPixel extends GridPoint {
  index: number;
}

/** `firstIndex` is the pixel index of the span's first pixel. */
type SpanVisitor = (
  row: number,
  startColumn: number,
  endColumn: number,
  firstIndex: number,
) => void;

/** A centre exactly on an edge belongs to the field on its east or south side, never to both. */
export function computeFootprint(boundary: Polygon, epsg: number): Footprint {
  const rings = boundary.coordinates.map((ring) =>
    ring.map(([longitude, latitude]) => projectToPixelGrid(epsg, longitude, latitude)),
  );
  const window = encloseRing(rings[0] ?? [], epsg);
  const spanValues: number[] = [];
  const columns: number[] = [];

  for (let row = window.row; row < window.row + window.height; row++) {
    const crossingCount = writeCrossingColumns(columns, rings, row);
    // Even-odd rule: crossings alternate between entering and leaving, which also cuts out holes.
    for (let index = 0; index < crossingCount; index += 2) {
      const startColumn = columns[index] ?? 0;
      const endColumn = columns[index + 1] ?? 0;
      if (startColumn < endColumn) spanValues.push(row, startColumn, endColumn);
    }
  }
  return createFootprint(window, spanValues);
}

/** `spanValues` has the layout of `Footprint.spans`. */
export function createFootprint(window: PixelWindow, spanValues: number[]): Footprint {
  const footprint = { window, spans: allocateArray(Int32Array, spanValues.length), pixelCount: 0 };
  footprint.spans.set(spanValues);
  forEachSpan(footprint, (_row, startColumn, endColumn) => {
    footprint.pixelCount += endColumn - startColumn;
  });
  return footprint;
}

export function forEachSpan({ spans }: Footprint, visitSpan: SpanVisitor) {
  let firstIndex = 0;
  for (let offset = 0; offset < spans.length; offset += VALUES_PER_SPAN) {
    const startColumn = spans[offset + 1] ?? 0;
    const endColumn = spans[offset + 2] ?? 0;
    visitSpan(spans[offset] ?? 0, startColumn, endColumn, firstIndex);
    firstIndex += endColumn - startColumn;
  }
}

export function listSpans(footprint: Footprint) {
  const spans: { row: number; startColumn: number; endColumn: number; firstIndex: number }[] = [];
  forEachSpan(footprint, (row, startColumn, endColumn, firstIndex) => {
    spans.push({ row, startColumn, endColumn, firstIndex });
  });
  return spans;
}

/** The pixels whose index satisfies `isSelected`, in index order. */
export function selectPixels(footprint: Footprint, isSelected: (index: number) => boolean) {
  const pixels: FootprintPixel[] = [];
  forEachSpan(footprint, (row, startColumn, endColumn, firstIndex) => {
    for (let column = startColumn, index = firstIndex; column < endColumn; column++, index++) {
      if (isSelected(index)) pixels.push({ index, column, row });
    }
  });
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
