import assert from 'node:assert';
import { randomUUID } from 'node:crypto';

import { notifyOwners } from '@farm/server/features/notifications/add-notifications';

import { addTestPhoto, createTestActivity } from '../../support/test-activities';
import { createRectangle, createTestField } from '../../support/test-fields';
import type { TestProducer, TestServer } from '../../support/test-server';

export type OwnedRecords = Awaited<ReturnType<typeof createOwnedRecords>>;

/** Scripts the two scenes that give the default test field a zone. */
export function addOwnedScenes({ scriptedImagery }: TestServer): void {
  const polygon = createRectangle();
  const patches = [{ widthPx: 5, heightPx: 2, index: 0.4 }];
  scriptedImagery.addScene({ polygon, capturedAt: '2026-06-08T08:40:00Z' });
  scriptedImagery.addScene({ polygon, capturedAt: '2026-06-13T08:40:00Z', patches });
}

/** A new producer who owns one record of every kind. `addOwnedScenes` must have run first. */
export async function createOwnedRecords(server: TestServer) {
  const owner = await server.signUp();
  const field = await createTestField(owner);
  await server.settle();
  const params = { id: field.id };
  const {
    items: [scene],
  } = await owner.api.listScenes({ params, query: {} });
  const {
    items: [zone],
  } = await owner.api.listZones({ params, query: {} });
  const activity = await addTestPhoto(owner, await createTestActivity(owner, field.id));
  const notification = await createNotification(server, owner);
  assert(scene && zone && notification, 'Expected a scene, a zone and a notification');
  const ids = [owner.profile.id, field.id, scene.id, zone.id, activity.id, notification.id];
  return { owner, field, scene, zone, activity, notification, ids };
}

async function createNotification({ services }: TestServer, owner: TestProducer) {
  const campaignId = randomUUID();
  const text = { title: 'New campaign', body: 'Seed loan' };
  const content = { kind: 'campaign' as const, campaignId, text: { en: text, tr: text } };
  const event = { ownerIds: [owner.profile.id], eventKey: campaignId, content };
  await services.db.transaction().execute((trx) => notifyOwners(trx, event, services.clock.now()));
  const { items } = await owner.api.listNotifications({ query: {} });
  return items[0];
}
