import { type AssetName, ASSETS, getAssetGrid, type SourceScene } from './imagery-source';
import { getBounds, getTileName, getTileRing } from './tile-grid';

export const COLLECTION = 'sentinel-2-c1-l2a';

function createAsset(scene: SourceScene, assetName: AssetName, origin: string) {
  const { pixelSizeM, widthPx, heightPx, originXM, originYM } = getAssetGrid(scene.grid, assetName);
  const isSceneClass = assetName === 'scl';
  const encoding = isSceneClass
    ? { data_type: 'uint8' }
    : { data_type: 'uint16', scale: scene.scale, offset: scene.offset };
  return {
    href: `${origin}/assets/${scene.id}/${ASSETS[assetName].band}.tif`,
    type: 'image/tiff; application=geotiff; profile=cloud-optimized',
    gsd: pixelSizeM,
    'proj:shape': [heightPx, widthPx],
    'proj:transform': [pixelSizeM, 0, originXM, 0, -pixelSizeM, originYM],
    'raster:bands': [{ nodata: 0, spatial_resolution: pixelSizeM, ...encoding }],
    roles: isSceneClass ? ['data'] : ['data', 'reflectance'],
  };
}

/** A scene in the shape of an Earth Search v1 item of Collection 1. */
export function createStacItem(scene: SourceScene, origin: string) {
  const ring = getTileRing(scene.grid);
  const generatedAt = scene.generatedAt.toISOString();
  return {
    type: 'Feature',
    stac_version: '1.0.0',
    id: scene.id,
    collection: COLLECTION,
    geometry: { type: 'Polygon', coordinates: [ring] },
    bbox: getBounds(ring),
    properties: {
      datetime: formatWithMicroseconds(scene.capturedAt),
      created: generatedAt,
      updated: generatedAt,
      platform: 'sentinel-2b',
      constellation: 'sentinel-2',
      'proj:epsg': scene.grid.epsg,
      'grid:code': `MGRS-${getTileName(scene.grid)}`,
      // The offset came with processing baseline 04.00.
      's2:processing_baseline': scene.offset === 0 ? '03.01' : '05.13',
      's2:generation_time': formatWithMicroseconds(scene.generatedAt),
    },
    assets: Object.fromEntries(
      scene.assetNames.map((name) => [name, createAsset(scene, name, origin)]),
    ),
    links: [],
  };
}

function formatWithMicroseconds(instant: Date) {
  return instant.toISOString().replace('Z', '000Z');
}
