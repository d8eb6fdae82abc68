const MAX_RUN_LENGTH = 255;
/** The value, then the run's length. */
export const BYTES_PER_RUN = 2;

/** Writes the runs of equal values at `startOffset`, and returns the offset after them. */
export function encodeRuns(view: DataView, startOffset: number, values: Uint8Array): number {
  let offset = startOffset;
  for (let start = 0, end = 0; start < values.length; start = end, offset += BYTES_PER_RUN) {
    const value = values[start] ?? 0;
    const maxEnd = Math.min(start + MAX_RUN_LENGTH, values.length);
    while (end < maxEnd && values[end] === value) end++;
    view.setUint8(offset, value);
    view.setUint8(offset + 1, end - start);
  }
  return offset;
}

/** Fills `values` from the runs at `startOffset`, and returns the offset after them. */
export function decodeRuns(view: DataView, startOffset: number, values: Uint8Array): number {
  let offset = startOffset;
  for (let index = 0; index < values.length; offset += BYTES_PER_RUN) {
    const end = index + view.getUint8(offset + 1);
    values.fill(view.getUint8(offset), index, end);
    index = end;
  }
  return offset;
}
