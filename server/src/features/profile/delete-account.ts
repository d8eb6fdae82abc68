import { getProfileContact } from '@farm/core/auth/contact';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { computeKeyedHash } from '../../db/keyed-hash';
import type { ProducerCaller } from '../../http/handlers';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import { lockAccount } from '../auth/account-lock';
import { removeFieldsFromJobs } from '../fields/field-jobs';
import { lockFields } from '../fields/field-revisions';
import {
  archiveOwnerApplications,
  type ArchiveServices,
  assertNoPendingExport,
} from '../loans/archive';

export type DeletionServices = ArchiveServices & Pick<Services, 'settings'>;

/** Every owned row cascades from the profile. A trigger hands the photos to `purgeOrphanFiles`. */
export async function deleteAccount(
  services: DeletionServices,
  caller: ProducerCaller,
): Promise<void> {
  const { db, settings } = services;
  const { ownerId } = caller;

  await archiveOwnerApplications(services, ownerId);
  await db.transaction().execute(async (trx) => {
    const profile = await lockAccount(trx, caller);
    await assertNoPendingExport(trx, ownerId);
    const fieldIds = await listPresentAndDeletedFieldIds(trx, ownerId);
    // The cascade would lock the fields in no fixed order, and deadlock with an imagery batch.
    await lockFields(trx, fieldIds);
    await trx.deleteFrom('profiles').where('id', '=', ownerId).execute();

    const contactHash = computeKeyedHash(settings, getProfileContact(profile).address);
    await deleteSignInCode(trx, contactHash);
    await trx
      .deleteFrom('rateLimits')
      .where(sql`split_part(key, ':', 2)`, 'in', [contactHash, computeKeyedHash(settings, ownerId)])
      .execute();

    await removeFieldsFromJobs(trx, fieldIds);
    await enqueueJob(trx, 'purgeOrphanFiles', {});
  });
}

async function listPresentAndDeletedFieldIds(trx: DatabaseTransaction, ownerId: string) {
  const rows = await trx
    .selectFrom('fields')
    .select('id')
    .where('ownerId', '=', ownerId)
    .union(
      trx
        .selectFrom('deletedFields')
        .select('id')
        .where('ownerId', '=', ownerId)
        // Clients choose the ids, so a deleted one may now be another owner's.
        .where(sql<boolean>`not exists (select from fields where id = deleted_fields.id)`),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** A locked code is being consumed by a sign-in that waits for the profile, which `trx` has locked. */
async function deleteSignInCode(trx: DatabaseTransaction, contactHash: string) {
  const unlockedCode = trx
    .selectFrom('signInCodes')
    .select('contactHash')
    .where('contactHash', '=', contactHash)
    .forUpdate()
    .skipLocked();
  await trx.deleteFrom('signInCodes').where('contactHash', 'in', unlockedCode).execute();
}
