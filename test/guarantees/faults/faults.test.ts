import { enqueueFieldJob } from '@farm/server/features/fields/field-jobs';
import { createWorkerJobs } from '@farm/server/worker';
import { countBy, difference } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { waitForIdleQueue } from '../../../dev/job-controls';
import { holdLocks } from '../../support/cluster/barriers';
import { type Cluster, DATABASE_POOL_SIZE, startCluster } from '../../support/cluster/cluster';
import {
  cutConnections,
  hangProviders,
  killApi,
  killWorker,
  runUnderLoad,
} from '../../support/cluster/faults';
import { readResults, readStoredWrites } from '../../support/cluster/results';
import {
  prepareScenario,
  PRODUCER_COUNT,
  type Scenario,
  signUp,
  startClimateCheck,
} from '../../support/cluster/scenario';
import { waitForBlockedQuery } from '../../support/database-locks';
import { createTestActivity } from '../../support/test-activities';
import { waitUntil } from '../../support/wait-until';
import { disableSchedules, endRunningJobs, finishWork } from './finish-work';
import { loseJobs } from './lose-jobs';

type LoadRun = Awaited<ReturnType<typeof runUnderLoad>>;

const BACKLOG_JOB_COUNT = 20;

let cluster: Cluster;
let expectedResults: Awaited<ReturnType<typeof readResults>>;
beforeAll(async () => {
  cluster = await startCluster();
  await disableSchedules(cluster);
  const scenario = await prepareScenario(cluster);
  await runUnderLoad(scenario);
  await finishWork(cluster);
  expectedResults = await readResults(scenario);
});
afterAll(() => cluster.stop());

async function expectUnchangedResults(scenario: Scenario, { acknowledgedWrites }: LoadRun) {
  await finishWork(cluster);

  expect(await readStoredWrites(cluster)).toEqual(acknowledgedWrites);
  expect(await readResults(scenario)).toEqual(expectedResults);
}

/** Locks every field as a pass does, until zone jobs and writes fill their pools waiting for it. */
async function runBehindBacklog({ producers }: Scenario, action: () => Promise<void>) {
  const { db, clock } = cluster.services;
  const fieldIds = producers.map(({ fieldId }) => fieldId);
  let writes: Promise<unknown>[] = [];
  await holdLocks(cluster, sql`select from fields order by id for no key update`, async () => {
    // A further write would fail if `action` outlasted the pool's connection timeout.
    writes = producers
      .slice(0, DATABASE_POOL_SIZE)
      .map((producer) =>
        createTestActivity(producer, producer.fieldId, { date: clock.getToday() }),
      );
    await waitForBlockedQuery(cluster, DATABASE_POOL_SIZE);
    for (let count = 0; count < BACKLOG_JOB_COUNT; count++) {
      await db.transaction().execute((trx) => enqueueFieldJob(trx, 'updateZones', fieldIds));
    }
    await waitForBlockedQuery(cluster, 2 * DATABASE_POOL_SIZE);
    await action();
  });
  await Promise.all(writes);
}

test('with no fault, one API process and one worker do each piece of work once', () => {
  const { scenes, zones, notifications, pushTitles } = expectedResults;
  const fieldCount = PRODUCER_COUNT + 1;

  expect(scenes).toHaveLength(2 * fieldCount);
  expect(zones).toHaveLength(PRODUCER_COUNT);
  expect(countBy(notifications, ({ kind }) => kind)).toEqual({
    climate: fieldCount,
    zone: PRODUCER_COUNT,
    campaign: PRODUCER_COUNT,
  });
  expect(pushTitles.flat()).toHaveLength(3 * PRODUCER_COUNT);
  expect(expectedResults).toMatchObject({
    archivedStatuses: ['submitted'],
    leakedPhotoKeys: [],
  });
});

describe('after a worker is killed in mid-pass', () => {
  let scenario: Scenario;
  let run: LoadRun;
  beforeAll(async () => {
    scenario = await prepareScenario(cluster);
    run = await runUnderLoad(scenario, killWorker);
  });

  test('another worker finishes the pass without the imagery sweep', async () => {
    await endRunningJobs(cluster);
    await waitForIdleQueue(cluster.services.db);

    expect((await readResults(scenario)).zones).toHaveLength(PRODUCER_COUNT);
  });

  test('nothing is lost or doubled', () => expectUnchangedResults(scenario, run));
});

test.each([
  ['an API process killed in mid-write', killApi],
  ['cut database connections', cutConnections],
  ['hanging providers', hangProviders],
])('nothing is lost or doubled by %s', async (_name, injectFault) => {
  const scenario = await prepareScenario(cluster);

  await expectUnchangedResults(scenario, await runUnderLoad(scenario, injectFault));
});

test('the sweeps find the work of every lost job, but for the hourly purges', async () => {
  const scenario = await prepareScenario(cluster);

  const lostNames = await loseJobs(cluster, async (restoreLostNames) => {
    await runUnderLoad(scenario);
    await finishWork(cluster, restoreLostNames);
  });

  const hourlyNames = ['purgeExpiredCredentials', 'purgeNotifications'];
  const allNames = Object.keys(createWorkerJobs(cluster.services));
  expect(difference(allNames, [...lostNames, ...hourlyNames])).toEqual([]);
  expect(await readResults(scenario)).toEqual(expectedResults);
});

test('a producer signs in by code behind a backlog of imagery', async () => {
  await runBehindBacklog(await prepareScenario(cluster), async () => {
    const { profile } = await signUp(cluster, '+905550000099');

    expect(profile.phone).toBe('+905550000099');
  });
});

test('an alert is pushed behind a backlog of imagery', async () => {
  const scenario = await prepareScenario(cluster);
  const listPushes = () => cluster.standIns.push.listMessages(scenario.applicant.pushToken);

  await runBehindBacklog(scenario, async () => {
    await startClimateCheck(cluster);
    await waitUntil('a push arrives', () => listPushes().length > 0);

    expect(listPushes()).toMatchObject([{ title: 'Heat alert' }]);
  });
});

// Last, because the faults need one process of each role.
test('two API processes and two workers give the same results as one of each', async () => {
  await Promise.all([cluster.addProcess('api'), cluster.addProcess('worker')]);
  const scenario = await prepareScenario(cluster);

  await expectUnchangedResults(scenario, await runUnderLoad(scenario));
});
