import type { ApplicationReview, FieldChange } from '@farm/core/loans/review-schemas';
import type { FieldRecord } from '@farm/core/record/schemas';
import { keyBy } from 'es-toolkit';

import type { Services } from '../../services';
import { buildFieldRecord } from '../record/field-record';
import { readRecordSources } from '../record/record-sources';
import { readSubmittedApplication } from './application-queue';
import { readFullSubmission, type StoredApplication } from './application-store';
import { listFieldChanges } from './field-changes';
import { decryptNationalId } from './national-id-cipher';
import { findOverlaps } from './overlaps';
import { buildSearchCondition } from './search-terms';

/** For staff only: the flags come from other people's records, and so are never stored. */
export async function buildApplicationReview(
  services: Pick<Services, 'db' | 'clock' | 'settings'>,
  id: string,
): Promise<ApplicationReview> {
  const { db, clock, settings } = services;
  const today = clock.getToday();
  const application = await readSubmittedApplication(db, id);
  const { ownerId, fieldIds } = application;
  const { submission, records } = await readFullSubmission(db, ownerId, id);
  const overlapsByFieldId = await findOverlaps(db, ownerId, submission.fields);
  const sources = await readRecordSources(db, ownerId, fieldIds, today);
  const sourcesByFieldId = keyBy(sources, ({ field }) => field.id);

  function listChanges(frozen: FieldRecord): FieldChange[] {
    const source = sourcesByFieldId[frozen.field.id];
    if (!source) return [{ kind: 'deleted' }];
    // Weather is not compared, so none is loaded.
    const current = buildFieldRecord(source, { settings, today, weather: new Map() });
    return listFieldChanges(frozen, current, source.activities);
  }

  return {
    fields: records.map((record) => ({
      record,
      changes: listChanges(record),
      overlaps: overlapsByFieldId.get(record.field.id) ?? [],
    })),
    sameNationalIdApplications: await listSameNationalIdApplications(services, application),
  };
}

function listSameNationalIdApplications(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  { id, ownerId, encryptedNationalId }: StoredApplication,
) {
  const nationalId = decryptNationalId(settings, id, encryptedNationalId);
  return db
    .selectFrom('applications')
    .distinctOn('ownerId')
    .select(['id', 'referenceNumber', 'status'])
    .where(buildSearchCondition(settings, nationalId))
    .where('ownerId', '<>', ownerId)
    .orderBy('ownerId')
    .orderBy('referenceNumber', 'desc')
    .execute();
}
