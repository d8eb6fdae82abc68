import { randomUUID } from 'node:crypto';

import { addTestPhoto, createTestActivity } from '../../support/test-activities';
import { submitTestApplication } from '../../support/test-applications';
import { createRectangle, createTestField } from '../../support/test-fields';
import { enablePushes, sendBankNotice } from '../../support/test-notifications';
import type { TestProducer, TestServer } from '../../support/test-server';
import { signInStaff } from '../../support/test-staff';

export type CompleteAccount = Awaited<ReturnType<typeof createCompleteAccount>>;

const TEXT_NAMES = ['displayName', 'password', 'fieldName', 'note', 'purpose', 'reason'] as const;

type Texts = Record<(typeof TEXT_NAMES)[number], string>;

/** A producer with a row in every owned table. The server must have scenes that show a drop. */
export async function createCompleteAccount(server: TestServer, contact?: string) {
  const suffix = randomUUID().slice(0, 8);
  const texts = Object.fromEntries(
    TEXT_NAMES.map((name) => [name, name.toLowerCase() + suffix]),
  ) as Texts;
  const producer = await server.signUp({
    contact,
    displayName: texts.displayName,
    password: texts.password,
  });
  const pushToken = await enablePushes(producer, 'application');

  const field = await createTestField(producer, { name: texts.fieldName });
  const activityInput = { note: texts.note, qty: 12.5, unit: 'kg', cost: 1250.5 };
  const activity = await addTestPhoto(
    producer,
    await createTestActivity(producer, field.id, activityInput),
  );
  await producer.api.updateField({
    params: field,
    body: { polygon: createRectangle({ widthM: 180 }) },
  });
  await addTombstones(producer);
  await server.settle();
  const application = await addDecidedApplication(server, producer, field.id, texts);
  await server.settle();
  await addUnsentPush(server, producer);
  // Leaves an unused code, and counters for both the contact and the owner id.
  await producer.api.requestCode({ body: { contact: producer.contact } });
  await producer.api.exportAccount();

  return { ...producer, texts, pushToken, field, activity, application };
}

async function addTombstones(producer: TestProducer) {
  const field = await createTestField(producer);
  await createTestActivity(producer, field.id);
  await producer.api.deleteField({ params: field });
}

async function addDecidedApplication(
  server: TestServer,
  producer: TestProducer,
  fieldId: string,
  { purpose, reason }: Texts,
) {
  const application = await submitTestApplication(producer, { fieldIds: [fieldId], purpose });
  const { api } = await signInStaff(server, 'creditOfficer');
  await api.revealNationalId({ params: application });
  await api.exportApplication({ params: application, body: { language: 'en' } });
  await api.moveApplication({ params: application, body: { status: 'rejected', reason } });
  return application;
}

async function addUnsentPush(server: TestServer, producer: TestProducer) {
  server.standIns.push.setFault({ kind: 'status', status: 503 });
  await sendBankNotice(server, [producer]);
  server.standIns.push.setFault(undefined);
}
