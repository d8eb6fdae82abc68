import type { Polygon } from '@farm/core/geometry/polygon';

import { type GridPoint, type PixelWindow, projectToPixelGrid } from './pixel-window';

/** A run of a field's pixels in one grid row. `endColumn` is exclusive. */
export interface PixelSpan {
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
  spans: PixelSpan[];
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
  const spans: PixelSpan[] = [];
  let pixelCount = 0;

  for (let row = window.row; row < window.row + window.height; row++) {
    const columns = findCrossingColumns(rings, row + 0.5);
    // Even-odd rule: crossings alternate between entering and leaving, which also cuts out holes.
    for (let index = 0; index < columns.length; index += 2) {
      const startColumn = columns[index] ?? 0;
      const endColumn = columns[index + 1] ?? 0;
      if (startColumn === endColumn) continue;
      spans.push({ row, startColumn, endColumn, firstIndex: pixelCount });
      pixelCount += endColumn - startColumn;
    }
  }
  return { window, spans, pixelCount };
}

/** The pixels whose index satisfies `isSelected`, in index order. */
export function selectPixels({ spans }: Footprint, isSelected: (index: number) => boolean) {
  const pixels: FootprintPixel[] = [];
  for (const { row, startColumn, endColumn, firstIndex } of spans) {
    for (let column = startColumn, index = firstIndex; column < endColumn; column++, index++) {
      if (isSelected(index)) pixels.push({ index, column, row });
    }
  }
  return pixels;
}

function encloseRing(ring: GridPoint[], epsg: number): PixelWindow {
  const columns = ring.map((point) => point.column);
  const rows = ring.map((point) => point.row);
  const column = Math.floor(Math.min(...columns));
  const row = Math.floor(Math.min(...rows));
  const width = Math.ceil(Math.max(...columns)) - column;
  const height = Math.ceil(Math.max(...rows)) - row;
  return { epsg, column, row, width, height };
}

/** For each edge that crosses `scanRow`, the first column with its centre east of it. Ascending. */
function findCrossingColumns(rings: GridPoint[][], scanRow: number) {
  const columns: number[] = [];
  for (const ring of rings) {
    let from: GridPoint | undefined;
    for (const to of ring) {
      if (from && from.row <= scanRow !== to.row <= scanRow) {
        const fraction = (scanRow - from.row) / (to.row - from.row);
        insertSorted(columns, Math.ceil(from.column + fraction * (to.column - from.column) - 0.5));
      }
      from = to;
    }
  }
  return columns;
}

/** A row usually has two crossings, for which `Array.sort`'s setup dominates the scan. */
function insertSorted(values: number[], value: number) {
  let index = values.length;
  for (; index > 0 && (values[index - 1] ?? 0) > value; index--) {
    values[index] = values[index - 1] ?? 0;
  }
  values[index] = value;
}
