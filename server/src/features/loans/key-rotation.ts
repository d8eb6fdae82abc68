import type { Applicant } from '@farm/core/loans/schemas';
import { chunk, isEqual } from 'es-toolkit';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import type { Services } from '../../services';
import { type Settings, SettingsError } from '../../settings';
import { decryptNationalId, encryptNationalId, isUnderNewestKey } from './national-id-cipher';
import { buildSearchCondition, buildSearchTerms } from './search-terms';

type KeyServices = Pick<Services, 'db' | 'settings'>;

const ROTATION_BATCH_SIZE = 500;

/** Encrypts and hashes each national ID with the newest keys. Returns the count of changed rows. */
export async function rotateApplicationKeys({ db, settings }: KeyServices): Promise<number> {
  // The oldest submission is last, which `assertApplicationKeysConfigured` relies on.
  const rows = await db
    .selectFrom('applications')
    .select('id')
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  let changedCount = 0;
  for (const batch of chunk(rows, ROTATION_BATCH_SIZE)) {
    const ids = batch.map(({ id }) => id);
    changedCount += await db.transaction().execute((trx) => rotateBatch(trx, settings, ids));
  }
  return changedCount;
}

/** Throws if a key was replaced without a rotation, or removed before its rotation completed. */
export async function assertApplicationKeysConfigured({
  db,
  settings,
}: KeyServices): Promise<void> {
  const oldest = await db
    .selectFrom('applications')
    .select(['id', 'encryptedNationalId'])
    .where('submittedAt', 'is not', null)
    .orderBy('submittedAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!oldest) return;

  const nationalId = decryptNationalId(settings, oldest.id, oldest.encryptedNationalId);
  const mismatch = await db
    .selectFrom('applications')
    .select('id')
    .where('id', '=', oldest.id)
    .where((eb) => eb.not(eb.parens(buildSearchCondition(settings, nationalId))))
    .executeTakeFirst();
  if (mismatch) {
    throw new SettingsError(
      'HASH_KEY does not match the stored hashes. Set PREVIOUS_HASH_KEY to the old key, and run rotate-keys',
    );
  }
}

async function rotateBatch(trx: DatabaseTransaction, settings: Settings, ids: string[]) {
  const rows = await trx
    .selectFrom('applications')
    .select(['id', 'referenceNumber', 'encryptedNationalId', 'searchTerms'])
    .select(sql<Applicant | null>`submission -> 'applicant'`.as('applicant'))
    .where('id', 'in', ids)
    .forNoKeyUpdate()
    .execute();

  const changes = rows.flatMap(({ id, applicant, referenceNumber, ...stored }) => {
    const nationalId = decryptNationalId(settings, id, stored.encryptedNationalId);
    const terms =
      applicant && buildSearchTerms(settings, { applicant, referenceNumber, nationalId });
    const isCurrent =
      isEqual(terms, stored.searchTerms) &&
      isUnderNewestKey(settings, id, stored.encryptedNationalId);
    if (isCurrent) return [];
    return [{ id, terms, encrypted: encryptNationalId(settings, id, nationalId).toString('hex') }];
  });

  // JSON, because `unnest` cannot yield an array for each row.
  await sql`
    update applications
    set encrypted_national_id = decode(changes.encrypted, 'hex'), search_terms = changes.terms
    from json_to_recordset(${JSON.stringify(changes)}) as changes (id uuid, terms text[], encrypted text)
    where applications.id = changes.id`.execute(trx);
  return changes.length;
}
