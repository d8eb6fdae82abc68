import { constants, deflateSync, inflateSync } from 'node:zlib';

import type { Footprint, PixelSpan } from './footprint';
import { BAND_NAMES, createSceneGrid, type SceneGrid } from './scene-grid';

/**
 * The first stored byte. In version 1 a zlib stream follows, which holds:
 *
 *   int32 × 6    epsg, column, row, width and height of the window; span count
 *   uint16 × 3   for each span: row, start column and end column within the window
 *   bytes        for each band: every low byte, then every high byte, which compress far better
 *   bytes        `usable`, then `sceneClasses`
 *
 * Integers are little-endian. A change to this layout or to the class margin needs a new version.
 */
const FORMAT_VERSION = 1;
const HEADER_BYTES = 24;
const SPAN_BYTES = 6;
/** Sensor noise has no long matches, and zlib's default tables take longer to clear than to use. */
const DEFLATE_OPTIONS = { strategy: constants.Z_RLE, windowBits: 9, memLevel: 5, chunkSize: 4000 };

/** The result includes the footprint, so decoding needs no boundary. */
export function encodeSceneGrid(grid: SceneGrid): Buffer {
  const payload = Buffer.concat([
    encodeFootprint(grid.footprint),
    ...BAND_NAMES.map((name) => splitBytePlanes(grid[name])),
    grid.usable,
    grid.sceneClasses,
  ]);
  return Buffer.concat([Buffer.from([FORMAT_VERSION]), deflateSync(payload, DEFLATE_OPTIONS)]);
}

export function decodeSceneGrid(stored: Uint8Array): SceneGrid {
  if (stored[0] !== FORMAT_VERSION) {
    throw new Error(`Unsupported scene grid format version ${String(stored[0])}`);
  }
  const payload = inflateSync(stored.subarray(1));
  const grid = createSceneGrid(decodeFootprint(payload));
  let offset = HEADER_BYTES + grid.footprint.spans.length * SPAN_BYTES;
  for (const name of BAND_NAMES) {
    joinBytePlanes(payload.subarray(offset), grid[name]);
    offset += grid[name].byteLength;
  }
  grid.usable.set(payload.subarray(offset, offset + grid.usable.length));
  grid.sceneClasses.set(payload.subarray(offset + grid.usable.length));
  return grid;
}

function encodeFootprint({ window, spans }: Footprint) {
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + spans.length * SPAN_BYTES);
  const { epsg, column, row, width, height } = window;
  let offset = 0;
  for (const value of [epsg, column, row, width, height, spans.length]) {
    offset = bytes.writeInt32LE(value, offset);
  }
  for (const span of spans) {
    offset = bytes.writeUInt16LE(span.row - row, offset);
    offset = bytes.writeUInt16LE(span.startColumn - column, offset);
    offset = bytes.writeUInt16LE(span.endColumn - column, offset);
  }
  return bytes;
}

function decodeFootprint(payload: Buffer): Footprint {
  const window = {
    epsg: payload.readInt32LE(0),
    column: payload.readInt32LE(4),
    row: payload.readInt32LE(8),
    width: payload.readInt32LE(12),
    height: payload.readInt32LE(16),
  };
  const endOffset = HEADER_BYTES + payload.readInt32LE(20) * SPAN_BYTES;
  const spans: PixelSpan[] = [];
  let pixelCount = 0;
  for (let offset = HEADER_BYTES; offset < endOffset; offset += SPAN_BYTES) {
    const row = window.row + payload.readUInt16LE(offset);
    const startColumn = window.column + payload.readUInt16LE(offset + 2);
    const endColumn = window.column + payload.readUInt16LE(offset + 4);
    spans.push({ row, startColumn, endColumn, firstIndex: pixelCount });
    pixelCount += endColumn - startColumn;
  }
  return { window, spans, pixelCount };
}

function splitBytePlanes(band: Int16Array) {
  const planes = Buffer.allocUnsafe(band.byteLength);
  for (let index = 0; index < band.length; index++) {
    const value = band[index] ?? 0;
    planes[index] = value & 0xff;
    planes[band.length + index] = value >> 8;
  }
  return planes;
}

function joinBytePlanes(planes: Uint8Array, band: Int16Array) {
  for (let index = 0; index < band.length; index++) {
    band[index] = (planes[index] ?? 0) | ((planes[band.length + index] ?? 0) << 8);
  }
}
