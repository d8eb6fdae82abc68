import { createPolygon } from '@farm/core/geometry/polygon';
import { unzipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  listTestApplications,
  saveTestDraft,
  setApplicationStatus,
  submitTestApplication,
} from '../../../../test/support/test-applications';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import { resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer, type TestProducer } from '../../../../test/support/test-server';
import { signInStaff } from '../../../../test/support/test-staff';

const server = await startTestServer();
const officer = await signInStaff(server, 'creditOfficer');

let applicant: TestProducer;
let neighbor: TestProducer;

beforeEach(async () => {
  await resetImagery(server, '2026-06-15T09:00:00Z');
  await server.services.db.deleteFrom('applications').execute();
  applicant = await server.signUp();
  neighbor = await server.signUp();
});
afterAll(() => server.stop());

async function listOverlaps(params: { id: string }) {
  const { fields } = await officer.api.getApplicationReview({ params });
  return fields.flatMap(({ overlaps }) => overlaps);
}

async function listSameNationalId(params: { id: string }) {
  return (await officer.api.getApplicationReview({ params })).sameNationalIdApplications;
}

describe('a frozen boundary that is 200 m wide', () => {
  test.each([
    { widthM: 40, expected: [] },
    { widthM: 42, expected: [{ overlapPct: 21, ownFieldName: null }] },
    { widthM: 2000, expected: [{ overlapPct: 100, ownFieldName: null }] },
  ])(
    "is flagged only above 20% under another account's field of $widthM m",
    async ({ widthM, expected }) => {
      const application = await submitTestApplication(applicant);

      await createTestField(neighbor, { polygon: createRectangle({ widthM, heightM: 600 }) });

      expect(await listOverlaps(application)).toMatchObject(expected);
    },
  );

  test("is flagged for enclosing another account's field of a tenth of its area", async () => {
    await createTestField(neighbor, { polygon: createRectangle({ widthM: 40, heightM: 50 }) });

    expect(await listOverlaps(await submitTestApplication(applicant))).toMatchObject([
      { overlapPct: 10, ownFieldName: null },
    ]);
  });

  test('has no flag inside the hole of another field', async () => {
    const outerRing = createRectangle({ widthM: 400, heightM: 300 }).coordinates[0];
    const polygon = createPolygon([outerRing, createRectangle().coordinates[0]]);
    await createTestField(neighbor, { polygon });

    expect(await listOverlaps(await submitTestApplication(applicant))).toEqual([]);
  });

  test("is flagged with the name of the applicant's own unlinked field", async () => {
    await createTestField(applicant, { name: 'Copy' });

    expect(await listOverlaps(await submitTestApplication(applicant))).toMatchObject([
      { overlapPct: 100, ownFieldName: 'Copy' },
    ]);
  });
});

test('ground that was linked twice stays flagged after both fields are deleted', async () => {
  const first = await createTestField(applicant, { name: 'First' });
  const second = await createTestField(applicant, { name: 'Second' });
  const application = await submitTestApplication(applicant, { fieldIds: [first.id, second.id] });
  const expected = [{ ownFieldName: 'Second' }, { ownFieldName: 'First' }];
  expect(await listOverlaps(application)).toMatchObject(expected);

  for (const params of [first, second]) await applicant.api.deleteField({ params });

  expect(await listOverlaps(application)).toMatchObject(expected);
});

describe('one national ID', () => {
  test('on two accounts flags each application with the other', async () => {
    const first = await submitTestApplication(applicant);
    const second = await submitTestApplication(neighbor);

    expect(await listSameNationalId(first)).toMatchObject([{ id: second.id }]);
    expect(await listSameNationalId(second)).toMatchObject([{ id: first.id }]);
  });

  test('on two applications of one account is not flagged', async () => {
    const { id } = await submitTestApplication(applicant);
    await setApplicationStatus(server, id, 'approved');

    expect(await listSameNationalId(await submitTestApplication(applicant))).toEqual([]);
  });

  test("in another account's draft is not flagged", async () => {
    await saveTestDraft(neighbor);

    expect(await listSameNationalId(await submitTestApplication(applicant))).toEqual([]);
  });

  test('is not flagged for a different one', async () => {
    await submitTestApplication(neighbor, { nationalId: '11111111110' });

    expect(await listSameNationalId(await submitTestApplication(applicant))).toEqual([]);
  });
});

describe('an application with both flags', () => {
  test('can be approved', async () => {
    await submitTestApplication(neighbor);
    const params = await submitTestApplication(applicant);

    const { status } = await officer.api.moveApplication({ params, body: { status: 'approved' } });

    expect(status).toBe('approved');
  });

  test('shows its applicant nothing of the other account', async () => {
    const other = await submitTestApplication(neighbor);
    const params = await submitTestApplication(applicant);
    await officer.api.getApplicationReview({ params });

    const files = Object.values(unzipSync(await applicant.api.exportAccount()));
    const text = JSON.stringify([
      await listTestApplications(applicant),
      await applicant.api.getSubmission({ params }),
      files.map((bytes) => new TextDecoder().decode(bytes)),
    ]);

    const hiddenValues = [other.id, other.ownerId, ...other.fieldIds, 'overlap', 'sameNationalId'];
    expect(hiddenValues.filter((value) => text.includes(value))).toEqual([]);
  });
});
