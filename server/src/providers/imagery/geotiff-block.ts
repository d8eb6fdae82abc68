import { constants } from 'node:zlib';

import { type GridRectangle, intersectRectangles } from '../../raster/pixel-window';
import type { BlockRequest } from './block-requests';
import type { BorrowBuffer } from './buffer-pool';
import type { FetchRange } from './byte-range';
import type { GeoTiffLayout } from './geotiff-layout';
import { undoPredictor } from './geotiff-predictor';
import { type ChunkListener, inflateRows } from './inflate-rows';

// Rows compress unevenly, so a prefix is fetched longer than its rows' share of the block.
const PREFIX_MARGIN_SHARE = 0.05;
const PREFIX_MARGIN_BYTES = 16_384;

export interface FileAccess {
  fetchRange: FetchRange;
  /** Bounds the blocks in flight, across all the items that are being read. */
  borrowBuffer: BorrowBuffer;
}

/** Consecutive rows of one block. */
export interface DecodedRows {
  /** At the block's full width. */
  extent: GridRectangle;
  /** Row-major over `extent`, and valid within `needed`. */
  samples: Uint8Array | Uint16Array;
  /** The requested cells that lie in these rows. */
  needed: GridRectangle;
}

export type RowListener = (rows: DecodedRows) => void;

/** Passes every needed row to `onRows`, at least once. */
export async function readBlock(
  access: FileAccess,
  layout: GeoTiffLayout,
  request: BlockRequest,
  onRows: RowListener,
): Promise<void> {
  try {
    await inflateBlock(access, layout, request, (bytes, firstRowIndex) => {
      const rows = decodeRows(layout, request, bytes, firstRowIndex);
      if (rows) onRows(rows);
    });
  } catch (error) {
    const message = `Block ${request.blockIndex} of ${layout.url} is unreadable: ${String(error)}`;
    throw new Error(message, { cause: error });
  }
}

/**
 * A block is one zlib stream, so its first rows need only a prefix of it. For a single field that
 * halves the bytes on average. When the prefix falls short, the whole block is inflated again.
 */
async function inflateBlock(
  { fetchRange, borrowBuffer }: FileAccess,
  layout: GeoTiffLayout,
  { blockIndex, extent, needed }: BlockRequest,
  onChunk: ChunkListener,
) {
  const { url, blockWidth, blockHeight, bytesPerSample } = layout;
  const offset = layout.blockOffsets[blockIndex];
  const byteCount = layout.blockByteCounts[blockIndex];
  if (offset === undefined || byteCount === undefined) {
    throw new Error('The header has no offset or byte count for it');
  }
  const rowBytes = blockWidth * bytesPerSample;
  const neededRowCount = needed.row + needed.height - extent.row;
  // A sparse file omits the blocks that hold no data.
  if (byteCount === 0) {
    onChunk(Buffer.alloc(neededRowCount * rowBytes), 0);
    return;
  }

  const prefixShare = neededRowCount / blockHeight + PREFIX_MARGIN_SHARE;
  const prefixBytes = Math.min(Math.ceil(byteCount * prefixShare) + PREFIX_MARGIN_BYTES, byteCount);
  const inflate = (compressed: Buffer, finishFlush: number) =>
    inflateRows(compressed, { rowBytes, finishFlush }, onChunk);

  const rowCount = await borrowBuffer(byteCount, async (buffer) => {
    const prefix = await fetchRange(url, offset, buffer.subarray(0, prefixBytes));
    if (prefixBytes === byteCount) return inflate(prefix, constants.Z_FINISH);
    const prefixRowCount = await inflate(prefix, constants.Z_SYNC_FLUSH);
    if (prefixRowCount >= neededRowCount) return prefixRowCount;
    const rest = await fetchRange(url, offset + prefix.length, buffer.subarray(prefix.length));
    return inflate(buffer.subarray(0, prefix.length + rest.length), constants.Z_FINISH);
  });
  if (rowCount < neededRowCount) {
    throw new Error(`It inflates to ${rowCount} rows, expected at least ${neededRowCount}`);
  }
}

/** Undefined when the request needs none of the rows in `bytes`. */
function decodeRows(
  { bytesPerSample, hasPredictor }: GeoTiffLayout,
  request: BlockRequest,
  { buffer, byteOffset, length }: Buffer,
  firstRowIndex: number,
): DecodedRows | undefined {
  const { column, row, width } = request.extent;
  const sampleCount = length / bytesPerSample;
  const extent = { column, row: row + firstRowIndex, width, height: sampleCount / width };
  const needed = intersectRectangles(extent, request.needed);
  if (!needed) return undefined;

  const samples =
    bytesPerSample === 1
      ? new Uint8Array(buffer, byteOffset, sampleCount)
      : new Uint16Array(buffer, byteOffset, sampleCount);
  if (hasPredictor) undoPredictor(samples, extent, needed);
  return { extent, samples, needed };
}
