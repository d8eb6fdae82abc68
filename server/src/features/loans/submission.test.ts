import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import {
  listTestApplications,
  saveTestDraft,
  submitTestApplication,
} from '../../../../test/support/test-applications';
import { createTestCampaign } from '../../../../test/support/test-campaigns';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { createLoanHandlers } from './handlers';

const NOW = '2026-06-15T09:00:00Z';

let server: TestServer;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(NOW);
  producer = await server.signUp();
});
afterAll(() => server.stop());

function updateCampaign(id: string, columns: object) {
  return server.services.db.updateTable('campaigns').set(columns).where('id', '=', id).execute();
}

test('twenty submits at once, each to another API process, make one application and 20 points', async () => {
  const params = await saveTestDraft(producer);
  const { points } = await producer.api.getScore();
  const request = { caller: { ownerId: producer.profile.id }, params };

  await Promise.all(
    Array.from({ length: 20 }, () =>
      createLoanHandlers(server.services).submitApplication(request),
    ),
  );

  expect(await listTestApplications(producer)).toMatchObject([
    { status: 'submitted', history: [{ status: 'draft' }, { status: 'submitted' }] },
  ]);
  expect((await producer.api.getScore()).points).toBe(points + 20);
});

test('a field of 5 ha that is redrawn to 2 ha stays 5 ha in the application', async () => {
  const field = await createTestField(producer, { polygon: createRectangle({ widthM: 500 }) });
  await submitTestApplication(producer, { fieldIds: [field.id] });

  await producer.api.updateField({
    params: field,
    body: { polygon: createRectangle({ widthM: 200 }) },
  });

  const [{ submission }] = await listTestApplications(producer);
  expect(submission.fields).toMatchObject([{ areaHa: expect.closeTo(5), polygon: field.polygon }]);
});

test('a deleted field stays in the application', async () => {
  const application = await submitTestApplication(producer);

  await producer.api.deleteField({ params: { id: application.fieldIds[0] } });

  expect(await listTestApplications(producer)).toEqual([application]);
});

test("freezes the tier and the campaign's rate for it", async () => {
  const discountPctByTier = { bronze: 0, silver: 0.1, gold: 0.3 };
  const campaign = await createTestCampaign(server, { monthlyRatePct: 3.3, discountPctByTier });
  await server.services.db
    .insertInto('scoreEvents')
    .values({
      ownerId: producer.profile.id,
      reason: 'dailyOpen',
      sourceKey: '',
      points: 200,
      at: NOW,
    })
    .execute();

  const { submission } = await submitTestApplication(producer, { campaignId: campaign.id });

  expect(submission).toMatchObject({ tier: 'silver', terms: { monthlyRatePct: 3.2, bsmvPct: 5 } });
});

test('a later edit of the campaign leaves the application alone', async () => {
  const campaign = await createTestCampaign(server);
  const application = await submitTestApplication(producer, { campaignId: campaign.id });

  const text = { title: 'Edited', summary: 'Edited', terms: 'Edited' };
  await updateCampaign(campaign.id, { monthlyRatePct: 4, texts: { en: text, tr: text } });

  expect(await listTestApplications(producer)).toEqual([application]);
});

test("a draft can be submitted in the last minute of the campaign's last day", async () => {
  const campaign = await createTestCampaign(server, { validTo: '2026-06-15' });
  const params = await saveTestDraft(producer, { campaignId: campaign.id });

  server.clock.set('2026-06-15T23:59:00+03:00');

  expect(await producer.api.submitApplication({ params })).toMatchObject({ status: 'submitted' });
});

test.each([
  [{ validTo: '2026-06-14' }, 'campaignEnded'],
  [{ publishAt: null }, 'campaignNotFound'],
  [{ minTier: 'gold' }, 'tierTooLow'],
  [{ maxTermMonths: 6 }, 'invalidInput'],
])('refuses a draft whose campaign changed to %o with %s', async (columns, code) => {
  const campaign = await createTestCampaign(server);
  const params = await saveTestDraft(producer, { campaignId: campaign.id });

  await updateCampaign(campaign.id, columns);

  await expect(producer.api.submitApplication({ params })).rejects.toMatchObject({
    problem: { code },
  });
});

test('refuses a draft whose field was deleted', async () => {
  const params = await saveTestDraft(producer);

  await producer.api.deleteField({ params: { id: params.fieldIds[0] } });

  await expect(producer.api.submitApplication({ params })).rejects.toMatchObject({
    problem: { code: 'linkedFieldNotFound' },
  });
});

test('refuses a draft whose consent was given before an archive store was set', async () => {
  const params = await saveTestDraft(producer);
  const handlers = createLoanHandlers({ ...server.services, archive: server.services.fileStore });

  await expect(
    handlers.submitApplication({ caller: { ownerId: producer.profile.id }, params }),
  ).rejects.toMatchObject({ code: 'consentOutdated' });
});
