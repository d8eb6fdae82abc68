import type { Footprint } from '../../raster/footprint';
import { containsRectangle } from '../../raster/pixel-window';
import { type ClassRaster, cropClasses, getClassWindow } from '../../raster/scene-classes';
import { type DecodedBlock, groupByBlock } from './geotiff-block';
import type { ItemFiles } from './item-files';

/**
 * Reads the scene classes around `footprints`, and returns their lookup. Class windows overlap rows
 * of blocks, so all blocks are kept: at most 32 MB for a tile.
 */
export async function readSceneClasses(files: ItemFiles, footprints: Footprint[]) {
  const requests = groupByBlock(files.classLayout, footprints, ({ window }) =>
    getClassWindow(window),
  );
  const rastersByFootprint = new Map<Footprint, ClassRaster[]>();
  await Promise.all(
    requests.map(async (request) => {
      const rasters = [toClassRaster(await files.readBlock(files.classLayout, request))];
      for (const footprint of request.consumers) {
        rastersByFootprint.set(
          footprint,
          rastersByFootprint.get(footprint)?.concat(rasters) ?? rasters,
        );
      }
    }),
  );

  // The fields that lie within one block share its raster.
  return (footprint: Footprint): ClassRaster => {
    const rasters = rastersByFootprint.get(footprint) ?? [];
    const classWindow = getClassWindow(footprint.window);
    const shared = rasters.find((raster) => containsRectangle(raster.classWindow, classWindow));
    return shared ?? cropClasses(rasters, classWindow);
  };
}

function toClassRaster({ getSamples, extent, needed }: DecodedBlock) {
  const samples = getSamples(needed);
  const sceneClasses = new Uint8Array(samples.buffer, samples.byteOffset, samples.length);
  return cropClasses([{ classWindow: extent, sceneClasses }], needed);
}
