import { rejects } from 'node:assert/strict';

import type { JobName } from '@farm/server/jobs/job-payloads';
import { sql } from 'kysely';

import { waitForBlockedQuery } from '../database-locks';
import { createTestActivity } from '../test-activities';
import { waitUntil } from '../wait-until';
import { holdLocks, waitForRunningJobs } from './barriers';
import { type Cluster, DATABASE_POOL_SIZE, HARNESS_APPLICATION_NAME } from './cluster';
import type { Scenario } from './scenario';
import { startWriteLoad } from './write-load';

/**
 * Calls `startWork` once it is set up, and resolves when the fault is over. The cluster must have one
 * process of each role, so that no peer can hide a stuck one.
 */
export type InjectFault = (scenario: Scenario, startWork: () => void) => Promise<void>;

const IMAGE_FILE_PATTERN = /\.tif/;

/** Starts the scenario's work under a load of writes. Its jobs may be unfinished afterwards. */
export async function runUnderLoad(scenario: Scenario, injectFault: InjectFault = injectNoFault) {
  const load = startWriteLoad(scenario.producers, scenario.cluster.services.clock.getToday());
  let workStart = Promise.resolve();
  try {
    await injectFault(scenario, () => {
      workStart = scenario.startWork();
    });
    const faultEndMs = performance.now();
    await workStart;
    return { faultEndMs, acknowledgedWrites: await load.stop() };
  } finally {
    await load.stop();
  }
}

function injectNoFault(_scenario: Scenario, startWork: () => void) {
  startWork();
  return Promise.resolve();
}

export function killWorker({ cluster }: Scenario, startWork: () => void) {
  return interruptJobs(cluster, startWork, async () => {
    await cluster.addProcess('worker');
    await cluster.killOldestProcess('worker');
  });
}

export function killApi({ cluster }: Scenario, startWork: () => void) {
  // A write inserts into this table after it has inserted its activity and its points.
  return holdLocks(cluster, sql`lock table activity_writes in share mode`, async () => {
    startWork();
    await waitForBlockedQuery(cluster, DATABASE_POOL_SIZE);
    await cluster.addProcess('api');
    await cluster.killOldestProcess('api');
  });
}

export function cutConnections({ cluster }: Scenario, startWork: () => void) {
  return interruptJobs(cluster, startWork, async () => {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend'
        and application_name <> ${HARNESS_APPLICATION_NAME}
    `.execute(cluster.services.db);
  });
}

export async function hangProviders({ cluster, applicant }: Scenario, startWork: () => void) {
  const { imagery, weather, soil, sms, push, s3, mail } = cluster.standIns;
  const httpStandIns = Object.entries({ imagery, weather, soil, sms, push, s3 });
  mail.setHanging(true);
  const hangingRequests = httpStandIns.map(([name, standIn]) => {
    // The catalogue answers, so that the pass starts and then hangs on its files.
    const urlPattern = standIn === imagery ? IMAGE_FILE_PATTERN : /./;
    standIn.requestUrls.length = 0;
    standIn.setFault({ kind: 'hang', urlPattern });
    return waitUntil(`a request to ${name} hangs`, () =>
      standIn.requestUrls.some((url) => urlPattern.test(url)),
    );
  });

  startWork();
  const codeFailures = ['+905550000099', 'producer@example.com'].map((contact) =>
    rejects(applicant.api.requestCode({ body: { contact } }), /codeDeliveryFailed/),
  );
  const analysis = applicant.api.getFieldAnalysis({ params: { id: applicant.fieldId }, query: {} });
  await Promise.all([...hangingRequests, ...codeFailures, Promise.allSettled([analysis])]);
  // With no retry, because a text write needs no provider.
  await createTestActivity(applicant, applicant.fieldId, {
    date: cluster.services.clock.getToday(),
  });

  mail.setHanging(false);
  for (const [, standIn] of httpStandIns) standIn.setFault(undefined);
}

/** Calls `interrupt` while a pass, a history, the climate check and a campaign are unfinished. */
function interruptJobs(cluster: Cluster, startWork: () => void, interrupt: () => Promise<void>) {
  const names: JobName[] = [
    'readImageryItem',
    'readFieldHistories',
    'checkClimate',
    'announceCampaigns',
  ];
  return holdLocks(cluster, sql`lock table scenes, notifications in share mode`, async () => {
    startWork();
    await waitForRunningJobs(cluster, names);
    await waitForBlockedQuery(cluster, names.length);
    await interrupt();
  });
}
