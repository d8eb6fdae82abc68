import { chunk } from 'es-toolkit';

import type { Database } from '../../db/database';
import type { Jobs } from '../../jobs/job';
import type { Services } from '../../services';
import {
  enqueueFieldJob,
  type FieldJobName,
  purgeAbandonedBatches,
  runFieldJob,
} from '../fields/field-jobs';
import { findFieldsAwaitingCause, findFieldsAwaitingUpdate } from './outdated-fields';
import { type CauseServices, updateZoneCauses } from './update-causes';
import { updateZones } from './update-zones';

const MAX_FIELDS_PER_SWEEP = 100_000;
const FIELDS_PER_JOB = 1000;
/** Behind the jobs for scenes that have just arrived. */
const SWEPT_JOB_PRIORITY = 1;

export function createZoneJobs(services: CauseServices): Jobs<FieldJobName | 'sweepZones'> {
  const { db } = services;
  return {
    updateZones: {
      pool: 'zones',
      run: (payload) => runFieldJob(db, payload, (fieldIds) => updateZones(services, fieldIds)),
    },
    updateZoneCauses: {
      pool: 'weather',
      run: (payload) =>
        runFieldJob(db, payload, (fieldIds) => updateZoneCauses(services, fieldIds)),
    },
    sweepZones: { pool: 'general', schedule: '*/5 * * * *', run: () => sweepZones(services) },
  };
}

async function sweepZones({ db, clock }: Pick<Services, 'db' | 'clock'>) {
  await purgeAbandonedBatches(db);
  const outdatedFieldIds = await findFieldsAwaitingUpdate(
    db,
    clock.getToday(),
    MAX_FIELDS_PER_SWEEP,
  );
  await enqueueInChunks(db, 'updateZones', outdatedFieldIds);
  await enqueueInChunks(
    db,
    'updateZoneCauses',
    await findFieldsAwaitingCause(db, MAX_FIELDS_PER_SWEEP),
  );
}

/** The keys make these jobs replace the previous sweep's waiting ones, so no backlog piles up. */
async function enqueueInChunks(db: Database, name: FieldJobName, fieldIds: string[]) {
  for (const [index, chunkIds] of chunk(fieldIds, FIELDS_PER_JOB).entries()) {
    const options = { key: `sweepZones:${name}:${index}`, priority: SWEPT_JOB_PRIORITY };
    await db.transaction().execute((trx) => enqueueFieldJob(trx, name, chunkIds, options));
  }
}
