import type { GridRectangle } from '../../raster/pixel-window';

/**
 * TIFF predictor 2 stores each sample as the difference from its west neighbour, modulo its range.
 * The returned function restores, in place, the rows of `needed` north of its `endRow`, each once.
 */
export function createRowRestorer(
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
  let nextRow = needed.row;

  return (endRow: number) => {
    for (; nextRow < Math.min(endRow, needed.row + needed.height); nextRow++) {
      const start = (nextRow - extent.row) * extent.width;
      if (elements instanceof Uint8Array) accumulateBytes(elements, start, columnCount);
      else accumulatePairs(elements, start / 2, Math.ceil(columnCount / 2));
    }
  };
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
