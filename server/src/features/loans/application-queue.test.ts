import type { LoanApplication } from '@farm/core/loans/schemas';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  saveTestDraft,
  setApplicationStatus,
  submitTestApplication,
} from '../../../../test/support/test-applications';
import { createTestCampaign } from '../../../../test/support/test-campaigns';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { signInStaff, type TestStaff } from '../../../../test/support/test-staff';

let server: TestServer;
let officer: TestStaff;
let older: LoanApplication;
let newer: LoanApplication;
let withdrawnDraft: LoanApplication;

beforeAll(async () => {
  server = await startTestServer({ now: '2026-06-15T23:30:00+03:00' });
  const firstProducer = await server.signUp({
    contact: '+905321112233',
    displayName: 'IĞDIRLI Çiftçi',
  });
  older = await submitTestApplication(firstProducer, { nationalId: '19090909018' });

  server.clock.set('2026-06-16T00:30:00+03:00');
  const secondProducer = await server.signUp({ contact: 'producer@farm.example' });
  newer = await submitTestApplication(secondProducer, {
    campaignId: (await createTestCampaign(server)).id,
  });
  await setApplicationStatus(server, newer.id, 'underReview');

  withdrawnDraft = await secondProducer.api.withdrawApplication({
    params: await saveTestDraft(secondProducer),
  });
  await saveTestDraft(secondProducer);
  officer = await signInStaff(server, 'creditOfficer');
});
afterAll(() => server.stop());

async function searchIds(body: object) {
  const { items } = await officer.api.searchApplications({ query: {}, body });
  return items.map(({ id }) => id);
}

test('lists what was submitted, newest first, and no draft', async () => {
  expect(await searchIds({})).toEqual([newer.id, older.id]);
});

test.each(['asc', 'desc'])('pages through the queue in %s order', async (order) => {
  const body = { order };
  const firstPage = await officer.api.searchApplications({ query: { limit: 1 }, body });
  const lastPage = await officer.api.searchApplications({
    query: { cursor: firstPage.nextCursor },
    body,
  });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
    order === 'asc' ? [older.id, newer.id] : [newer.id, older.id],
  );
});

test('filters by status', async () => {
  expect(await searchIds({ status: 'submitted' })).toEqual([older.id]);
});

test('filters by campaign', async () => {
  expect(await searchIds({ campaignId: newer.campaignId })).toEqual([newer.id]);
});

test("filters by the day in the bank's time zone", async () => {
  expect(await searchIds({ submittedTo: '2026-06-15' })).toEqual([older.id]);
  expect(await searchIds({ submittedFrom: '2026-06-16' })).toEqual([newer.id]);
});

test.each(['ığdırlı', 'igdirli', 'ÇİFT', 'cif igd', '0532 111 22 33', '19090909018'])(
  'finds an applicant by %s',
  async (search) => {
    expect(await searchIds({ search })).toEqual([older.id]);
  },
);

test('finds an applicant by e-mail', async () => {
  expect(await searchIds({ search: 'Producer@farm.example' })).toEqual([newer.id]);
});

test('finds an application by its reference number', async () => {
  expect(await searchIds({ search: String(newer.referenceNumber) })).toEqual([newer.id]);
});

test.each(['%', '"{\\}', 'igdirli producer'])('finds nothing for %s', async (search) => {
  expect(await searchIds({ search })).toEqual([]);
});

test('hides a withdrawn draft from staff', async () => {
  await expect(officer.api.getApplication({ params: withdrawnDraft })).rejects.toMatchObject({
    problem: { code: 'notFound' },
  });
});

test('names the national ID and the customer flag as declared', async () => {
  expect(await officer.api.getApplication({ params: older })).toMatchObject({
    declaredNationalId: '*********18',
    applicant: { phone: '+905321112233', declaredBankCustomer: false },
  });
});

test("shows how the applicant's points were earned", async () => {
  const { score } = await officer.api.getApplication({ params: older });

  expect(score.summary.filter(({ points }) => points > 0)).toEqual([
    { reason: 'fieldAdded', awardCount: 1, points: 10 },
    { reason: 'applicationSubmitted', awardCount: 1, points: 20 },
  ]);
});
