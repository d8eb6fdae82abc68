import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { ProblemError } from '../../http/problem-error';

export async function assertDatabaseReachable(db: Database): Promise<void> {
  try {
    await sql`select`.execute(db);
  } catch (cause) {
    throw new ProblemError('serviceUnavailable', 'The database is unreachable', { cause });
  }
}
