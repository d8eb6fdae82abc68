import { constants } from 'node:zlib';

import { type GridRectangle, intersectRectangles } from '../../raster/pixel-window';
import type { BorrowBuffer } from './buffer-pool';
import type { FetchRange } from './byte-range';
import type { GeoTiffLayout } from './geotiff-layout';
import { createRowRestorer } from './geotiff-predictor';
import { inflateRange } from './inflate-range';

// Rows compress unevenly, so a prefix is fetched longer than its rows' share of the block.
const PREFIX_MARGIN_SHARE = 0.05;
const PREFIX_MARGIN_BYTES = 16_384;

export interface FileAccess {
  fetchRange: FetchRange;
  /** Bounds the blocks in flight, across all the items that are being read. */
  borrowBuffer: BorrowBuffer;
}

export interface BlockRequest<Consumer = unknown> {
  blockIndex: number;
  /** The whole block. At the east and south of the image it includes padding. */
  extent: GridRectangle;
  /** Encloses every cell that the consumers need. It lies inside the image. */
  needed: GridRectangle;
  consumers: Consumer[];
}

export interface DecodedBlock extends Pick<BlockRequest, 'needed'> {
  /** The rows of `needed`, at the block's full width. */
  extent: GridRectangle;
  /**
   * Row-major over `extent`, and valid where `rectangle` overlaps `needed`. Rows are decoded on
   * demand, so a caller that moves from north to south finds them in the CPU cache.
   */
  getSamples: (rectangle: GridRectangle) => Uint8Array | Uint16Array;
}

/** One request for each block that some consumer's rectangle touches. */
export function groupByBlock<Consumer>(
  { extent: image, blockWidth: width, blockHeight: height }: GeoTiffLayout,
  consumers: readonly Consumer[],
  getRectangle: (consumer: Consumer) => GridRectangle | undefined,
) {
  const blocksPerRow = Math.ceil(image.width / width);
  const requests = new Map<number, BlockRequest<Consumer>>();

  const addConsumer = (x: number, y: number, consumer: Consumer, rectangle: GridRectangle) => {
    const blockIndex = y * blocksPerRow + x;
    const extent = { column: image.column + x * width, row: image.row + y * height, width, height };
    const needed = intersectRectangles(rectangle, extent);
    if (!needed) return;
    const request = requests.get(blockIndex) ?? { blockIndex, extent, needed, consumers: [] };
    request.needed = encloseRectangles(request.needed, needed);
    request.consumers.push(consumer);
    requests.set(blockIndex, request);
  };

  for (const consumer of consumers) {
    const rectangle = getRectangle(consumer);
    const clipped = rectangle && intersectRectangles(rectangle, image);
    if (!clipped) continue;
    const left = clipped.column - image.column;
    const top = clipped.row - image.row;
    for (let y = Math.floor(top / height); y * height < top + clipped.height; y++) {
      for (let x = Math.floor(left / width); x * width < left + clipped.width; x++) {
        addConsumer(x, y, consumer, clipped);
      }
    }
  }
  return [...requests.values()];
}

export async function readBlock(
  access: FileAccess,
  layout: GeoTiffLayout,
  { blockIndex, extent: block, needed }: BlockRequest,
): Promise<DecodedBlock> {
  const extent = { ...block, row: needed.row, height: needed.height };
  const startRow = needed.row - block.row;
  const rowRange = { startRow, endRow: startRow + needed.height };
  try {
    const { buffer, byteOffset } = await inflateRows(access, layout, blockIndex, rowRange);
    const sampleCount = extent.height * extent.width;
    const samples =
      layout.bytesPerSample === 1
        ? new Uint8Array(buffer, byteOffset, sampleCount)
        : new Uint16Array(buffer, byteOffset, sampleCount);
    const restoreRows = createRowRestorer(samples, extent, needed);
    const getSamples = ({ row, height }: GridRectangle) => {
      if (layout.hasPredictor) restoreRows(row + height);
      return samples;
    };
    return { extent, needed, getSamples };
  } catch (error) {
    throw new Error(`Block ${blockIndex} of ${layout.url} is unreadable: ${String(error)}`, {
      cause: error,
    });
  }
}

/**
 * A block is one zlib stream, so the rows before `endRow` need only a prefix of it. For a single
 * field that halves the bytes on average. When the estimate falls short, the rest is fetched.
 */
async function inflateRows(
  { fetchRange, borrowBuffer }: FileAccess,
  layout: GeoTiffLayout,
  blockIndex: number,
  { startRow, endRow }: { startRow: number; endRow: number },
) {
  const { url, blockWidth, blockHeight, bytesPerSample } = layout;
  const offset = layout.blockOffsets[blockIndex];
  const byteCount = layout.blockByteCounts[blockIndex];
  if (offset === undefined || byteCount === undefined) {
    throw new Error('The header has no offset or byte count for it');
  }
  const rowBytes = blockWidth * bytesPerSample;
  const neededBytes = (endRow - startRow) * rowBytes;
  // A sparse file omits the blocks that hold no data.
  if (byteCount === 0) return Buffer.alloc(neededBytes);

  const range = {
    startByte: startRow * rowBytes,
    endByte: endRow * rowBytes,
    totalBytes: blockHeight * rowBytes,
  };
  const prefixShare = endRow / blockHeight + PREFIX_MARGIN_SHARE;
  const prefixBytes = Math.min(Math.ceil(byteCount * prefixShare) + PREFIX_MARGIN_BYTES, byteCount);

  const rows = await borrowBuffer(byteCount, async (compressed) => {
    const prefix = await fetchRange(url, offset, compressed.subarray(0, prefixBytes));
    if (prefixBytes === byteCount) return inflateRange(prefix, range, constants.Z_FINISH);
    const firstRows = await inflateRange(prefix, range, constants.Z_SYNC_FLUSH);
    if (firstRows.length >= neededBytes) return firstRows;
    const rest = await fetchRange(url, offset + prefix.length, compressed.subarray(prefix.length));
    const wholeBlock = compressed.subarray(0, prefix.length + rest.length);
    return inflateRange(wholeBlock, range, constants.Z_FINISH);
  });
  if (rows.length < neededBytes) {
    throw new Error(`Its needed rows inflate to ${rows.length} bytes, expected ${neededBytes}`);
  }
  return rows;
}

function encloseRectangles(a: GridRectangle, b: GridRectangle): GridRectangle {
  const column = Math.min(a.column, b.column);
  const row = Math.min(a.row, b.row);
  const width = Math.max(a.column + a.width, b.column + b.width) - column;
  const height = Math.max(a.row + a.height, b.row + b.height) - row;
  return { column, row, width, height };
}
