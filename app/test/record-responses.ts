import { field } from './field-responses';

export const sowing = {
  id: 'activity-a',
  type: 'sowing',
  date: '2026-04-15',
  qty: null,
  unit: null,
  cost: null,
  note: null,
  isFinalHarvest: false,
  enteredAt: '2026-04-15T09:00:00.000Z',
};

const buildTotal = (total: number) => ({ total, coveredDayCount: 61 });

export const recordedSeason = {
  ...field.season,
  cropCheck: 'cannotTell',
  cropCheckReason: 'seasonTooYoung',
  declared: {
    sowingDate: field.sowingDate,
    areaHa: field.areaHa,
    activities: [{ ...sowing, check: { verdict: 'seen', reason: 'bareThenGreen' } }],
    totals: { harvest: null, unweighedHarvestCount: 0, cost: null },
  },
  observed: {
    greenUp: '2026-05-20',
    peak: null,
    harvestWindow: null,
    curve: [
      { date: '2026-04-20', index: 0.2 },
      { date: '2026-06-09', index: 0.7 },
    ],
    cloudySceneCount: 1,
    weather: {
      dayCount: 61,
      totals: {
        precipMm: buildTotal(84),
        et0Mm: buildTotal(260),
        gdd: buildTotal(410),
        frostDays: buildTotal(0),
        heatDays: buildTotal(2),
      },
    },
    zones: [
      {
        id: 'zone-a',
        areaHa: 0.1,
        centroid: field.center,
        firstSeen: '2026-06-09',
        lastSeen: '2026-06-09',
        cause: 'wildlife',
        state: 'resolved',
        closedOn: '2026-06-10',
        closedReason: null,
        evidence: null,
        declaredFinding: 'animals',
      },
    ],
  },
};

export const fieldRecord = {
  field,
  asOf: '2026-06-15',
  isReadingImagery: false,
  imageryCredit: { en: 'Test imagery' },
  seasons: [recordedSeason],
};

export const fullSubmission = {
  submission: {
    applicant: { displayName: 'Producer A', phone: '+905550000001', email: null, region: '' },
    points: 40,
    tier: 'bronze',
    terms: null,
  },
  records: [fieldRecord],
};
