import {
  encloseRectangles,
  type GridRectangle,
  intersectRectangles,
} from '../../raster/pixel-window';
import type { GeoTiffLayout } from './geotiff-layout';

export type BlockGrid = Pick<GeoTiffLayout, 'extent' | 'blockWidth' | 'blockHeight'>;

export interface BlockRequest<Consumer = unknown> {
  blockIndex: number;
  /** The whole block. At the east and south of the image it includes padding. */
  extent: GridRectangle;
  /** Encloses every cell that the consumers need. It lies inside the image. */
  needed: GridRectangle;
  consumers: Consumer[];
}

/** One request for each block that some consumer's rectangle touches, in row-major order. */
export function groupByBlock<Consumer>(
  { extent: image, blockWidth: width, blockHeight: height }: BlockGrid,
  consumers: readonly Consumer[],
  getRectangle: (consumer: Consumer) => GridRectangle,
) {
  const blocksPerRow = Math.ceil(image.width / width);
  const requests = new Map<number, BlockRequest<Consumer>>();

  const addConsumer = (x: number, y: number, consumer: Consumer, rectangle: GridRectangle) => {
    const blockIndex = y * blocksPerRow + x;
    const extent = { column: image.column + x * width, row: image.row + y * height, width, height };
    const needed = intersectRectangles(rectangle, extent);
    if (!needed) return;
    const request = requests.get(blockIndex);
    if (request) {
      request.needed = encloseRectangles(request.needed, needed);
      request.consumers.push(consumer);
    } else {
      requests.set(blockIndex, { blockIndex, extent, needed, consumers: [consumer] });
    }
  };

  for (const consumer of consumers) {
    const clipped = intersectRectangles(getRectangle(consumer), image);
    if (!clipped) continue;
    const left = clipped.column - image.column;
    const top = clipped.row - image.row;
    for (let y = Math.floor(top / height); y * height < top + clipped.height; y++) {
      for (let x = Math.floor(left / width); x * width < left + clipped.width; x++) {
        addConsumer(x, y, consumer, clipped);
      }
    }
  }
  return [...requests.values()].sort((a, b) => a.blockIndex - b.blockIndex);
}

/** Whether `rectangle`, which touches the block, touches none after it in row-major order. */
export function isLastBlock(
  { extent: image }: BlockGrid,
  { extent: block }: BlockRequest,
  rectangle: GridRectangle,
): boolean {
  const endColumn = Math.min(rectangle.column + rectangle.width, image.column + image.width);
  const endRow = Math.min(rectangle.row + rectangle.height, image.row + image.height);
  return endColumn <= block.column + block.width && endRow <= block.row + block.height;
}
