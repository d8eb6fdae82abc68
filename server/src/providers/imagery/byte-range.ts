import { type Dispatcher, request } from 'undici';

const PARTIAL_CONTENT = 206;

/** Resolves to fewer than `length` bytes only where the file ends. */
export type FetchRange = (url: string, offset: number, length: number) => Promise<Uint8Array>;

export function createRangeFetcher(dispatcher: Dispatcher): FetchRange {
  return async (url, offset, length) => {
    const range = `bytes=${offset}-${offset + length - 1}`;
    try {
      return await readRangeResponse(
        await request(url, { dispatcher, headers: { range } }),
        offset,
        length,
      );
    } catch (error) {
      throw new Error(`Reading ${range} of ${url} failed: ${String(error)}`, { cause: error });
    }
  };
}

async function readRangeResponse(
  response: Dispatcher.ResponseData,
  offset: number,
  length: number,
) {
  const { statusCode, headers, body } = response;
  if (statusCode !== PARTIAL_CONTENT) {
    // Closes the connection on a large body, such as the whole file of a server that ignores Range.
    await body.dump();
    throw new Error(`Expected HTTP ${PARTIAL_CONTENT} for a Range request, got HTTP ${statusCode}`);
  }
  const bytes = await body.bytes();
  const contentRange = String(headers['content-range']);
  const [, firstByte, fileSize] = /^bytes (\d+)-\d+\/(\d+)$/.exec(contentRange) ?? [];
  if (Number(firstByte) !== offset) throw new Error(`Unexpected Content-Range ${contentRange}`);
  const expectedLength = Math.min(length, Number(fileSize) - offset);
  if (bytes.length !== expectedLength) {
    throw new Error(`Expected ${expectedLength} bytes, got ${bytes.length}`);
  }
  return bytes;
}
