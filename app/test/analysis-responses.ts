import { field } from './field-responses';

const accumulation = { total: 12, coveredDayCount: 61, curve: [0, 12] };
const comparison = { thisYear: accumulation, lastYear: accumulation };

export const snapshot = {
  fieldId: field.id,
  seasonStart: '2026-04-15',
  dayCount: 61,
  curveDates: ['2026-04-15', '2026-06-14'],
  accumulations: {
    precipMm: comparison,
    et0Mm: comparison,
    gdd: comparison,
    frostDays: comparison,
    heatDays: comparison,
  },
  diseaseRisk: 'low',
  diseaseDays: { favorableCount: 0, unknownCount: 0 },
  soilTexture: 'clay loam',
  soilPh: 7.4,
  isSoilPending: false,
  weatherFetchedAt: '2026-06-15T06:00:00.000Z',
  isWeatherStale: false,
};
