import { getCropCover } from './crop-cover';
import { getNoise, getRandom, interpolate, SEEDS } from './noise';
import { findParcel } from './parcels';

/** The undamaged land at a point: green cover from 0 to 1, and soil brightness around 1. */
export function getGround(xM: number, yM: number, epochDay: number) {
  const parcel = findParcel(xM, yM);
  const { parcelId } = parcel;
  const texture = 0.7 * getNoise(parcelId, xM, yM, 85) + 0.3 * getNoise(parcelId, xM, yM, 23);
  const vigor = 0.76 + 0.1 * getRandom(SEEDS.vigor, parcelId) + 0.22 * texture;
  return {
    parcel,
    cover: getCropCover(parcelId, epochDay) * vigor,
    soilBrightness: interpolate(0.92, 1.24, getRandom(SEEDS.soil, parcelId)) - 0.16 * texture,
  };
}
