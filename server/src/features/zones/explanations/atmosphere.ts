import { hasCloudWithin } from '../../../raster/mask';
import type { GridPoint } from '../../../raster/pixel-window';
import { type BandChange, getRise, removeFieldChange } from './band-change';
import type { Comparison } from './comparison';

// Every rule here needs a change in blue, so none explains a fall of near-infrared alone.

/** A reflectance of 0.01, about the error of the atmospheric correction on a clear day. */
const BAND_NOISE = 100;
/** Halfway between exposed soil or dead leaves (about 0.5) and haze (1 or more). */
const MIN_HAZE_BLUE_TO_RED_RISE = 0.75;
/** Haze lets more near-infrared than this through. A shadow that lowers the index leaves less. */
const DIMMED_NIR_RATIO = 0.7;
/** Skylight fills a shadow, so the visible bands lose less. */
const DIMMED_VISIBLE_RATIO = 0.9;
const CLOUD_EDGE_WIDTH_M = 100;

/** For pixels that fell with their field: the evidence may be in either. */
export function explainSharedAtmosphere(
  change: BandChange,
  pixels: GridPoint[],
  { grids, field }: Comparison,
) {
  const isNearCloud = hasCloudWithin(grids.after, pixels, CLOUD_EDGE_WIDTH_M);
  return explainBands(change, isNearCloud) ?? explainBands(field, isNearCloud);
}

/** For pixels that fell further than their field: haze over all of it is no evidence. */
export function explainLocalAtmosphere(
  change: BandChange,
  pixels: GridPoint[],
  { grids, field }: Comparison,
) {
  const isNearCloud = hasCloudWithin(grids.after, pixels, CLOUD_EDGE_WIDTH_M);
  const localChange = removeFieldChange(change, field);
  if (isNearCloud && isCloudFringe(change, localChange)) return 'cloudEdge';
  return explainBands(localChange, isNearCloud);
}

function explainBands(change: BandChange, isNearCloud: boolean) {
  if (isShaded(change)) return 'shadow';
  if (!isHazy(change)) return null;
  // Beside a cloud, haze and shadow overlap. Elsewhere, blue over dark near-infrared is a flood.
  if (isNearCloud) return 'cloudEdge';
  return isNirDimmed(change) ? null : 'haze';
}

/**
 * The mask misses a cloud's thin fringe. It is whiter than haze, so it may lift red more than blue,
 * but then it lifts near-infrared too, which lost crop lowers.
 */
function isCloudFringe(change: BandChange, localChange: BandChange) {
  const isNirLifted = Math.min(getRise(change, 'nir'), getRise(localChange, 'nir')) > BAND_NOISE;
  return getRise(localChange, 'blue') > BAND_NOISE && (isHazy(change) || isNirLifted);
}

/** Aerosols scatter blue at least as much as red. Soil and dead leaves reflect far more red. */
function isHazy(change: BandChange) {
  const blueRise = getRise(change, 'blue');
  return blueRise > BAND_NOISE && blueRise >= MIN_HAZE_BLUE_TO_RED_RISE * getRise(change, 'red');
}

/** Shadow takes light from every band, while lost chlorophyll lifts red. */
function isShaded(change: BandChange) {
  const { before, after } = change;
  const isVisibleDimmed =
    after.blue + after.red < DIMMED_VISIBLE_RATIO * (before.blue + before.red);
  return (
    isNirDimmed(change) && isVisibleDimmed && after.blue < before.blue && after.red < before.red
  );
}

function isNirDimmed({ before, after }: BandChange) {
  return after.nir < DIMMED_NIR_RATIO * before.nir;
}
