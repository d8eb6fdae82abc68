import { randomUUID } from 'node:crypto';

import { activityInputSchema } from '@farm/core/activities/schemas';
import sharp from 'sharp';

import { activitiesQuery } from '../../../app/src/features/activities/sync/activities-query';
import { createActivityWrites } from '../../../app/src/features/activities/sync/activity-writes';
import {
  type LocalActivity,
  overlayActivityWrites,
} from '../../../app/src/features/activities/sync/local-activity';
import {
  buildFieldDataOptions,
  type FieldQuery,
} from '../../../app/src/features/fields/field-data';
import { prefetchFields } from '../../../app/src/features/overview/prefetch-fields';
import { listUnsentRecords } from '../../../app/src/features/overview/unsent/unsent-records';
import { createMemorySecrets } from '../../../app/test/memory-secrets';
import { openTestDatabase } from '../../../app/test/test-database';
import type { TestProducer, TestServer } from '../../support/test-server';
import { type Device, launchApp } from './app-process';
import { type Network, networks } from './networks';

export const SMALL_PHOTO = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'green' },
})
  .jpeg()
  .toBuffer();

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

/** A phone that is online and signed in as `producer`, with nothing cached yet. */
export async function startTestPhone(
  server: TestServer,
  producer: TestProducer,
  clock = server.clock,
) {
  const device: Device = {
    database: await openTestDatabase(),
    secrets: createMemorySecrets(),
    network: networks.online,
  };
  let app = await launchApp(server.apiUrl, device);
  await app.sessionStore.startSession(producer);
  let session = await app.openSession();
  const getActivityWrites = () => createActivityWrites(session.outbox, clock);

  function kill() {
    void app.killAfterCalls(0);
    session.outbox.stop();
  }

  /** Fetches only if nothing is cached, because any data is as new as revision 0. */
  function readCachedData<Data extends object>(fieldQuery: FieldQuery<Data>, fieldId: string) {
    const options = buildFieldDataOptions(session.api, fieldQuery, { id: fieldId, revision: 0 });
    return session.cache.queryClient.query(options);
  }

  return {
    database: device.database,
    getSession: () => session,
    isSignedIn: () => app.sessionStore.getState().session !== null,
    setNetwork: (network: Network) => void (device.network = network),
    flush: () => session.outbox.flush(),
    refresh: async () => prefetchFields(session, await session.api.listFields()),
    killAfterCalls: (callCount: number) => app.killAfterCalls(callCount),
    kill,
    readCachedData,

    restart: async () => {
      kill();
      app = await launchApp(server.apiUrl, device);
      session = await app.openSession();
    },
    signIn: async (nextProducer: TestProducer) => {
      await app.sessionStore.endSession();
      await app.sessionStore.startSession(nextProducer);
      session = await app.openSession();
    },

    /** Resolves to the new activity's id. */
    addActivity: async (fieldId: string, note: string, photo?: Uint8Array) => {
      const id = randomUUID();
      await getActivityWrites().saveActivity({ id, input: buildInput(fieldId, note), photo });
      return id;
    },
    editActivity: (original: LocalActivity, note: string, photo?: Uint8Array | null) => {
      const input = buildInput(original.fieldId, note);
      return getActivityWrites().saveActivity({ id: original.id, input, original, photo });
    },
    deleteActivity: (activity: LocalActivity) => getActivityWrites().deleteActivity(activity),

    /** What the Activities tab shows. */
    listActivities: async (fieldId: string) => {
      const { activities } = await readCachedData(activitiesQuery, fieldId);
      return overlayActivityWrites(fieldId, activities, session.outbox.getWrites());
    },
    /** What the Unsent work screen shows. */
    listUnsentRecords: () => listUnsentRecords(session.outbox.getWrites()),
  };
}

/** `note` is not validated, so that a test can have the server refuse it. */
function buildInput(fieldId: string, note: string) {
  return { ...activityInputSchema.parse({ fieldId, type: 'spraying', date: '2026-06-14' }), note };
}
