import type {
  ImageryItem,
  ReadingBatch,
  ReadTarget,
} from '../../features/imagery/imagery-provider';
import { encloseRectangles, type GridRectangle } from '../../raster/pixel-window';
import { type ClassRaster, getClassWindow } from '../../raster/scene-classes';
import { measureScene } from '../../raster/scene-reading';
import { type BlockRequest, groupByBlock, isLastBlock } from './block-requests';
import { readSceneClasses } from './class-reader';
import type { FileAccess } from './geotiff-block';
import { type ItemFiles, openItemFiles } from './item-files';
import { createPendingGrid, fillBand, type PendingGrid } from './pending-grid';
import { readAhead } from './read-ahead';

const READ_AHEAD_BLOCK_COUNT = 2;

/**
 * Reads the tile block by block. A target's grid is allocated at the first block that it touches and
 * yielded after the last, so each block is fetched once and memory holds the grids of only a few.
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
  const blocks = groupByBlock(files.bandBlockGrid, targets, getWindow);
  if (blocks.length === 0) return;

  const classWindows = blocks.map(({ consumers }) =>
    getClassWindow(consumers.map(getWindow).reduce(encloseRectangles)),
  );
  const blockReads = startBlockReads(files, blocks, await readSceneClasses(files, classWindows));
  for await (const finished of readAhead(blockReads, READ_AHEAD_BLOCK_COUNT)) {
    const readings = finished.map(({ target, pending }) => ({
      target,
      reading: measureScene(pending.grid, pending.maskCounts),
    }));
    if (readings.length > 0) yield { readings, bytesRead: files.takeBytesRead() };
  }
}

/** Each step starts the read of one block, which resolves to the targets that end in it. */
function* startBlockReads<Target extends ReadTarget>(
  files: ItemFiles,
  blocks: BlockRequest<Target>[],
  classes: ClassRaster,
) {
  const continuingGrids = new Map<Target, PendingGrid>();
  for (const block of blocks) {
    const gridsToFill: PendingGrid[] = [];
    const ending: { target: Target; pending: PendingGrid }[] = [];
    for (const target of block.consumers) {
      const pending = continuingGrids.get(target) ?? createPendingGrid(target.footprint, classes);
      if (pending.needsBands) gridsToFill.push(pending);
      if (isLastBlock(files.bandBlockGrid, block, getWindow(target))) {
        continuingGrids.delete(target);
        ending.push({ target, pending });
      } else {
        continuingGrids.set(target, pending);
      }
    }
    yield readBands(files, block, gridsToFill).then(() => ending);
  }
}

async function readBands(files: ItemFiles, block: BlockRequest, pendingGrids: PendingGrid[]) {
  if (pendingGrids.length === 0) return;
  await Promise.all(
    files.bands.flatMap(({ asset, layout }) =>
      // One request, unless this band has smaller blocks than another.
      groupByBlock(layout, [block.needed], (needed) => needed).map((request) =>
        files.readBlock(layout, request, (rows) => fillBand(pendingGrids, asset, rows)),
      ),
    ),
  );
}

function getWindow({ footprint }: ReadTarget): GridRectangle {
  return footprint.window;
}
