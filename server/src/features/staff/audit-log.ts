import type { Page } from '@farm/core/api/route';
import type { AuditEntry, auditQuerySchema } from '@farm/core/staff/audit-schemas';
import { z } from 'zod';

import type { DatabaseTransaction } from '../../db/database';
import { buildDayEnd, buildDayStart } from '../../db/day-bounds';
import { createPage, cursorInstantSchema, parseCursor } from '../../http/pagination';
import type { Services } from '../../services';

interface AuditEvent extends Pick<AuditEntry, 'staffId' | 'action' | 'targetId'> {
  /** An entry can never be erased, so this holds no producer's id, data or free text about them. */
  details?: AuditEntry['details'];
}

const sortKeySchema = z.tuple([cursorInstantSchema, z.int()]);

/** Runs in the transaction of the audited action, so that neither commits without the other. */
export async function recordAuditEntry(
  trx: DatabaseTransaction,
  { staffId, action, targetId, details = {} }: AuditEvent,
  now: Date,
): Promise<void> {
  await trx
    .insertInto('auditEntries')
    .values({ at: now, staffId, action, targetId, details: JSON.stringify(details) })
    .execute();
}

export async function listAuditEntries(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  { limit, cursor, action, staffId, targetId, from, to }: z.output<typeof auditQuerySchema>,
): Promise<Page<AuditEntry>> {
  let query = db
    .selectFrom('auditEntries as entries')
    .leftJoin('staffMembers', 'staffMembers.id', 'entries.staffId')
    .selectAll('entries')
    .select('email as staffEmail')
    .orderBy('at', 'desc')
    .orderBy('entries.id', 'desc')
    .limit(limit + 1);
  if (action) query = query.where('action', '=', action);
  if (staffId) query = query.where('staffId', '=', staffId);
  if (targetId) query = query.where('targetId', '=', targetId);
  if (from) query = query.where('at', '>=', buildDayStart(from, settings.TIME_ZONE));
  if (to) query = query.where('at', '<', buildDayEnd(to, settings.TIME_ZONE));
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) {
    query = query.where((eb) => eb(eb.refTuple('at', 'entries.id'), '<', eb.tuple(...sortKey)));
  }

  const rows = await query.$narrowType<Pick<AuditEntry, 'action' | 'details'>>().execute();
  const entries = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return createPage(entries, limit, ({ at, id }) => [at, id]);
}
