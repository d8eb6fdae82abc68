import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { pauseNextRead } from '../../../../test/support/paused-read';
import { createRectangle } from '../../../../test/support/test-fields';
import { enablePushes, listInbox } from '../../../../test/support/test-notifications';
import { addPass, createWatchedField, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import {
  createFieldWithZone,
  createSettledField,
  LOSS_PATCH,
} from '../../../../test/support/test-zones';
import { enqueueJob } from '../../jobs/enqueue-job';

const LOSS = { patches: [LOSS_PATCH] };

let server: TestServer;
let field: Awaited<ReturnType<typeof createSettledField>>;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetImagery(server, '2026-06-15T09:00:00Z'));
afterAll(() => server.stop());

function sweepPass(day: string, script: Parameters<typeof addPass>[2]) {
  addPass(server, day, script);
  return server.runJob('sweepImagery');
}

it("a zone in a new field's history does not notify, even when the sweep finds its pass", async () => {
  const { producer } = await createFieldWithZone(server);

  await server.runJob('sweepImagery');

  expect(await listInbox(producer)).toEqual([]);
});

it("a zone in a new field's history does not notify when the sweep stores its pass first", async () => {
  addPass(server, '2026-06-01');
  const { paused, resumeRead } = pauseNextRead(server, addPass(server, '2026-06-11', LOSS));
  const field = await createWatchedField(server);
  await paused;
  await expect.poll(field.listSceneDays).toHaveLength(1);

  await enqueueJob(server.services.db, 'sweepImagery', {});
  await expect.poll(field.listSceneDays).toHaveLength(2);
  resumeRead();
  await server.settle();

  expect(await listInbox(field.producer)).toEqual([]);
});

describe('on a field that was healthy on 4 June', () => {
  beforeEach(async () => {
    addPass(server, '2026-06-04');
    field = await createSettledField(server);
  });

  it('a zone on a fresh scene notifies', async () => {
    await sweepPass('2026-06-14', LOSS);

    const [zone] = await field.listZones();
    expect(await listInbox(field.producer)).toMatchObject([
      {
        kind: 'zone',
        title: 'New red zone',
        body: 'Lower field: plant health fell on 0.1 ha (1 dekar) in the image of 14 June.',
        target: { type: 'zone', fieldId: field.id, zoneId: zone.id },
      },
    ]);
  });

  it("a pass that failed in a new neighbour's history notifies once it is read", async () => {
    addPass(server, '2026-06-14', LOSS);
    server.standIns.imagery.setFault({ kind: 'status', status: 503, urlPattern: /\.tif$/ });
    await createSettledField(server);
    server.standIns.imagery.setFault(undefined);

    await server.runJob('sweepImagery');

    expect(await listInbox(field.producer)).toMatchObject([{ kind: 'zone' }]);
  });

  it('two zones on one scene are one push that opens the satellite view', async () => {
    const token = await enablePushes(field.producer, 'zone');

    await sweepPass('2026-06-14', {
      patches: [-8, 2].map((columnPx) => ({ ...LOSS_PATCH, columnPx })),
    });

    expect(server.standIns.push.listMessages(token)).toMatchObject([
      { title: '2 new red zones', data: { target: { type: 'satellite', fieldId: field.id } } },
    ]);
  });

  it('a zone that only the second, better item of a pass shows notifies', async () => {
    await sweepPass('2026-06-14', { id: 'tile-a' });

    await sweepPass('2026-06-14', { id: 'tile-b', ...LOSS });

    expect(await listInbox(field.producer)).toMatchObject([{ kind: 'zone' }]);
  });

  it('a zone that a late scene reveals does not notify', async () => {
    await sweepPass('2026-06-14', { index: 0.7 });

    await sweepPass('2026-06-09', { index: 0.9 });

    expect(await field.listZones()).toMatchObject([{ firstSeen: '2026-06-14', state: 'open' }]);
    expect(await listInbox(field.producer)).toEqual([]);
  });

  it('a zone on a pass that is read 15 days late does not notify', async () => {
    server.clock.set('2026-07-01T09:00:00Z');

    await sweepPass('2026-06-16', LOSS);

    expect(await field.listZones()).toMatchObject([{ state: 'open' }]);
    expect(await listInbox(field.producer)).toEqual([]);
  });

  it.each([
    [
      'a later scene extends it',
      () => sweepPass('2026-06-14', { patches: [{ ...LOSS_PATCH, index: 0.3 }] }),
    ],
    ['its field is edited', () => field.updateField({ sowingDate: '2026-04-20' })],
    [
      'its field is redrawn',
      () => field.updateField({ polygon: createRectangle({ widthM: 180 }) }),
    ],
  ])('a zone does not notify again when %s', async (_name, changeField) => {
    await sweepPass('2026-06-09', LOSS);

    await changeField();
    await server.settle();

    expect(await listInbox(field.producer)).toHaveLength(1);
  });

  it.each(['visited', 'resolved'] as const)(
    'a %s zone does not notify again when a late scene shows it earlier',
    async (state) => {
      await sweepPass('2026-06-14', LOSS);
      const [{ id }] = await field.listZones();
      await field.producer.api.updateZone({ params: { id }, body: { state } });

      await sweepPass('2026-06-09', LOSS);

      expect(await listInbox(field.producer)).toHaveLength(1);
    },
  );
});
