import { finished } from 'node:stream/promises';

import { type Dispatcher, request } from 'undici';

const PARTIAL_CONTENT = 206;

/**
 * Reads the file's bytes from `offset` into `destination`, and resolves to the filled part, which
 * is shorter only where the file ends.
 */
export type FetchRange = (url: string, offset: number, destination: Buffer) => Promise<Buffer>;

export function createRangeFetcher(dispatcher: Dispatcher): FetchRange {
  return async (url, offset, destination) => {
    const range = `bytes=${offset}-${offset + destination.length - 1}`;
    try {
      const response = await request(url, { dispatcher, headers: { range } });
      return await readRangeResponse(response, offset, destination);
    } catch (error) {
      throw new Error(`Reading ${range} of ${url} failed: ${String(error)}`, { cause: error });
    }
  };
}

async function readRangeResponse(
  response: Dispatcher.ResponseData,
  offset: number,
  destination: Buffer,
) {
  const { statusCode, headers, body } = response;
  if (statusCode !== PARTIAL_CONTENT) {
    // Closes the connection on a large body, such as the whole file of a server that ignores Range.
    await body.dump();
    throw new Error(`Expected HTTP ${PARTIAL_CONTENT} for a Range request, got HTTP ${statusCode}`);
  }
  let byteCount = 0;
  body.on('data', (chunk: Buffer) => {
    chunk.copy(destination, byteCount);
    byteCount += chunk.length;
  });
  await finished(body);

  const contentRange = String(headers['content-range']);
  const [, firstByte, fileSize] = /^bytes (\d+)-\d+\/(\d+)$/.exec(contentRange) ?? [];
  if (Number(firstByte) !== offset) throw new Error(`Unexpected Content-Range ${contentRange}`);
  const expectedCount = Math.min(destination.length, Number(fileSize) - offset);
  if (byteCount !== expectedCount) {
    throw new Error(`Expected ${expectedCount} bytes, got ${byteCount}`);
  }
  return destination.subarray(0, byteCount);
}
