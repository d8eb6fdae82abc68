import { randomUUID } from 'node:crypto';

import { addDays } from '@farm/core/calendar/calendar-date';
import { enqueueJob } from '@farm/server/jobs/enqueue-job';
import { range } from 'es-toolkit';

import { waitForIdleQueue } from '../../../dev/job-controls';
import type { ScriptedScene } from '../../../dev/stand-ins/imagery/scripted-source';
import { deleteStoredWeather } from '../../../dev/stored-weather';
import { addTestPhoto, createTestActivity } from '../test-activities';
import { saveTestDraft } from '../test-applications';
import { createTestCampaign } from '../test-campaigns';
import { createRectangle, createTestField } from '../test-fields';
import { registerPhone } from '../test-notifications';
import { LOSS_PATCH } from '../test-zones';
import type { Cluster } from './cluster';
import { sendUntilAcknowledged } from './write-load';

export type Scenario = Awaited<ReturnType<typeof prepareScenario>>;

export const PRODUCER_COUNT = 6;

const LONGITUDE = 32.81;
const SCENARIO_TABLES = [
  'profiles',
  'campaigns',
  'orphanFiles',
  'rateLimits',
  'imageryItems',
  'soilTiles',
  'checkedLocations',
] as const;

/**
 * Replaces the cluster's data with producers who each have a healthy field. `startWork` then gives
 * every job something to do.
 */
export async function prepareScenario(cluster: Cluster) {
  const { db, clock } = cluster.services;
  const today = clock.getToday();
  await resetCluster(cluster);
  addPass(cluster, addDays(today, -11), []);
  cluster.standIns.weather.setDaily({ time: [addDays(today, 1)], temperature_2m_max: [37] });

  const applicant = await createProducer(cluster, 0);
  const neighbors = await Promise.all(
    range(1, PRODUCER_COUNT).map((index) => createProducer(cluster, index)),
  );
  const draft = await saveTestDraft(applicant, { fieldIds: [applicant.fieldId] });
  const activity = await createTestActivity(applicant, applicant.fieldId, { date: today });
  await sendUntilAcknowledged(() => addTestPhoto(applicant, activity));
  await waitForIdleQueue(db);

  async function startWork() {
    const losses = range(PRODUCER_COUNT).map((index) => ({
      ...LOSS_PATCH,
      anchor: [LONGITUDE, getFieldLatitude(index)] satisfies [number, number],
    }));
    addPass(cluster, addDays(today, -2), losses);
    const newField = { ...buildField(cluster, PRODUCER_COUNT), id: randomUUID() };
    await sendUntilAcknowledged(() => createTestField(applicant, newField));
    await enqueueJob(db, 'sweepImagery', {});
    await startClimateCheck(cluster);
    await createTestCampaign(cluster, { validFrom: today, validTo: addDays(today, 30) });
    await sendUntilAcknowledged(() => applicant.api.submitApplication({ params: draft }));
    const photoId = randomUUID();
    await sendUntilAcknowledged(() => addTestPhoto(applicant, activity, { photoId }));
  }

  return { cluster, applicant, producers: [applicant, ...neighbors], startWork };
}

export async function startClimateCheck({ services: { db } }: Cluster) {
  await db.deleteFrom('checkedDays').execute();
  await enqueueJob(db, 'sweepAlerts', {});
}

export async function signUp({ createClient, messages }: Cluster, contact: string) {
  await createClient().requestCode({ body: { contact } });
  const code = messages.findLast(({ to }) => to === contact)?.text.match(/\d{6}/)?.[0] ?? '';
  const { token, profile } = await createClient().verifyCode({
    body: { contact, code, displayName: 'Producer', language: 'en' },
  });
  return { contact, token, profile, api: createClient(token) };
}

async function resetCluster({ services: { db, clock }, imagerySource, standIns }: Cluster) {
  // Keeps the schedule from starting the climate check before the fields exist.
  await db
    .insertInto('checkedDays')
    .values({ day: clock.getToday() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  imagerySource.clearScenes();
  await waitForIdleQueue(db);
  for (const table of SCENARIO_TABLES) await db.deleteFrom(table).execute();
  await deleteStoredWeather(db);
  standIns.s3.objects.clear();
}

async function createProducer(cluster: Cluster, index: number) {
  const producer = await signUp(cluster, `+90555000000${index}`);
  await producer.api.updatePushToggles({ body: { climate: true, zone: true, campaign: true } });
  const pushToken = await registerPhone(producer);
  const { id: fieldId } = await createTestField(producer, buildField(cluster, index));
  return { ...producer, pushToken, fieldId };
}

function buildField({ services: { clock } }: Cluster, index: number) {
  return {
    name: `Field ${index}`,
    crop: 'potato',
    irrigated: true,
    sowingDate: addDays(clock.getToday(), -60),
    polygon: createRectangle({ longitude: LONGITUDE, latitude: getFieldLatitude(index) }),
  };
}

function getFieldLatitude(index: number) {
  return 37.61 + index * 0.002;
}

function addPass({ imagerySource }: Cluster, day: string, patches: ScriptedScene['patches']) {
  const polygon = createRectangle({
    longitude: LONGITUDE,
    latitude: getFieldLatitude(PRODUCER_COUNT / 2),
  });
  imagerySource.addScene({ polygon, capturedAt: `${day}T08:40:00Z`, patches });
}
