import { z } from 'zod';

import { listPlaces, type Place } from '../places/search-places';
import { foldText } from '../text/fold-text';

// Built by the first lookup, to keep it out of the app's start-up.
let regionsByKey: Map<string, string> | undefined;

/** `Çumra, Konya` for a district, and `Konya` for a province. */
export function formatRegion({ province, district }: Place): string {
  return district === null ? province : `${district}, ${province}`;
}

/** A place of the bundled list, respelled as `formatRegion` writes it, or an empty string for none. */
export const regionSchema = z
  .string('required')
  .trim()
  .overwrite((text) => findRegion(text) ?? text)
  .refine((region) => region === '' || findRegion(region) !== undefined, 'unknownRegion');

function findRegion(text: string): string | undefined {
  regionsByKey ??= indexRegions(listPlaces());
  return regionsByKey.get(toRegionKey(text));
}

/** A district is also found without its province, unless another place has the same name. */
function indexRegions(places: Place[]): Map<string, string> {
  const index = new Map<string, string>();
  const seenNameKeys = new Set<string>();
  for (const place of places) {
    const nameKey = toRegionKey(place.district ?? place.province);
    if (seenNameKeys.has(nameKey)) index.delete(nameKey);
    else index.set(nameKey, formatRegion(place));
    seenNameKeys.add(nameKey);
  }
  for (const region of places.map(formatRegion)) index.set(toRegionKey(region), region);
  return index;
}

/** `Çumra, Konya` and `KONYA/CUMRA` have the same key. */
function toRegionKey(text: string): string {
  const words = foldText(text).match(/[^ ,./()-]+/g) ?? [];
  return words.sort().join(' ');
}
