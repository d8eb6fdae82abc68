const MAX_RUN_LENGTH = 255;

/** Two bytes for each run of equal values: the value, then the run's length. */
export function encodeRuns(values: Uint8Array): Buffer {
  const bytes = Buffer.allocUnsafe(2 * values.length);
  let offset = 0;
  for (let start = 0, end = 0; start < values.length; start = end) {
    const value = values[start] ?? 0;
    const maxEnd = Math.min(start + MAX_RUN_LENGTH, values.length);
    while (end < maxEnd && values[end] === value) end++;
    bytes[offset++] = value;
    bytes[offset++] = end - start;
  }
  return bytes.subarray(0, offset);
}

/** Fills `values` from the runs at `startOffset`, and returns the offset after them. */
export function decodeRuns(bytes: Buffer, startOffset: number, values: Uint8Array): number {
  let offset = startOffset;
  for (let index = 0; index < values.length; offset += 2) {
    const value = bytes.readUInt8(offset);
    const end = index + bytes.readUInt8(offset + 1);
    // Most runs are too short to repay a call of `fill`.
    while (index < end) values[index++] = value;
  }
  return offset;
}
