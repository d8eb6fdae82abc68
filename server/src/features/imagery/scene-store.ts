import { createHash } from 'node:crypto';

import { addMonths, type CalendarDate } from '@farm/core/calendar/calendar-date';
import { chunk, sortBy, uniq } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Database, DatabaseTransaction } from '../../db/database';
import { enqueueFieldJob } from '../fields/field-jobs';
import {
  bumpFieldRevisions,
  bumpLockedFieldRevisions,
  lockFields,
} from '../fields/field-revisions';
import { buildSceneUpsert, type NewScene } from './scene-upsert';

const GRID_RETENTION_MONTHS = 24;
/** Bounds how long an owner's edit can wait for a field's row lock. */
const MAX_SCENES_PER_TRANSACTION = 1000;
/** The transactions lock different fields, so PostgreSQL runs them on separate cores. */
const MAX_CONCURRENT_TRANSACTIONS = 2;

interface StoreOptions {
  /** If true, the caller queues `updateZones`. Should it fail to, `sweepZones` does. */
  isZoneUpdateDeferred: boolean;
}

/**
 * Returns a function that resolves when its scenes are committed. Items share their fields' locks,
 * so one store runs at a time, and the scenes that arrive meanwhile are stored together in the next.
 */
export function createSceneWriter(db: Database, options: StoreOptions) {
  const limitStores = pLimit(1);
  const waitingScenes: NewScene[][] = [];
  let nextStore: Promise<void> | undefined;

  return (scenes: NewScene[]): Promise<void> => {
    waitingScenes.push(scenes);
    nextStore ??= limitStores(() => {
      nextStore = undefined;
      return storeScenes(db, waitingScenes.splice(0).flat(), options);
    });
    return nextStore;
  };
}

/** Stores each scene that beats the field's scene of that day, and queues `updateZones`. */
async function storeScenes(db: Database, scenes: NewScene[], options: StoreOptions) {
  const batches = chunk(sortBy(scenes, [({ target }) => target.id]), MAX_SCENES_PER_TRANSACTION);
  await pLimit(MAX_CONCURRENT_TRANSACTIONS).map(batches, (batch) =>
    db.transaction().execute((trx) => storeBatch(trx, batch, options)),
  );
}

async function storeBatch(
  trx: DatabaseTransaction,
  scenes: NewScene[],
  { isZoneUpdateDeferred }: StoreOptions,
) {
  const fieldIds = uniq(scenes.map(({ target }) => target.id));
  await lockFields(trx, fieldIds);
  const changedIds = new Set<string>();
  for (const source of new Set(scenes.map((scene) => scene.source))) {
    const sourceScenes = scenes.filter((scene) => scene.source === source);
    const { rows } = await buildSceneUpsert(source, sourceScenes).execute(trx);
    for (const { fieldId } of rows) changedIds.add(fieldId);
  }
  if (changedIds.size === 0) return;

  const changedFieldIds = fieldIds.filter((id) => changedIds.has(id));
  await bumpLockedFieldRevisions(trx, changedFieldIds);
  if (!isZoneUpdateDeferred) await enqueueZoneUpdate(trx, changedFieldIds);
}

/** Drops the pixels of scenes beyond the retention period. Their figures stay. */
export async function purgeExpiredGrids(db: Database, today: CalendarDate): Promise<void> {
  const expiredScenes = db
    .selectFrom('scenes')
    .select(['id', 'fieldId'])
    .where('grid', 'is not', null)
    .where('capturedAt', '<', addMonths(today, -GRID_RETENTION_MONTHS))
    .limit(MAX_SCENES_PER_TRANSACTION);

  for (;;) {
    const scenes = await expiredScenes.execute();
    if (scenes.length === 0) return;
    await db.transaction().execute(async (trx) => {
      const sceneIds = scenes.map((scene) => scene.id);
      await bumpFieldRevisions(
        trx,
        scenes.map((scene) => scene.fieldId),
      );
      await trx.updateTable('scenes').set({ grid: null }).where('id', 'in', sceneIds).execute();
    });
  }
}

/** The key merges the waiting jobs of scenes that are stored for the same fields. */
export async function enqueueZoneUpdate(
  trx: DatabaseTransaction,
  fieldIds: string[],
): Promise<void> {
  const digest = createHash('sha256').update(fieldIds.join()).digest('base64url');
  await enqueueFieldJob(trx, 'updateZones', fieldIds, { key: `updateZones:${digest}` });
}
