import { isDeepStrictEqual } from 'node:util';

import { maxBy } from 'es-toolkit';

import type { ImageryItem } from '../../features/imagery/imagery-provider';
import { type GridRectangle, PIXEL_SIZE_M } from '../../raster/pixel-window';
import { CLASS_CELL_SIZE_M } from '../../raster/scene-classes';
import type { BlockGrid, BlockRequest } from './block-requests';
import type { FetchRange } from './byte-range';
import { type FileAccess, readBlock, type RowListener } from './geotiff-block';
import { type GeoTiffLayout, readGeoTiffLayout } from './geotiff-layout';

export type ItemFiles = Awaited<ReturnType<typeof openItemFiles>>;

/** Reads the headers of an item's files, for one read of that item. */
export async function openItemFiles({ fetchRange, borrowBuffer }: FileAccess, item: ImageryItem) {
  const { epsg } = item.window;
  const failure = new AbortController();
  let bytesRead = 0;

  const fetchCountedRange: FetchRange = async (url, offset, destination) => {
    failure.signal.throwIfAborted();
    const bytes = await fetchRange(url, offset, destination);
    bytesRead += bytes.length;
    return bytes;
  };
  const readLayout = (url: string, cellSizeM: number, bytesPerSample: 1 | 2) =>
    readGeoTiffLayout(fetchCountedRange, url, { epsg, cellSizeM, bytesPerSample });

  const [classLayout, ...bands] = await Promise.all([
    readLayout(item.sceneClassUrl, CLASS_CELL_SIZE_M, 1),
    ...item.bands.map(async (asset) => ({
      asset,
      layout: await readLayout(asset.url, PIXEL_SIZE_M, 2),
    })),
  ]);

  return {
    classLayout,
    bands,
    bandBlockGrid: getCoarsestBlockGrid(
      bands.map(({ layout }) => layout),
      classLayout,
    ),
    /** After one block fails, the blocks that are still queued fail without a request. */
    readBlock: async (layout: GeoTiffLayout, request: BlockRequest, onRows: RowListener) => {
      try {
        await readBlock({ fetchRange: fetchCountedRange, borrowBuffer }, layout, request, onRows);
      } catch (error) {
        failure.abort(error);
        throw error;
      }
    },
    /** The bytes fetched since the previous call. */
    takeBytesRead: () => {
      const byteCount = bytesRead;
      bytesRead = 0;
      return byteCount;
    },
  };
}

/** Throws unless every band covers the same ground as the scene classes. */
function getCoarsestBlockGrid(bandLayouts: GeoTiffLayout[], classLayout: GeoTiffLayout): BlockGrid {
  const classExtent = toPixelRectangle(classLayout.extent);
  const blockGrid = maxBy(bandLayouts, ({ blockWidth, blockHeight }) => blockWidth * blockHeight);
  if (!blockGrid || bandLayouts.some(({ extent }) => !isDeepStrictEqual(extent, classExtent))) {
    throw new Error(`${classLayout.url} and its bands have different extents`);
  }
  return blockGrid;
}

function toPixelRectangle({ column, row, width, height }: GridRectangle): GridRectangle {
  const scale = CLASS_CELL_SIZE_M / PIXEL_SIZE_M;
  return { column: column * scale, row: row * scale, width: width * scale, height: height * scale };
}
