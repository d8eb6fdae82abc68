import { addDays, listDays } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import { scaleUtc } from 'd3-scale';

const REVISIT_DAYS = 5;

/** A clear scene every five days from August 2018 to January 2020, linear between the given days. */
export function modelScenes(indexByDate: Record<string, number>) {
  const dates = Object.keys(indexByDate).map((date) => new Date(date));
  const getIndex = scaleUtc(dates, Object.values(indexByDate)).clamp(true);
  return listDays('2018-08-01', '2020-01-31')
    .filter((_date, dayIndex) => dayIndex % REVISIT_DAYS === 0)
    .map((capturedAt) => ({
      capturedAt,
      status: 'ready' as const,
      meanIndex: getIndex(new Date(capturedAt)),
    }));
}

export function createSeason(crop: Crop, start: string) {
  return { crop, start, end: addDays(start, 300) };
}

const wheatThenMaize = modelScenes({
  '2018-12-01': 0.17,
  '2019-02-15': 0.8,
  '2019-04-15': 0.85,
  '2019-05-25': 0.2,
  '2019-07-01': 0.2,
  '2019-08-01': 0.85,
  '2019-09-15': 0.8,
  '2019-10-15': 0.3,
});

/** Curves drawn from typical Turkish crop calendars. They are models, not measurements. */
export const MODELLED_SEASONS = {
  rainFedWheat: {
    season: createSeason('wheat', '2018-10-15'),
    harvestDate: '2019-07-15',
    scenes: modelScenes({
      '2018-10-15': 0.15,
      '2018-12-01': 0.2,
      '2019-03-10': 0.2,
      '2019-05-08': 0.45,
      '2019-05-25': 0.42,
      '2019-06-25': 0.17,
    }),
  },
  highlandWheat: {
    season: createSeason('wheat', '2018-09-05'),
    harvestDate: '2019-08-15',
    scenes: modelScenes({
      '2018-10-01': 0.15,
      '2018-11-10': 0.28,
      '2018-12-10': 0,
      '2019-03-25': 0,
      '2019-04-10': 0.22,
      '2019-06-10': 0.65,
      '2019-08-01': 0.2,
    }),
  },
  lowlandWheat: {
    season: createSeason('wheat', '2018-11-15'),
    harvestDate: '2019-06-01',
    scenes: wheatThenMaize,
  },
  secondCropMaize: {
    season: createSeason('maize', '2019-06-20'),
    harvestDate: '2019-10-30',
    scenes: wheatThenMaize,
  },
  cotton: {
    season: createSeason('cotton', '2019-04-25'),
    harvestDate: '2019-10-10',
    scenes: modelScenes({
      '2019-05-20': 0.15,
      '2019-07-20': 0.8,
      '2019-09-01': 0.78,
      '2019-10-05': 0.45,
      '2019-11-15': 0.2,
    }),
  },
  sunflower: {
    season: createSeason('sunflower', '2019-04-15'),
    harvestDate: '2019-09-01',
    scenes: modelScenes({
      '2019-05-05': 0.18,
      '2019-06-20': 0.75,
      '2019-07-10': 0.7,
      '2019-08-15': 0.22,
    }),
  },
  potato: {
    season: createSeason('potato', '2019-04-25'),
    harvestDate: '2019-10-01',
    scenes: modelScenes({
      '2019-05-25': 0.15,
      '2019-07-01': 0.85,
      '2019-08-10': 0.8,
      '2019-09-10': 0.2,
    }),
  },
  silageAfterCoverCrop: {
    season: createSeason('maize', '2019-05-10'),
    harvestDate: '2019-08-20',
    scenes: modelScenes({
      '2018-10-15': 0.2,
      '2018-12-15': 0.7,
      '2019-04-28': 0.85,
      '2019-05-01': 0.2,
      '2019-05-25': 0.2,
      '2019-06-30': 0.85,
      '2019-08-19': 0.82,
      '2019-08-21': 0.2,
    }),
  },
  lateBeet: {
    season: createSeason('sugarBeet', '2019-04-05'),
    harvestDate: '2019-12-10',
    scenes: modelScenes({
      '2019-05-10': 0.15,
      '2019-07-01': 0.85,
      '2019-12-09': 0.65,
      '2019-12-11': 0.2,
    }),
  },
};
