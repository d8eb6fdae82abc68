/** The minimum as an int16, then the bits per value as a uint8. */
const HEADER_BYTES = 3;

/**
 * Frame-of-reference packing: each value is stored as its difference from the minimum, in as many
 * bits as the largest difference needs, least significant bit first.
 */
export function packValues(values: Int16Array): Buffer {
  let minimum = values[0] ?? 0;
  let maximum = minimum;
  for (let index = 1; index < values.length; index++) {
    minimum = Math.min(minimum, values[index] ?? 0);
    maximum = Math.max(maximum, values[index] ?? 0);
  }
  const bitsPerValue = 32 - Math.clz32(maximum - minimum);
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + Math.ceil((values.length * bitsPerValue) / 8));
  bytes.writeInt16LE(minimum, 0);
  bytes.writeUInt8(bitsPerValue, 2);

  let index = 0;
  let pendingBits = 0;
  let pendingBitCount = 0;
  for (let offset = HEADER_BYTES; offset < bytes.length; offset++) {
    for (; pendingBitCount < 8 && index < values.length; pendingBitCount += bitsPerValue) {
      pendingBits |= ((values[index++] ?? 0) - minimum) << pendingBitCount;
    }
    bytes[offset] = pendingBits & 0xff;
    pendingBits >>= 8;
    pendingBitCount -= 8;
  }
  return bytes;
}

/** Fills `values` from the packed values at `startOffset`, and returns the offset after them. */
export function unpackValues(bytes: Buffer, startOffset: number, values: Int16Array): number {
  const minimum = bytes.readInt16LE(startOffset);
  const bitsPerValue = bytes.readUInt8(startOffset + 2);
  const valueMask = (1 << bitsPerValue) - 1;

  let offset = startOffset + HEADER_BYTES;
  let pendingBits = 0;
  let pendingBitCount = 0;
  for (let index = 0; index < values.length; index++) {
    for (; pendingBitCount < bitsPerValue; pendingBitCount += 8) {
      pendingBits |= (bytes[offset++] ?? 0) << pendingBitCount;
    }
    values[index] = minimum + (pendingBits & valueMask);
    pendingBits >>= bitsPerValue;
    pendingBitCount -= bitsPerValue;
  }
  return offset;
}
