import { sql } from 'kysely';
import pLimit from 'p-limit';

import type { Database, DatabaseTransaction } from '../../db/database';
import { decodeNdviGrid, decodeSceneGrid } from '../../raster/scene-grid-codec';
import type { BankClock, Services } from '../../services';
import { bumpLockedFieldRevisions, lockFields } from '../fields/field-revisions';
import { announceNewZones } from './announce-zones';
import { hasAnyDrop, type ReadyScene } from './drops';
import { claimEditedFields, claimOutdatedFields, type OutdatedField } from './outdated-fields';
import { readReplayInputs, readSeasonsByFieldId, type ReplayInput } from './replay-inputs';
import { enqueueDueCauses, requestCauses } from './update-causes';
import { areRecordsEqual, recomputeRecords } from './zone-records';
import {
  closeExpiredZones,
  deleteZonesOutOfBounds,
  type Replacement,
  replaceRecords,
} from './zone-writes';

/** Bounds a batch's grids in memory, and the time for which its fields stay locked. */
const MAX_BATCH_AREA_HA = 2000;
/** With two, PostgreSQL reads one batch while this process computes the other. */
const BATCH_CONCURRENCY = 2;

export async function updateZones(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  fieldIds: string[],
): Promise<void> {
  const batches = await splitByArea(db, fieldIds);
  await pLimit(BATCH_CONCURRENCY).map(batches, (batch) =>
    db.transaction().execute((trx) => updateBatch(trx, batch, clock)),
  );
}

async function splitByArea(db: Database, fieldIds: string[]): Promise<string[][]> {
  const { rows } = await sql<{ fieldIds: string[] }>`
    select json_agg(id) as field_ids
    from (
      select id, sum(area_ha) over (order by id) as cumulative_area_ha
      from fields where id = any(${fieldIds})
    ) as areas
    group by floor(cumulative_area_ha / ${MAX_BATCH_AREA_HA})
  `.execute(db);
  return rows.map((row) => row.fieldIds);
}

/** Everything is read under the fields' locks, so no redraw, deletion or new scene can interleave. */
async function updateBatch(trx: DatabaseTransaction, fieldIds: string[], clock: BankClock) {
  await lockFields(trx, fieldIds);
  const editedFieldIds = await claimEditedFields(trx, fieldIds);
  const outdatedFields = await claimOutdatedFields(trx, fieldIds, editedFieldIds);

  const replacements = await replayFields(trx, outdatedFields);
  await replaceRecords(trx, replacements);
  const trimmedFieldIds = await deleteZonesOutOfBounds(trx, editedFieldIds);
  const expiredFieldIds = await closeExpiredZones(trx, fieldIds, clock.getToday());

  const replacedFieldIds = replacements.map(({ fieldId }) => fieldId);
  await bumpLockedFieldRevisions(trx, [
    ...replacedFieldIds,
    ...trimmedFieldIds,
    ...expiredFieldIds,
  ]);
  await requestCauses(trx, editedFieldIds);
  await enqueueDueCauses(trx, [...replacedFieldIds, ...editedFieldIds]);
  await announceNewZones(trx, replacements, clock);
}

/** Returns a replacement for each field whose zones or drops changed. */
async function replayFields(
  trx: DatabaseTransaction,
  fields: OutdatedField[],
): Promise<Replacement[]> {
  // Most fields come through a pass with no drop and no zone, and their seasons need not be read.
  const inputs = (await readReplayInputs(trx, fields)).filter(
    ({ stored, scenes }) =>
      stored.zones.length > 0 ||
      stored.drops.length > 0 ||
      hasAnyDrop(scenes.map(({ grid }) => decodeNdviGrid(grid))),
  );
  const seasonsByFieldId = await readSeasonsByFieldId(
    trx,
    inputs.map(({ field }) => field.fieldId),
  );
  return inputs.flatMap(({ field, scenes, stored }) => {
    const { fieldId, startDate, epsg } = field;
    const seasons = seasonsByFieldId.get(fieldId) ?? [];
    const history = { startDate, scenes: decodeScenes(scenes), seasons, epsg };
    const recomputed = recomputeRecords(stored, history);
    return areRecordsEqual(stored, recomputed) ? [] : [{ ...field, stored, recomputed }];
  });
}

function decodeScenes(scenes: ReplayInput['scenes']): ReadyScene[] {
  return scenes.map(({ id, capturedAt, grid }) => ({
    id,
    capturedAt,
    grid: decodeSceneGrid(grid),
  }));
}
