import type { GridRectangle } from '../../raster/pixel-window';

/**
 * TIFF predictor 2 stores each sample as the difference from its west neighbour, modulo its range.
 * This restores, in place, the rows of `needed` as far east as `needed` reaches.
 */
export function undoPredictor(
  samples: Uint8Array | Uint16Array,
  extent: GridRectangle,
  needed: GridRectangle,
) {
  const columnCount = needed.column + needed.width - extent.column;
  const firstRow = needed.row - extent.row;
  const endRow = firstRow + needed.height;

  if (samples instanceof Uint8Array) {
    for (let row = firstRow; row < endRow; row++)
      accumulateBytes(samples, row * extent.width, columnCount);
    return;
  }
  // The width of a 10 m block is even, because a 20 m cell covers two of its pixels.
  const pairs = new Int32Array(samples.buffer, samples.byteOffset, samples.length / 2);
  for (let row = firstRow; row < endRow; row++) {
    accumulatePairs(pairs, (row * extent.width) / 2, Math.ceil(columnCount / 2));
  }
}

function accumulateBytes(samples: Uint8Array, start: number, count: number) {
  let sum = 0;
  for (let index = start, end = start + count; index < end; index++) {
    sum = (sum + (samples[index] ?? 0)) & 0xff;
    samples[index] = sum;
  }
}

/** This visits every pixel of a block. Taking two little-endian 16-bit samples a step makes it a third faster. */
function accumulatePairs(pairs: Int32Array, start: number, count: number) {
  let east = 0;
  for (let index = start, end = start + count; index < end; index++) {
    const pair = pairs[index] ?? 0;
    const west = (east + pair) & 0xffff;
    east = west + (pair >>> 16);
    pairs[index] = west | (east << 16);
  }
}
