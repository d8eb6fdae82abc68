import { randomUUID } from 'node:crypto';

import { addDays } from '@farm/core/calendar/calendar-date';
import type {
  FieldRecord,
  RecordedActivity,
  RecordedSeason,
  RecordedZone,
} from '@farm/core/record/schemas';

import { createRectangle } from './test-fields';

const MAIZE_INDEXES = [0.15, 0.16, 0.2, 0.38, 0.62, 0.81, 0.86, 0.84, 0.75, 0.55, 0.2, 0.17];
const SCENE_INTERVAL_DAYS = 16;

export function buildRecordedActivity(overrides: Partial<RecordedActivity> = {}): RecordedActivity {
  return {
    id: randomUUID(),
    type: 'spraying',
    date: '2026-06-10',
    qty: null,
    unit: null,
    cost: null,
    note: null,
    isFinalHarvest: false,
    enteredAt: '2026-06-10T09:00:00.000Z',
    check: null,
    ...overrides,
  };
}

export function buildRecordedZone(overrides: Partial<RecordedZone> = {}): RecordedZone {
  return {
    id: randomUUID(),
    polygon: createRectangle({ widthM: 40, heightM: 30 }),
    centroid: { latitude: 37.6, longitude: 32.8 },
    areaHa: 0.12,
    firstSeen: '2026-07-20',
    lastSeen: '2026-07-25',
    cause: 'wildlife',
    state: 'resolved',
    closedOn: '2026-07-27',
    closedReason: null,
    declaredFinding: 'animals',
    evidence: {
      before: { capturedAt: '2026-07-15', meanIndex: 0.85 },
      after: { capturedAt: '2026-07-20', meanIndex: 0.52 },
      restIndexFall: 0.01,
    },
    ...overrides,
  };
}

interface SeasonOverrides {
  declared?: Partial<RecordedSeason['declared']>;
  observed?: Partial<RecordedSeason['observed']>;
}

/** A harvested maize season of 2 ha, with no activity and no zone. */
export function buildRecordedSeason({ declared, observed }: SeasonOverrides = {}): RecordedSeason {
  const dayCount = 160;
  const buildTotal = (total: number) => ({ total, coveredDayCount: dayCount });
  return {
    crop: 'maize',
    start: '2026-04-15',
    end: '2026-09-21',
    cropCheck: 'seen',
    cropCheckReason: 'growthFits',
    declared: {
      sowingDate: '2026-04-15',
      areaHa: 2,
      activities: [],
      totals: { harvest: null, unweighedHarvestCount: 0, cost: null },
      ...declared,
    },
    observed: {
      greenUp: '2026-06-10',
      peak: { date: '2026-07-20', index: 0.86 },
      harvestWindow: { start: '2026-09-06', end: '2026-09-22' },
      curve: MAIZE_INDEXES.map((index, sceneIndex) => ({
        date: addDays('2026-04-15', sceneIndex * SCENE_INTERVAL_DAYS),
        index,
      })),
      cloudySceneCount: 5,
      weather: {
        dayCount,
        totals: {
          precipMm: buildTotal(112.4),
          et0Mm: buildTotal(810),
          gdd: buildTotal(1650),
          frostDays: buildTotal(0),
          heatDays: buildTotal(9),
        },
      },
      zones: [],
      ...observed,
    },
  };
}

export function buildTestRecord(
  seasons = [buildRecordedSeason()],
  name = 'Lower field',
): FieldRecord {
  return {
    field: {
      id: randomUUID(),
      name,
      crop: 'maize',
      sowingDate: '2026-04-15',
      irrigated: false,
      polygon: createRectangle(),
      areaHa: 2,
      seasonRecords: [],
    },
    asOf: '2026-11-02',
    isReadingImagery: false,
    imageryCredit: { en: 'Test imagery 2026', tr: 'Deneme görüntüsü 2026' },
    weatherCreditUrl: 'https://weather.example',
    seasons,
  };
}
