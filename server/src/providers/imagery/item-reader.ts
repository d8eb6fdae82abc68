import type {
  ImageryItem,
  ReadingBatch,
  ReadTarget,
} from '../../features/imagery/imagery-provider';
import { updateMask } from '../../raster/mask';
import { type GridRectangle, intersectRectangles } from '../../raster/pixel-window';
import { createSceneGrid, getClassWindow, type SceneGrid } from '../../raster/scene-grid';
import { isCloudy, measureScene } from '../../raster/scene-reading';
import { copyBand, copySceneClasses } from './block-copy';
import { type DecodedBlock, groupByBlock } from './geotiff-block';
import { type FileAccess, type ItemFiles, openItemFiles } from './item-files';

/** A target whose grid is allocated and has its scene classes. */
interface OpenTarget<Target> {
  target: Target;
  grid: SceneGrid;
  needsBands: boolean;
}

/**
 * Sweeps the tile from north to south, one row of blocks at a time. A target's grid is allocated
 * in the first row that it touches and yielded after the last, so each block is fetched once and
 * memory holds one row's grids.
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
  const classBlocks = await readClassBlocks(files, targets);
  // In row order, consecutive copies from a block find its rows in the CPU cache.
  let waiting = targets.toSorted((a, b) => a.footprint.window.row - b.footprint.window.row);
  let open: OpenTarget<Target>[] = [];

  for (const { extent, endRow } of listBlockRows(files)) {
    const startsHere = ({ footprint: { window } }: Target) => window.row < endRow;
    const endsHere = ({ footprint: { window } }: Target) => window.row + window.height <= endRow;

    open = open.concat(
      waiting.filter(startsHere).map((target) => openTarget(target, classBlocks.get(target))),
    );
    waiting = waiting.filter((target) => !startsHere(target));
    await readBands(
      files,
      open.filter(({ needsBands }) => needsBands).map(({ grid }) => grid),
      extent,
    );

    const readings = open
      .filter(({ target }) => endsHere(target))
      .map(({ target, grid }) => ({ target, reading: measureScene(grid) }));
    open = open.filter(({ target }) => !endsHere(target));
    if (readings.length > 0) yield { readings, bytesRead: files.takeBytesRead() };
  }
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

/** Class windows overlap rows of blocks, so these are kept throughout: at most 32 MB for a tile. */
async function readClassBlocks<Target extends ReadTarget>(
  files: ItemFiles,
  targets: readonly Target[],
) {
  const blocksByTarget = new Map<Target, DecodedBlock[]>(targets.map((target) => [target, []]));
  const requests = groupByBlock(files.classLayout, targets, ({ footprint }) =>
    getClassWindow(footprint.window),
  );
  await Promise.all(
    requests.map(async (request) => {
      const block = await files.readBlock(files.classLayout, request);
      for (const target of request.consumers) blocksByTarget.get(target)?.push(block);
    }),
  );
  return blocksByTarget;
}

function openTarget<Target extends ReadTarget>(
  target: Target,
  classBlocks: DecodedBlock[] = [],
): OpenTarget<Target> {
  const grid = createSceneGrid(target.footprint);
  for (const block of classBlocks) copySceneClasses(block, grid);
  const { usablePixelCount } = updateMask(grid);
  return { target, grid, needsBands: !isCloudy(usablePixelCount, target.footprint.pixelCount) };
}

/** Fills the part of each grid that lies in `blockRow`. A block is released as soon as it is copied. */
async function readBands(files: ItemFiles, grids: SceneGrid[], blockRow: GridRectangle) {
  const getNeededPixels = (grid: SceneGrid) => intersectRectangles(grid.footprint.window, blockRow);
  await Promise.all(
    files.bands.flatMap(({ asset, layout }) =>
      groupByBlock(layout, grids, getNeededPixels).map(async (request) => {
        const block = await files.readBlock(layout, request);
        for (const grid of request.consumers) copyBand(block, grid, asset);
      }),
    ),
  );
}
