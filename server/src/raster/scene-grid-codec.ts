import { getMaxPackedBytes, packValues, skipValues, unpackValues } from './bit-packing';
import { createFootprint, type Footprint, getSpan } from './footprint';
import { BYTES_PER_RUN, decodeRuns, encodeRuns } from './run-length';
import { copyClasses, createClassRaster, getClassWindow } from './scene-classes';
import { BAND_NAMES, createSceneGrid, type NdviGrid, type SceneGrid } from './scene-grid';
import { allocateArray } from './slab';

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
export function encodeSceneGrid(grid: SceneGrid): Uint8Array {
  const { window, spanCount, pixelCount } = grid.footprint;
  const classes = createClassRaster(getClassWindow(window));
  copyClasses(grid, classes, classes.classWindow);
  const maxByteCount =
    getSpanOffset(spanCount) +
    BAND_NAMES.length * getMaxPackedBytes(pixelCount) +
    BYTES_PER_RUN * (pixelCount + classes.sceneClasses.length);
  const bytes = allocateArray(Uint8Array, maxByteCount);

  const view = toDataView(bytes);
  let offset = encodeHeaderAndSpans(view, grid.footprint);
  for (const name of BAND_NAMES) offset = packValues(view, offset, grid[name]);
  offset = encodeRuns(view, offset, grid.usable);
  return bytes.subarray(0, encodeRuns(view, offset, classes.sceneClasses));
}

export function decodeSceneGrid(stored: Uint8Array): SceneGrid {
  const view = toDataView(stored);
  const grid = createSceneGrid(decodeHeaderAndSpans(view));
  let offset = getSpanOffset(grid.footprint.spanCount);
  for (const name of BAND_NAMES) offset = unpackValues(view, offset, grid[name]);
  offset = decodeRuns(view, offset, grid.usable);
  decodeRuns(view, offset, grid.sceneClasses);
  return grid;
}

/** Half the work of `decodeSceneGrid`, and enough to tell whether a field has a drop. */
export function decodeNdviGrid(stored: Uint8Array): NdviGrid {
  const view = toDataView(stored);
  const footprint = decodeHeaderAndSpans(view);
  const { spanCount, pixelCount } = footprint;
  const red = allocateArray(Int16Array, pixelCount);
  const nir = allocateArray(Int16Array, pixelCount);
  const usable = allocateArray(Uint8Array, pixelCount);
  const nirOffset = unpackValues(view, getSpanOffset(spanCount), red);
  const blueOffset = unpackValues(view, nirOffset, nir);
  decodeRuns(view, skipValues(view, blueOffset, pixelCount), usable);
  return { footprint, red, nir, usable };
}

/** The layout's first three parts, without any pixel values. */
export function encodeFootprint(footprint: Footprint): Uint8Array {
  const bytes = new Uint8Array(getSpanOffset(footprint.spanCount));
  encodeHeaderAndSpans(toDataView(bytes), footprint);
  return bytes;
}

export function decodeFootprint(stored: Uint8Array): Footprint {
  return decodeHeaderAndSpans(toDataView(stored));
}

/** Returns the offset after the spans. */
function encodeHeaderAndSpans(view: DataView, footprint: Footprint): number {
  const { epsg, column, row, width, height } = footprint.window;
  const { spanCount } = footprint;
  view.setUint8(0, FORMAT_VERSION);
  for (const [index, value] of [epsg, column, row, width, height, spanCount].entries()) {
    view.setInt32(1 + 4 * index, value, true);
  }
  for (let spanIndex = 0; spanIndex < spanCount; spanIndex++) {
    const span = getSpan(footprint, spanIndex);
    const offset = getSpanOffset(spanIndex);
    view.setUint16(offset, span.row - row, true);
    view.setUint16(offset + 2, span.startColumn - column, true);
    view.setUint16(offset + 4, span.endColumn - column, true);
  }
  return getSpanOffset(spanCount);
}

function decodeHeaderAndSpans(view: DataView): Footprint {
  if (view.getUint8(0) !== FORMAT_VERSION) {
    throw new Error(`Unsupported scene grid format version ${view.getUint8(0)}`);
  }
  const window = {
    epsg: view.getInt32(1, true),
    column: view.getInt32(5, true),
    row: view.getInt32(9, true),
    width: view.getInt32(13, true),
    height: view.getInt32(17, true),
  };
  const endOffset = getSpanOffset(view.getInt32(21, true));
  const spans = [];
  for (let offset = HEADER_BYTES; offset < endOffset; offset += SPAN_BYTES) {
    spans.push({
      row: window.row + view.getUint16(offset, true),
      startColumn: window.column + view.getUint16(offset + 2, true),
      endColumn: window.column + view.getUint16(offset + 4, true),
    });
  }
  return createFootprint(window, spans);
}

function getSpanOffset(spanIndex: number) {
  return HEADER_BYTES + spanIndex * SPAN_BYTES;
}

function toDataView({ buffer, byteOffset, byteLength }: Uint8Array) {
  return new DataView(buffer, byteOffset, byteLength);
}
