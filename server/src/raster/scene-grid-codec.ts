import { packValues, unpackValues } from './bit-packing';
import { createFootprint, type Footprint, listSpans } from './footprint';
import { decodeRuns, encodeRuns } from './run-length';
import { cropClasses, getClassWindow } from './scene-classes';
import { BAND_NAMES, createSceneGrid, type SceneGrid } from './scene-grid';

/**
 * The layout of version 1:
 *
 *   uint8        this version
 *   int32 × 6    epsg, column, row, width and height of the window; span count
 *   uint16 × 3   for each span: row, start column and end column within the window
 *   bit-packed   each band
 *   run-length   `usable`, then the classes of the footprint's class window
 *
 * Integers are little-endian. A change to this layout or to the class margin needs a new version.
 * zlib finds no matches in sensor noise, and its setup alone costs more than this whole encoding.
 */
const FORMAT_VERSION = 1;
const HEADER_BYTES = 25;
const SPAN_BYTES = 6;

/** The result includes the footprint, so decoding needs no boundary. */
export function encodeSceneGrid(grid: SceneGrid): Buffer {
  const { sceneClasses } = cropClasses([grid], getClassWindow(grid.footprint.window));
  return Buffer.concat([
    encodeHeaderAndSpans(grid.footprint),
    ...BAND_NAMES.map((name) => packValues(grid[name])),
    encodeRuns(grid.usable),
    encodeRuns(sceneClasses),
  ]);
}

export function decodeSceneGrid(stored: Buffer): SceneGrid {
  if (stored[0] !== FORMAT_VERSION) {
    throw new Error(`Unsupported scene grid format version ${String(stored[0])}`);
  }
  const grid = createSceneGrid(decodeFootprint(stored));
  let offset = getBandsOffset(grid.footprint.spanCount);
  for (const name of BAND_NAMES) offset = unpackValues(stored, offset, grid[name]);
  offset = decodeRuns(stored, offset, grid.usable);
  decodeRuns(stored, offset, grid.sceneClasses);
  return grid;
}

function encodeHeaderAndSpans(footprint: Footprint) {
  const { epsg, column, row, width, height } = footprint.window;
  const { spanCount } = footprint;
  const bytes = Buffer.allocUnsafe(getBandsOffset(spanCount));
  let offset = bytes.writeUInt8(FORMAT_VERSION);
  for (const value of [epsg, column, row, width, height, spanCount]) {
    offset = bytes.writeInt32LE(value, offset);
  }
  for (const span of listSpans(footprint)) {
    offset = bytes.writeUInt16LE(span.row - row, offset);
    offset = bytes.writeUInt16LE(span.startColumn - column, offset);
    offset = bytes.writeUInt16LE(span.endColumn - column, offset);
  }
  return bytes;
}

function decodeFootprint(stored: Buffer): Footprint {
  const window = {
    epsg: stored.readInt32LE(1),
    column: stored.readInt32LE(5),
    row: stored.readInt32LE(9),
    width: stored.readInt32LE(13),
    height: stored.readInt32LE(17),
  };
  const endOffset = getBandsOffset(stored.readInt32LE(21));
  const spans = [];
  for (let offset = HEADER_BYTES; offset < endOffset; offset += SPAN_BYTES) {
    spans.push({
      row: window.row + stored.readUInt16LE(offset),
      startColumn: window.column + stored.readUInt16LE(offset + 2),
      endColumn: window.column + stored.readUInt16LE(offset + 4),
    });
  }
  return createFootprint(window, spans);
}

function getBandsOffset(spanCount: number) {
  return HEADER_BYTES + spanCount * SPAN_BYTES;
}
