import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';

import { FIELD_LIST_KEY } from '../../../app/src/features/fields/field-queries';
import { overlayZoneWrites } from '../../../app/src/features/zones/sync/local-zone';
import { createZoneWrites } from '../../../app/src/features/zones/sync/zone-writes';
import { scenesAndZonesQuery } from '../../../app/src/features/zones/use-scenes-and-zones';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createFieldWithZone } from '../../support/test-zones';
import { networks } from './networks';
import { startTestPhone, type TestPhone } from './test-phone';

const TODAY = '2026-06-15';

let server: TestServer;
let field: Awaited<ReturnType<typeof createFieldWithZone>>;
let phone: TestPhone;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  field = await createFieldWithZone(server);
  phone = await startTestPhone(server, field.producer);
  await phone.refresh();
});

afterEach(() => phone.kill());

const getZoneWrites = () => createZoneWrites(phone.getSession().outbox, TODAY);

async function getShownZone() {
  const { zones } = await phone.readCachedData(scenesAndZonesQuery, field.id);
  return overlayZoneWrites(zones, phone.getSession().outbox.getWrites())[0];
}

test('a visit and a resolution made offline are shown after a restart', async () => {
  phone.setNetwork(networks.offline);
  await getZoneWrites().visitZone(await getShownZone());
  expect(await getShownZone()).toMatchObject({ state: 'visited', syncState: 'local' });
  await getZoneWrites().resolveZone(await getShownZone(), 'animals');

  await phone.restart();

  expect(await getShownZone()).toMatchObject({
    state: 'resolved',
    finding: 'animals',
    closedOn: TODAY,
    syncState: 'local',
  });
});

test('a resolution whose reply is lost earns 5 points once', async () => {
  const before = await field.producer.api.getScore();
  phone.setNetwork(networks.losingReplies);
  await getZoneWrites().resolveZone(await getShownZone(), 'weather');
  await phone.flush();

  phone.setNetwork(networks.online);
  await phone.flush();

  expect(await getShownZone()).toMatchObject({
    state: 'resolved',
    finding: 'weather',
    syncState: 'synced',
  });
  expect((await field.producer.api.getScore()).points).toBe(before.points + 5);
});

test("an acknowledged resolution lowers the cached list's red-zone count", async () => {
  const { queryClient } = phone.getSession().cache;
  queryClient.setQueryData(FIELD_LIST_KEY, await field.producer.api.listFields());

  await getZoneWrites().resolveZone(await getShownZone(), null);
  await phone.flush();

  expect(queryClient.getQueryData(FIELD_LIST_KEY)).toMatchObject([{ redZoneCount: 0 }]);
});
