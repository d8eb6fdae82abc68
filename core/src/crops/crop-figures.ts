import type { CalendarDate } from '../calendar/calendar-date';
import type { Crop } from './crop';
import { CROP_TABLE, SPRING_OVERRIDES, type CropFigures } from './crop-table';

const SPRING_SOWING_MONTHS = { first: 2, last: 7 };

/** `seasonStart` chooses between the winter and the spring row of a crop that has both. */
export function getCropFigures(crop: Crop, seasonStart: CalendarDate): CropFigures {
  const month = Number(seasonStart.slice(5, 7));
  const isSpringSown = month >= SPRING_SOWING_MONTHS.first && month <= SPRING_SOWING_MONTHS.last;
  return isSpringSown ? { ...CROP_TABLE[crop], ...SPRING_OVERRIDES[crop] } : CROP_TABLE[crop];
}

export function getUsualLengthDays(crop: Crop, seasonStart: CalendarDate): number {
  const { initial, development, mid, late } = getCropFigures(crop, seasonStart).stageDays;
  return initial + development + mid + late;
}

export function isPerennial(crop: Crop): boolean {
  return CROP_TABLE[crop].lifeCycle === 'perennial';
}

/** The latest occurrence of the crop's usual start on or before `date`. */
export function getLatestUsualStart(crop: Crop, date: CalendarDate): CalendarDate {
  const { usualStart } = CROP_TABLE[crop];
  const year = Number(date.slice(0, 4));
  const startInSameYear = `${year}-${usualStart}`;
  return startInSameYear <= date ? startInSameYear : `${year - 1}-${usualStart}`;
}
