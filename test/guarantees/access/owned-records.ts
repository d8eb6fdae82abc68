import { addTestPhoto, createTestActivity } from '../../support/test-activities';
import { createTestField } from '../../support/test-fields';
import type { TestServer } from '../../support/test-server';

export type OwnedRecords = Awaited<ReturnType<typeof createOwnedRecords>>;

/** A new producer who owns one record of every kind. The server must already have scripted scenes. */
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
  const ids = [owner.profile.id, field.id, scene.id, zone.id, activity.id];
  return { owner, field, scene, zone, activity, ids };
}
