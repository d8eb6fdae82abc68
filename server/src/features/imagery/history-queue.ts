import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { Polygon } from '@farm/core/geometry/polygon';
import { sortBy } from 'es-toolkit';
import { type RawBuilder, sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import { bumpFieldRevisions, lockFields } from '../fields/field-revisions';
import { forceIndexLookups } from './bounding-box';
import { type ImageryField, selectImageryFields } from './field-grids';
import { buildHistoryStart, getRecentHistoryStart } from './history-limits';

/** Short enough for a full group to finish within `CLAIM_TIMEOUT_SECONDS`. */
const OLDER_STEP_DAYS = 180;
/** The rest of a 12-month history, which saves a single field a search and a zone replay. */
const SINGLE_FIELD_STEP_DAYS = 330;
/** About the side of a GeoTIFF block, which is 10 km. */
const GROUP_RADIUS_DEGREES = 0.1;
const MAX_GROUP_SIZE = 2000;
/** After this, the fields of a step that never finished are claimed again. */
const CLAIM_TIMEOUT_SECONDS = 5 * 60;

/** A history's first step is `recent`, and every later one is `older`. */
export type HistoryPhase = 'recent' | 'older';

const PHASE_CONDITIONS: Record<HistoryPhase, RawBuilder<boolean>> = {
  recent: sql`history_read_from is null`,
  older: sql`history_read_from is not null`,
};

interface HistoryField extends ImageryField {
  polygon: Polygon;
  historyStart: CalendarDate;
  historyReadFrom: CalendarDate | null;
  historyFailureCount: number;
}

/** Neighbouring fields, and the days to read for them. */
export interface HistoryStep {
  fields: HistoryField[];
  from: CalendarDate;
  /** Exclusive. Null when the step reaches the present. */
  until: CalendarDate | null;
}

/** Claims the due field whose unread days are the newest, together with its due neighbours. */
export function claimHistoryStep(
  db: Database,
  phase: HistoryPhase,
  today: CalendarDate,
): Promise<HistoryStep | undefined> {
  return db.transaction().execute(async (trx) => {
    // Concurrent claims would split one neighbourhood, and each would fetch the same blocks.
    await sql`select pg_advisory_xact_lock(hashtext(${`claimHistoryStep:${phase}`}))`.execute(trx);
    await forceIndexLookups(trx);
    const dueFields = trx
      .selectFrom('fieldImagery')
      .innerJoin('fields', 'fields.id', 'fieldImagery.fieldId')
      .where('historyDueAt', '<=', sql<Date>`now()`)
      .where(PHASE_CONDITIONS[phase]);
    const first = await dueFields
      .select(['historyReadFrom', 'bounds'])
      .orderBy('historyReadFrom', 'desc')
      .orderBy('historyDueAt')
      .limit(1)
      .executeTakeFirst();
    if (!first) return undefined;

    const center = sql`center(${first.bounds}::box)`;
    const getStepStart = (olderDayCount: number) =>
      first.historyReadFrom === null
        ? getRecentHistoryStart(today)
        : addDays(first.historyReadFrom, -olderDayCount);
    const groupFrom = getStepStart(OLDER_STEP_DAYS);
    const group = await dueFields
      .select('fields.id')
      .where(sql<boolean>`bounds && box(circle(${center}, ${GROUP_RADIUS_DEGREES}))`)
      .where((eb) => eb('historyReadFrom', 'is', null).or('historyReadFrom', '>', groupFrom))
      .orderBy(sql`bounds <-> ${center}`)
      .limit(MAX_GROUP_SIZE)
      .execute();
    const fieldIds = group.map((field) => field.id);
    const from = fieldIds.length === 1 ? getStepStart(SINGLE_FIELD_STEP_DAYS) : groupFrom;
    const fields = await claimFields(trx, fieldIds, phase, today);
    // Not taken from `first`: a field with newer unread days may have become due since that query.
    const until = sortBy(fields, ['historyReadFrom']).at(-1)?.historyReadFrom ?? null;
    return { fields, from, until };
  });
}

/**
 * Records the step's progress, and marks its scenes as changed, because only now can they be
 * compared. A history is complete when it has reached its present start.
 */
export async function completeHistoryStep(
  trx: DatabaseTransaction,
  { fields, from }: HistoryStep,
  today: CalendarDate,
): Promise<void> {
  await bumpFieldRevisions(
    trx,
    fields.map((field) => field.id),
  );
  const readFrom = sql`least(history_read_from, greatest(${from}::date, claimed.history_start))`;
  const firstSceneDay = sql`(
    select min(captured_at) from scenes
    where scenes.field_id = fields.id
      and captured_at >= ${readFrom} and captured_at < coalesce(history_read_from, 'infinity')
  )`;
  await updateClaimedFields(
    trx,
    fields,
    sql`
      history_read_from = ${readFrom},
      history_due_at = case when ${readFrom} > ${buildHistoryStart(today)} then now() end,
      history_failure_count = 0,
      scenes_changed_from = least(scenes_changed_from, ${firstSceneDay})`,
  );
}

export async function postponeHistoryStep(
  trx: DatabaseTransaction,
  { fields }: HistoryStep,
  delaySeconds: number,
): Promise<void> {
  await lockFields(
    trx,
    fields.map((field) => field.id),
  );
  await updateClaimedFields(
    trx,
    fields,
    sql`
      history_due_at = now() + make_interval(secs => ${delaySeconds}),
      history_failure_count = history_failure_count + 1`,
  );
}

/** Makes every failed history due at once. It skips locked rows, so it cannot deadlock. */
export async function resumeFailedHistories(db: Database): Promise<void> {
  await sql`
    update field_imagery set history_due_at = now()
    where field_id in (
      select field_id from field_imagery where history_failure_count > 0
      for no key update skip locked
    )
  `.execute(db);
}

async function claimFields(
  trx: DatabaseTransaction,
  fieldIds: string[],
  phase: HistoryPhase,
  today: CalendarDate,
) {
  await lockFields(trx, fieldIds);
  const fields = await selectImageryFields(trx)
    .select(sql<Polygon>`polygon`.as('polygon'))
    .select([buildHistoryStart(today).as('historyStart'), 'historyReadFrom', 'historyFailureCount'])
    .where('fields.id', '=', sql<string>`any(${fieldIds})`)
    // A redraw that committed during the wait for the lock has moved its field back to `recent`.
    .where(PHASE_CONDITIONS[phase])
    .execute();
  const expiry = sql`history_due_at = now() + make_interval(secs => ${CLAIM_TIMEOUT_SECONDS})`;
  await updateClaimedFields(trx, fields, expiry);
  return fields;
}

/** Leaves out a field that was redrawn since the claim, because its history has started anew. */
async function updateClaimedFields(
  trx: DatabaseTransaction,
  fields: HistoryField[],
  assignments: RawBuilder<unknown>,
) {
  await sql`
    update field_imagery set ${assignments}
    from unnest(
      ${fields.map((field) => field.id)}::uuid[],
      ${fields.map((field) => field.boundaryVersion)}::integer[],
      ${fields.map((field) => field.historyStart)}::date[]
    ) as claimed (id, boundary_version, history_start)
    join fields using (id, boundary_version)
    where field_imagery.field_id = fields.id
  `.execute(trx);
}
