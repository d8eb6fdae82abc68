import { expect, test } from 'vitest';

import { isValidNationalId, maskNationalId } from './national-id';

test.each(['17291716060', '10000000146', '99999999068'])('accepts %s', (nationalId) => {
  expect(isValidNationalId(nationalId)).toBe(true);
});

test('accepts an ID whose checksum has a negative remainder', () => {
  expect(isValidNationalId('19090909018')).toBe(true);
});

test.each([
  ['a wrong tenth digit', '17291716050'],
  ['a wrong eleventh digit', '17291716061'],
  ['a leading zero', '07291716092'],
  ['ten digits', '1729171606'],
  ['twelve digits', '172917160600'],
  ['a letter', '1729171606O'],
])('refuses %s', (_description, nationalId) => {
  expect(isValidNationalId(nationalId)).toBe(false);
});

test('the mask shows only the two check digits', () => {
  expect(maskNationalId('10000000146')).toBe('*********46');
});
