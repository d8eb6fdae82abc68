import { createGeneratedGeoTiff, type CreateSampler } from './generated-geotiff';
import { type AssetName, getAssetGrid, type SourceScene } from './imagery-source';

export const SCENE_CLASSES = {
  noData: 0,
  cloudShadow: 3,
  vegetation: 4,
  bare: 5,
  mediumCloud: 8,
  denseCloud: 9,
};

const REFLECTANCE_SCALE = 0.0001;
const REFLECTANCE_OFFSET = -0.1;
const NO_DATA = 0;
const GENERATED_ASSET_NAMES: AssetName[] = ['blue', 'green', 'red', 'nir', 'scl'];

/** Each band from 0 to 1. */
export interface Reflectance {
  blue: number;
  green: number;
  red: number;
  nir: number;
}

/** A band that is absent has no data. */
export interface Pixel {
  reflectance: Partial<Record<AssetName, number>>;
  sceneClass: number;
}

interface GeneratedSceneOptions extends Pick<
  SourceScene,
  'id' | 'capturedAt' | 'generatedAt' | 'grid'
> {
  /** Of the 10 m bands. A 20 m block covers the same ground, as in the real files. */
  blockSizePx: number;
  hasOffset?: boolean;
  missingAssets?: AssetName[];
  createSampler: CreateSampler<Pixel>;
}

function getDigitalNumber(pixel: Pixel, assetName: AssetName, offset: number) {
  if (assetName === 'scl') return pixel.sceneClass;
  const reflectance = pixel.reflectance[assetName];
  if (reflectance === undefined) return NO_DATA;
  return Math.max(Math.round((reflectance - offset) / REFLECTANCE_SCALE), NO_DATA + 1);
}

export function createGeneratedScene({
  blockSizePx,
  hasOffset = true,
  missingAssets = [],
  createSampler,
  ...scene
}: GeneratedSceneOptions): SourceScene {
  const offset = hasOffset ? REFLECTANCE_OFFSET : 0;

  function openAsset(assetName: AssetName) {
    const isSceneClass = assetName === 'scl';
    return createGeneratedGeoTiff(
      {
        ...getAssetGrid(scene.grid, assetName),
        blockSizePx: isSceneClass ? blockSizePx / 2 : blockSizePx,
        bitsPerSample: isSceneClass ? 8 : 16,
      },
      (blockOrigin) => {
        const getPixel = createSampler(blockOrigin);
        return (xM, yM) => getDigitalNumber(getPixel(xM, yM), assetName, offset);
      },
    );
  }

  return {
    ...scene,
    scale: REFLECTANCE_SCALE,
    offset,
    assetNames: GENERATED_ASSET_NAMES.filter((name) => !missingAssets.includes(name)),
    openAsset,
  };
}
