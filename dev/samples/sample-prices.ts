import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Crop } from '@farm/core/crops/crop';
import { roundNumber } from '@farm/core/numbers/round-number';

const WEEK_COUNT = 13;

/** Invented figures of a plausible size, in lira a kg. */
const BASE_PRICES: Record<Exclude<Crop, 'fallow' | 'other'>, number> = {
  wheat: 14,
  barley: 11.5,
  maize: 12,
  sunflower: 29,
  cotton: 31,
  sugarBeet: 3.1,
  rice: 34,
  chickpea: 42,
  lentil: 33,
  potato: 13,
  tomato: 22,
  onion: 10,
  rapeseed: 23,
  alfalfa: 10.5,
  grape: 38,
  olive: 70,
  apple: 32,
  cherry: 110,
  apricot: 60,
  citrus: 21,
  pistachio: 420,
  tea: 26,
  hazelnut: 240,
};

const MARKETS = [
  { market: 'Örnek borsa (sample)', grade: '1. sınıf', priceFactor: 1 },
  { market: 'Örnek pazar (sample)', grade: '', priceFactor: 0.96 },
];

/** A price a week for each crop and market, ending today. */
export function buildSampleSeries(today: CalendarDate) {
  const basePrices = Object.entries(BASE_PRICES) as [Crop, number][];
  const series = basePrices.flatMap(([crop, basePrice]) =>
    MARKETS.map(({ priceFactor, ...market }) => ({
      crop,
      ...market,
      basePrice: basePrice * priceFactor,
    })),
  );
  return series.map(({ basePrice, ...names }, seriesIndex) => ({
    ...names,
    prices: Array.from({ length: WEEK_COUNT }, (_item, ageWeeks) => ({
      date: addDays(today, -7 * ageWeeks),
      pricePerKg: roundNumber(basePrice * getTrendFactor(ageWeeks, seriesIndex), 2),
    })),
  }));
}

/** A slow rise plus a sine wave whose phase differs between series. */
function getTrendFactor(ageWeeks: number, seriesIndex: number): number {
  return 1 - 0.006 * ageWeeks + 0.02 * Math.sin(ageWeeks + seriesIndex);
}
