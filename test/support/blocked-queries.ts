import type { Database } from '@farm/server/db/database';
import { sql } from 'kysely';

/** The number of queries on the database that are waiting for a lock. */
export async function countBlockedQueries(db: Database): Promise<number> {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(db);
  return rows.length;
}
