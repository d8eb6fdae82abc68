/** The minimum as an int16, then the bits per value as a uint8. */
const HEADER_BYTES = 3;

// Frame-of-reference packing: each value is stored as its difference from the minimum, in as many
// bits as the largest difference needs, least significant bit first. Both directions access whole
// words, so `view` must continue for four bytes after the packed values.

export function getMaxPackedBytes(valueCount: number): number {
  return HEADER_BYTES + valueCount * Int16Array.BYTES_PER_ELEMENT;
}

/** Writes `values` at `startOffset`, and returns the offset after them. */
export function packValues(view: DataView, startOffset: number, values: Int16Array): number {
  const valueCount = values.length;
  let minimum = values[0] ?? 0;
  let maximum = minimum;
  for (let index = 1; index < valueCount; index++) {
    const value = values[index] ?? 0;
    minimum = Math.min(minimum, value);
    maximum = Math.max(maximum, value);
  }
  const bitsPerValue = 32 - Math.clz32(maximum - minimum);
  view.setInt16(startOffset, minimum, true);
  view.setUint8(startOffset + 2, bitsPerValue);

  let offset = startOffset + HEADER_BYTES;
  let pendingBits = 0;
  let pendingBitCount = 0;
  for (let index = 0; index < valueCount; index++) {
    pendingBits |= ((values[index] ?? 0) - minimum) << pendingBitCount;
    pendingBitCount += bitsPerValue;
    if (pendingBitCount < 16) continue;
    view.setUint16(offset, pendingBits, true);
    offset += 2;
    pendingBits >>= 16;
    pendingBitCount -= 16;
  }
  view.setUint16(offset, pendingBits, true);
  return skipValues(view, startOffset, valueCount);
}

/** Fills `values` from the packed values at `startOffset`, and returns the offset after them. */
export function unpackValues(view: DataView, startOffset: number, values: Int16Array): number {
  const valueCount = values.length;
  const minimum = view.getInt16(startOffset, true);
  const bitsPerValue = view.getUint8(startOffset + 2);
  const valueMask = (1 << bitsPerValue) - 1;

  let bitOffset = 8 * (startOffset + HEADER_BYTES);
  for (let index = 0; index < valueCount; index++, bitOffset += bitsPerValue) {
    const word = view.getInt32(bitOffset >> 3, true);
    values[index] = minimum + ((word >> (bitOffset & 7)) & valueMask);
  }
  return skipValues(view, startOffset, valueCount);
}

/** The offset after the `valueCount` packed values at `startOffset`. */
export function skipValues(view: DataView, startOffset: number, valueCount: number): number {
  const bitsPerValue = view.getUint8(startOffset + 2);
  return startOffset + HEADER_BYTES + Math.ceil((valueCount * bitsPerValue) / 8);
}
