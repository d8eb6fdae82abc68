import { createInflate } from 'node:zlib';

import pLimit from 'p-limit';

/** Twice Node's thread pool, so that a thread has work while the main thread takes a chunk. */
const MAX_CONCURRENT_INFLATIONS = 8;
/** A chunk fits in the CPU cache, and is garbage before V8 moves it to the old generation. */
const CHUNK_BYTES = 512 * 1024;

const limitInflations = pLimit(MAX_CONCURRENT_INFLATIONS);

interface InflateOptions {
  rowBytes: number;
  /** `Z_FINISH` for a whole stream, or `Z_SYNC_FLUSH` for a prefix of one. */
  finishFlush: number;
}

/** `bytes` holds whole rows. */
export type ChunkListener = (bytes: Buffer, firstRowIndex: number) => void;

/** Inflates on Node's thread pool, and resolves to the number of whole rows. */
export function inflateRows(
  compressed: Buffer,
  { rowBytes, finishFlush }: InflateOptions,
  onChunk: ChunkListener,
): Promise<number> {
  return limitInflations(async () => {
    const chunkSize = Math.ceil(CHUNK_BYTES / rowBytes) * rowBytes;
    const chunks: AsyncIterable<Buffer> = createInflate({ chunkSize, finishFlush }).end(compressed);
    let rowCount = 0;
    let partialRow: Buffer = Buffer.alloc(0);
    for await (const chunk of chunks) {
      const bytes = partialRow.length > 0 ? Buffer.concat([partialRow, chunk]) : chunk;
      const wholeRowCount = Math.floor(bytes.length / rowBytes);
      onChunk(bytes.subarray(0, wholeRowCount * rowBytes), rowCount);
      rowCount += wholeRowCount;
      partialRow = bytes.subarray(wholeRowCount * rowBytes);
    }
    return rowCount;
  });
}
