import { type Bounds, getTileName, PIXEL_SIZE_M, type TileGrid } from './tile-grid';

/** Sentinel-2's band and pixel size behind each of the catalogue's asset names. */
export const ASSETS = {
  blue: { band: 'B02', pixelSizeM: 10 },
  green: { band: 'B03', pixelSizeM: 10 },
  red: { band: 'B04', pixelSizeM: 10 },
  nir: { band: 'B08', pixelSizeM: 10 },
  nir08: { band: 'B8A', pixelSizeM: 20 },
  swir16: { band: 'B11', pixelSizeM: 20 },
  scl: { band: 'SCL', pixelSizeM: 20 },
};
export type AssetName = keyof typeof ASSETS;

export interface AssetFile {
  byteLength: number;
  /** Both ends are inclusive, as in an HTTP Range header. */
  readRange: (firstByte: number, lastByte: number) => Buffer;
}

export interface SourceScene {
  id: string;
  capturedAt: Date;
  generatedAt: Date;
  grid: TileGrid;
  /** Reflectance = digital number × scale + offset. */
  scale: number;
  offset: number;
  assetNames: AssetName[];
  openAsset: (assetName: AssetName) => AssetFile;
}

export interface SceneQuery {
  /** In longitude and latitude. */
  bounds: Bounds;
  from: Date;
  to: Date;
}

export const MAP_TILE_SIZE_PX = 256;

export interface MapTileAddress {
  zoom: number;
  column: number;
  row: number;
}

export interface ImagerySource {
  /** May return scenes outside the query; the catalogue filters them. */
  listScenes: (query: SceneQuery) => SourceScene[];
  /** Returns a PNG. A source without it gets a base map of one colour. */
  renderMapTile?: (address: MapTileAddress) => Buffer;
}

export function createSceneId(grid: TileGrid, capturedAt: Date) {
  const timestamp = capturedAt.toISOString().replace(/[-:]|\..*/g, '');
  return `S2B_T${getTileName(grid)}_${timestamp}_L2A`;
}

/** The tile in the pixels of one asset. */
export function getAssetGrid(grid: TileGrid, assetName: AssetName) {
  const { pixelSizeM } = ASSETS[assetName];
  return {
    ...grid,
    pixelSizeM,
    widthPx: Math.ceil((grid.widthPx * PIXEL_SIZE_M) / pixelSizeM),
    heightPx: Math.ceil((grid.heightPx * PIXEL_SIZE_M) / pixelSizeM),
  };
}
