import { sql } from 'kysely';

import type { ScriptedScene } from '../../dev/stand-ins/imagery/scripted-source';
import { createRectangle, createTestField } from './test-fields';
import type { TestServer } from './test-server';

export const CLOUD_CLASS = 9;

/** Adds a catalogue item captured on the morning of `day`, by default over the default test field. */
export function addPass(server: TestServer, day: string, script: Partial<ScriptedScene> = {}) {
  const defaults = { polygon: createRectangle(), capturedAt: `${day}T08:40:00Z` };
  return server.scriptedImagery.addScene({ ...defaults, ...script });
}

/** The index falls by 0.2 over ten pixels, which are 0.1 ha, in the middle of the field. */
export function addPassesWithDrop(server: TestServer) {
  addPass(server, '2026-06-04', { index: 0.75 });
  addPass(server, '2026-06-09', {
    index: 0.75,
    patches: [{ widthPx: 5, heightPx: 2, index: 0.55 }],
  });
}

/** A new producer's field. Its history is still being read when this resolves. */
export async function createWatchedField(
  server: TestServer,
  overrides: Record<string, unknown> = {},
) {
  const producer = await server.signUp();
  const { id } = await createTestField(producer, overrides);
  const params = { id };
  const listScenes = async () => (await producer.api.listScenes({ params, query: {} })).items;
  return {
    id,
    producer,
    listScenes,
    listSceneDays: async () => (await listScenes()).map((scene) => scene.capturedAt),
    listZones: async () => (await producer.api.listZones({ params, query: {} })).items,
    getOverview: () => producer.api.getField({ params }),
    updateField: (body: Record<string, unknown>) => producer.api.updateField({ params, body }),
    deleteField: () => producer.api.deleteField({ params }),
  };
}

/** Removes every field, catalogue item and fault, so that one server can serve many tests. */
export async function resetImagery(server: TestServer, now: string) {
  await server.settle();
  // A delayed retry would otherwise run in the middle of a later test.
  await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
    server.services.db,
  );
  for (const table of ['fields', 'imageryAreas', 'imageryItems', 'historyDownloads'] as const) {
    await server.services.db.deleteFrom(table).execute();
  }
  server.scriptedImagery.clearScenes();
  server.standIns.imagery.setFault(undefined);
  server.standIns.imagery.requestUrls.length = 0;
  server.clock.set(now);
}

/** Counts the requests matching `urlPattern` that the imagery stand-in gets during `action`. */
export async function countImageryRequests(
  server: TestServer,
  urlPattern: RegExp,
  action: () => Promise<unknown>,
) {
  const { requestUrls } = server.standIns.imagery;
  const startIndex = requestUrls.length;
  await action();
  return requestUrls.slice(startIndex).filter((url) => urlPattern.test(url)).length;
}
