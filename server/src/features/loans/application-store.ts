import type { Page, PageQuery } from '@farm/core/api/route';
import type { Campaign } from '@farm/core/campaigns/schemas';
import type { FullSubmission, LoanApplication } from '@farm/core/loans/schemas';
import { toLira } from '@farm/core/money/money';
import { mapValues, pick } from 'es-toolkit';
import { type InferResult, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { createPage, parseCursor } from '../../http/pagination';
import { createNotFoundError } from '../../http/problem-error';

export type StoredApplication = InferResult<ReturnType<typeof selectApplications>>[number];

const sortKeySchema = z.tuple([z.int()]);

/** Applications with their history. The caller adds the filter. */
export function selectApplications(db: Database) {
  return db.selectFrom('applications').select([
    'id',
    'ownerId',
    'referenceNumber',
    'campaignId',
    'status',
    'amountKurus',
    'purpose',
    'termMonths',
    'repaymentPlan',
    'fieldIds',
    'encryptedNationalId',
    'maskedNationalId',
    'consentAt',
    'submittedAt',
    'updatedAt',
    sql<LoanApplication['consentText']>`consent_text`.as('consentText'),
    sql<LoanApplication['submission']>`submission`.as('submission'),
    sql<Campaign['texts'] | null>`coalesce(
      submission -> 'terms' -> 'texts',
      (select texts from campaigns where campaigns.id = campaign_id)
    )`.as('campaignTexts'),
    // The enum's order is the order of events, also when two have the same time.
    sql<LoanApplication['history']>`(
      select json_agg(json_build_object('status', status, 'at', at, 'reason', reason) order by status)
      from application_events
      where application_id = applications.id
    )`.as('history'),
  ]);
}

export function findOwnedApplication(db: Database, ownerId: string, id: string) {
  return selectOwnedApplications(db, ownerId).where('id', '=', id).executeTakeFirst();
}

/** Throws `notFound` unless the application exists and belongs to `ownerId`. */
export async function readOwnedApplication(
  db: Database,
  ownerId: string,
  id: string,
): Promise<StoredApplication> {
  const application = await findOwnedApplication(db, ownerId, id);
  if (!application) throw createNotFoundError('application', id);
  return application;
}

/** Throws `notFound` unless the application belongs to `ownerId` and was submitted. */
export function readFullSubmission(
  db: Database,
  ownerId: string,
  id: string,
): Promise<FullSubmission> {
  return db
    .selectFrom('applications')
    .select(['submission', 'records'])
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .where('submittedAt', 'is not', null)
    .$castTo<FullSubmission>()
    .executeTakeFirstOrThrow(() => createNotFoundError('submitted application', id));
}

export async function listApplications(
  db: Database,
  ownerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<LoanApplication>> {
  let query = selectOwnedApplications(db, ownerId).limit(limit + 1);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) query = query.where('referenceNumber', '<', sortKey[0]);
  const applications = (await query.execute()).map(toApplication);
  return createPage(applications, limit, ({ referenceNumber }) => [referenceNumber]);
}

export async function listAllApplications(
  db: Database,
  ownerId: string,
): Promise<LoanApplication[]> {
  return (await selectOwnedApplications(db, ownerId).execute()).map(toApplication);
}

export function toApplication(application: StoredApplication): LoanApplication {
  const { campaignTexts, history } = application;
  return {
    ...pick(application, ['id', 'ownerId', 'referenceNumber', 'campaignId', 'status']),
    ...pick(application, ['purpose', 'termMonths', 'repaymentPlan', 'fieldIds']),
    campaignTitle: campaignTexts && mapValues(campaignTexts, ({ title }) => title),
    amount: toLira(application.amountKurus),
    nationalId: application.maskedNationalId,
    consentText: application.consentText,
    consentAt: application.consentAt.toISOString(),
    history: history.map((event) => ({ ...event, at: new Date(event.at).toISOString() })),
    submittedAt: application.submittedAt?.toISOString() ?? null,
    submission: application.submission,
    updatedAt: application.updatedAt.toISOString(),
  };
}

function selectOwnedApplications(db: Database, ownerId: string) {
  return selectApplications(db).where('ownerId', '=', ownerId).orderBy('referenceNumber', 'desc');
}
