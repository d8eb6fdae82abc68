import { expect, test } from 'vitest';

import { buildFieldInput } from '../../../test/support/test-fields';
import { createFieldFormSchema } from './schemas';

const formSchema = createFieldFormSchema('2026-06-15');

test.each([
  ['name', 'x'.repeat(60)],
  ['sowingDate', null],
  ['sowingDate', undefined],
  ['sowingDate', '2027-06-15'],
])('the form accepts %s = %j', (property, value) => {
  expect(formSchema.safeParse(buildFieldInput({ [property]: value })).error).toBeUndefined();
});

test.each([
  ['name', '  ', 'required'],
  ['name', 'x'.repeat(61), 'tooLong'],
  ['crop', null, 'required'],
  ['crop', 'banana', 'unknownCrop'],
  ['sowingDate', '2026-02-30', 'invalidDate'],
  ['sowingDate', '2027-06-16', 'sowingDateTooLate'],
  ['irrigated', undefined, 'required'],
  ['polygon', undefined, 'invalidPolygon'],
])('the form rejects %s = %j with %s', (property, value, message) => {
  const { error } = formSchema.safeParse(buildFieldInput({ [property]: value }));
  expect(error?.issues).toMatchObject([{ path: [property], message }]);
});
