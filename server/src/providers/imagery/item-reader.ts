import { noop, partition } from 'es-toolkit';

import type {
  BandAsset,
  ImageryItem,
  ReadingBatch,
  ReadTarget,
} from '../../features/imagery/imagery-provider';
import type { Footprint } from '../../raster/footprint';
import { maskByClasses, type MaskCounts } from '../../raster/mask';
import { type GridRectangle, intersectRectangles } from '../../raster/pixel-window';
import type { ClassRaster } from '../../raster/scene-classes';
import { createSceneGrid, type SceneGrid } from '../../raster/scene-grid';
import { isCloudy, measureScene } from '../../raster/scene-reading';
import { copyBand } from './block-copy';
import { readSceneClasses } from './class-reader';
import { type DecodedBlock, type FileAccess, groupByBlock } from './geotiff-block';
import { type ItemFiles, openItemFiles } from './item-files';

/** A target whose grid is allocated, and masked by its scene classes. */
interface OpenTarget<Target = unknown> {
  target: Target;
  grid: SceneGrid;
  needsBands: boolean;
  /** Undefined once a band lacks data, which outdates the mask. */
  maskCounts: MaskCounts | undefined;
}

/**
 * Sweeps the tile from north to south, one row of blocks at a time. A target's grid is allocated
 * in the first row that it touches and yielded after the last, so each block is fetched once and
 * memory holds the grids of two rows.
 */
export async function* readItem<Target extends ReadTarget>(
  access: FileAccess,
  item: ImageryItem,
  targets: readonly Target[],
): AsyncGenerator<ReadingBatch<Target>> {
  if (targets.length === 0) return;
  if (targets.some(({ footprint }) => footprint.window.epsg !== item.window.epsg)) {
    throw new Error(`A footprint is not on the grid of item ${item.id}, EPSG:${item.window.epsg}`);
  }
  const files = await openItemFiles(access, item);
  const getClasses = await readSceneClasses(
    files,
    targets.map(({ footprint }) => footprint),
  );
  for await (const finished of readAhead(startRowReads(files, targets, getClasses))) {
    const readings = finished.map(({ target, grid, maskCounts }) => ({
      target,
      reading: measureScene(grid, maskCounts),
    }));
    if (readings.length > 0) yield { readings, bytesRead: files.takeBytesRead() };
  }
}

/** Each step starts the read of one row of blocks, which resolves to the targets that end in it. */
function* startRowReads<Target extends ReadTarget>(
  files: ItemFiles,
  targets: readonly Target[],
  getClasses: (footprint: Footprint) => ClassRaster,
) {
  let waiting = targets;
  let unfinished: OpenTarget<Target>[] = [];

  for (const { extent, endRow } of listBlockRows(files)) {
    const [starting, later] = partition(waiting, ({ footprint }) => footprint.window.row < endRow);
    // In row order, consecutive copies from a block find its rows in the CPU cache.
    starting.sort((a, b) => a.footprint.window.row - b.footprint.window.row);
    const open = unfinished.concat(
      starting.map((target) => openTarget(target, getClasses(target.footprint))),
    );
    const [ending, continuing] = partition(open, ({ grid }) => {
      const { row, height } = grid.footprint.window;
      return row + height <= endRow;
    });
    waiting = later;
    unfinished = continuing;
    yield readBands(files, open, extent).then(() => ending);
  }
}

/** Yields the results in order, and keeps the next read running while the caller handles one. */
async function* readAhead<Result>(reads: Iterable<Promise<Result>>) {
  let previous: Promise<Result> | undefined;
  for (const read of reads) {
    // A failure is thrown in its turn. Until then it must not count as an unhandled rejection.
    read.catch(noop);
    if (previous) yield await previous;
    previous = read;
  }
  if (previous) yield await previous;
}

/** The last row's `endRow` is unbounded, so that it also takes the targets south of the tile. */
function listBlockRows({ bands, pixelExtent }: ItemFiles) {
  const height = Math.max(...bands.map(({ layout }) => layout.blockHeight));
  const rowCount = Math.ceil(pixelExtent.height / height);
  return Array.from({ length: rowCount }, (_, index) => {
    const row = pixelExtent.row + index * height;
    return {
      extent: { column: pixelExtent.column, row, width: pixelExtent.width, height },
      endRow: index === rowCount - 1 ? Infinity : row + height,
    };
  });
}

function openTarget<Target extends ReadTarget>(
  target: Target,
  classes: ClassRaster,
): OpenTarget<Target> {
  const grid = createSceneGrid(target.footprint, classes);
  const maskCounts = maskByClasses(grid);
  const needsBands = !isCloudy(maskCounts.usablePixelCount, target.footprint.pixelCount);
  return { target, grid, needsBands, maskCounts };
}

/** Fills the part of each grid that lies in `blockRow`. A block is released as soon as it is copied. */
async function readBands(files: ItemFiles, openTargets: OpenTarget[], blockRow: GridRectangle) {
  const getNeededPixels = ({ grid, needsBands }: OpenTarget) =>
    needsBands ? intersectRectangles(grid.footprint.window, blockRow) : undefined;
  await Promise.all(
    files.bands.flatMap(({ asset, layout }) =>
      groupByBlock(layout, openTargets, getNeededPixels).map(async (request) => {
        copyBlock(await files.readBlock(layout, request), request.consumers, asset);
      }),
    ),
  );
}

function copyBlock(block: DecodedBlock, consumers: OpenTarget[], asset: BandAsset) {
  for (const consumer of consumers) {
    const noDataCount = copyBand(block, consumer.grid, asset);
    if (noDataCount > 0) consumer.maskCounts = undefined;
  }
}
