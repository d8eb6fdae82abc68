import { isDeepStrictEqual } from 'node:util';

import type { ImageryItem } from '../../features/imagery/imagery-provider';
import { type GridRectangle, PIXEL_SIZE_M } from '../../raster/pixel-window';
import { CLASS_CELL_SIZE_M } from '../../raster/scene-classes';
import type { FetchRange } from './byte-range';
import { type BlockRequest, type FileAccess, readBlock } from './geotiff-block';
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

  const pixelExtent = toPixelRectangle(classLayout.extent);
  const misaligned = bands.find(({ layout }) => !isDeepStrictEqual(layout.extent, pixelExtent));
  if (misaligned) {
    throw new Error(`${misaligned.asset.url} and ${item.sceneClassUrl} have different extents`);
  }

  return {
    pixelExtent,
    classLayout,
    bands,
    /** After one block fails, the blocks that are still queued fail without a request. */
    readBlock: async (layout: GeoTiffLayout, request: BlockRequest) => {
      try {
        return await readBlock({ fetchRange: fetchCountedRange, borrowBuffer }, layout, request);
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

function toPixelRectangle({ column, row, width, height }: GridRectangle): GridRectangle {
  const scale = CLASS_CELL_SIZE_M / PIXEL_SIZE_M;
  return { column: column * scale, row: row * scale, width: width * scale, height: height * scale };
}
