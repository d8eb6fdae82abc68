import { expect, test } from 'vitest';

import { listProductRows, mergeProducts } from './mapping-draft';

const potato = { name: 'PATATES', crop: 'potato', grade: '' } as const;
const cherry = { name: 'KİRAZ', crop: 'cherry', grade: '' } as const;
const quince = { name: 'AYVA', crop: null, grade: '' };
const sheetProducts = [quince, potato].map(({ name, ...suggestion }) => ({
  name,
  suggestion,
  rowCount: 1,
  samplePrice: '4',
  sampleUnit: 'kg',
}));

test('a saved product that is out of season stays in the mapping', () => {
  expect(mergeProducts([cherry], [potato])).toEqual([cherry, potato]);
});

test('a choice replaces the suggestion, whatever the letter case of its name', () => {
  const choice = { name: 'Patates', crop: null, grade: '' };
  expect(listProductRows(sheetProducts, [choice])[0]?.mapping).toEqual(choice);
});

test('a name that the saved mapping lacks is listed first, as new', () => {
  expect(listProductRows(sheetProducts, [], [potato])).toMatchObject([
    { mapping: quince, isNew: true },
    { mapping: potato, isNew: false },
  ]);
});

test('choosing a crop does not move its row', () => {
  const rows = listProductRows(sheetProducts, [{ ...quince, crop: 'apple' }]);
  expect(rows.map(({ mapping }) => mapping.name)).toEqual(['PATATES', 'AYVA']);
});
