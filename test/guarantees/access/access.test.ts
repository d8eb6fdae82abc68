import { ApiError } from '@farm/core/api/client-errors';
import { producerRoutes } from '@farm/core/api/route-table';
import { staffRoutes } from '@farm/core/api/staff-route-table';
import { type StaffRole, staffRoleSchema } from '@farm/core/staff/roles';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { readOwnedRows } from '../../support/owned-rows';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createStaffClient, signInStaff, type TestStaff } from '../../support/test-staff';
import type { AccessCase } from './access-case';
import { allProducerCases, allStaffCases, isIrreversibleRoute } from './all-cases';
import { addOwnedScenes, createOwnedRecords, type OwnedRecords } from './owned-records';

const ROLES = staffRoleSchema.options;

const PRODUCER_ROUTE_OUTCOMES = {
  public: { nobody: 'success', other: 'success' },
  signedIn: { nobody: 'unauthenticated', other: 'success' },
  owned: { nobody: 'unauthenticated', other: 'notFound' },
};

let server: TestServer;
let records: OwnedRecords;
let staff: Record<StaffRole, TestStaff>;

beforeAll(async () => {
  server = await startTestServer();
  addOwnedScenes(server);
  staff = await signInEveryRole();
  records = await createOwnedRecords(server);
});
afterAll(() => server.stop());

async function signInEveryRole() {
  return {
    admin: await signInStaff(server, 'admin'),
    creditOfficer: await signInStaff(server, 'creditOfficer'),
    editor: await signInStaff(server, 'editor'),
  };
}

async function prepareInput(buildInput: AccessCase['buildInput'], token?: string) {
  const input = await buildInput?.({ ...records, admin: staff.admin }, server, token);
  await server.settle();
  return input;
}

async function readOutcome(request: Promise<unknown>) {
  try {
    return { outcome: 'success', result: await request };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { outcome: error.problem.code };
  }
}

test('every producer route has an access case', () => {
  expect(Object.keys(allProducerCases).sort()).toEqual(Object.keys(producerRoutes).sort());
});

test('every staff route has an access case', () => {
  expect(Object.keys(allStaffCases).sort()).toEqual(Object.keys(staffRoutes).sort());
});

test('the staff routes, and no others, lie under /staff/api', () => {
  const routes = [...Object.values(producerRoutes), ...Object.values(staffRoutes)];
  expect(routes.filter(({ path }) => path.startsWith('/staff/api/'))).toEqual(
    Object.values(staffRoutes),
  );
});

describe.each(Object.entries(allProducerCases))('%s', (routeName, accessCase) => {
  const { scope, buildInput, notFoundCode } = accessCase;
  const outcomes = PRODUCER_ROUTE_OUTCOMES[scope];
  const expected = { ...outcomes, other: notFoundCode ?? outcomes.other };

  afterAll(async () => {
    if (isIrreversibleRoute(routeName)) records = await createOwnedRecords(server);
  });

  async function callRoute(token?: string) {
    const input = await prepareInput(buildInput, token);
    return (await readOutcome(server.createClient(token)[routeName](input))).outcome;
  }

  test(`answers nobody with ${expected.nobody}`, async () => {
    expect(await callRoute()).toBe(expected.nobody);
  });

  test.each(ROLES)(`answers the staff role %s with ${expected.nobody}`, async (role) => {
    expect(await callRoute(staff[role].token)).toBe(expected.nobody);
  });

  test(`answers another producer with ${expected.other}, isolated from the owner's records`, async () => {
    const ownerId = records.owner.profile.id;
    const { api, token } = await server.signUp();
    const input = await prepareInput(buildInput, token);
    const rowsBefore = await readOwnedRows(server, ownerId);

    const { outcome, result = null } = await readOutcome(api[routeName](input));

    expect(outcome).toBe(expected.other);
    expect(records.ids.filter((id) => JSON.stringify(result).includes(id))).toEqual([]);
    expect(await readOwnedRows(server, ownerId)).toEqual(rowsBefore);
  });

  // Last, because the owner's call may delete the records.
  test('answers the owner with success', async () => {
    expect(await callRoute(records.owner.token)).toBe('success');
  });
});

describe.each(Object.entries(allStaffCases))(
  'staff route %s',
  (routeName, { scope, buildInput }) => {
    const expectedWithoutRole = scope === 'public' ? 'success' : 'unauthenticated';
    const expectedByRole = ROLES.map((role) => {
      const isAllowed = role === 'admin' || ['public', 'staff', role].includes(scope);
      return [role, isAllowed ? 'success' : 'forbidden'] as const;
    });

    async function callRoute(token?: string) {
      const input = await prepareInput(buildInput, token);
      return (await readOutcome(createStaffClient(server, token)[routeName](input))).outcome;
    }

    test(`answers nobody with ${expectedWithoutRole}`, async () => {
      expect(await callRoute()).toBe(expectedWithoutRole);
    });

    test(`answers the owner with ${expectedWithoutRole}`, async () => {
      expect(await callRoute(records.owner.token)).toBe(expectedWithoutRole);
    });

    test(`answers another producer with ${expectedWithoutRole}`, async () => {
      expect(await callRoute((await server.signUp()).token)).toBe(expectedWithoutRole);
    });

    test.each(expectedByRole)('answers the role %s with %s', async (role, expected) => {
      const { token } = routeName === 'logOutStaff' ? await signInStaff(server, role) : staff[role];
      expect(await callRoute(token)).toBe(expected);
    });
  },
);
