import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { waitForBlockedQuery } from '../../../../test/support/database-locks';
import { createRectangle, createTestField } from '../../../../test/support/test-fields';
import {
  enablePushes,
  listInbox,
  putWeather,
  runAlerts,
} from '../../../../test/support/test-notifications';
import { resetImagery } from '../../../../test/support/test-scenes';
import {
  startTestServer,
  type TestProducer,
  type TestServer,
} from '../../../../test/support/test-server';
import { checkClimate } from './check-climate';

const HEAT_TOMORROW = { time: ['2026-06-16'], temperature_2m_max: [37] };

let server: TestServer;
let producer: TestProducer;
let fieldId: string;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await resetImagery(server, '2026-06-15T09:00:00Z');
  producer = await server.signUp();
  fieldId = (await createTestField(producer)).id;
  await putWeather(server, HEAT_TOMORROW);
});
afterAll(() => server.stop());

function putFrost(...dates: string[]) {
  return putWeather(server, { time: dates, temperature_2m_min: dates.map(() => -2) });
}

async function runAlertsOn(...days: string[]) {
  for (const day of days) {
    server.clock.set(`${day}T09:00:00Z`);
    await runAlerts(server);
  }
}

async function listAlertDays() {
  return (await listInbox(producer)).map(({ alert }) => alert?.day).reverse();
}

describe('37 °C tomorrow', () => {
  it('is exactly one heat alert after two runs', async () => {
    await runAlerts(server);
    await runAlerts(server);

    expect(await listInbox(producer)).toEqual([
      {
        id: expect.any(String),
        ownerId: producer.profile.id,
        kind: 'climate',
        title: 'Heat alert',
        body: 'Lower field: up to 37 °C forecast for 16 June.',
        at: expect.stringMatching(/^2026-06-15T09:/),
        read: false,
        target: { type: 'weather', fieldId },
        alert: {
          day: '2026-06-15',
          hazard: 'heat',
          hazardDates: ['2026-06-16'],
          fieldName: 'Lower field',
        },
      },
    ]);
  });

  it('is exactly one alert when both runs start at once', async () => {
    await Promise.all([runAlerts(server), runAlerts(server)]);

    expect(await listInbox(producer)).toHaveLength(1);
  });

  it('is exactly one push when eight workers check at once', async () => {
    const token = await enablePushes(producer, 'climate');
    await createTestField(producer);
    await server.services.db.deleteFrom('checkedLocations').execute();

    await Promise.all(Array.from({ length: 8 }, () => checkClimate(server.services)));
    await server.settle();

    expect(server.standIns.push.listMessages(token)).toMatchObject([{ body: 'Heat: 2 fields.' }]);
  });

  it('is pushed with its own text when it is the only alert', async () => {
    const token = await enablePushes(producer, 'climate');

    await runAlerts(server);

    const text = 'Heat alert\nLower field: up to 37 °C forecast for 16 June.';
    expect(server.messages[0]).toEqual({ channel: 'push', to: token, text });
  });

  it("does not deadlock with the deletion of the field's account", async () => {
    const { db } = server.services;
    await runAlerts(server);
    await db.deleteFrom('checkedLocations').execute();
    // This lock pauses the deletion's cascade between the profile and its fields.
    const blocker = await db.startTransaction().execute();
    await blocker.selectFrom('sessions').select('id').forKeyShare().execute();
    const deletion = server.sendRequest('DELETE', '/me', { token: producer.token });
    await waitForBlockedQuery(server);
    const check = checkClimate(server.services);
    await waitForBlockedQuery(server, 2);

    await blocker.commit().execute();

    const [response] = await Promise.all([deletion, check]);
    expect(response.status).toBe(204);
  });

  it('leaves the inbox when its field is deleted', async () => {
    await runAlerts(server);

    await producer.api.deleteField({ params: { id: fieldId } });

    expect(await listInbox(producer)).toEqual([]);
  });
});

