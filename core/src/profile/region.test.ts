import { expect, test } from 'vitest';

import { listPlaces } from '../places/search-places';
import { formatRegion, regionSchema } from './region';

test.each([
  ['konya', 'Konya'],
  [' SANLIURFA ', 'Şanlıurfa'],
  ['Istanbul', 'İstanbul'],
  ['cumra,konya', 'Çumra, Konya'],
  ['Konya / Çumra', 'Çumra, Konya'],
  ['Ereğli (Konya)', 'Ereğli, Konya'],
  ['cumra', 'Çumra, Konya'],
  [' ', ''],
])('"%s" is read as "%s"', (text, expected) => {
  expect(regionSchema.parse(text)).toBe(expected);
});

test('a district name that two provinces share is refused without its province', () => {
  expect(regionSchema.safeParse('Ereğli').error?.issues).toMatchObject([
    { message: 'unknownRegion' },
  ]);
});

test('every bundled region is read as itself', () => {
  const regions = listPlaces().map(formatRegion);
  expect(regions.map((region) => regionSchema.parse(region))).toEqual(regions);
});
