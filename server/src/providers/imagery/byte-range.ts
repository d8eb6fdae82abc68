import type { Dispatcher } from 'undici';

const MAX_INFORMATIONAL_STATUS = 199;
const PARTIAL_CONTENT = 206;

/**
 * Reads the file's bytes from `offset` into `destination`, and resolves to the filled part, which
 * is shorter only where the file ends.
 */
export type FetchRange = (url: string, offset: number, destination: Buffer) => Promise<Buffer>;

interface RangeResponse {
  contentRange: string;
  byteCount: number;
}

export function createRangeFetcher(dispatcher: Dispatcher): FetchRange {
  return async (url, offset, destination) => {
    const range = `bytes=${offset}-${offset + destination.length - 1}`;
    try {
      const response = await requestRange(dispatcher, new URL(url), range, destination);
      assertComplete(response, offset, destination.length);
      return destination.subarray(0, response.byteCount);
    } catch (error) {
      throw new Error(`Reading ${range} of ${url} failed: ${String(error)}`, { cause: error });
    }
  };
}

/** `dispatch` hands over each chunk as it arrives, without the stream that `request` puts between. */
function requestRange(dispatcher: Dispatcher, url: URL, range: string, destination: Buffer) {
  return new Promise<RangeResponse>((resolve, reject) => {
    const response = { contentRange: '', byteCount: 0 };
    dispatcher.dispatch(
      { origin: url.origin, path: url.pathname + url.search, method: 'GET', headers: { range } },
      {
        // undici recognizes its current handler interface by this method.
        onRequestStart: () => undefined,
        onResponseStart: (controller, statusCode, headers) => {
          response.contentRange = String(headers['content-range']);
          if (statusCode === PARTIAL_CONTENT || statusCode <= MAX_INFORMATIONAL_STATUS) return;
          // Closes the connection, since a server that ignores Range would send the whole file.
          const message = `Expected HTTP ${PARTIAL_CONTENT} for a Range request, got HTTP ${statusCode}`;
          controller.abort(new Error(message));
        },
        onResponseData: (controller, chunk) => {
          chunk.copy(destination, response.byteCount);
          response.byteCount += chunk.length;
          if (response.byteCount <= destination.length) return;
          controller.abort(new Error(`Got more than the ${destination.length} requested bytes`));
        },
        onResponseEnd: () => resolve(response),
        onResponseError: (_controller, error) => reject(error),
      },
    );
  });
}

function assertComplete(
  { contentRange, byteCount }: RangeResponse,
  offset: number,
  length: number,
) {
  const [, firstByte, fileSize] = /^bytes (\d+)-\d+\/(\d+)$/.exec(contentRange) ?? [];
  if (Number(firstByte) !== offset) throw new Error(`Unexpected Content-Range ${contentRange}`);
  const expectedCount = Math.min(length, Number(fileSize) - offset);
  if (byteCount !== expectedCount) {
    throw new Error(`Expected ${expectedCount} bytes, got ${byteCount}`);
  }
}