describe('a hazard date', () => {
  it('alerts when it is new and again when it is tomorrow', async () => {
    await putFrost('2026-06-19');

    await runAlertsOn('2026-06-15', '2026-06-16', '2026-06-17', '2026-06-18', '2026-06-19');

    expect(await listAlertDays()).toEqual(['2026-06-15', '2026-06-18']);
  });

  it('alerts when it enters the 7-day forecast', async () => {
    await putFrost('2026-06-22');

    await runAlertsOn('2026-06-15', '2026-06-16');

    expect(await listAlertDays()).toEqual(['2026-06-16']);
  });

  it('is not new when it returns to the forecast', async () => {
    await putFrost('2026-06-21');
    await runAlertsOn('2026-06-15');
    await putFrost('2026-06-20');
    await runAlertsOn('2026-06-16');
    await putFrost('2026-06-20', '2026-06-21');

    await runAlertsOn('2026-06-17');

    expect(await listAlertDays()).toEqual(['2026-06-15', '2026-06-16']);
  });

  it("waits for the next day when it appears after the day's alert", async () => {
    await putFrost('2026-06-20');
    await runAlertsOn('2026-06-15');
    await putFrost('2026-06-20', '2026-06-21');

    await runAlertsOn('2026-06-15', '2026-06-16');

    expect(await listAlertDays()).toEqual(['2026-06-15', '2026-06-16']);
  });

  it('is new for a field that was added after the first alert', async () => {
    await putFrost('2026-06-20');
    await runAlertsOn('2026-06-15');
    await createTestField(producer, { name: 'Upper field' });

    await runAlertsOn('2026-06-16');

    const names = (await listInbox(producer)).map(({ alert }) => alert?.fieldName);
    expect(names).toEqual(['Upper field', 'Lower field']);
  });

  it("is tomorrow by the bank's calendar, not by UTC", async () => {
    await putFrost('2026-06-17');
    await runAlertsOn('2026-06-15');
    server.clock.set('2026-06-15T21:30:00Z');

    await runAlerts(server);

    expect(await listAlertDays()).toEqual(['2026-06-15', '2026-06-16']);
  });
});

describe('another run on the same day', () => {
  beforeEach(() => runAlertsOn('2026-06-15'));

  it('adds only a new hazard', async () => {
    await putWeather(server, { ...HEAT_TOMORROW, precipitation_sum: [30] });

    await runAlerts(server);

    const titles = (await listInbox(producer)).map(({ title }) => title);
    expect(titles).toEqual(['Heavy rain alert', 'Heat alert']);
  });

  it('adds only a new field', async () => {
    await createTestField(producer, { name: 'Upper field' });

    await runAlerts(server);

    const names = (await listInbox(producer)).map(({ alert }) => alert?.fieldName);
    expect(names).toEqual(['Upper field', 'Lower field']);
  });
});

describe('two hazards on two fields in different places', () => {
  let token: string;
  beforeEach(async () => {
    token = await enablePushes(producer, 'climate');
    await createTestField(producer, { polygon: createRectangle({ longitude: 34 }) });
    await putWeather(server, { ...HEAT_TOMORROW, precipitation_sum: [45] });
    await runAlerts(server);
  });

  it('are one push that opens the inbox', () => {
    expect(server.standIns.push.listMessages(token)).toMatchObject([
      {
        title: 'Weather alerts',
        body: 'Heat: 2 fields. Heavy rain: 2 fields.',
        data: { target: { type: 'inbox' } },
      },
    ]);
  });

  it('are four alerts that count as two unread', async () => {
    expect(await listInbox(producer)).toHaveLength(4);
    expect(await producer.api.getUnreadCount()).toEqual({ unreadCount: 2 });
  });
});

it('writes an alert in Turkish, with every date and the lowest temperature', async () => {
  const turkishProducer = await server.signUp({ language: 'tr' });
  await createTestField(turkishProducer, { name: 'Aşağı tarla' });
  await putWeather(server, { time: ['2026-06-16', '2026-06-18'], temperature_2m_min: [-1, -3.5] });

  await runAlerts(server);

  expect(await listInbox(turkishProducer)).toMatchObject([
    {
      title: 'Don uyarısı',
      body: 'Aşağı tarla: 16 Haziran ve 18 Haziran için en düşük -3,5 °C bekleniyor.',
    },
  ]);
});
