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
  const window = encloseRings(rings, epsg);
  const crossings = listCrossings(rings, window);
  const spans = [];
  // Even-odd rule: crossings alternate between entering and leaving, which also cuts out holes.
  for (let index = 0; index < crossings.length; index += 2) {
    const start = crossings[index] ?? 0;
    const end = crossings[index + 1] ?? 0;
    if (start === end) continue;
    const row = window.row + Math.floor(start / (window.width + 1));
    const startColumn = window.column + (start % (window.width + 1));
    spans.push({ row, startColumn, endColumn: startColumn + end - start });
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

function encloseRings(rings: GridPoint[][], epsg: number): PixelWindow {
  let west = Infinity;
  let east = -Infinity;
  let north = Infinity;
  let south = -Infinity;
  for (const ring of rings) {
    for (const point of ring) {
      west = Math.min(west, point.column);
      east = Math.max(east, point.column);
      north = Math.min(north, point.row);
      south = Math.max(south, point.row);
    }
  }
  const column = Math.floor(west);
  const row = Math.floor(north);
  return { epsg, column, row, width: Math.ceil(east) - column, height: Math.ceil(south) - row };
}

/**
 * Where an edge crosses the centres of a row, the first pixel with its centre east of it. Each is an
 * index into `window` widened by one column, and they are in ascending order.
 */
function listCrossings(rings: GridPoint[][], window: PixelWindow) {
  const crossings = [];
  for (const ring of rings) {
    let from: GridPoint | undefined;
    for (const to of ring) {
      from ??= to;
      const endRow = Math.ceil(Math.max(from.row, to.row) - 0.5);
      for (let row = Math.ceil(Math.min(from.row, to.row) - 0.5); row < endRow; row++) {
        const fraction = (row + 0.5 - from.row) / (to.row - from.row);
        const column = Math.ceil(from.column + fraction * (to.column - from.column) - 0.5);
        crossings.push((row - window.row) * (window.width + 1) + column - window.column);
      }
      from = to;
    }
  }
  const sorted = allocateArray(Int32Array, crossings.length);
  sorted.set(crossings);
  return sorted.sort();
}
