import { Decimal } from 'decimal.js';

import { SQUARE_METERS_PER_HECTARE } from '../numbers/hectare';
import { foldText } from '../text/fold-text';
import type { Activity } from './schemas';

const KNOWN_UNITS = ['kg', 't', 'g', 'l', 'ml', 'm3', 'mm'] as const;

type KnownUnit = (typeof KNOWN_UNITS)[number];

type Quantity = Pick<Activity, 'qty' | 'unit'>;
type Factors = Partial<Record<KnownUnit, number>>;

const ALIASES: Record<KnownUnit, string[]> = {
  kg: ['kilo', 'kilogram', 'kilograms'],
  t: ['ton', 'tons', 'tonne', 'tonnes'],
  g: ['gr', 'gram', 'grams'],
  l: ['lt', 'litre', 'litres', 'liter', 'liters'],
  ml: ['cc'],
  m3: ['m³', 'metrekup'],
  mm: ['milimetre', 'millimetre', 'millimetres'],
};

const KG_PER_UNIT: Factors = { kg: 1, t: 1000, g: 0.001 };
// Irrigation water is often counted in tonnes, each a cubic metre.
const WATER_LITRES_PER_UNIT: Factors = { l: 1, ml: 0.001, m3: 1000, t: 1000 };

/** Ignores case and Turkish diacritics. Null for a unit with no conversion, such as sacks. */
export function findKnownUnit(unit: string | null): KnownUnit | null {
  const name = foldText(unit ?? '');
  return KNOWN_UNITS.find((known) => known === name || ALIASES[known].includes(name)) ?? null;
}

/** Null unless `quantity` is a mass. */
export function convertToKg(quantity: Quantity): number | null {
  return convertQuantity(quantity, KG_PER_UNIT);
}

/** The depth of water over `areaHa`. Null unless `quantity` is a depth or a volume. */
export function convertToDepthMm(quantity: Quantity, areaHa: number): number | null {
  if (findKnownUnit(quantity.unit) === 'mm') return quantity.qty;
  const litres = convertQuantity(quantity, WATER_LITRES_PER_UNIT);
  return litres === null ? null : litres / (areaHa * SQUARE_METERS_PER_HECTARE);
}

function convertQuantity({ qty, unit }: Quantity, factors: Factors): number | null {
  const knownUnit = findKnownUnit(unit);
  const factor = knownUnit && factors[knownUnit];
  return qty === null || !factor ? null : new Decimal(qty).times(factor).toNumber();
}
