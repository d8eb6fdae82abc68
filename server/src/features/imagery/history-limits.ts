import { addDays, addMonths, type CalendarDate } from '@farm/core/calendar/calendar-date';
import { sql } from 'kysely';

import type { Services } from '../../services';

const MIN_HISTORY_MONTHS = 12;
const MAX_HISTORY_MONTHS = 24;
/** Nine passes or more, which nearly always include a clear one. */
const RECENT_HISTORY_DAYS = 45;
const BYTES_PER_GB = 1e9;

/** The first day of the history of a row of `fields`: 12 months back or its sowing date. */
export function buildHistoryStart(today: CalendarDate) {
  return sql<CalendarDate>`greatest(
    ${addMonths(today, -MAX_HISTORY_MONTHS)}::date,
    least(
      ${addMonths(today, -MIN_HISTORY_MONTHS)}::date,
      (select sowing_date from seasons where field_id = fields.id order by start_date desc limit 1)
    )
  )`;
}

/** History from this day on is read at once, whatever the budget. */
export function getRecentHistoryStart(today: CalendarDate): CalendarDate {
  return addDays(today, -RECENT_HISTORY_DAYS);
}

export async function isHistoryBudgetSpent({
  db,
  clock,
  settings,
}: Pick<Services, 'db' | 'clock' | 'settings'>): Promise<boolean> {
  const downloads = await db
    .selectFrom('historyDownloads')
    .select('byteCount')
    .where('day', '=', clock.getToday())
    .executeTakeFirst();
  return (downloads?.byteCount ?? 0) >= settings.IMAGERY_HISTORY_GB_PER_DAY * BYTES_PER_GB;
}

export async function chargeHistoryBudget(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  byteCount: number,
): Promise<void> {
  await sql`
    insert into history_downloads (day, byte_count) values (${clock.getToday()}, ${byteCount})
    on conflict (day) do update set byte_count = history_downloads.byte_count + excluded.byte_count
  `.execute(db);
}
