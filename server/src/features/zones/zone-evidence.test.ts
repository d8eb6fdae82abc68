import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { addPass, CLOUD_CLASS, resetImagery } from '../../../../test/support/test-scenes';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import {
  createFieldWithZone,
  createSettledField,
  LOSS_PATCH,
} from '../../../../test/support/test-zones';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetImagery(server, '2026-06-25T09:00:00Z'));
afterAll(() => server.stop());

async function getEvidence(field: Awaited<ReturnType<typeof createSettledField>>) {
  const [zone] = await field.listZones();
  return zone.evidence;
}

describe("a zone's figures", () => {
  it.each([
    { restIndex: 0.77, expectedFall: 0.03 },
    { restIndex: 0.85, expectedFall: -0.05 },
  ])(
    'compare it with a field that went from 0.8 to $restIndex',
    async ({ restIndex, expectedFall }) => {
      addPass(server, '2026-06-01', { index: 0.8, patches: [{ ...LOSS_PATCH, index: 0.7 }] });
      addPass(server, '2026-06-11', { index: restIndex, patches: [{ ...LOSS_PATCH, index: 0.3 }] });

      expect(await getEvidence(await createSettledField(server))).toMatchObject({
        before: { capturedAt: '2026-06-01', meanIndex: 0.7 },
        after: { capturedAt: '2026-06-11', meanIndex: 0.3 },
        restIndexFall: expectedFall,
      });
    },
  );

  it('have no rest of the field when the whole field fell', async () => {
    addPass(server, '2026-06-01');
    addPass(server, '2026-06-11', { index: 0.3 });

    expect((await getEvidence(await createSettledField(server))).restIndexFall).toBeNull();
  });

  it('are those of its largest drop', async () => {
    addPass(server, '2026-06-16', { patches: [{ widthPx: 6, heightPx: 4, index: 0.3 }] });

    expect(await getEvidence(await createFieldWithZone(server))).toMatchObject({
      before: { capturedAt: '2026-06-11' },
      after: { capturedAt: '2026-06-16', meanIndex: 0.3 },
    });
  });
});

describe("a zone's recovery", () => {
  const cloudOverZone = { widthPx: 4, heightPx: 4, sceneClass: CLOUD_CLASS };

  it('is undecided while later scenes are cloudy', async () => {
    addPass(server, '2026-06-16', { sceneClass: CLOUD_CLASS });

    const { recovery } = await getEvidence(await createFieldWithZone(server));

    expect(recovery).toEqual({ status: 'noClearImage' });
  });

  it('is judged from the latest scene in which the zone is free of cloud', async () => {
    addPass(server, '2026-06-14', { patches: [LOSS_PATCH] });
    addPass(server, '2026-06-16', { patches: [LOSS_PATCH] });
    addPass(server, '2026-06-21', { patches: [cloudOverZone] });

    const { recovery } = await getEvidence(await createFieldWithZone(server));

    expect(recovery).toEqual({ status: 'notRecovered', capturedAt: '2026-06-16' });
  });

  it('has the date of the scene that closed the zone', async () => {
    addPass(server, '2026-06-16');
    addPass(server, '2026-06-21');

    const { recovery } = await getEvidence(await createFieldWithZone(server));

    expect(recovery).toEqual({ status: 'recovered', capturedAt: '2026-06-16' });
  });

  it('is still reported after the owner resolved the zone', async () => {
    addPass(server, '2026-06-16');
    const field = await createFieldWithZone(server);
    const [{ id }] = await field.listZones();

    const zone = await field.producer.api.updateZone({
      params: { id },
      body: { state: 'resolved' },
    });

    expect(zone.evidence.recovery).toEqual({ status: 'recovered', capturedAt: '2026-06-16' });
  });
});
