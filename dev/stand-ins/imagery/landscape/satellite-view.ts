import { type Pixel, type Reflectance, SCENE_CLASSES } from '../generated-scene';
import { PIXEL_SIZE_M } from '../tile-grid';
import { createCloudSampler } from './clouds';
import { getCoverLoss } from './damage';
import { getGround } from './ground';
import { interpolate } from './noise';
import { getTrackFraction } from './parcels';

const SOIL: Reflectance = { blue: 0.09, green: 0.13, red: 0.17, nir: 0.23 };
const CANOPY: Reflectance = { blue: 0.025, green: 0.06, red: 0.022, nir: 0.47 };
const CLOUD: Reflectance = { blue: 0.62, green: 0.6, red: 0.6, nir: 0.63 };
const BLACK: Reflectance = { blue: 0, green: 0, red: 0, nir: 0 };

/** The morning sun stands in the south-east, so the cloud that shades a point lies that way. */
const SHADING_CLOUD_EAST_M = 300;
const SHADING_CLOUD_SOUTH_M = 450;
const SHADOW_DARKNESS = 0.65;
const MIN_DENSE_CLOUD_OPACITY = 0.6;
const MIN_VEGETATION_COVER = 0.3;

function mixReflectance(from: Reflectance, to: Reflectance, fraction: number): Reflectance {
  return {
    blue: interpolate(from.blue, to.blue, fraction),
    green: interpolate(from.green, to.green, fraction),
    red: interpolate(from.red, to.red, fraction),
    nir: interpolate(from.nir, to.nir, fraction),
  };
}

function getSceneClass(cover: number, cloudOpacity: number, shadowOpacity: number) {
  if (cloudOpacity >= MIN_DENSE_CLOUD_OPACITY) return SCENE_CLASSES.denseCloud;
  if (cloudOpacity > 0) return SCENE_CLASSES.mediumCloud;
  if (shadowOpacity > 0) return SCENE_CLASSES.cloudShadow;
  return cover >= MIN_VEGETATION_COVER ? SCENE_CLASSES.vegetation : SCENE_CLASSES.bare;
}

/** Returns what the satellite records of any point of the landscape on one day. */
export function createSatelliteSampler(epochDay: number) {
  const getCloudOpacity = createCloudSampler(epochDay);

  return (xM: number, yM: number): Pixel => {
    const ground = getGround(xM, yM, epochDay);
    const sownFraction = 1 - getTrackFraction(ground.parcel, PIXEL_SIZE_M);
    const cover = ground.cover * sownFraction * (1 - getCoverLoss(xM, yM, epochDay));
    const cloudOpacity = getCloudOpacity(xM, yM);
    const shadowOpacity = getCloudOpacity(xM + SHADING_CLOUD_EAST_M, yM - SHADING_CLOUD_SOUTH_M);

    const soil = mixReflectance(BLACK, SOIL, ground.soilBrightness);
    const surface = mixReflectance(soil, CANOPY, cover);
    const shadedSurface = mixReflectance(surface, BLACK, SHADOW_DARKNESS * shadowOpacity);
    return {
      reflectance: mixReflectance(shadedSurface, CLOUD, cloudOpacity),
      sceneClass: getSceneClass(cover, cloudOpacity, shadowOpacity),
    };
  };
}
