import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteStoredWeather } from '../../../../dev/stored-weather';
import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { createTestActivity } from '../../../../test/support/test-activities';
import {
  listTestApplications,
  NATIONAL_ID,
  saveTestDraft,
  submitTestApplication,
} from '../../../../test/support/test-applications';
import { createTestField } from '../../../../test/support/test-fields';
import { addPassesWithDrop } from '../../../../test/support/test-scenes';
import { startTestServer, type TestProducer } from '../../../../test/support/test-server';
import { signInStaff } from '../../../../test/support/test-staff';
import { lockFields } from '../fields/field-revisions';
import { createWriteRunner } from '../fields/write-runner';
import { buildSubmission, loadRecordContext } from './build-submission';

const NOTE = 'Against the corn borer';

const server = await startTestServer({ environment: { IMAGERY_CREDIT_EN: 'Simulated in {year}' } });
const admin = await signInStaff(server);
addPassesWithDrop(server);

let producer: TestProducer;
let fieldIds: string[];

beforeEach(async () => {
  server.standIns.weather.setFault(undefined);
  producer = await server.signUp();
  fieldIds = [(await createTestField(producer)).id];
  await createTestActivity(producer, fieldIds[0], { note: NOTE });
  await server.settle();
});
afterAll(() => server.stop());

const submitApplication = () => submitTestApplication(producer, { fieldIds });

test('submission freezes exactly what the preview showed', async () => {
  const preview = await producer.api.previewSubmission({ body: { fieldIds } });

  const params = await submitApplication();

  expect(preview.records[0].seasons[0].observed.zones).toHaveLength(1);
  expect(await producer.api.getSubmission({ params })).toEqual(preview);
});

test('a frozen record does not mix the scenes before a job with the zones after it', async () => {
  const { services } = server;
  const ownerId = producer.profile.id;
  const recordContext = await loadRecordContext(services, ownerId, fieldIds);

  const { submission } = await services.db.transaction().execute(async (trx) => {
    await lockFields(trx, fieldIds);
    // Stops a reader that ignores the fields' locks between the scenes and the zones.
    await sql`lock table zones`.execute(trx);
    const submission = createWriteRunner(services)(ownerId, (context) =>
      buildSubmission(context, { campaign: null, fieldIds }, recordContext),
    );
    await waitForBlockedQuery(server);
    await trx
      .updateTable('scenes')
      .set({ meanIndex: 0.8 })
      .where('fieldId', 'in', fieldIds)
      .execute();
    await trx.deleteFrom('zones').where('fieldId', 'in', fieldIds).execute();
    return { submission };
  });

  expect((await submission).records[0].seasons[0].observed).toMatchObject({
    curve: [{ index: 0.8 }, { index: 0.8 }],
    zones: [],
  });
});

test('the applicant and the officer read the same records after the field is deleted', async () => {
  const params = await submitApplication();
  const { records } = await producer.api.getSubmission({ params });

  await producer.api.deleteField({ params: { id: fieldIds[0] } });

  expect((await producer.api.getSubmission({ params })).records).toEqual(records);
  expect((await admin.api.getApplicationReview({ params })).fields[0].record).toEqual(records[0]);
});

test("a frozen record holds the imagery's credit", async () => {
  const { records } = await producer.api.getSubmission({ params: await submitApplication() });

  expect(records[0].imageryCredit.en).toBe('Simulated in 2026');
});

test('a submission during a weather outage freezes the weather as unknown', async () => {
  await deleteStoredWeather(server.services.db);
  server.standIns.weather.setFault({ kind: 'status', status: 503 });

  const { records } = await producer.api.getSubmission({ params: await submitApplication() });

  expect(records[0].seasons[0].observed.weather.totals.precipMm.total).toBeNull();
});

test('records with more than 10,000 activities cannot be submitted', async () => {
  await sql`
    insert into activities (id, owner_id, field_id, type, date, is_final_harvest, entered_at)
    select gen_random_uuid(), owner_id, field_id, type, date, is_final_harvest, entered_at
    from activities, generate_series(1, 10000)
    where field_id = ${fieldIds[0]}
  `.execute(server.services.db);

  await expect(submitApplication()).rejects.toThrow('recordsTooLarge');
});

test('a draft has no submission', async () => {
  const params = await saveTestDraft(producer, { fieldIds });

  await expect(producer.api.getSubmission({ params })).rejects.toThrow('notFound');
});

test("another producer's field cannot be previewed", async () => {
  const { api } = await server.signUp();

  await expect(api.previewSubmission({ body: { fieldIds } })).rejects.toThrow(
    'linkedFieldNotFound',
  );
});

test('the list of applications holds no records', async () => {
  await submitApplication();

  expect(JSON.stringify(await listTestApplications(producer))).not.toContain(NOTE);
});

describe("the officer's export", () => {
  async function exportApplication(params: { id: string }) {
    const files = unzipSync(
      await admin.api.exportApplication({ params, body: { language: 'tr' } }),
    );
    const readText = (path: string) => new TextDecoder().decode(files[path]);
    return { json: readText('application.json'), pdf: readText('record.pdf') };
  }

  test('holds the frozen records and their PDF', async () => {
    const params = await submitApplication();

    const { json, pdf } = await exportApplication(params);

    expect(JSON.parse(json).records).toEqual(
      (await producer.api.getSubmission({ params })).records,
    );
    expect(pdf).toMatch(/^%PDF-/);
  });

  test('holds no national ID in clear', async () => {
    const { json } = await exportApplication(await submitApplication());

    expect(json).not.toContain(NATIONAL_ID);
  });

  test('is audited', async () => {
    const application = await submitApplication();

    await exportApplication(application);

    const query = { targetId: String(application.referenceNumber) };
    expect((await admin.api.listAuditEntries({ query })).items).toMatchObject([
      { action: 'applicationExported', staffId: admin.member.id },
    ]);
  });
});
