import { getFraction, getNoise, getRandom, hashIntegers, interpolate, SEEDS } from './noise';

const DISTRICT_SIZE_M = 2200;
const DISTRICT_WARP_M = 700;
const MIN_SIDE_M = 150;
const MAX_STRIP_WIDTH_M = 260;
const MAX_PARCEL_LENGTH_M = 380;
const TRACK_WIDTH_M = 3.5;

interface ParcelPoint {
  parcelId: number;
  edgeDistanceM: number;
  /** From the parcel's side, across the rows of the crop. */
  acrossM: number;
}

function getGridLineDistance(positionM: number, spacingM: number) {
  return Math.abs(positionM - Math.round(positionM / spacingM) * spacingM);
}

/** Winding roads bound districts; each is cut into strips at its own angle, and those into parcels. */
export function findParcel(xM: number, yM: number): ParcelPoint {
  const warpM = DISTRICT_WARP_M * getNoise(SEEDS.districtWarp, xM, yM, DISTRICT_SIZE_M);
  const districtColumn = Math.floor((xM + warpM) / DISTRICT_SIZE_M);
  const districtRow = Math.floor((yM + warpM) / DISTRICT_SIZE_M);
  const districtId = hashIntegers(SEEDS.parcel, districtColumn, districtRow);

  const sine = getRandom(SEEDS.districtAngle, districtId);
  const cosine = Math.sqrt(1 - sine ** 2);
  const acrossM = xM * cosine - yM * sine;
  const alongM = xM * sine + yM * cosine;

  const widthFraction = getRandom(SEEDS.stripWidth, districtId);
  const widthM = interpolate(MIN_SIDE_M, MAX_STRIP_WIDTH_M, widthFraction);
  const stripIndex = Math.floor(acrossM / widthM);
  const lengthFraction = getRandom(SEEDS.parcelLength, districtId, stripIndex);
  const lengthM = interpolate(MIN_SIDE_M, MAX_PARCEL_LENGTH_M, lengthFraction);

  return {
    parcelId: hashIntegers(districtId, stripIndex, Math.floor(alongM / lengthM)),
    edgeDistanceM: Math.min(
      getGridLineDistance(acrossM, widthM),
      getGridLineDistance(alongM, lengthM),
      getGridLineDistance(xM + warpM, DISTRICT_SIZE_M),
      getGridLineDistance(yM + warpM, DISTRICT_SIZE_M),
    ),
    acrossM: acrossM - stripIndex * widthM,
  };
}

/** The share of a pixel that the track around its parcel takes up. */
export function getTrackFraction({ edgeDistanceM }: ParcelPoint, pixelSizeM: number) {
  const overlapM = (TRACK_WIDTH_M + pixelSizeM) / 2 - edgeDistanceM;
  return getFraction(0, pixelSizeM, Math.min(overlapM, TRACK_WIDTH_M));
}
