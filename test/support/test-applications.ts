import { randomUUID } from 'node:crypto';

import type { ApplicationInput } from '@farm/core/loans/application-input';
import type { ApplicationStatus } from '@farm/core/loans/status-rules';

import { sendControlRequest } from './control-request';
import { createTestField } from './test-fields';
import type { TestProducer, TestServer } from './test-server';

export const NATIONAL_ID = '10000000146';

/** Links a new field of `producer`, unless `overrides` has `fieldIds`. */
export async function buildApplicationInput(
  producer: TestProducer,
  overrides: Partial<ApplicationInput> = {},
): Promise<ApplicationInput> {
  return {
    amount: 250_000,
    purpose: 'Seed and fertiliser',
    termMonths: 12,
    fieldIds: overrides.fieldIds ?? [(await createTestField(producer)).id],
    nationalId: NATIONAL_ID,
    consent: true,
    ...overrides,
  };
}

export async function saveTestDraft(
  producer: TestProducer,
  overrides: Partial<ApplicationInput> = {},
  id: string = randomUUID(),
) {
  const body = await buildApplicationInput(producer, overrides);
  return producer.api.saveApplication({ params: { id }, body });
}

export async function submitTestApplication(
  producer: TestProducer,
  overrides: Partial<ApplicationInput> = {},
) {
  const { id } = await saveTestDraft(producer, overrides);
  return producer.api.submitApplication({ params: { id } });
}

export async function listTestApplications(producer: TestProducer) {
  return (await producer.api.listApplications({ query: {} })).items;
}

/** Through the stand-ins' controls, which need no staff member. */
export function setApplicationStatus(
  server: TestServer,
  id: string,
  status: ApplicationStatus,
  reason?: string,
) {
  return sendControlRequest(server, 'PUT', `/applications/${id}/status`, { status, reason });
}
