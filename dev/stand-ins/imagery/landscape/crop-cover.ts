import { getRandom, interpolate, SEEDS } from './noise';

export const DAYS_PER_YEAR = 365.2425;

const MAX_SOWING_SHIFT_DAYS = 12;

/** Green cover in percent on the first of each month. A parcel keeps one of these rotations. */
const MONTHLY_COVER_PCT = Object.values({
  wheat: [48, 54, 66, 86, 92, 60, 16, 5, 4, 4, 16, 38],
  barley: [52, 58, 72, 88, 80, 38, 7, 4, 4, 6, 26, 44],
  rapeseed: [60, 62, 72, 90, 84, 48, 10, 4, 6, 26, 48, 58],
  wheatThenMaize: [50, 62, 80, 90, 62, 20, 34, 74, 88, 64, 26, 38],
  vetchThenCotton: [52, 58, 60, 22, 12, 40, 74, 88, 78, 50, 28, 42],
  vetchThenMaize: [52, 56, 62, 40, 16, 52, 88, 90, 62, 24, 30, 46],
  sugarBeet: [4, 4, 4, 6, 24, 62, 88, 90, 82, 68, 30, 5],
  sunflower: [6, 6, 5, 6, 28, 68, 86, 56, 18, 5, 5, 6],
  alfalfa: [42, 44, 58, 80, 88, 72, 84, 70, 80, 68, 56, 46],
  olives: [50, 52, 56, 60, 56, 48, 43, 41, 42, 45, 48, 50],
  citrus: [68, 66, 66, 70, 74, 72, 68, 66, 68, 72, 72, 70],
});

/** A parcel's green cover from 0 to 1. `epochDay` counts days from 1970-01-01. */
export function getCropCover(parcelId: number, epochDay: number) {
  const cropIndex = Math.floor(getRandom(SEEDS.crop, parcelId) * MONTHLY_COVER_PCT.length);
  const shiftDays = MAX_SOWING_SHIFT_DAYS * (2 * getRandom(SEEDS.sowingDelay, parcelId) - 1);
  const month = ((epochDay - shiftDays) / DAYS_PER_YEAR) * 12;
  const monthIndex = Math.floor(month);
  return interpolate(
    getMonthlyCover(cropIndex, monthIndex),
    getMonthlyCover(cropIndex, monthIndex + 1),
    month - monthIndex,
  );
}

function getMonthlyCover(cropIndex: number, monthIndex: number) {
  return (MONTHLY_COVER_PCT[cropIndex]?.[monthIndex % 12] ?? 0) / 100;
}
