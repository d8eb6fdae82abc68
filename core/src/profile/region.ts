import { z } from 'zod';

import { listPlaces, type Place } from '../places/search-places';

/** `Çumra, Konya` for a district, and `Konya` for a province. */
export function formatRegion({ province, district }: Place): string {
  return district === null ? province : `${district}, ${province}`;
}

/** A place of the bundled list as `formatRegion` writes it, or an empty string for none. */
export const regionSchema = z
  .string('required')
  .refine(
    (region) => region === '' || listPlaces().some((place) => formatRegion(place) === region),
    'unknownRegion',
  );
