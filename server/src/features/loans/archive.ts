import { DEFAULT_LANGUAGE } from '@farm/core/text/language';
import type { InferResult } from 'kysely';

import type { Database, DatabaseTransaction } from '../../db/database';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { buildApplicationExport } from './application-export';
import { readOwnedApplication } from './application-store';

export type ArchiveServices = Pick<Services, 'db' | 'archive' | 'threads'>;

type PendingExport = InferResult<ReturnType<typeof selectPendingExports>>[number];

/** Tries every pending export before it throws, so that one failure delays no other export. */
export async function archivePendingApplications(services: ArchiveServices): Promise<void> {
  const errors: unknown[] = [];
  for (const pending of await selectPendingExports(services.db).execute()) {
    try {
      await writeExport(services, pending);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length === 0) return;
  throw new AggregateError(
    errors,
    `${errors.length} exports failed, the first with ${String(errors[0])}`,
  );
}

/** Precedes the deletion of an account. Throws `serviceUnavailable` if the store fails. */
export async function archiveOwnerApplications(
  services: ArchiveServices,
  ownerId: string,
): Promise<void> {
  for (const pending of await listOwnerPendingExports(services.db, ownerId)) {
    await writeExport(services, pending);
  }
}

/** For the transaction that deletes an account, once it holds the profile's lock. */
export async function assertNoPendingExport(
  trx: DatabaseTransaction,
  ownerId: string,
): Promise<void> {
  const pendingExports = await listOwnerPendingExports(trx, ownerId);
  if (pendingExports.length === 0) return;
  throw new ProblemError('serviceUnavailable', 'An application changed status during the deletion');
}

function selectPendingExports(db: Database) {
  return db
    .selectFrom('applicationEvents')
    .select(['ownerId', 'applicationId', 'status'])
    .where('isExportPending', '=', true);
}

function listOwnerPendingExports(db: Database, ownerId: string) {
  return selectPendingExports(db).where('ownerId', '=', ownerId).execute();
}

async function writeExport(services: ArchiveServices, pending: PendingExport): Promise<void> {
  const { db, archive } = services;
  if (!archive) {
    throw new ProblemError(
      'serviceUnavailable',
      'An export is pending, but no archive store is set',
    );
  }
  // Another job or an account deletion can write the same export at any time.
  const stillPending = await selectPendingExports(db)
    .select('at')
    .where((eb) => eb.and(pending))
    .executeTakeFirst();
  if (!stillPending) return;

  const { ownerId, applicationId, status } = pending;
  const application = await readOwnedApplication(db, ownerId, applicationId);
  const options = { status, language: DEFAULT_LANGUAGE };
  const zip = await buildApplicationExport(services, db, application, options);
  // Not the id, which a client could use again after a deletion to overwrite the bank's copy. A
  // restored database gives out reference numbers again, so the name also holds the event's time.
  const key = `${application.referenceNumber}/${status}-${formatBasicInstant(stillPending.at)}.zip`;

  // The update locks the row, so only one writer reaches the store. A failed write rolls it back.
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('applicationEvents')
      .set({ isExportPending: false })
      .where((eb) => eb.and({ ...pending, isExportPending: true }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    try {
      await archive.putFile(key, zip);
    } catch (cause) {
      throw new ProblemError('serviceUnavailable', 'The archive store refused a write', { cause });
    }
  });
}

/** ISO 8601's basic format, such as 20260615T090000Z, since some file systems refuse a colon. */
function formatBasicInstant(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}
