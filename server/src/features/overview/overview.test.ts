import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { SCENE_CLASSES } from '../../../../dev/stand-ins/imagery/generated-scene';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';

let server: TestServer;
let producer: TestProducer;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  producer = await server.signUp();
  server.scriptedImagery.clearScenes();
});

afterAll(() => server.stop());

function addScene(date: string, surface: object) {
  server.scriptedImagery.addScene({
    polygon: createRectangle(),
    capturedAt: `${date}T08:40:00Z`,
    ...surface,
  });
}

async function createSettledField(overrides = {}) {
  const { id } = await createTestField(producer, overrides);
  await server.settle();
  return producer.api.getField({ params: { id } });
}

test('lists the newest field first', async () => {
  await createSettledField({ name: 'First' });
  await createSettledField({ name: 'Second' });
  expect(await producer.api.listFields()).toMatchObject([{ name: 'Second' }, { name: 'First' }]);
});

test('a field with no imagery has no scene and no zones', async () => {
  expect(await createSettledField()).toMatchObject({
    latestScene: null,
    redZoneCount: 0,
    openZones: [],
    isTooSmallToJudge: false,
    isReadingImagery: false,
  });
});

test('the latest scene is the newest one that is not cloudy', async () => {
  addScene('2026-06-01', { index: 0.6 });
  addScene('2026-06-06', { index: 0.7 });
  addScene('2026-06-11', { sceneClass: SCENE_CLASSES.denseCloud });
  expect((await createSettledField()).latestScene).toMatchObject({
    capturedAt: '2026-06-06',
    meanIndex: expect.closeTo(0.7, 3),
    rasterUrl: expect.any(String),
    isBareGroundExpected: false,
  });
});

test("bare ground is judged on the scene's date", async () => {
  addScene('2026-04-20', { index: 0.15 });
  expect((await createSettledField()).latestScene).toMatchObject({ isBareGroundExpected: true });
});

test('counts and lists an open zone', async () => {
  addScene('2026-06-06', { index: 0.7 });
  addScene('2026-06-11', { index: 0.7, patches: [{ widthPx: 4, heightPx: 4, index: 0.4 }] });
  expect(await createSettledField()).toMatchObject({
    redZoneCount: 1,
    openZones: [{ firstSeen: '2026-06-11' }],
  });
});

test.each([
  [9, true],
  [10, false],
])('a field of %i pixels has isTooSmallToJudge = %s', async (pixelCount, expected) => {
  const { id } = await createSettledField();
  await server.services.db
    .updateTable('fieldImagery')
    .set({ pixelCount })
    .where('fieldId', '=', id)
    .execute();
  expect(await producer.api.listFields()).toMatchObject([{ isTooSmallToJudge: expected }]);
});
