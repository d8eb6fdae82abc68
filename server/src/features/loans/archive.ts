import type { InferResult } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { buildApplicationExport } from './application-export';
import { readOwnedApplication } from './application-store';

type PendingExport = InferResult<ReturnType<typeof selectPendingExports>>[number];

/** Writes every pending export, each in a transaction of its own. Throws if the store fails. */
export async function archivePendingApplications(
  services: Pick<Services, 'db' | 'archive'>,
): Promise<void> {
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
  services: Pick<Services, 'archive'>,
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
  { archive }: Pick<Services, 'archive'>,
  trx: DatabaseTransaction,
  pending: PendingExport,
): Promise<void> {
  if (!archive) {
    throw new ProblemError(
      'serviceUnavailable',
      'An export is pending, but no archive store is set',
    );
  }
  const { ownerId, applicationId, status } = pending;
  const application = await readOwnedApplication(trx, ownerId, applicationId);
  const json = JSON.stringify(buildApplicationExport(application, status));
  // Not the id, which a client could use again after a deletion to overwrite the bank's copy.
  const key = `${application.referenceNumber}/${status}.json`;
  try {
    await archive.putFile(key, Buffer.from(json));
  } catch (cause) {
    throw new ProblemError('serviceUnavailable', 'The archive store refused a write', { cause });
  }
  await trx
    .updateTable('applicationEvents')
    .set({ isExportPending: false })
    .where((eb) => eb.and(pending))
    .execute();
}
