import { getCellIndex, type GridRectangle } from '../../raster/pixel-window';

/**
 * TIFF predictor 2 stores each sample as the difference from its west neighbour, modulo its range.
 * This restores the cells of `needed` in place. `samples` is row-major over `extent`.
 */
export function undoPredictor(
  samples: Uint8Array | Uint16Array,
  extent: GridRectangle,
  needed: GridRectangle,
) {
  const columnCount = needed.column + needed.width - extent.column;
  // The width of a 10 m block is even, because a 20 m cell covers two of its pixels.
  const elements =
    samples instanceof Uint8Array
      ? samples
      : new Int32Array(samples.buffer, samples.byteOffset, samples.length / 2);

  for (let row = needed.row; row < needed.row + needed.height; row++) {
    const start = getCellIndex(extent, extent.column, row);
    if (elements instanceof Uint8Array) accumulateBytes(elements, start, columnCount);
    else accumulatePairs(elements, start / 2, Math.ceil(columnCount / 2));
  }
}

function accumulateBytes(samples: Uint8Array, start: number, count: number) {
  let sum = 0;
  for (let index = start, end = start + count; index < end; index++) {
    sum = (sum + (samples[index] ?? 0)) & 0xff;
    samples[index] = sum;
  }
}

/** This visits every pixel of a tile. It is unrolled, as V8 checks the array in each iteration. */
function accumulatePairs(pairs: Int32Array, start: number, count: number) {
  const end = start + count;
  let index = start;
  let sum = 0;
  for (; index + 4 <= end; index += 4) {
    sum = accumulatePair(pairs, index, sum);
    sum = accumulatePair(pairs, index + 1, sum);
    sum = accumulatePair(pairs, index + 2, sum);
    sum = accumulatePair(pairs, index + 3, sum);
  }
  for (; index < end; index++) sum = accumulatePair(pairs, index, sum);
}

/** A pair is two little-endian 16-bit samples. Only the low 16 bits of a sum count. */
function accumulatePair(pairs: Int32Array, index: number, sum: number) {
  const pair = pairs[index] ?? 0;
  const west = (sum + pair) & 0xffff;
  const east = west + (pair >>> 16);
  pairs[index] = west | (east << 16);
  return east;
}
