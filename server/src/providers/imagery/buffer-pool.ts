import pLimit from 'p-limit';

/** Runs `task` with a buffer of `byteLength` arbitrary bytes, which it must not use afterwards. */
export type BorrowBuffer = <Result>(
  byteLength: number,
  task: (buffer: Buffer) => Promise<Result>,
) => Promise<Result>;

/** A block of scene classes is this small, and should not wait behind the bands of other items. */
const MAX_UNPOOLED_BYTES = 65_536;

const idleBuffers: Buffer[] = [];

/**
 * Tasks beyond `bufferCount` wait in order of arrival. Buffers are reused because V8 runs a full
 * collection for about every 64 MB of buffers that outlive the young generation.
 */
export function createBufferPool(bufferCount: number): BorrowBuffer {
  const limitTasks = pLimit(bufferCount);

  return (byteLength, task) => {
    if (byteLength <= MAX_UNPOOLED_BYTES) return task(Buffer.allocUnsafe(byteLength));
    return limitTasks(async () => {
      let buffer = idleBuffers.pop();
      if (!buffer || buffer.length < byteLength) {
        buffer = Buffer.allocUnsafeSlow(roundUpToPowerOfTwo(byteLength));
      }
      const result = await task(buffer.subarray(0, byteLength));
      // A failed task's buffer is dropped, since its response may still be writing to it.
      idleBuffers.push(buffer);
      return result;
    });
  };
}

function roundUpToPowerOfTwo(value: number) {
  return 2 ** Math.ceil(Math.log2(value));
}
