import { encloseRectangles, type GridRectangle } from '../../raster/pixel-window';
import { type ClassRaster, copyClasses, createClassRaster } from '../../raster/scene-classes';
import { groupByBlock } from './block-requests';
import type { ItemFiles } from './item-files';

/**
 * One raster that encloses `classWindows`, of which there must be at least one. It is valid only
 * within them, and takes 30 MB for a whole tile.
 */
export async function readSceneClasses(
  { classLayout, readBlock }: ItemFiles,
  classWindows: GridRectangle[],
): Promise<ClassRaster> {
  const raster = createClassRaster(classWindows.reduce(encloseRectangles));
  await Promise.all(
    groupByBlock(classLayout, classWindows, (window) => window).map((request) =>
      readBlock(classLayout, request, ({ extent, samples, needed }) => {
        const sceneClasses = new Uint8Array(samples.buffer, samples.byteOffset, samples.length);
        copyClasses({ classWindow: extent, sceneClasses }, raster, needed);
      }),
    ),
  );
  return raster;
}
