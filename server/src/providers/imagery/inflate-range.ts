import { constants, createInflate } from 'node:zlib';

import pLimit from 'p-limit';

/** Twice Node's thread pool, so that a thread has work while the main thread takes a chunk. */
const MAX_CONCURRENT_INFLATIONS = 8;
const SHORT_RANGE_CHUNK_BYTES = 256 * 1024;

const limitInflations = pLimit(MAX_CONCURRENT_INFLATIONS);

/** A part of a zlib stream's output, which is `totalBytes` long. `endByte` is exclusive. */
interface OutputRange {
  startByte: number;
  endByte: number;
  totalBytes: number;
}

/** Resolves to the bytes of `range`, or to fewer if `compressed` ends before it does. */
export function inflateRange(
  compressed: Buffer,
  range: OutputRange,
  finishFlush: number,
): Promise<Buffer> {
  return limitInflations(async () => {
    const stream = createInflate({ chunkSize: getChunkSize(range), finishFlush });
    const chunks: AsyncIterable<Buffer> = stream.end(compressed);
    const parts: Buffer[] = [];
    let offset = 0;
    for await (const chunk of chunks) {
      if (offset + chunk.length > range.startByte && offset < range.endByte) {
        parts.push(chunk.subarray(Math.max(range.startByte - offset, 0), range.endByte - offset));
      }
      offset += chunk.length;
    }
    // `Buffer.concat` would copy a single part too.
    const [firstPart] = parts;
    return firstPart && parts.length === 1 ? firstPart : Buffer.concat(parts);
  });
}

/**
 * Only a full collection frees a zlib stream's last output buffer, and V8 runs one for about every
 * 64 MB of them. So only a long range gets a buffer for the whole output.
 */
function getChunkSize({ startByte, endByte, totalBytes }: OutputRange) {
  if (endByte - startByte < SHORT_RANGE_CHUNK_BYTES && totalBytes > SHORT_RANGE_CHUNK_BYTES) {
    return SHORT_RANGE_CHUNK_BYTES;
  }
  // With a spare byte zlib finishes in one output buffer, and allocates no second one.
  return Math.max(totalBytes + 1, constants.Z_MIN_CHUNK);
}
