import type { CalendarDate } from '../../calendar/calendar-date';
import type { Crop } from '../../crops/crop';
import { getCropFigures, getUsualLengthDays } from '../../crops/crop-figures';
import { toDay, type DayRange } from './day-range';
import type { Reason } from './reasons';

/** How far an honestly remembered sowing date may be from the real one. */
export const SOWING_TOLERANCE_DAYS = 21;

const OVERWINTERING_CROPS: Crop[] = [
  'wheat',
  'barley',
  'rapeseed',
  'lentil',
  'chickpea',
  'onion',
  'sugarBeet',
];
const FIRST_AUTUMN_SOWING_MONTH = 8;

/** In a cold spring even a fast crop takes this long from sowing to green-up. */
const SLOW_GREEN_UP_DAYS = 70;

export interface CycleTiming {
  greenUp: DayRange;
  greenDown: DayRange;
}

/** A crop of the opposite season, which cannot share the field with the declared one. */
interface ConflictingCrop extends CycleTiming {
  /** A gap in this period could hide the declared crop or its seedbed. */
  observedPeriod: DayRange;
  reason: Reason;
}

export interface CropCalendar extends CycleTiming {
  /** A flush of weeds is green for less. */
  minGreenDays: number;
  /** The crop is green at some time in this period, in every region. */
  canopyPeriod: DayRange;
  conflictingCrop: ConflictingCrop;
}

/** When an annual crop can turn green and fade. */
export function getCropCalendar(crop: Crop, sowingDate: CalendarDate): CropCalendar {
  const year = Number(sowingDate.slice(0, 4));
  const month = Number(sowingDate.slice(5, 7));
  if (OVERWINTERING_CROPS.includes(crop)) {
    if (month >= FIRST_AUTUMN_SOWING_MONTH) return getWinterCalendar(sowingDate, year + 1);
    if (month === 1) return getWinterCalendar(sowingDate, year);
  }
  return getSummerCalendar(crop, sowingDate);
}

// Spring warmth and day length time an overwintering crop, whichever week it was sown in.
function getWinterCalendar(sowingDate: CalendarDate, harvestYear: number): CropCalendar {
  const getDay = (monthAndDay: string) => toDay(`${harvestYear}-${monthAndDay}`);
  // The highlands, where spring comes late, sow before October.
  const isSownEarly = sowingDate < `${harvestYear - 1}-10-01`;
  return {
    greenUp: { from: toDay(sowingDate), to: getDay(isSownEarly ? '05-15' : '05-01') },
    greenDown: { from: getDay('04-20'), to: getDay('08-20') },
    minGreenDays: 45,
    canopyPeriod: { from: getDay('04-01'), to: getDay('05-31') },
    conflictingCrop: {
      // A second crop, sown after the harvest, turns green later than this.
      greenUp: { from: getDay('05-01'), to: getDay('07-10') },
      greenDown: { from: getDay('08-01'), to: Infinity },
      observedPeriod: { from: getDay('04-01'), to: getDay('05-01') },
      reason: 'grewLater',
    },
  };
}

function getSummerCalendar(crop: Crop, sowingDate: CalendarDate): CropCalendar {
  const sowingDay = toDay(sowingDate);
  const { initial, development } = getCropFigures(crop, sowingDate).stageDays;
  const greenUp = {
    from: sowingDay + 1,
    to: sowingDay + Math.max(SLOW_GREEN_UP_DAYS, initial + development) + SOWING_TOLERANCE_DAYS,
  };
  // Beet stays green until the factory calls for it, which may be in winter.
  const maxDelayDays = crop === 'sugarBeet' ? 120 : 45;
  return {
    greenUp,
    greenDown: {
      from: sowingDay + 75,
      to: sowingDay + getUsualLengthDays(crop, sowingDate) + maxDelayDays,
    },
    minGreenDays: 30,
    canopyPeriod: { from: sowingDay + 45, to: greenUp.to + SOWING_TOLERANCE_DAYS },
    conflictingCrop: {
      greenUp: { from: -Infinity, to: sowingDay },
      greenDown: { from: sowingDay + 30, to: sowingDay + 100 },
      observedPeriod: { from: sowingDay, to: sowingDay + 10 },
      reason: 'grewEarlier',
    },
  };
}
