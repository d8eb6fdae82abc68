import { DEFAULT_LANGUAGE } from '@farm/core/text/language';
import type { InferResult } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { buildApplicationExport } from './application-export';
import { readOwnedApplication } from './application-store';

export type ArchiveServices = Pick<Services, 'db' | 'archive' | 'pdfRenderer'>;

type PendingExport = InferResult<ReturnType<typeof selectPendingExports>>[number];

/** Writes every pending export, each in a transaction of its own. Throws if the store fails. */
export async function archivePendingApplications(services: ArchiveServices): Promise<void> {
  let hasWrittenExport;
  do {
    hasWrittenExport = await services.db.transaction().execute(async (trx) => {
      const pending = await selectPendingExports(trx).skipLocked().limit(1).executeTakeFirst();
      if (pending) await writeExport(services, trx, pending);
      return pending !== undefined;
    });
  } while (hasWrittenExport);
}

/**
 * For the transaction that deletes an account, once it holds the profile's lock. Throws
 * `serviceUnavailable` if an export cannot be written, so that the deletion rolls back.
 */
export async function archiveOwnerApplications(
  services: ArchiveServices,
  trx: DatabaseTransaction,
  ownerId: string,
): Promise<void> {
  const pendingExports = await selectPendingExports(trx).where('ownerId', '=', ownerId).execute();
  for (const pending of pendingExports) await writeExport(services, trx, pending);
}

function selectPendingExports(trx: DatabaseTransaction) {
  return trx
    .selectFrom('applicationEvents')
    .select(['ownerId', 'applicationId', 'status'])
    .where('isExportPending', '=', true)
    .forUpdate();
}

async function writeExport(
  services: ArchiveServices,
  trx: DatabaseTransaction,
  pending: PendingExport,
): Promise<void> {
  const { archive } = services;
  if (!archive) {
    throw new ProblemError(
      'serviceUnavailable',
      'An export is pending, but no archive store is set',
    );
  }
  const { ownerId, applicationId, status } = pending;
  const application = await readOwnedApplication(trx, ownerId, applicationId);
  const options = { status, language: DEFAULT_LANGUAGE };
  const zip = await buildApplicationExport(services, trx, application, options);
  // Not the id, which a client could use again after a deletion to overwrite the bank's copy.
  const key = `${application.referenceNumber}/${status}.zip`;
  try {
    await archive.putFile(key, zip);
  } catch (cause) {
    throw new ProblemError('serviceUnavailable', 'The archive store refused a write', { cause });
  }
  await trx
    .updateTable('applicationEvents')
    .set({ isExportPending: false })
    .where((eb) => eb.and(pending))
    .execute();
}
