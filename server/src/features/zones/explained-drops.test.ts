import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestActivity } from '../../../../test/support/test-activities';
import { addPass, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { createSettledField, LOSS_PATCH } from '../../../../test/support/test-zones';

const RED = { zones: [{ state: 'open' }], explained: [] };
const HARVEST = { zones: [], explained: [{ reason: 'harvest' }] };
const FINAL_HARVEST = { type: 'harvest', date: '2026-06-08', isFinalHarvest: true };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetImagery(server, '2026-06-11T09:00:00Z'));
afterAll(() => server.stop());

async function getLatestScene(field: Awaited<ReturnType<typeof createSettledField>>) {
  await server.settle();
  return (await field.listScenes())[0];
}

describe('a fall of the whole field', () => {
  function createFallenField(sowingDate: string) {
    addPass(server, '2026-06-01');
    addPass(server, '2026-06-11', { index: 0.25 });
    return createSettledField(server, { sowingDate });
  }

  it('is red in mid-growth', async () => {
    expect(await getLatestScene(await createFallenField('2026-04-15'))).toMatchObject(RED);
  });

  it('is a harvest outside a season', async () => {
    expect(await getLatestScene(await createFallenField('2026-06-20'))).toMatchObject(HARVEST);
  });

  it('turns red when a corrected sowing date puts it in mid-growth', async () => {
    const field = await createFallenField('2026-06-20');

    await field.updateField({ sowingDate: '2026-04-15' });

    expect(await getLatestScene(field)).toMatchObject(RED);
  });

  it('loses its zone when a final harvest is logged before it', async () => {
    const field = await createFallenField('2026-04-15');

    await createTestActivity(field.producer, field.id, FINAL_HARVEST);

    expect(await getLatestScene(field)).toMatchObject(HARVEST);
    expect(await field.listZones()).toEqual([]);
  });

  it('is red again when that harvest is deleted', async () => {
    const field = await createFallenField('2026-04-15');
    const { id } = await createTestActivity(field.producer, field.id, FINAL_HARVEST);
    await server.settle();

    await field.producer.api.deleteActivity({ params: { id } });

    expect(await getLatestScene(field)).toMatchObject(RED);
  });
});

it('keeps a local fall of near-infrared alone red outside a season', async () => {
  addPass(server, '2026-06-01');
  addPass(server, '2026-06-11', { patches: [{ ...LOSS_PATCH, isNirOnly: true }] });

  const field = await createSettledField(server, { sowingDate: '2026-06-20' });

  expect(await getLatestScene(field)).toMatchObject(RED);
});

it('moves an explained drop to a late scene that already shows it', async () => {
  const haze = { blue: 0.105, red: 0.11, nir: 0.36 };
  addPass(server, '2026-06-01');
  addPass(server, '2026-06-11', haze);
  const field = await createSettledField(server);

  addPass(server, '2026-06-06', haze);
  await server.runJob('sweepImagery');

  const scenes = await field.listScenes();
  expect(scenes.map(({ explained }) => explained)).toMatchObject([
    [],
    [{ reason: 'atmosphere' }],
    [],
  ]);
});
