import { expect, test } from 'vitest';

import {
  changeType,
  createActivityFormSchema,
  createBlankValues,
  getPhotoChange,
  toFormValues,
} from './form-values';

const fieldId = '00000000-0000-4000-8000-00000000000a';
const blankValues = createBlankValues({ id: 'activity-a', fieldId, date: '2026-03-12' });

function parseValues(overrides: object) {
  return createActivityFormSchema('tr').safeParse({ ...blankValues, type: 'other', ...overrides });
}

test('a type and a date are enough', () => {
  expect(parseValues({}).data).toMatchObject({ qty: null, unit: null, cost: null, note: null });
});

test.each([
  [{ type: null }, 'type', 'required'],
  [{ qty: 'iki' }, 'qty', 'invalidNumber'],
  [{ cost: '1,255' }, 'cost', 'fractionOfKurus'],
  [{ note: 'a'.repeat(501) }, 'note', 'tooLong'],
])('invalid input %# has one error, beside its own control', (overrides, name, message) => {
  expect(parseValues(overrides).error.issues).toMatchObject([{ path: [name], message }]);
});

test('only a harvest can be final', () => {
  expect(parseValues({ isFinalHarvest: true }).data.isFinalHarvest).toBe(false);
});

test.each(['tr', 'en'] as const)('saving an untouched form in %s changes nothing', (language) => {
  const input = {
    fieldId,
    type: 'harvest',
    date: '2026-03-12',
    qty: 1.125,
    unit: 'çuval',
    cost: 1250.5,
    note: 'Dry',
    isFinalHarvest: true,
  };

  const values = toFormValues({ ...input, photoState: 'none' }, language);

  expect(createActivityFormSchema(language).parse(values)).toEqual(input);
});

test.each([
  { qty: '', type: 'spraying', expected: 'l' },
  { qty: '5', type: 'spraying', expected: 'kg' },
  { qty: '5', type: 'irrigation', expected: 'mm' },
])('choosing $type with $qty kg typed selects $expected', ({ qty, type, expected }) => {
  expect(changeType({ ...blankValues, qty }, type).unit).toBe(expected);
});

test.each([
  { keepsSavedPhoto: true, newPhotoBase64: null, expected: undefined },
  { keepsSavedPhoto: false, newPhotoBase64: null, expected: null },
  { keepsSavedPhoto: false, newPhotoBase64: '/9j/', expected: Uint8Array.of(0xff, 0xd8, 0xff) },
])('the change to a saved photo can be $expected', ({ expected, ...values }) => {
  expect(getPhotoChange(values, { keepsSavedPhoto: true })).toEqual(expected);
});
