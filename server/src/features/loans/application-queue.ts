import { idSchema, type Page, type PageQuery } from '@farm/core/api/route';
import type { QueueEntry, QueueFilter, StaffApplication } from '@farm/core/loans/staff-schemas';
import type { NotNull } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { buildDayEnd, buildDayStart } from '../../db/day-bounds';
import { createPage, cursorInstantSchema, parseCursor } from '../../http/pagination';
import { createNotFoundError } from '../../http/problem-error';
import type { Services } from '../../services';
import { summarizePoints } from '../score/point-history';
import { readApplicant, readApplicantScore } from './applicant';
import { selectApplications, toApplication } from './application-store';
import { buildSearchCondition } from './search-terms';

const sortKeySchema = z.tuple([cursorInstantSchema, idSchema]);

export async function searchApplications(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  { search, status, campaignId, submittedFrom, submittedTo, order }: QueueFilter,
  { limit, cursor }: PageQuery,
): Promise<Page<QueueEntry>> {
  let query = selectSubmittedApplications(db)
    .orderBy('submittedAt', order)
    .orderBy('id', order)
    .limit(limit + 1);
  if (search) query = query.where(buildSearchCondition(settings, search));
  if (status) query = query.where('status', '=', status);
  if (campaignId) query = query.where('campaignId', '=', campaignId);
  if (submittedFrom)
    query = query.where('submittedAt', '>=', buildDayStart(submittedFrom, settings.TIME_ZONE));
  if (submittedTo)
    query = query.where('submittedAt', '<', buildDayEnd(submittedTo, settings.TIME_ZONE));
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) {
    const operator = order === 'asc' ? '>' : '<';
    query = query.where((eb) =>
      eb(eb.refTuple('submittedAt', 'id'), operator, eb.tuple(...sortKey)),
    );
  }

  const entries = (await query.execute()).map((row) => ({
    ...toApplication(row),
    submittedAt: row.submittedAt.toISOString(),
    applicant: row.submission.applicant,
    tier: row.submission.tier,
  }));
  return createPage(entries, limit, ({ submittedAt, id }) => [submittedAt, id]);
}

/** Throws `notFound` for an application that was never submitted, which staff may not see. */
export function readSubmittedApplication(db: Database, id: string) {
  return selectSubmittedApplications(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('application', id));
}

export async function readStaffApplication(db: Database, id: string): Promise<StaffApplication> {
  const stored = await readSubmittedApplication(db, id);
  const { nationalId, ...application } = toApplication(stored);
  return {
    ...application,
    declaredNationalId: nationalId,
    submittedAt: stored.submittedAt.toISOString(),
    submission: stored.submission,
    applicant: await readApplicant(db, stored.ownerId),
    score: {
      ...(await readApplicantScore(db, stored.ownerId)),
      summary: await summarizePoints(db, stored.ownerId),
    },
  };
}

function selectSubmittedApplications(db: Database) {
  return selectApplications(db)
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: NotNull; submission: NotNull }>();
}
