import { expect, test } from 'vitest';

import { campaign, draft } from '../../../test/loan-responses';
import { createApplicationFormSchema, createInitialValues } from './form-values';

const fieldId = '00000000-0000-4000-8000-0000000000f1';
const deletedFieldId = '00000000-0000-4000-8000-0000000000f2';
const context = {
  campaign: { ...campaign, minAmount: 10_000, maxAmount: 500_000, maxTermMonths: 9 },
  draft: undefined,
  fields: [{ id: fieldId }],
};
const validValues = {
  amount: '250.000',
  termMonths: '6',
  repaymentPlan: 'monthly',
  purpose: 'Seed',
  fieldIds: [fieldId],
  nationalId: '10000000146',
  consent: true,
};

test.each([
  [{ amount: '' }, 'required'],
  [{ amount: 'çok' }, 'invalidNumber'],
  [{ amount: '9.999,99' }, 'amountBelowMinimum'],
  [{ amount: '500.000,01' }, 'amountAboveMaximum'],
  [{ termMonths: '2' }, 'termBelowMinimum'],
  [{ termMonths: '10' }, 'termAboveMaximum'],
  [{ termMonths: '6,5' }, 'fractionOfMonth'],
  [{ purpose: ' ' }, 'required'],
  [{ fieldIds: [deletedFieldId] }, 'noLinkedField'],
  [{ nationalId: '' }, 'required'],
  [{ nationalId: '17291716050' }, 'invalidNationalId'],
  [{ consent: false }, 'consentRequired'],
])('the form refuses %j with %s', (change, expectedCode) => {
  const result = createApplicationFormSchema(context, 'tr').safeParse({
    ...validValues,
    ...change,
  });

  expect(result.error?.issues.map(({ message }) => message)).toEqual([expectedCode]);
});

test('a blank national ID is left out of the request for a saved draft', () => {
  const schema = createApplicationFormSchema({ ...context, draft }, 'tr');

  expect(schema.parse({ ...validValues, nationalId: '' }).nationalId).toBeUndefined();
});

test('a campaign prefills the form within its limits', () => {
  expect(createInitialValues(context, 'en')).toMatchObject({
    amount: '10000',
    termMonths: '9',
    purpose: 'Harvest loan',
    fieldIds: [fieldId],
  });
});

test('a draft prefills neither the national ID nor the consent', () => {
  expect(createInitialValues({ ...context, draft }, 'en')).toMatchObject({
    amount: '100000',
    nationalId: '',
    consent: false,
  });
});
