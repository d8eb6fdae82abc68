import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { memoize } from 'es-toolkit';
import { fromFile } from 'geotiff';

import { readSiteManifest } from '../site-manifest';
import {
  type AssetFile,
  type AssetName,
  ASSETS,
  createSceneId,
  type ImagerySource,
  type SourceScene,
} from './imagery-source';
import type { Point, TileGrid } from './tile-grid';

const ASSET_NAMES = Object.keys(ASSETS) as AssetName[];

async function readTileGrid(path: string, epsg: number): Promise<TileGrid> {
  const file = await fromFile(path);
  try {
    const image = await file.getImage();
    const [originXM, originYM] = image.getOrigin() as Point;
    return { epsg, originXM, originYM, widthPx: image.getWidth(), heightPx: image.getHeight() };
  } finally {
    await file.close();
  }
}

function loadFile(path: string): AssetFile {
  const bytes = readFileSync(path);
  return {
    byteLength: bytes.length,
    readRange: (firstByte, lastByte) => bytes.subarray(firstByte, lastByte + 1),
  };
}

/**
 * Replays a site: a `site.json` that lists scenes, and a directory of GeoTIFFs for each. A file stays
 * in memory from its first request, so serving it takes little CPU time from the reader.
 */
export async function loadRecordedSource(siteDirectory: string): Promise<ImagerySource> {
  const site = await readSiteManifest(siteDirectory);

  const openFile = memoize(loadFile);
  const scenes: SourceScene[] = [];
  for (const { datetime: capturedAt, folder: sceneDirectory } of site.scenes) {
    const getAssetPath = (name: AssetName) => join(siteDirectory, sceneDirectory, `${name}.tif`);
    const grid = await readTileGrid(getAssetPath('red'), site.epsg);
    scenes.push({
      id: createSceneId(grid, capturedAt),
      capturedAt,
      generatedAt: capturedAt,
      grid,
      scale: site.scale,
      offset: site.offset,
      assetNames: ASSET_NAMES.filter((name) => existsSync(getAssetPath(name))),
      openAsset: (name) => openFile(getAssetPath(name)),
    });
  }
  return { listScenes: () => scenes };
}
