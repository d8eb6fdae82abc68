import { randomBytes } from 'node:crypto';

import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import {
  NATIONAL_ID,
  saveTestDraft,
  submitTestApplication,
} from '../../../test/support/test-applications';
import { startTestServer } from '../../../test/support/test-server';
import { signInStaff } from '../../../test/support/test-staff';
import { searchApplications } from '../features/loans/application-queue';
import { buildApplicationReview } from '../features/loans/application-review';
import { assertApplicationKeysConfigured } from '../features/loans/key-rotation';
import { decryptNationalId } from '../features/loans/national-id-cipher';
import { signInStaffMember } from '../features/staff/staff-sign-in';
import type { Settings } from '../settings';
import { runRotateKeysCommand } from './rotate-keys-command';
import { UsageError } from './usage-error';

const server = await startTestServer();
const { db, settings: oldSettings } = server.services;
const admin = await signInStaff(server);
const firstApplication = await submitTestApplication(await server.signUp());
const secondApplication = await submitTestApplication(await server.signUp());
await saveTestDraft(await server.signUp());

const selectApplications = db
  .selectFrom('applications')
  .select(['id', 'encryptedNationalId', 'searchTerms']);
const originalApplications = await selectApplications.execute();
const originalMember = await db.selectFrom('staffMembers').selectAll().executeTakeFirstOrThrow();

const newKeys = {
  HASH_KEY: randomBytes(32).toString('base64'),
  NATIONAL_ID_KEYS: [randomBytes(32).toString('base64')],
};
const servicesWithNewKeys = overrideSettings(newKeys);
const servicesWithAllKeys = overrideSettings({
  HASH_KEY: newKeys.HASH_KEY,
  PREVIOUS_HASH_KEY: oldSettings.HASH_KEY,
  NATIONAL_ID_KEYS: [...newKeys.NATIONAL_ID_KEYS, ...oldSettings.NATIONAL_ID_KEYS],
});

beforeEach(async () => {
  await db.updateTable('staffMembers').set(originalMember).execute();
  for (const row of originalApplications) {
    await db.updateTable('applications').set(row).where('id', '=', row.id).execute();
  }
});
afterAll(() => server.stop());

function overrideSettings(overrides: Partial<Settings>) {
  return { ...server.services, settings: { ...oldSettings, ...overrides } };
}

function rotateKeys(services = servicesWithAllKeys) {
  return runRotateKeysCommand(services, []);
}

describe.each([
  ['before the rotation, with old and new keys', servicesWithAllKeys, false],
  ['after the rotation, with only the new keys', servicesWithNewKeys, true],
])('%s', (_name, services, isRotated) => {
  beforeEach(async () => {
    if (isRotated) await rotateKeys();
  });

  test('the IDs of submissions and drafts decrypt', async () => {
    const nationalIds = (await selectApplications.execute()).map((row) =>
      decryptNationalId(services.settings, row.id, row.encryptedNationalId),
    );
    expect(nationalIds).toEqual([NATIONAL_ID, NATIONAL_ID, NATIONAL_ID]);
  });

  test('a search by national ID finds both submissions', async () => {
    const page = await searchApplications(
      services,
      { search: NATIONAL_ID, order: 'asc' },
      { limit: 10 },
    );
    expect(page.items).toHaveLength(2);
  });

  test('a shared national ID is flagged', async () => {
    const review = await buildApplicationReview(services, firstApplication.id);
    expect(review.sameNationalIdApplications).toMatchObject([{ id: secondApplication.id }]);
  });

  test('staff sign in with the same authenticator', async () => {
    const { member } = await signInStaffMember(services, admin.getCredentials(), '127.0.0.1');
    expect(member.id).toBe(admin.member.id);
  });

  test('the start-up check passes', async () => {
    await expect(assertApplicationKeysConfigured(services)).resolves.toBeUndefined();
  });
});

test.each(['HASH_KEY', 'NATIONAL_ID_KEYS'] as const)(
  'the start-up check refuses %s replaced without a rotation',
  async (name) => {
    const services = overrideSettings({ [name]: newKeys[name] });
    await expect(assertApplicationKeysConfigured(services)).rejects.toThrow(name);
  },
);

test('a rotation of NATIONAL_ID_KEYS alone rewrites every application', async () => {
  const { NATIONAL_ID_KEYS } = servicesWithAllKeys.settings;
  const { lines } = await rotateKeys(overrideSettings({ NATIONAL_ID_KEYS }));
  expect(lines).toEqual([expect.stringContaining('applications 3, TOTP seeds 0')]);
});

test('a second run changes nothing', async () => {
  await rotateKeys();
  const { lines } = await rotateKeys();
  expect(lines).toEqual([expect.stringContaining('applications 0, TOTP seeds 0')]);
});

test('without the previous HASH_KEY, the command names the locked-out staff', async () => {
  expect(await rotateKeys(overrideSettings({ HASH_KEY: newKeys.HASH_KEY }))).toEqual({
    exitCode: 4,
    lines: [
      expect.stringContaining('applications 2,'),
      expect.stringContaining(admin.member.email),
    ],
  });
});

test('an argument is a usage error', async () => {
  await expect(runRotateKeysCommand(servicesWithAllKeys, ['--dry-run'])).rejects.toThrow(
    UsageError,
  );
});
