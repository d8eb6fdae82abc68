import { expect, test } from 'vitest';

import { searchPlaces } from './search-places';

test.each([
  ['izmir', 'İzmir', null],
  ['İZMİR', 'İzmir', null],
  ['IZMIR', 'İzmir', null],
  ['ılgın', 'Konya', 'Ilgın'],
  ['ilgin', 'Konya', 'Ilgın'],
  ['cumra', 'Konya', 'Çumra'],
  ['C\u0327umra', 'Konya', 'Çumra'],
  [' konya,  ereg', 'Konya', 'Ereğli'],
])('the first result for %j is %s, %s', (query, province, district) => {
  expect(searchPlaces(query)[0]).toMatchObject({ province, district });
});

test("a district with no coordinates has its province's", () => {
  expect(searchPlaces('cukurova')).toEqual([
    { province: 'Adana', district: 'Çukurova', latitude: 36.98615, longitude: 35.32531 },
  ]);
});

test.each(['', '  ', '.*', 'xyz'])('%j matches nothing', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test('a broad query gives 20 results', () => {
  expect(searchPlaces('k')).toHaveLength(20);
});
