import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  listTestApplications,
  saveTestDraft,
  setApplicationStatus,
} from '../../../../test/support/test-applications';
import { listInbox } from '../../../../test/support/test-notifications';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { signInStaff, type TestStaff } from '../../../../test/support/test-staff';

const OWNER_ACTIONS = [
  ['submitApplication', 'submitted'],
  ['withdrawApplication', 'withdrawn'],
];
const STATUSES = ['draft', 'submitted', 'underReview', 'approved', 'rejected', 'withdrawn'];

/** The HTTP status for each of `OWNER_ACTIONS`, and for a staff move to each of `STATUSES`. */
const EXPECTED_REPLIES = {
  draft: { owner: [200, 200], staff: [409, 409, 409, 409, 409, 409] },
  submitted: { owner: [200, 409], staff: [409, 409, 200, 200, 200, 200] },
  underReview: { owner: [409, 409], staff: [409, 409, 409, 200, 200, 200] },
  approved: { owner: [409, 409], staff: [409, 409, 409, 409, 409, 409] },
  rejected: { owner: [409, 409], staff: [409, 409, 409, 409, 409, 409] },
  withdrawn: { owner: [409, 200], staff: [409, 409, 409, 409, 409, 409] },
};

let server: TestServer;
let officer: TestStaff;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer();
  officer = await signInStaff(server, 'creditOfficer');
});
beforeEach(async () => {
  producer = await server.signUp();
});
afterAll(() => server.stop());

function moveApplication(id: string, status: string, reason = 'Reviewed') {
  return officer.api.moveApplication({ params: { id }, body: { status, reason } });
}

async function createApplication(status: string) {
  const { id } = await saveTestDraft(producer);
  if (status === 'draft') return id;
  await producer.api.submitApplication({ params: { id } });
  if (status !== 'submitted') await moveApplication(id, status);
  return id;
}

function readHttpStatus(request: Promise<unknown>) {
  return request.then(
    () => 200,
    (error) => error.problem.status,
  );
}

describe.each(Object.entries(EXPECTED_REPLIES))('from %s', (status, expected) => {
  test.each(
    OWNER_ACTIONS.map(([action, nextStatus], index) => [action, expected.owner[index], nextStatus]),
  )("the owner's %s answers %i", async (action, httpStatus, nextStatus) => {
    const id = await createApplication(status);

    expect(await readHttpStatus(producer.api[action]({ params: { id } }))).toBe(httpStatus);
    expect(await listTestApplications(producer)).toMatchObject([
      { status: httpStatus === 200 ? nextStatus : status },
    ]);
  });

  test.each(STATUSES.map((nextStatus, index) => [nextStatus, expected.staff[index]]))(
    'a staff move to %s answers %i',
    async (nextStatus, httpStatus) => {
      const id = await createApplication(status);

      expect(await readHttpStatus(moveApplication(id, nextStatus))).toBe(httpStatus);
      expect(await listTestApplications(producer)).toMatchObject([
        { status: httpStatus === 200 ? nextStatus : status },
      ]);
    },
  );
});

test('of decisions made at once, one wins', async () => {
  const id = await createApplication('submitted');
  const decisions = ['approved', 'rejected', 'approved', 'withdrawn'];

  const httpStatuses = await Promise.all(
    decisions.map((status) => readHttpStatus(moveApplication(id, status))),
  );

  expect(httpStatuses.sort()).toEqual([200, 409, 409, 409]);
});

test.each(['rejected', 'withdrawn'])('a move to %s needs a reason', async (status) => {
  const id = await createApplication('submitted');

  await expect(moveApplication(id, status, ' ')).rejects.toMatchObject({
    problem: { errors: [{ path: 'reason', message: 'required' }] },
  });
});

test("the owner's history holds each move with the bank's reason", async () => {
  const id = await createApplication('submitted');
  await moveApplication(id, 'underReview', '');
  await moveApplication(id, 'rejected', 'The lease is missing');

  const [{ history }] = await listTestApplications(producer);

  expect(history).toMatchObject([
    { status: 'draft', reason: null },
    { status: 'submitted', reason: null },
    { status: 'underReview', reason: null },
    { status: 'rejected', reason: 'The lease is missing' },
  ]);
});

test.each([
  ['approved', 0],
  ['rejected', 0],
  ['withdrawn', -20],
])('a move to %s changes the score by %i', async (status, change) => {
  const id = await createApplication('submitted');
  const { points } = await producer.api.getScore();

  await moveApplication(id, status);

  expect((await producer.api.getScore()).points).toBe(points + change);
});

test("an approval through the stand-ins' controls notifies the owner", async () => {
  const id = await createApplication('submitted');

  await setApplicationStatus(server, id, 'approved');

  expect(await listInbox(producer)).toMatchObject([
    { kind: 'application', title: 'Application approved', target: { applicationId: id } },
  ]);
});

test('a move is audited without its reason', async () => {
  await createApplication('rejected');
  const [{ referenceNumber }] = await listTestApplications(producer);
  const admin = await signInStaff(server);

  const { items } = await admin.api.listAuditEntries({
    query: { targetId: String(referenceNumber) },
  });

  expect(items.map(({ staffId, details }) => ({ staffId, details }))).toEqual([
    { staffId: officer.member.id, details: { previousStatus: 'submitted', status: 'rejected' } },
  ]);
});
