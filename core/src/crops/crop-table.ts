import type { Crop } from './crop';

export interface CropFigures {
  lifeCycle: 'annual' | 'perennial';
  /** `MM-DD`: the assumed day of sowing or bud break in Türkiye. It is not an FAO figure. */
  usualStart: string;
  stageDays: { initial: number; development: number; mid: number; late: number };
  /** Crop coefficients. */
  kc: { initial: number; mid: number; end: number };
  /** The range of the greatest root depth, Zr. */
  rootDepthM: { min: number; max: number };
  /** p: the share of the available water that the crop can use before stress. */
  depletionFraction: number;
  /** The figures that FAO-56 lacks, each with the crop that supplies it. */
  borrowedFrom?: Partial<Record<'stageDays' | 'kc' | 'rootDepthM' | 'depletionFraction', Crop>>;
}

/**
 * FAO Irrigation and Drainage Paper 56 (1998), Tables 11, 12 and 22; hazelnut is from the 2025
 * revision. Wheat, barley, lentil and rapeseed have their autumn-sown rows here.
 */
export const CROP_TABLE: Record<Crop, CropFigures> = {
  wheat: {
    lifeCycle: 'annual',
    usualStart: '11-01',
    stageDays: { initial: 30, development: 140, mid: 40, late: 30 },
    kc: { initial: 0.7, mid: 1.15, end: 0.25 },
    rootDepthM: { min: 1.5, max: 1.8 },
    depletionFraction: 0.55,
  },
  barley: {
    lifeCycle: 'annual',
    usualStart: '11-01',
    stageDays: { initial: 30, development: 140, mid: 40, late: 30 },
    kc: { initial: 0.3, mid: 1.15, end: 0.25 },
    rootDepthM: { min: 1, max: 1.5 },
    depletionFraction: 0.55,
    borrowedFrom: { stageDays: 'wheat' },
  },
  maize: {
    lifeCycle: 'annual',
    usualStart: '04-20',
    stageDays: { initial: 30, development: 40, mid: 50, late: 30 },
    kc: { initial: 0.3, mid: 1.2, end: 0.35 },
    rootDepthM: { min: 1, max: 1.7 },
    depletionFraction: 0.55,
  },
  sunflower: {
    lifeCycle: 'annual',
    usualStart: '04-15',
    stageDays: { initial: 25, development: 35, mid: 45, late: 25 },
    kc: { initial: 0.35, mid: 1.1, end: 0.35 },
    rootDepthM: { min: 0.8, max: 1.5 },
    depletionFraction: 0.45,
  },
  cotton: {
    lifeCycle: 'annual',
    usualStart: '04-20',
    stageDays: { initial: 30, development: 50, mid: 60, late: 55 },
    kc: { initial: 0.35, mid: 1.17, end: 0.6 },
    rootDepthM: { min: 1, max: 1.7 },
    depletionFraction: 0.65,
  },
  sugarBeet: {
    lifeCycle: 'annual',
    usualStart: '04-10',
    stageDays: { initial: 50, development: 40, mid: 50, late: 40 },
    kc: { initial: 0.35, mid: 1.2, end: 0.7 },
    rootDepthM: { min: 0.7, max: 1.2 },
    depletionFraction: 0.55,
  },
  rice: {
    lifeCycle: 'annual',
    usualStart: '05-10',
    stageDays: { initial: 30, development: 30, mid: 60, late: 30 },
    kc: { initial: 1.05, mid: 1.2, end: 0.75 },
    rootDepthM: { min: 0.5, max: 1 },
    depletionFraction: 0.2,
  },
  chickpea: {
    lifeCycle: 'annual',
    usualStart: '03-15',
    stageDays: { initial: 20, development: 30, mid: 60, late: 40 },
    kc: { initial: 0.4, mid: 1, end: 0.35 },
    rootDepthM: { min: 0.6, max: 1 },
    depletionFraction: 0.5,
    borrowedFrom: { stageDays: 'lentil' },
  },
  lentil: {
    lifeCycle: 'annual',
    usualStart: '11-15',
    stageDays: { initial: 25, development: 35, mid: 70, late: 40 },
    kc: { initial: 0.4, mid: 1.1, end: 0.3 },
    rootDepthM: { min: 0.6, max: 0.8 },
    depletionFraction: 0.5,
  },
  potato: {
    lifeCycle: 'annual',
    usualStart: '04-15',
    stageDays: { initial: 30, development: 35, mid: 50, late: 30 },
    kc: { initial: 0.5, mid: 1.15, end: 0.75 },
    rootDepthM: { min: 0.4, max: 0.6 },
    depletionFraction: 0.35,
  },
  tomato: {
    lifeCycle: 'annual',
    usualStart: '05-01',
    stageDays: { initial: 30, development: 40, mid: 45, late: 30 },
    kc: { initial: 0.6, mid: 1.15, end: 0.8 },
    rootDepthM: { min: 0.7, max: 1.5 },
    depletionFraction: 0.4,
  },
  onion: {
    lifeCycle: 'annual',
    usualStart: '04-01',
    stageDays: { initial: 15, development: 25, mid: 70, late: 40 },
    kc: { initial: 0.7, mid: 1.05, end: 0.75 },
    rootDepthM: { min: 0.3, max: 0.6 },
    depletionFraction: 0.3,
  },
  rapeseed: {
    lifeCycle: 'annual',
    usualStart: '10-01',
    stageDays: { initial: 30, development: 140, mid: 40, late: 30 },
    kc: { initial: 0.35, mid: 1.1, end: 0.35 },
    rootDepthM: { min: 1, max: 1.5 },
    depletionFraction: 0.6,
    borrowedFrom: { stageDays: 'wheat' },
  },
  // FAO-56 leaves only the mid and late stages open.
  alfalfa: {
    lifeCycle: 'perennial',
    usualStart: '03-20',
    stageDays: { initial: 10, development: 30, mid: 130, late: 30 },
    kc: { initial: 0.4, mid: 0.95, end: 0.9 },
    rootDepthM: { min: 1, max: 2 },
    depletionFraction: 0.55,
    borrowedFrom: { stageDays: 'apple' },
  },
  grape: {
    lifeCycle: 'perennial',
    usualStart: '03-20',
    stageDays: { initial: 20, development: 50, mid: 75, late: 60 },
    kc: { initial: 0.3, mid: 0.85, end: 0.45 },
    rootDepthM: { min: 1, max: 2 },
    depletionFraction: 0.35,
  },
  olive: {
    lifeCycle: 'perennial',
    usualStart: '03-01',
    stageDays: { initial: 30, development: 90, mid: 60, late: 90 },
    kc: { initial: 0.65, mid: 0.7, end: 0.7 },
    rootDepthM: { min: 1.2, max: 1.7 },
    depletionFraction: 0.65,
  },
  apple: {
    lifeCycle: 'perennial',
    usualStart: '03-15',
    stageDays: { initial: 30, development: 50, mid: 130, late: 30 },
    kc: { initial: 0.45, mid: 0.95, end: 0.7 },
    rootDepthM: { min: 1, max: 2 },
    depletionFraction: 0.5,
  },
  cherry: {
    lifeCycle: 'perennial',
    usualStart: '03-15',
    stageDays: { initial: 30, development: 50, mid: 130, late: 30 },
    kc: { initial: 0.45, mid: 0.95, end: 0.7 },
    rootDepthM: { min: 1, max: 2 },
    depletionFraction: 0.5,
  },
  apricot: {
    lifeCycle: 'perennial',
    usualStart: '03-01',
    stageDays: { initial: 30, development: 50, mid: 130, late: 30 },
    kc: { initial: 0.45, mid: 0.9, end: 0.65 },
    rootDepthM: { min: 1, max: 2 },
    depletionFraction: 0.5,
  },
  citrus: {
    lifeCycle: 'perennial',
    usualStart: '01-01',
    stageDays: { initial: 60, development: 90, mid: 120, late: 95 },
    kc: { initial: 0.7, mid: 0.65, end: 0.7 },
    rootDepthM: { min: 1.2, max: 1.5 },
    depletionFraction: 0.5,
  },
  pistachio: {
    lifeCycle: 'perennial',
    usualStart: '04-01',
    stageDays: { initial: 20, development: 60, mid: 30, late: 40 },
    kc: { initial: 0.4, mid: 1.1, end: 0.45 },
    rootDepthM: { min: 1, max: 1.5 },
    depletionFraction: 0.4,
  },
  tea: {
    lifeCycle: 'perennial',
    usualStart: '03-01',
    stageDays: { initial: 60, development: 90, mid: 120, late: 95 },
    kc: { initial: 0.95, mid: 1, end: 1 },
    rootDepthM: { min: 0.9, max: 1.5 },
    depletionFraction: 0.4,
    borrowedFrom: { stageDays: 'citrus' },
  },
  hazelnut: {
    lifeCycle: 'perennial',
    usualStart: '03-15',
    stageDays: { initial: 30, development: 50, mid: 130, late: 30 },
    kc: { initial: 0.45, mid: 0.9, end: 0.55 },
    rootDepthM: { min: 1, max: 2 },
    depletionFraction: 0.5,
    borrowedFrom: { stageDays: 'apple', rootDepthM: 'apple' },
  },
  // The last two rows serve only the season's length and the water balance behind a zone's cause.
  fallow: {
    lifeCycle: 'annual',
    usualStart: '10-01',
    stageDays: { initial: 30, development: 90, mid: 60, late: 90 },
    kc: { initial: 0.3, mid: 0.3, end: 0.3 },
    rootDepthM: { min: 1, max: 1.5 },
    depletionFraction: 0.55,
    borrowedFrom: {
      stageDays: 'olive',
      kc: 'barley',
      rootDepthM: 'barley',
      depletionFraction: 'barley',
    },
  },
  other: {
    lifeCycle: 'annual',
    usualStart: '03-01',
    stageDays: { initial: 30, development: 90, mid: 60, late: 90 },
    kc: { initial: 0.4, mid: 0.95, end: 0.9 },
    rootDepthM: { min: 1, max: 1.5 },
    depletionFraction: 0.55,
    borrowedFrom: {
      stageDays: 'olive',
      kc: 'alfalfa',
      rootDepthM: 'barley',
      depletionFraction: 'barley',
    },
  },
};

/** What differs when a crop that is usually sown in autumn is sown in spring. */
export const SPRING_OVERRIDES: Partial<Record<Crop, Partial<CropFigures>>> = {
  wheat: {
    stageDays: { initial: 20, development: 25, mid: 60, late: 30 },
    kc: { initial: 0.3, mid: 1.15, end: 0.25 },
    rootDepthM: { min: 1, max: 1.5 },
  },
  barley: { stageDays: { initial: 20, development: 25, mid: 60, late: 30 }, borrowedFrom: {} },
  lentil: { stageDays: { initial: 20, development: 30, mid: 60, late: 40 } },
  rapeseed: { stageDays: { initial: 20, development: 25, mid: 60, late: 30 } },
};
