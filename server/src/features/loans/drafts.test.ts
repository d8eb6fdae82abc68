import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  listTestApplications,
  saveTestDraft,
  setApplicationStatus,
  submitTestApplication,
} from '../../../../test/support/test-applications';
import { createTestCampaign } from '../../../../test/support/test-campaigns';
import { createTestField } from '../../../../test/support/test-fields';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';

let server: TestServer;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer({ environment: { BSMV_PCT: '15', KKDF_PCT: '10' } });
});
beforeEach(async () => {
  producer = await server.signUp();
});
afterAll(() => server.stop());

function expectInputError(request: Promise<unknown>, path: string, message: string) {
  return expect(request).rejects.toMatchObject({
    problem: { status: 400, errors: [{ path, message }] },
  });
}

test('the form gets the tax rates of the settings', async () => {
  expect(await producer.api.getLoanConfig()).toMatchObject({ bsmvPct: 15, kkdfPct: 10 });
});

test('without an archive store, the consent text names none', async () => {
  expect((await producer.api.getLoanConfig()).consentText.en).not.toContain('archive');
});

test.each([
  { amount: 1000, termMonths: 3 },
  { amount: 5_000_000, termMonths: 60 },
  { amount: 1019.99, repaymentPlan: 'yearly' },
])('saves a draft with %o', async (values) => {
  expect(await saveTestDraft(producer, values)).toMatchObject({ ...values, status: 'draft' });
});

test.each([
  ['amount', 500, 'amountBelowMinimum'],
  ['amount', 5_000_000.01, 'amountAboveMaximum'],
  ['amount', 1000.001, 'fractionOfKurus'],
  ['amount', '2000', 'required'],
  ['termMonths', 2, 'termBelowMinimum'],
  ['termMonths', 61, 'termAboveMaximum'],
  ['termMonths', 12.5, 'fractionOfMonth'],
  ['purpose', '  ', 'required'],
  ['fieldIds', [], 'noLinkedField'],
  ['nationalId', '17291716050', 'invalidNationalId'],
  ['nationalId', '07291716092', 'invalidNationalId'],
  ['nationalId', undefined, 'required'],
  ['consent', false, 'consentRequired'],
  ['consent', undefined, 'consentRequired'],
])('refuses %s %o with %s', (path, value, message) =>
  expectInputError(saveTestDraft(producer, { [path]: value }), path, message),
);

test('ignores a status in the body', async () => {
  expect(await saveTestDraft(producer, { status: 'approved' })).toMatchObject({ status: 'draft' });
});

test("stores no draft that links another person's field", async () => {
  const field = await createTestField(await server.signUp());

  await expect(saveTestDraft(producer, { fieldIds: [field.id] })).rejects.toMatchObject({
    problem: { status: 404, code: 'linkedFieldNotFound' },
  });
  expect(await listTestApplications(producer)).toEqual([]);
});

test('links a repeated field once', async () => {
  const { id } = await createTestField(producer);

  expect((await saveTestDraft(producer, { fieldIds: [id, id] })).fieldIds).toEqual([id]);
});

test('saving again replaces the draft', async () => {
  const { id } = await saveTestDraft(producer);

  await saveTestDraft(producer, { amount: 80_000 }, id);

  expect(await listTestApplications(producer)).toMatchObject([
    { id, amount: 80_000, history: [{ status: 'draft' }] },
  ]);
});

test('lists applications newest first, page by page', async () => {
  const older = await saveTestDraft(producer);
  await producer.api.withdrawApplication({ params: older });
  const newer = await saveTestDraft(producer);

  const firstPage = await producer.api.listApplications({ query: { limit: 1 } });
  const lastPage = await producer.api.listApplications({ query: { cursor: firstPage.nextCursor } });

  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { id: newer.id },
    { id: older.id },
  ]);
});

describe('with a campaign', () => {
  test.each([
    [{ minAmount: 300_000 }, 'amount', 'amountBelowMinimum'],
    [{ maxAmount: 200_000 }, 'amount', 'amountAboveMaximum'],
    [{ minTermMonths: 18 }, 'termMonths', 'termBelowMinimum'],
    [{ maxTermMonths: 6 }, 'termMonths', 'termAboveMaximum'],
  ])('applies the limit %o', async (limit, path, message) => {
    const { id } = await createTestCampaign(server, limit);
    const values = { campaignId: id, amount: 250_000, termMonths: 12 };

    await expectInputError(saveTestDraft(producer, values), path, message);
  });

  test.each([
    [{ publishAt: null }, 'campaignNotFound'],
    [{ validFrom: '2026-06-16' }, 'campaignNotStarted'],
    [{ minTier: 'silver' }, 'tierTooLow'],
  ])('refuses one that has %o with %s', async (overrides, code) => {
    const { id } = await createTestCampaign(server, overrides);

    await expect(saveTestDraft(producer, { campaignId: id })).rejects.toMatchObject({
      problem: { code },
    });
  });
});

describe('one open application for each campaign', () => {
  test('of twenty drafts at once without a campaign, one is stored', async () => {
    const fieldIds = [(await createTestField(producer)).id];

    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => saveTestDraft(producer, { fieldIds })),
    );

    const codes = results.flatMap(({ reason }) => reason?.problem.code ?? []);
    expect(codes).toEqual(Array(19).fill('openApplicationExists'));
  });

  test('one under review blocks another', async () => {
    const { id: campaignId } = await createTestCampaign(server);
    const { id } = await submitTestApplication(producer, { campaignId });
    await setApplicationStatus(server, id, 'underReview');

    await expect(saveTestDraft(producer, { campaignId })).rejects.toMatchObject({
      problem: { status: 409, code: 'openApplicationExists' },
    });
  });

  test('one for another campaign does not block', async () => {
    await saveTestDraft(producer);
    const { id: campaignId } = await createTestCampaign(server);

    expect(await saveTestDraft(producer, { campaignId })).toMatchObject({ status: 'draft' });
  });

  test('a decided one does not block', async () => {
    const { id } = await submitTestApplication(producer);
    await setApplicationStatus(server, id, 'rejected');

    expect(await saveTestDraft(producer)).toMatchObject({ status: 'draft' });
  });
});
