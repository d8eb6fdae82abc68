import { addDays } from '@farm/core/calendar/calendar-date';
import { computeBounds } from '@farm/core/geometry/bounds';

import type { Database, DatabaseTransaction } from '../../db/database';
import { enqueueJob } from '../../jobs/enqueue-job';
import { mergeBounds, toBoundingBox } from './bounding-box';
import { rasterizeFields } from './field-grids';
import { chargeHistoryBudget, isHistoryBudgetSpent } from './history-limits';
import {
  claimHistoryStep,
  completeHistoryStep,
  type HistoryPhase,
  type HistoryStep,
  postponeHistoryStep,
} from './history-queue';
import type { ImageryItem } from './imagery-provider';
import { JOB_PRIORITIES, queueItems } from './item-queue';
import { type ImageryServices, readScenes } from './read-scenes';
import { enqueueZoneUpdate } from './scene-store';
import { registerAreas, SEARCH_OVERLAP_MS } from './search-areas';

const JOB_NAMES = { recent: 'readFieldHistories', older: 'readOlderHistories' } as const;
const FIRST_RETRY_DELAY_SECONDS = 5;
const MAX_RETRY_DELAY_SECONDS = 10 * 60;

export async function enqueueHistoryJob(db: Database, phase: HistoryPhase): Promise<void> {
  const name = JOB_NAMES[phase];
  await enqueueJob(db, name, {}, { key: name, priority: JOB_PRIORITIES.history });
}

/** Reads one step for one group of fields. The job queues itself until no step is due. */
export async function readNextHistoryStep(
  services: ImageryServices,
  phase: HistoryPhase,
): Promise<void> {
  const { db, clock, log } = services;
  if (phase === 'older' && (await isHistoryBudgetSpent(services))) return;
  const step = await claimHistoryStep(db, phase, clock.getToday());
  if (!step) return;
  // Queued before the reading, so that a free worker takes the next group meanwhile.
  await enqueueHistoryJob(db, phase);
  const fieldIds = step.fields.map((field) => field.id);
  if (fieldIds.length === 0) return;

  try {
    const { bytesRead, failures } = await readStepScenes(services, step);
    if (phase === 'older') await chargeHistoryBudget(services, bytesRead);
    for (const { item, error } of failures) {
      log.warn({ err: error, itemId: item.id }, 'Imagery item failed, and is queued for a retry');
    }
    await db.transaction().execute(async (trx) => {
      await completeHistoryStep(trx, step, clock.getToday());
      await queueFailedItems(
        trx,
        failures.map(({ item }) => item),
        clock.now(),
      );
      await enqueueZoneUpdate(trx, fieldIds);
      await enqueueHistoryJob(trx, 'older');
    });
  } catch (error) {
    log.error({ err: error, fieldCount: step.fields.length }, 'Imagery history step failed');
    await scheduleRetry(db, step, phase);
  }
}

async function readStepScenes(services: ImageryServices, { fields, from, until }: HistoryStep) {
  const { db, clock, imagery } = services;
  const bounds = mergeBounds(fields.map((field) => computeBounds(field.polygon)));
  // Registered before the search, so that the sweep finds whatever is listed after it.
  if (until === null) await registerAreas(db, bounds, clock.now());

  // The spare day at each end covers every time zone's offset from UTC.
  const items = await imagery.searchItems({
    bbox: toBoundingBox(bounds),
    from: new Date(addDays(from, -1)),
    to: until === null ? clock.now() : new Date(addDays(until, 1)),
  });
  return readScenes(services, {
    items,
    fields: await rasterizeFields(
      db,
      fields,
      items.map((item) => item.window),
    ),
    origin: 'history',
    // A step's scenes are compared only when it is complete.
    isZoneUpdateDeferred: true,
    needsDay: ({ historyStart, historyReadFrom }, day) =>
      day >= from && day >= historyStart && (historyReadFrom === null || day < historyReadFrom),
  });
}

/**
 * The sweep skips a known item. One that it has yet to find is therefore queued as a pass, so that
 * the zones which it raises in neighbouring fields notify their owners.
 */
async function queueFailedItems(trx: DatabaseTransaction, items: ImageryItem[], now: Date) {
  const recentItems = items.filter(
    ({ capturedAt }) => now.getTime() - capturedAt.getTime() <= SEARCH_OVERLAP_MS,
  );
  await queueItems(trx, recentItems, 'pass');
  await queueItems(trx, items, 'history');
}

async function scheduleRetry(db: Database, step: HistoryStep, phase: HistoryPhase) {
  const failureCount = Math.min(...step.fields.map((field) => field.historyFailureCount));
  const delaySeconds = Math.min(
    FIRST_RETRY_DELAY_SECONDS * 2 ** failureCount,
    MAX_RETRY_DELAY_SECONDS,
  );
  await db.transaction().execute(async (trx) => {
    await postponeHistoryStep(trx, step, delaySeconds);
    // With the phase's key, this job would replace one that is due now.
    await enqueueJob(trx, JOB_NAMES[phase], {}, { delaySeconds, priority: JOB_PRIORITIES.history });
  });
}
