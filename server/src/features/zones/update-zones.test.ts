import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { pauseNextRead } from '../../../../test/support/paused-read';
import { createRectangle } from '../../../../test/support/test-fields';
import { addPass, createWatchedField, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import {
  createFieldWithZone,
  createSettledField,
  LOSS_PATCH,
} from '../../../../test/support/test-zones';
import { enqueueJob } from '../../jobs/enqueue-job';
import { findFieldsAwaitingUpdate } from './outdated-fields';
import { updateZones } from './update-zones';

let server: TestServer;
let db: TestServer['services']['db'];
beforeAll(async () => {
  server = await startTestServer();
  db = server.services.db;
});
beforeEach(() => resetImagery(server, '2026-06-15T09:00:00Z'));
afterAll(() => server.stop());

function markScenesChanged() {
  return db.updateTable('fieldImagery').set({ scenesChangedFrom: '2026-06-01' }).execute();
}

/** The state that a worker leaves when it is killed before `updateZones` commits. */
async function createFieldWithLostJob() {
  const field = await createFieldWithZone(server);
  await db.deleteFrom('zones').execute();
  await markScenesChanged();
  return field;
}

describe('updateZones', () => {
  it('raises one zone and one revision when it runs twice at once', async () => {
    const field = await createFieldWithLostJob();
    const { revision } = await field.getOverview();

    await Promise.all([
      updateZones(server.services, [field.id]),
      updateZones(server.services, [field.id]),
    ]);

    expect(await field.listZones()).toHaveLength(1);
    expect(await field.getOverview()).toMatchObject({ revision: revision + 1 });
  });

  it('leaves the revision alone when a replay changes nothing', async () => {
    const field = await createFieldWithZone(server);
    const { revision } = await field.getOverview();
    await markScenesChanged();

    await updateZones(server.services, [field.id]);

    expect(await field.getOverview()).toMatchObject({ revision });
  });

  it('decodes no grid older than the baseline of a new pass', async () => {
    const field = await createFieldWithZone(server);
    await db
      .updateTable('scenes')
      .set({ grid: Buffer.from('invalid') })
      .where('capturedAt', '<', '2026-06-11')
      .execute();

    addPass(server, '2026-06-15', { patches: [{ ...LOSS_PATCH, index: 0.3 }] });
    await server.runJob('sweepImagery');

    expect(await field.listZones()).toMatchObject([
      { firstSeen: '2026-06-11', lastSeen: '2026-06-15' },
    ]);
  });

  it.each([
    { name: 'deleted', statement: sql`delete from fields` },
    { name: 'redrawn', statement: sql`update fields set boundary_version = boundary_version + 1` },
  ])('raises nothing for a field that is $name while it runs', async ({ statement }) => {
    const field = await createFieldWithLostJob();
    const transaction = await db.startTransaction().execute();
    await statement.execute(transaction);

    const job = updateZones(server.services, [field.id]);
    await waitForBlockedQuery(server);
    await transaction.commit().execute();
    await job;

    expect(await db.selectFrom('zones').select('id').execute()).toEqual([]);
  });
});

it('finishes the work of a lost job in the next sweep', async () => {
  const field = await createFieldWithLostJob();

  await server.runJob('sweepZones');

  expect(await field.listZones()).toHaveLength(1);
});

describe('a history step that has stored only some of its scenes', () => {
  /** Updates the zones of a field with a loss since 1 March, while the read of `pausedDay` waits. */
  async function updateZonesDuringStep(pausedDay: '2026-03-01' | '2026-04-01') {
    addPass(server, '2026-02-01');
    addPass(server, '2026-03-01', { id: '2026-03-01', patches: [LOSS_PATCH] });
    addPass(server, '2026-04-01', { id: '2026-04-01', patches: [LOSS_PATCH] });
    const { resumeRead } = pauseNextRead(server, { id: pausedDay });
    const field = await createWatchedField(server);
    await expect.poll(field.listSceneDays).toHaveLength(2);
    await updateZones(server.services, [field.id]);
    return { field, resumeRead };
  }

  it('does not change the id of a redrawn zone', async () => {
    addPass(server, '2026-06-01');
    addPass(server, '2026-06-06');
    const lossPass = addPass(server, '2026-06-11', { patches: [LOSS_PATCH] });
    const field = await createSettledField(server);
    const [{ id }] = await field.listZones();
    const { resumeRead } = pauseNextRead(server, lossPass);
    await field.updateField({ polygon: createRectangle({ widthM: 260 }) });
    await expect.poll(field.listSceneDays).toHaveLength(2);

    await updateZones(server.services, [field.id]);
    resumeRead();
    await server.settle();

    expect(await field.listZones()).toMatchObject([{ id }]);
  });

  it('does not have them compared across the gap', async () => {
    const { field } = await updateZonesDuringStep('2026-03-01');

    expect(await field.listZones()).toEqual([]);
  });

  it('has all of them compared once it is complete', async () => {
    const { field, resumeRead } = await updateZonesDuringStep('2026-04-01');

    resumeRead();
    await server.settle();

    expect(await field.listZones()).toMatchObject([{ firstSeen: '2026-03-01' }]);
  });

  it('does not make every sweep replay its field', async () => {
    await updateZonesDuringStep('2026-03-01');

    expect(await findFieldsAwaitingUpdate(db, '2026-06-15', 1)).toEqual([]);
  });

  it("does not delay a new pass's zone", async () => {
    addPass(server, '2026-02-01');
    pauseNextRead(server, addPass(server, '2026-03-01'));
    addPass(server, '2026-06-01');
    const field = await createWatchedField(server);
    await expect.poll(field.listSceneDays).toHaveLength(2);

    addPass(server, '2026-06-11', { patches: [LOSS_PATCH] });
    await enqueueJob(db, 'sweepImagery', {});

    await expect.poll(field.listZones).toMatchObject([{ firstSeen: '2026-06-11' }]);
  });
});

describe('a redraw', () => {
  const VISITED = { visitedAt: new Date('2026-06-12T09:00:00Z') };

  it.each([
    { state: 'open', columns: { visitedAt: null } },
    { state: 'visited', columns: VISITED },
    {
      state: 'resolved',
      columns: { closedBy: 'owner', closedOn: '2026-06-12', finding: 'animals' },
    },
  ])('finds the drop of a zone again, and leaves it $state', async ({ state, columns }) => {
    const field = await createFieldWithZone(server);
    const [{ id }] = await db.updateTable('zones').set(columns).returning('id').execute();

    await field.updateField({ polygon: createRectangle({ widthM: 260 }) });
    await server.settle();

    expect(await field.listZones()).toMatchObject([{ id, state, areaHa: 0.1 }]);
    expect((await field.listScenes())[0].zones).toMatchObject([{ id, state }]);
  });

  it.each([
    { name: 'deletes an open zone', columns: { visitedAt: null }, expectedCount: 0 },
    { name: 'keeps a visited zone', columns: VISITED, expectedCount: 1 },
  ])('to land with no imagery $name', async ({ columns, expectedCount }) => {
    const field = await createFieldWithZone(server);
    await db.updateTable('zones').set(columns).execute();

    await field.updateField({ polygon: createRectangle({ longitude: 32.1 }) });
    await server.settle();

    expect(await field.listZones()).toHaveLength(expectedCount);
  });
});

describe('a corrected sowing date', () => {
  it('takes back the expiry of a zone that is now within the season', async () => {
    server.clock.set('2026-07-20T09:00:00Z');
    const field = await createFieldWithZone(server, { sowingDate: '2026-06-14' });
    const [expiredZone] = await field.listZones();

    await field.updateField({ sowingDate: '2026-04-15' });
    await server.settle();

    expect(expiredZone.closedReason).toBe('expired');
    expect(await field.listZones()).toMatchObject([{ id: expiredZone.id, state: 'open' }]);
  });

  it('keeps a zone whose baseline grid was purged', async () => {
    const field = await createFieldWithZone(server);
    await db
      .updateTable('scenes')
      .set({ grid: null })
      .where('capturedAt', '=', '2026-06-01')
      .execute();

    await field.updateField({ sowingDate: '2026-04-20' });
    await server.settle();

    expect(await field.listZones()).toHaveLength(1);
  });
});
